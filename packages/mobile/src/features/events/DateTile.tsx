import type { CalendarDate } from '@fineweight/core/common/calendarDate';
import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { formatDay } from './eventDates';

export interface DateTileProps {
  date: CalendarDate;
  isLarge?: boolean;
}

/** A calendar leaf. It is decorative: the text beside it gives the dates. */
export function DateTile({ date, isLarge }: DateTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        isLarge && styles.largeTile,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={[styles.month, { backgroundColor: colors.accentTint }]}>
        <Text variant={isLarge ? 'secondaryMedium' : 'caption'} color="accentText" align="center">
          {formatDay(date, 'MMM').toUpperCase()}
        </Text>
      </View>
      <Text variant={isLarge ? 'total' : 'header'} align="center" isTabular style={styles.day}>
        {formatDay(date, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: SPACING.xs },
  largeTile: { minWidth: 76 },
  month: { paddingHorizontal: SPACING.xs, paddingVertical: 2 },
  tile: { borderRadius: RADIUS.input, borderWidth: 1, minWidth: 48, overflow: 'hidden' },
});
