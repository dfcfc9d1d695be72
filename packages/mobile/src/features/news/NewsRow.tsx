import type { EpochMs } from '@fineweight/core/common/time';
import type { NewsItem } from '@fineweight/core/news/newsItem';
import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { formatTimeAgo } from '../../ui/formatDate';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export interface NewsRowProps {
  item: NewsItem;
  now: EpochMs;
  /** The top story has a larger headline and the start of its summary. */
  isLead?: boolean;
  onPress: (item: NewsItem) => void;
}

export function NewsRow({ item, now, isLead, onPress }: NewsRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => onPress(item)} style={[styles.row, styles.divider, { borderColor: colors.border }]}>
      <Text variant={isLead ? 'title' : 'bodyMedium'} numberOfLines={isLead ? 4 : 3}>
        {item.title}
      </Text>
      {isLead && item.summary ? (
        <Text color="textMuted" numberOfLines={3}>
          {item.summary.replaceAll('\n\n', ' ')}
        </Text>
      ) : null}
      <Text variant="secondary" color="textMuted">
        <Text variant="secondaryMedium" color={isLead ? 'accentText' : 'textMuted'}>
          {item.source}
        </Text>
        {` · ${formatTimeAgo(item.publishedAt, now)}`}
      </Text>
    </Touchable>
  );
}

export interface NewsSkeletonProps {
  rowCount: number;
}

export function NewsSkeleton({ rowCount }: NewsSkeletonProps): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Column key={index} style={styles.row}>
          <Skeleton width="94%" height={15} />
          <Skeleton width="70%" height={15} />
          <Skeleton width="36%" height={12} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  divider: { borderBottomWidth: 1 },
  row: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
});
