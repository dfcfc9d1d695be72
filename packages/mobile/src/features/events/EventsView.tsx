import type { EventRecord } from '@fineweight/core/events/event';
import type { ReactNode } from 'react';
import type { PagedItems, RemoteData } from '../../services/backend/remoteData';
import type { EventSelection } from './useEventSelections';

import Bookmark from 'lucide-react-native/icons/bookmark';
import Calendar from 'lucide-react-native/icons/calendar';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button, IconButton } from '../../ui/Button';
import { ChipRow } from '../../ui/ChipRow';
import { EmptyState } from '../../ui/EmptyState';
import { SearchBox } from '../../ui/form/TextField';
import { PagedList } from '../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { useToday } from './eventDates';
import { EventRow } from './EventRow';

export interface EventFilter {
  isSavedOnly: boolean;
  cityText: string;
}

export const NO_EVENT_FILTER: EventFilter = { isSavedOnly: false, cityText: '' };

const SAVED_OPTIONS = [
  { value: false, label: 'All shows' },
  { value: true, label: 'Saved' },
];

export interface EventsViewProps {
  events: RemoteData<PagedItems<EventRecord>>;
  filter: EventFilter;
  savedEvents: EventSelection;
  reminderEventIds: string[];
  onFilterChange: (filter: EventFilter) => void;
  onOpen: (eventId: string) => void;
}

export function EventsView({
  events,
  filter,
  savedEvents,
  reminderEventIds,
  onFilterChange,
  onOpen,
}: EventsViewProps): ReactNode {
  const today = useToday();

  function renderEmptyState(refresh: () => Promise<unknown>): ReactNode {
    const showAllButton = (
      <Button label="See all shows" variant="secondary" onPress={() => onFilterChange(NO_EVENT_FILTER)} />
    );
    if (filter.cityText.trim()) {
      return (
        <EmptyState
          icon={SearchX}
          title={filter.isSavedOnly ? 'No saved shows in that city' : 'No shows in that city'}
          message="Check the spelling, or try a city nearby."
        >
          {showAllButton}
        </EmptyState>
      );
    }
    return filter.isSavedOnly ? (
      <EmptyState icon={Bookmark} title="No saved shows" message="Save a show to keep it here until it ends.">
        {showAllButton}
      </EmptyState>
    ) : (
      <EmptyState icon={Calendar} title="No upcoming shows" message="Shows appear here once they're announced.">
        <Button label="Check again" variant="secondary" onPress={refresh} />
      </EmptyState>
    );
  }

  function renderEvent(event: EventRecord): ReactNode {
    const isSaved = savedEvents.eventIds.includes(event.id);
    return (
      <EventRow
        event={event}
        today={today}
        hasReminder={reminderEventIds.includes(event.id)}
        onPress={() => onOpen(event.id)}
        action={
          <IconButton
            label={`${isSaved ? 'Unsave' : 'Save'} ${event.name}`}
            icon={Bookmark}
            color={isSaved ? 'accentText' : 'textMuted'}
            isFilled={isSaved}
            onPress={() => savedEvents.setSelected(event.id, !isSaved)}
          />
        }
      />
    );
  }

  return (
    <Screen title="Coin shows" layout="fixed" banner={<OfflineBanner remote={events} />}>
      <Column gap="xs">
        <Column inset>
          <SearchBox
            label="Search by city"
            value={filter.cityText}
            onChangeText={(cityText) => onFilterChange({ ...filter, cityText })}
          />
        </Column>
        <ChipRow
          label="Shows to list"
          options={SAVED_OPTIONS}
          value={filter.isSavedOnly}
          onChange={(isSavedOnly) => onFilterChange({ ...filter, isSavedOnly })}
        />
      </Column>
      <RemoteContent remote={events}>
        {(pages) => <PagedList pages={pages} empty={renderEmptyState(pages.refresh)} renderItem={renderEvent} />}
      </RemoteContent>
    </Screen>
  );
}
