import type { EventRecord } from '@fineweight/core/events/event';
import type { ReactNode } from 'react';
import type { PagedItems, RemoteData } from '../../../services/backend/remoteData';

import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';

import { Button, IconButton } from '../../../ui/Button';
import { ChipRow } from '../../../ui/ChipRow';
import { EmptyState } from '../../../ui/EmptyState';
import { toOptions } from '../../../ui/option';
import { PagedList } from '../../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { useToday } from '../eventDates';
import { EventRow } from '../EventRow';

export type EventPeriod = 'upcoming' | 'past';

const PERIOD_OPTIONS = toOptions<EventPeriod>({ upcoming: 'Upcoming', past: 'Past' });

const EMPTY_TEXTS: Record<EventPeriod, { title: string; message: string }> = {
  upcoming: { title: 'No upcoming shows', message: 'Add a show, and every member sees it under Coin shows.' },
  past: { title: 'No past shows', message: 'A show moves here after its last day.' },
};

export interface AdminEventsViewProps {
  events: RemoteData<PagedItems<EventRecord>>;
  period: EventPeriod;
  onPeriodChange: (period: EventPeriod) => void;
  onAdd: () => void;
  onEdit: (event: EventRecord) => void;
  onDelete: (event: EventRecord) => Promise<void>;
}

export function AdminEventsView({
  events,
  period,
  onPeriodChange,
  onAdd,
  onEdit,
  onDelete,
}: AdminEventsViewProps): ReactNode {
  const today = useToday();

  function renderEvent(event: EventRecord): ReactNode {
    const deleteButton = (
      <IconButton label={`Delete ${event.name}`} icon={Trash} color="textMuted" onPress={() => onDelete(event)} />
    );
    return <EventRow event={event} today={today} action={deleteButton} onPress={() => onEdit(event)} />;
  }

  return (
    <Screen
      title="Edit coin shows"
      layout="fixed"
      banner={<OfflineBanner remote={events} />}
      footer={<Button fill label="Add show" icon={Plus} onPress={onAdd} />}
    >
      <ChipRow label="Period" options={PERIOD_OPTIONS} value={period} onChange={onPeriodChange} />
      <RemoteContent remote={events}>
        {(pages) => (
          <PagedList
            pages={pages}
            renderItem={renderEvent}
            empty={<EmptyState icon={Calendar} {...EMPTY_TEXTS[period]} />}
          />
        )}
      </RemoteContent>
    </Screen>
  );
}
