import type { CalendarDate } from '@fineweight/core/common/calendarDate';
import type { EventRecord } from '@fineweight/core/events/event';
import type { ReactNode } from 'react';

import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DateTile } from './DateTile';
import { formatDateRange } from './eventDates';

export interface EventRowProps {
  event: EventRecord;
  today: CalendarDate;
  hasReminder?: boolean;
  /** An icon button at the right edge. */
  action?: ReactNode;
  onPress: () => void;
}

export function EventRow({ event, today, hasReminder, action, onPress }: EventRowProps): ReactNode {
  const { colors } = useTheme();
  const isInProgress = event.startDate <= today && today <= event.endDate;
  return (
    <Row style={[styles.row, { borderColor: colors.border }]}>
      <Touchable onPress={onPress} style={styles.content}>
        <DateTile date={event.startDate} />
        <Column fill style={styles.lines}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {event.name}
          </Text>
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {event.city} · {event.venue}
          </Text>
          <Row wrap gap="sm">
            <Text variant="secondary" color="textMuted">
              {formatDateRange(event)}
            </Text>
            {isInProgress && <Tag label="On now" tone="gain" />}
            {hasReminder && (
              <View role="img" aria-label="Reminder set">
                <Icon icon={BellRing} size={14} color="accentText" />
              </View>
            )}
          </Row>
        </Column>
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { gap: 2 },
  row: { borderBottomWidth: 1, paddingRight: SPACING.xs },
});
