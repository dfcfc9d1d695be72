import { createUpcomingEventsQuery } from '@fineweight/core/events/queries';
import { getReadyData } from '../../services/backend/remoteData';
import { usePagedQuery } from '../../services/backend/useFetchedData';
import { formatDay, useToday } from './eventDates';

/** Returns "Next: 22 Jan, Denver", or null when no event is known. The list reuses the page that this loads. */
export function useNextEventText(): string | null {
  const today = useToday();
  const event = getReadyData(usePagedQuery(createUpcomingEventsQuery(today)))?.items[0];
  if (!event) return null;
  return event.startDate <= today
    ? `On now: ${event.city}`
    : `Next: ${formatDay(event.startDate, 'd MMM')}, ${event.city}`;
}
