import type { ReactNode } from 'react';
import type { ImportRun } from './importRun';

import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { useIsOnline } from '../../services/connectivity/isOnline';
import { Button, TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { getErrorMessage } from '../../ui/errorMessages';
import { formatCount, formatNumber } from '../../ui/formatNumber';
import { MetalCluster } from '../../ui/MetalCluster';
import { OfflineBanner } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ProgressBar } from './ProgressBar';

export interface ImportRunViewProps {
  run: ImportRun;
  /** The refusal that paused the run. */
  error: unknown;
  onResume: () => unknown;
  onStop: () => Promise<void>;
  onImportAnother: () => Promise<void>;
  onUndo: () => Promise<void>;
  onDone: () => void;
}

function FinishedRun({
  run: { createdCount, fileName },
  onImportAnother,
  onUndo,
  onDone,
}: ImportRunViewProps): ReactNode {
  const hasHoldings = createdCount > 0;
  const footer = (
    <>
      {hasHoldings && <Button fill variant="secondary" label="Undo import" onPress={onUndo} />}
      <Button fill label="Done" onPress={onDone} />
    </>
  );
  return (
    <Screen title="Import" layout="flush" footer={footer}>
      <EmptyState
        art={<MetalCluster />}
        title={hasHoldings ? `${formatCount(createdCount, 'holding')} added` : 'Nothing new to add'}
        message={hasHoldings ? `From ${fileName}, now in your stack.` : `You've already imported ${fileName}.`}
      >
        <TextButton label="Import another file" onPress={onImportAnother} />
      </EmptyState>
    </Screen>
  );
}

export function ImportRunView(props: ImportRunViewProps): ReactNode {
  const { run, error, onResume, onStop } = props;
  const isOnline = useIsOnline();
  if (run.sentCount === run.rowCount) return <FinishedRun {...props} />;

  const statusText = isOnline
    ? 'You can leave this screen. If the app closes, the import continues when you open it again.'
    : "It continues by itself as soon as you're connected again.";
  const footer = (
    <>
      <Button fill variant="secondary" label="Stop import" onPress={onStop} />
      {error ? <Button fill label="Continue" onPress={onResume} /> : null}
    </>
  );
  return (
    <Screen title="Import" layout="flush" banner={<OfflineBanner />} footer={footer}>
      <EmptyState
        icon={FileSpreadsheet}
        title={error || !isOnline ? 'Import paused' : 'Adding to your stack'}
        message={error ? getErrorMessage(error) : statusText}
      >
        <ProgressBar label="Import progress" fraction={run.sentCount / run.rowCount} />
        <Text variant="secondary" color="textMuted" align="center" isTabular>
          {formatNumber(run.sentCount)} of {formatCount(run.rowCount, 'holding')}
        </Text>
      </EmptyState>
    </Screen>
  );
}
