import type { ReactNode } from 'react';
import type { RouteProps } from '../../ui/navigation';

import { getEventPath } from '@fineweight/core/events/event';
import { useLiveDocument } from '../../services/backend/useLiveData';
import { useAppNavigation } from '../../ui/navigation';
import { EventDetailView } from './EventDetailView';
import { useEventReminders, useSavedEvents } from './useEventSelections';

export function EventDetailScreen({ route }: RouteProps<'EventDetail'>): ReactNode {
  const { eventId } = route.params;
  const navigation = useAppNavigation();
  const event = useLiveDocument(getEventPath(eventId));
  const savedEvents = useSavedEvents();
  const reminders = useEventReminders();
  return (
    <EventDetailView
      event={event}
      isSaved={savedEvents.eventIds.includes(eventId)}
      hasReminder={reminders.eventIds.includes(eventId)}
      onSavedChange={(isSaved) => savedEvents.setSelected(eventId, isSaved)}
      onReminderChange={(hasReminder) => reminders.setSelected(eventId, hasReminder)}
      onOpenNotificationSettings={() => navigation.navigate('NotificationSettings')}
    />
  );
}
