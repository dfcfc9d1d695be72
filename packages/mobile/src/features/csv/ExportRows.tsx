import type { ExportKind } from '@fineweight/core/csv/contracts';
import type { ReactNode } from 'react';

import FileUp from 'lucide-react-native/icons/file-up';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../ui/ListRow';
import { Tag } from '../../ui/Tag';
import { useTheme } from '../../ui/theme';
import { usePendingAction } from '../../ui/usePendingAction';
import { usePlanLimits } from '../membership/usePlan';
import { useExportCsv } from './useExportCsv';

function ExportRow({ kind }: { kind: ExportKind }): ReactNode {
  const { colors } = useTheme();
  const { csvExport } = usePlanLimits();
  const exportCsv = useExportCsv();
  const { run, isPending } = usePendingAction(() => exportCsv(kind));
  const idleTrailing = csvExport ? null : <Tag label="Premium" tone="accent" />;
  return (
    <ListRow
      icon={FileUp}
      title={`Export ${kind}`}
      subtitle="As a CSV file"
      trailing={isPending ? <ActivityIndicator color={colors.textMuted} /> : idleTrailing}
      onPress={run}
    />
  );
}

/** The export rows of Settings. */
export function ExportRows(): ReactNode {
  return (
    <>
      <ExportRow kind="holdings" />
      <ExportRow kind="sales" />
    </>
  );
}
