import type { ImportRow } from '@fineweight/core/csv/contracts';
import type { ImportPlan } from '@fineweight/core/csv/importPlan';
import type { Sheet } from '@fineweight/core/csv/sheet';
import type { ReactNode } from 'react';
import type { ImportChoices } from './useImportPlan';

import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { assignColumn, getColumnField } from '@fineweight/core/csv/columns';
import { Button, IconButton } from '../../../ui/Button';
import { formatCount, formatNumber } from '../../../ui/formatNumber';
import { List } from '../../../ui/PagedList';
import { OfflineBanner } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { ColumnRow } from './ColumnRow';
import { ImportSummary } from './ImportSummary';
import { ImportTotals } from './ImportTotals';
import { PlannedHoldingRow, SkippedRow } from './PreviewRows';
import { QuestionCard } from './QuestionCard';

type Segment = 'holdings' | 'skipped' | 'columns';

const EMPTY_TEXTS: Record<Segment, string> = {
  holdings: 'No holdings are ready yet.',
  skipped: 'No rows are left out.',
  columns: 'This file has no columns.',
};

export interface ImportPreviewViewProps {
  fileName: string;
  sheet: Sheet;
  plan: ImportPlan;
  /** `plan` does not reflect `choices` yet. */
  isUpdating: boolean;
  choices: ImportChoices;
  /** How many more holdings the user's plan allows. */
  availableCount: number;
  onChangeChoices: (choices: ImportChoices) => void;
  onPickFile: () => Promise<void>;
  onUpgrade: () => unknown;
  onConfirm: (rows: ImportRow[]) => Promise<void>;
}

function getInitialSegment({ rows, questions, duplicateCount }: ImportPlan): Segment {
  if (rows.length > 0 || questions.length > 0) return 'holdings';
  return duplicateCount > 0 ? 'skipped' : 'columns';
}

function PreviewFooter(props: ImportPreviewViewProps): ReactNode {
  const { plan, isUpdating, availableCount, onPickFile, onUpgrade, onConfirm } = props;
  const { rows, questions } = plan;
  const openCount = questions.filter(({ answer }) => answer === null).length;
  const confirmRows = (): Promise<void> => onConfirm(rows.slice(0, availableCount));

  if (isUpdating) return <Button fill isBusy label="Checking the rows" onPress={confirmRows} />;
  if (openCount > 0) {
    return (
      <Button fill isDisabled label={`Answer ${formatCount(openCount, 'question')} first`} onPress={confirmRows} />
    );
  }
  if (rows.length === 0) return <Button fill variant="secondary" label="Choose another file" onPress={onPickFile} />;
  if (rows.length <= availableCount) {
    return <Button fill label={`Import ${formatCount(rows.length, 'holding')}`} onPress={confirmRows} />;
  }
  return (
    <>
      {availableCount > 0 && (
        <Button fill variant="secondary" label={`Import first ${availableCount}`} onPress={confirmRows} />
      )}
      <Button fill label="Upgrade" onPress={onUpgrade} />
    </>
  );
}

export function ImportPreviewView(props: ImportPreviewViewProps): ReactNode {
  const { fileName, sheet, plan, choices, availableCount, onChangeChoices, onPickFile } = props;
  const { mapping, answers } = choices;
  const [segment, setSegment] = useState(getInitialSegment(plan));
  const itemCount = { holdings: plan.rows, skipped: plan.skippedRows, columns: sheet.headerCells }[segment].length;
  const items = useMemo(
    () => Array.from({ length: itemCount }, (_, index) => ({ id: `${segment}${index}`, segment, index })),
    [itemCount, segment],
  );

  function renderItem({ index }: { index: number }): ReactNode {
    const plannedRow = plan.rows[index];
    const skippedRow = plan.skippedRows[index];
    if (segment === 'holdings') return plannedRow && <PlannedHoldingRow fields={plannedRow.fields} />;
    if (segment === 'skipped') return skippedRow && <SkippedRow {...skippedRow} />;
    return (
      <ColumnRow
        sheet={sheet}
        columnIndex={index}
        field={getColumnField(mapping, index)}
        onChange={(field) => onChangeChoices({ answers, mapping: assignColumn(mapping, index, field) })}
      />
    );
  }

  const header = (
    <Column inset gap="lg" style={styles.header}>
      <ImportSummary fileName={fileName} plan={plan} availableCount={availableCount} />
      {plan.questions.map((question) => (
        <QuestionCard
          key={question.kind}
          question={question}
          answer={answers[question.kind]}
          onAnswer={(answer) => onChangeChoices({ mapping, answers: { ...answers, [question.kind]: answer } })}
        />
      ))}
      {plan.rows.length > 0 && <ImportTotals rows={plan.rows} />}
      <SegmentedControl<Segment>
        label="Show"
        value={segment}
        onChange={setSegment}
        options={[
          { value: 'holdings', label: 'Holdings' },
          { value: 'skipped', label: `Left out (${formatNumber(plan.skippedRows.length)})` },
          { value: 'columns', label: 'Columns' },
        ]}
      />
    </Column>
  );
  return (
    <Screen
      title="Check import"
      layout="fixed"
      actions={<IconButton label="Change file" icon={FolderOpen} onPress={onPickFile} />}
      banner={<OfflineBanner />}
      footer={<PreviewFooter {...props} />}
    >
      <List
        items={items}
        renderItem={renderItem}
        getItemType={(item) => item.segment}
        ListHeaderComponent={header}
        empty={
          <Text color="textMuted" align="center" style={styles.empty}>
            {EMPTY_TEXTS[segment]}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ empty: { padding: SPACING.xl }, header: { paddingVertical: SPACING.sm } });
