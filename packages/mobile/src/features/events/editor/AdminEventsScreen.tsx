import type { EventRecord } from '@fineweight/core/events/event';
import type { ReactNode } from 'react';
import type { EventPeriod } from './AdminEventsView';

import { useState } from 'react';

import { deleteEventContract } from '@fineweight/core/events/contracts';
import { EVENTS_PATH } from '@fineweight/core/events/event';
import { createPastEventsQuery, createUpcomingEventsQuery } from '@fineweight/core/events/queries';
import { useCallable } from '../../../services/backend/useCallable';
import { usePagedQuery, useRefetch } from '../../../services/backend/useFetchedData';
import { useAppNavigation } from '../../../ui/navigation';
import { usePrompts } from '../../../ui/prompts';
import { showToast } from '../../../ui/toast';
import { useToday } from '../eventDates';
import { AdminEventsView } from './AdminEventsView';

export function AdminEventsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const events = usePagedQuery(period === 'past' ? createPastEventsQuery(today) : createUpcomingEventsQuery(today));
  const deleteEvent = useCallable(deleteEventContract);
  const refetch = useRefetch();
  const { confirmAction } = usePrompts();

  async function confirmDeletion({ id, name }: EventRecord): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: "It disappears for every member, including those who saved it. This can't be undone.",
      confirmLabel: 'Delete show',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteEvent({ eventId: id });
    refetch(EVENTS_PATH);
    showToast('Show deleted');
  }

  return (
    <AdminEventsView
      events={events}
      period={period}
      onPeriodChange={setPeriod}
      onAdd={() => navigation.navigate('EventForm', {})}
      onEdit={({ id }) => navigation.navigate('EventForm', { eventId: id })}
      onDelete={confirmDeletion}
    />
  );
}
