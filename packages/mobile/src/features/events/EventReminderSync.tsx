import type { EventRecord } from '@fineweight/core/events/event';
import type { ScheduledNotification } from '../../services/push/push';

import { useEffect } from 'react';

import { getReminderTime } from '@fineweight/core/events/event';
import { createEventRemindersQuery } from '@fineweight/core/events/queries';
import { getReadyData } from '../../services/backend/remoteData';
import { useServices } from '../../services/services';
import { useSession } from '../auth/session';
import { usePushPermission } from '../notifications/useRequestPushPermission';
import { useReferencedEvents } from './useReferencedEvents';

function createReminder(event: EventRecord): ScheduledNotification {
  return {
    id: `eventReminder-${event.id}`,
    category: 'eventReminders',
    title: `${event.name} starts tomorrow`,
    body: `${event.venue}, ${event.city}`,
    link: { route: 'EventDetail', params: { eventId: event.id } },
    displayAt: getReminderTime(event),
  };
}

/** Mirrors the user's reminders into the device's schedule. Until they load, the previous schedule stands. */
export function EventReminderSync(): null {
  const { uid, preferences } = useSession();
  const { push } = useServices();
  const permission = usePushPermission();
  const events = getReadyData(useReferencedEvents(createEventRemindersQuery(uid)))?.items;
  const isEnabled = preferences.notifications.eventReminders;

  // iOS refuses to schedule without permission, so a change of permission schedules again.
  useEffect(() => {
    if (!events || permission === null) return;
    void push.setScheduledNotifications(isEnabled && permission === 'granted' ? events.map(createReminder) : []);
  }, [events, isEnabled, permission, push]);

  return null;
}
