import type { EventRecord } from '@fineweight/core/events/event';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../services/backend/remoteData';

import BellRing from 'lucide-react-native/icons/bell-ring';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Linking, Platform } from 'react-native';

import { toCalendarDate } from '@fineweight/core/common/calendarDate';
import { getDayCount, getReminderTime } from '@fineweight/core/events/event';
import { getReadyData } from '../../services/backend/remoteData';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatDate, formatTime } from '../../ui/formatDate';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { OfflineBanner, RemoteContent } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/theme';
import { useNow } from '../../ui/useNow';
import { useSession } from '../auth/session';
import { usePlanLimits } from '../membership/usePlan';
import { PushPermissionNotice } from '../notifications/PushPermissionNotice';
import { DateTile } from './DateTile';
import { formatCountdown, formatDateRange, formatDay } from './eventDates';
import { MissingEventState } from './MissingEventState';

const MAX_LARGE_NAME_LENGTH = 40;

export interface EventDetailViewProps {
  event: RemoteData<EventRecord | null>;
  isSaved: boolean;
  hasReminder: boolean;
  onSavedChange: (isSaved: boolean) => Promise<void>;
  onReminderChange: (hasReminder: boolean) => Promise<void>;
  onOpenNotificationSettings: () => void;
}

function formatWeekdays(event: EventRecord): string {
  const dayCount = getDayCount(event);
  const firstWeekday = formatDay(event.startDate, 'EEEE');
  return dayCount === 1 ? firstWeekday : `${firstWeekday} to ${formatDay(event.endDate, 'EEEE')} · ${dayCount} days`;
}

function openInMaps({ venue, city }: EventRecord): Promise<unknown> {
  const query = encodeURIComponent(`${venue}, ${city}`);
  return Linking.openURL(Platform.OS === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?q=${query}`);
}

function EventDetails({
  event,
  hasReminder,
  onReminderChange,
  onOpenNotificationSettings,
}: Omit<EventDetailViewProps, 'event'> & { event: EventRecord }): ReactNode {
  const { preferences } = useSession();
  const planLimits = usePlanLimits();
  const now = useNow();
  const today = toCalendarDate(now);
  const reminderTime = getReminderTime(event);
  const canRemind = reminderTime > now;
  const reminderText =
    hasReminder || planLimits.eventReminders
      ? `${formatDate(reminderTime)} at ${formatTime(reminderTime)}`
      : 'Part of Premium';
  const upcomingTone = event.startDate <= today ? 'gain' : 'accent';

  return (
    <>
      <Row gap="lg" align="flex-start">
        <DateTile isLarge date={event.startDate} />
        <Column fill gap="sm" align="flex-start">
          <Tag label={formatCountdown(event, today)} tone={event.endDate < today ? 'neutral' : upcomingTone} />
          <Text role="heading" variant={event.name.length > MAX_LARGE_NAME_LENGTH ? 'header' : 'title'}>
            {event.name}
          </Text>
        </Column>
      </Row>
      <Card isFlush>
        <ListRow
          icon={Calendar}
          title={formatDateRange(event)}
          subtitle={formatWeekdays(event)}
          hasDivider={canRemind}
        />
        {canRemind && (
          <SwitchRow
            icon={BellRing}
            title="Remind me the day before"
            subtitle={reminderText}
            hasDivider={false}
            value={hasReminder}
            onChange={onReminderChange}
          />
        )}
        {canRemind && hasReminder && <PushPermissionNotice />}
      </Card>
      {canRemind && hasReminder && !preferences.notifications.eventReminders && (
        <Notice
          tone="warning"
          message="Coin show reminders are turned off in your settings."
          trailing={<TextButton label="Change" onPress={onOpenNotificationSettings} />}
        />
      )}
      <Column gap="sm">
        <Text role="heading" variant="bodyStrong">
          {event.city}
        </Text>
        <Text selectable color="textMuted">
          {event.venue}
        </Text>
        <Button label="Open in Maps" icon={MapPin} variant="secondary" onPress={() => openInMaps(event)} />
      </Column>
      {event.description ? (
        <Column gap="sm">
          <Text role="heading" variant="bodyStrong">
            About this show
          </Text>
          <Text selectable color="textMuted">
            {event.description}
          </Text>
        </Column>
      ) : null}
    </>
  );
}

export function EventDetailView(props: EventDetailViewProps): ReactNode {
  const { event, isSaved, onSavedChange } = props;
  const skeleton = (
    <SkeletonGroup gap="lg">
      <Skeleton width="70%" height={78} radius={RADIUS.card} />
      <Skeleton height={120} radius={RADIUS.card} />
    </SkeletonGroup>
  );
  const saveButton = (
    <Button
      fill
      label={isSaved ? 'Saved' : 'Save show'}
      icon={isSaved ? BookmarkCheck : Bookmark}
      variant={isSaved ? 'secondary' : 'primary'}
      onPress={() => onSavedChange(!isSaved)}
    />
  );
  return (
    <Screen title="Coin show" banner={<OfflineBanner remote={event} />} footer={getReadyData(event) && saveButton}>
      <RemoteContent remote={event} skeleton={skeleton}>
        {(record) => (record ? <EventDetails {...props} event={record} /> : <MissingEventState />)}
      </RemoteContent>
    </Screen>
  );
}
