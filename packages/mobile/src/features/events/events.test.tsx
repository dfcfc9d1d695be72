import { act, screen, userEvent } from '@testing-library/react-native';

import { AppError } from '@fineweight/core/common/appError';
import { createTestEvent, getRelativeDate } from '@fineweight/core/test/eventFixtures';
import { createFakePush } from '../../../dev/standIns/fakePush';
import { createFailure, createPages, LOADING } from '../../../test/remoteStates';
import { renderScreen } from '../../../test/renderScreen';
import { SessionContext } from '../auth/session';
import { isPushPermittedAtom } from '../notifications/useRequestPushPermission';
import { AdminEventsView } from './editor/AdminEventsView';
import { EventFormView } from './editor/EventFormView';
import { formatCountdown, formatDateRange } from './eventDates';
import { EventDetailView } from './EventDetailView';
import { EventReminderSync } from './EventReminderSync';
import { EventsView, NO_EVENT_FILTER } from './EventsView';
import { useReferencedEvents } from './useReferencedEvents';

jest.mock('./useReferencedEvents');

const EVENT = createTestEvent();

describe('formatDateRange', () => {
  it.each([
    ['2027-01-22', '2027-01-22', '22 Jan 2027'],
    ['2027-01-22', '2027-01-24', '22–24 Jan 2027'],
    ['2027-01-30', '2027-02-01', '30 Jan – 1 Feb 2027'],
    ['2027-12-31', '2028-01-01', '31 Dec 2027 – 1 Jan 2028'],
  ])('formats %s to %s', (startDate, endDate, expected) => {
    expect(formatDateRange({ startDate, endDate })).toBe(expected);
  });
});

describe('formatCountdown', () => {
  it.each([
    ['2027-01-11', 'In 11 days'],
    ['2027-01-21', 'Tomorrow'],
    ['2027-01-24', 'On now'],
    ['2027-01-25', 'Ended'],
  ])('on %s says %s', (today, expected) => {
    expect(formatCountdown({ startDate: '2027-01-22', endDate: '2027-01-24' }, today)).toBe(expected);
  });
});

describe('EventsView', () => {
  function renderEvents(props, options = {}) {
    const defaults = { filter: NO_EVENT_FILTER, savedEvents: { eventIds: [] }, reminderEventIds: [] };
    return renderScreen(<EventsView {...defaults} {...props} />, options);
  }

  it.each([
    ['No upcoming shows', { events: createPages([]) }],
    ['No saved shows', { events: createPages([]), filter: { isSavedOnly: true, cityText: '' } }],
    ['No shows in that city', { events: createPages([]), filter: { isSavedOnly: false, cityText: 'Oslo' } }],
    ["This didn't load", { events: createFailure() }],
  ])('shows the state "%s"', async (expectedText, props) => {
    await renderEvents(props);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps loaded events under the offline banner', async () => {
    await renderEvents({ events: createPages([EVENT]) }, { isOnline: false });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText(EVENT.name)).toBeOnTheScreen();
  });

  it('unsaves a saved event', async () => {
    const savedEvents = { eventIds: [EVENT.id], setSelected: jest.fn() };
    await renderEvents({ events: createPages([EVENT]), savedEvents });
    await userEvent.press(screen.getByRole('button', { name: `Unsave ${EVENT.name}` }));
    expect(savedEvents.setSelected).toHaveBeenCalledWith(EVENT.id, false);
  });
});

describe('EventDetailView', () => {
  function renderDetail(event) {
    return renderScreen(<EventDetailView event={{ status: 'ready', data: event }} hasReminder={false} />);
  }

  it('tells a free member that the reminder is part of Premium', async () => {
    await renderDetail(EVENT);
    expect(screen.getByText('Part of Premium')).toBeOnTheScreen();
  });

  it('offers no reminder once its time has passed', async () => {
    await renderDetail(createTestEvent({ startDate: getRelativeDate(0) }));
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('explains a deleted event', async () => {
    await renderDetail(null);
    expect(screen.getByText('This show is no longer listed')).toBeOnTheScreen();
  });
});

describe('EventReminderSync', () => {
  const PREVIOUS_SCHEDULE = [{ id: 'previous' }];

  async function readSchedule(events, isEnabled = true) {
    useReferencedEvents.mockReturnValue(events);
    const push = Object.assign(createFakePush(), { scheduledNotifications: PREVIOUS_SCHEDULE });
    const session = { uid: 'uid', preferences: { notifications: { eventReminders: isEnabled } } };
    const { store } = await renderScreen(
      <SessionContext value={session}>
        <EventReminderSync />
      </SessionContext>,
      { services: { push } },
    );
    act(() => store.set(isPushPermittedAtom, true));
    return push.scheduledNotifications;
  }

  it('schedules a reminder that links to the event', async () => {
    expect(await readSchedule(createPages([EVENT]))).toMatchObject([{ link: { params: { eventId: EVENT.id } } }]);
  });

  it('keeps the previous schedule until the reminders load', async () => {
    expect(await readSchedule(LOADING)).toEqual(PREVIOUS_SCHEDULE);
  });

  it('empties the schedule when the category is turned off', async () => {
    expect(await readSchedule(createPages([EVENT]), false)).toEqual([]);
  });
});

describe('AdminEventsView', () => {
  it.each([
    ['upcoming', 'No upcoming shows'],
    ['past', 'No past shows'],
  ])('shows the empty state of the %s period', async (period, expectedText) => {
    await renderScreen(<AdminEventsView events={createPages([])} period={period} />);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('EventFormView', () => {
  it('shows a date error beside its field', async () => {
    await renderScreen(<EventFormView storedFields={{ ...EVENT, endDate: getRelativeDate(1) }} />);
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(await screen.findByText("The last day can't be before the first.")).toBeOnTheScreen();
  });

  it('keeps the input after a failed save', async () => {
    const onSave = jest.fn().mockRejectedValue(new AppError('offline', 'Test failure.'));
    await renderScreen(<EventFormView storedFields={EVENT} onSave={onSave} />);
    await userEvent.paste(screen.getByLabelText('City'), 'Boise');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Boise');
  });

  it('saves once for a double tap', async () => {
    const onSave = jest.fn(() => new Promise(() => undefined));
    await renderScreen(<EventFormView storedFields={EVENT} onSave={onSave} />);
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(onSave).toHaveBeenCalledTimes(1);
  });
});
