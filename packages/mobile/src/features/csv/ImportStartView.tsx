import type { ImportRecord } from '@fineweight/core/csv/importRecord';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../services/backend/remoteData';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { getReadyData } from '../../services/backend/remoteData';
import { Button, TextButton } from '../../ui/Button';
import { Card, Divider } from '../../ui/Card';
import { formatDate } from '../../ui/formatDate';
import { formatCount } from '../../ui/formatNumber';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { OfflineBanner } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Column, Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

const EXAMPLE_ROWS = [
  ['Name', 'Qty', 'Weight', 'Purity', 'Cost'],
  ['Gold Maple', '2', '1 oz', '.9999', '$8,400'],
  ['Silver bar', '1', '1 kg', '999', '$2,050'],
  ['Sovereign', '4', '7.99 g', '22k', '£3,080'],
];

const EXAMPLE_COLUMN_WEIGHTS = [3, 1, 2.2, 2, 2.2];

export interface ImportStartViewProps {
  /** Why the last file could not be read. */
  failure?: { fileName: string; message: string };
  imports: RemoteData<ImportRecord[]>;
  onPickFile: () => Promise<void>;
  onUndo: (importRecord: ImportRecord) => Promise<unknown>;
}

function ExampleSheet(): ReactNode {
  return (
    <Card isFlush accessible role="img" aria-label="An example sheet with name, quantity, weight, purity and cost">
      {EXAMPLE_ROWS.map((cells, rowIndex) => (
        <Fragment key={cells[0]}>
          {rowIndex > 0 && <Divider />}
          <Row style={styles.exampleRow}>
            {cells.map((cell, columnIndex) => (
              <Text
                key={cell}
                variant={rowIndex === 0 ? 'secondaryMedium' : 'secondary'}
                color={rowIndex === 0 ? 'accentText' : 'textMuted'}
                align={columnIndex === 0 ? 'left' : 'right'}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={{ flex: EXAMPLE_COLUMN_WEIGHTS[columnIndex] }}
              >
                {cell}
              </Text>
            ))}
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

function ImportHistory({ imports, onUndo }: Pick<ImportStartViewProps, 'imports' | 'onUndo'>): ReactNode {
  if (imports.status === 'error') {
    const retryButton = <TextButton label="Retry" onPress={imports.retry} />;
    return <ListRow title="Your earlier imports didn't load" hasDivider={false} trailing={retryButton} />;
  }
  const importRecords = getReadyData(imports) ?? [];
  if (importRecords.length === 0) return null;
  return (
    <>
      <SectionHeader title="Earlier imports" />
      {importRecords.map((importRecord) => {
        const { id, fileName, createdCount, createdAt, status } = importRecord;
        const label = status === 'undoing' ? 'Finish undo' : 'Undo';
        const undoButton = (
          <TextButton label={label} accessibilityLabel={`${label} ${fileName}`} onPress={() => onUndo(importRecord)} />
        );
        return (
          <ListRow
            key={id}
            icon={FileSpreadsheet}
            title={fileName}
            subtitle={`${formatCount(createdCount, 'holding')} · ${formatDate(createdAt)}`}
            trailing={status === 'undone' ? <Tag label="Undone" /> : undoButton}
          />
        );
      })}
    </>
  );
}

export function ImportStartView({ failure, imports, onPickFile, onUndo }: ImportStartViewProps): ReactNode {
  return (
    <Screen
      title="Import"
      layout="flush"
      banner={<OfflineBanner />}
      footer={<Button fill label={failure ? 'Choose another file' : 'Choose a CSV file'} onPress={onPickFile} />}
    >
      <Column inset gap="lg" style={styles.introduction}>
        {failure && <Notice tone="loss" icon={CircleAlert} title={failure.fileName} message={failure.message} />}
        <Column gap="sm">
          <Text role="heading" variant="title">
            Bring your stack along
          </Text>
          <Text color="textMuted">
            Use your own spreadsheet, saved as CSV, or an export from StakTrakr, Numista or Fineweight. You check
            everything before it's added.
          </Text>
        </Column>
        <Column gap="sm">
          <ExampleSheet />
          <Text variant="secondary" color="textMuted">
            Columns can have your own names and order. Up to 50,000 rows and 10 MB.
          </Text>
        </Column>
      </Column>
      <ImportHistory imports={imports} onUndo={onUndo} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  exampleRow: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  introduction: { paddingBottom: SPACING.lg, paddingTop: SPACING.sm },
});
