import type { ReactNode } from 'react';
import type { RemoteData } from '../../services/backend/remoteData';

import ChartLine from 'lucide-react-native/icons/chart-line';

import { useIsOnline } from '../../services/connectivity/isOnline';
import { TextButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';

export interface ChartPlaceholderProps {
  series: RemoteData<unknown>;
  height: number;
  /** Shown when the series has loaded and there is nothing to draw. */
  emptyMessage: string;
}

/** Takes a chart's place at the same height while it is loading, offline, failed or empty. */
export function ChartPlaceholder({ series, height, emptyMessage }: ChartPlaceholderProps): ReactNode {
  const isOnline = useIsOnline();
  if (series.status === 'loading' && isOnline) {
    return (
      <SkeletonGroup inset justify="center" style={{ height }}>
        <Skeleton height={height - SPACING.lg} radius={RADIUS.card} />
      </SkeletonGroup>
    );
  }
  const failureMessage = isOnline ? "The chart didn't load." : "This chart loads when you're back online.";
  return (
    <Column inset gap="xs" align="center" justify="center" style={{ minHeight: height }}>
      <Icon icon={ChartLine} color="textMuted" />
      <Text variant="secondary" color="textMuted" align="center">
        {series.status === 'ready' ? emptyMessage : failureMessage}
      </Text>
      {series.status === 'error' && isOnline && <TextButton label="Retry" onPress={series.retry} />}
    </Column>
  );
}
