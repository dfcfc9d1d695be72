import type { ReactNode } from 'react';

import { useState } from 'react';

import { getCityKey } from '@fineweight/core/events/event';
import { createSavedEventsQuery, createUpcomingEventsQuery } from '@fineweight/core/events/queries';
import { mapRemoteData } from '../../services/backend/remoteData';
import { usePagedQuery } from '../../services/backend/useFetchedData';
import { useAppNavigation } from '../../ui/navigation';
import { useDebouncedValue } from '../../ui/useDebouncedValue';
import { useSession } from '../auth/session';
import { useToday } from './eventDates';
import { EventsView, NO_EVENT_FILTER } from './EventsView';
import { useEventReminders, useSavedEvents } from './useEventSelections';
import { useReferencedEvents } from './useReferencedEvents';

export function EventsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { uid } = useSession();
  const [filter, setFilter] = useState(NO_EVENT_FILTER);
  const cityKey = useDebouncedValue(getCityKey(filter.cityText));
  const savedEvents = useSavedEvents();
  const reminders = useEventReminders();

  const upcomingPages = usePagedQuery(createUpcomingEventsQuery(useToday(), filter.isSavedOnly ? '' : cityKey));
  const savedPages = mapRemoteData(
    useReferencedEvents(filter.isSavedOnly ? createSavedEventsQuery(uid) : null),
    (pages) => ({ ...pages, items: pages.items.filter(({ cityKeys }) => !cityKey || cityKeys.includes(cityKey)) }),
  );

  return (
    <EventsView
      events={filter.isSavedOnly ? savedPages : upcomingPages}
      filter={filter}
      savedEvents={savedEvents}
      reminderEventIds={reminders.eventIds}
      onFilterChange={setFilter}
      onOpen={(eventId) => navigation.navigate('EventDetail', { eventId })}
    />
  );
}
