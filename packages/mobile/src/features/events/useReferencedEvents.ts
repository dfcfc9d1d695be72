import type { QuerySpec } from '@fineweight/core/common/query';
import type { EventRecord, EventReference } from '@fineweight/core/events/event';
import type { PagedItems, RemoteData } from '../../services/backend/remoteData';

import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { getDocsFromServer } from 'firebase/firestore';
import { useMemo } from 'react';

import { EVENTS_PATH } from '@fineweight/core/events/event';
import { createUpcomingEventsByIdQuery, MAX_EVENT_IDS_PER_QUERY } from '@fineweight/core/events/queries';
import { buildQuery } from '../../services/backend/buildQuery';
import { getReadyData, mapRemoteData, toRemoteData } from '../../services/backend/remoteData';
import { throwAppError } from '../../services/backend/toAppError';
import { useLiveQuery } from '../../services/backend/useLiveData';
import { useServices } from '../../services/services';
import { useToday } from './eventDates';

function splitIntoQueries(eventIds: string[]): string[][] {
  return Array.from({ length: Math.ceil(eventIds.length / MAX_EVENT_IDS_PER_QUERY) }, (_, index) =>
    eventIds.slice(index * MAX_EVENT_IDS_PER_QUERY, (index + 1) * MAX_EVENT_IDS_PER_QUERY),
  );
}

/**
 * Resolves saved events or reminders to their upcoming events, as one page sorted by date. Past and deleted events
 * are left out and cost no read. A null `spec` stays loading.
 */
export function useReferencedEvents(spec: QuerySpec<EventReference> | null): RemoteData<PagedItems<EventRecord>> {
  const { firestore } = useServices().backend;
  const today = useToday();
  const remoteReferences = useLiveQuery(spec);
  const references = getReadyData(remoteReferences);
  const eventIds = useMemo(() => references?.map(({ eventId }) => eventId), [references]);

  async function fetchEvents(ids: string[]): Promise<EventRecord[]> {
    const queries = splitIntoQueries(ids).map((queryIds) => createUpcomingEventsByIdQuery(today, queryIds));
    const snapshots = await Promise.all(queries.map((query) => getDocsFromServer(buildQuery(firestore, query))));
    const events = snapshots.flatMap(({ docs }) => docs.map((document) => document.data()));
    return events.sort((a, b) => a.startDate.localeCompare(b.startDate));
  }

  const result = useQuery({
    queryKey: [EVENTS_PATH, today, eventIds],
    queryFn: eventIds ? () => fetchEvents(eventIds).catch(throwAppError) : skipToken,
    // Removing one reference keeps the other rows on screen while the query reloads.
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => result.data?.filter(({ id }) => eventIds?.includes(id)) ?? [], [eventIds, result.data]);

  if (remoteReferences.status !== 'ready') return remoteReferences;
  return mapRemoteData(toRemoteData(result), () => ({
    items,
    hasMore: false,
    hasLoadMoreFailed: false,
    loadMore: () => undefined,
    refresh: () => result.refetch({ throwOnError: true }),
  }));
}
