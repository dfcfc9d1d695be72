import { useQuery } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { createTestNotification } from '@fineweight/core/test/notificationFixtures';
import { createFakePush } from '../../../dev/standIns/fakePush';
import { createFailure, createPages, LOADING } from '../../../test/remoteStates';
import { renderScreen } from '../../../test/renderScreen';
import { useCallable } from '../../services/backend/useCallable';
import { useLiveQuery } from '../../services/backend/useLiveData';
import { signedInUidAtom } from '../../services/state/storedAtom';
import { Button } from '../../ui/Button';
import { NotificationsButton } from './NotificationsButton';
import { NotificationsView } from './NotificationsView';
import { NotificationSync } from './NotificationSync';
import { PushPermissionNotice } from './PushPermissionNotice';
import { useMutedLink } from './useMutedLink';
import { useRequestPushPermission } from './useRequestPushPermission';

jest.mock('../../services/backend/useCallable');
jest.mock('../../services/backend/useLiveData');

const NOTIFICATION = createTestNotification({ link: { route: 'Conversation', params: { conversationId: 'c1' } } });

/** Renders `element` beside a `NotificationSync` whose query has returned one unread notification. */
async function renderWithSync(element, push = createFakePush()) {
  const markRead = jest.fn().mockResolvedValue(null);
  useCallable.mockReturnValue(markRead);
  useLiveQuery.mockReturnValue({ status: 'ready', data: [NOTIFICATION] });
  const { store } = await renderScreen(
    <>
      {element}
      <NotificationSync />
    </>,
    { services: { push } },
  );
  return { push, store, markRead };
}

function createDenyingPush() {
  return Object.assign(createFakePush({ isPermitted: false }), { grantsPermission: false });
}

describe('NotificationSync', () => {
  function MutingScreen() {
    useMutedLink(NOTIFICATION.link);
    return null;
  }

  it('displays an unread notification and sets the icon badge', async () => {
    const { push } = await renderWithSync(null);
    expect(push).toMatchObject({ displayedNotifications: [NOTIFICATION], badgeCount: 1 });
  });

  it('shows only the in-app badge without permission', async () => {
    const { push } = await renderWithSync(<NotificationsButton />, createDenyingPush());
    expect(push.displayedNotifications).toEqual([]);
    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  });

  it('does not ask for permission by itself', async () => {
    const { push } = await renderWithSync(null, createDenyingPush());
    expect(push.permissionRequestCount).toBe(0);
  });

  it('marks a notification for the focused screen as read', async () => {
    const { markRead } = await renderWithSync(<MutingScreen />);
    expect(markRead).toHaveBeenCalledWith({ notificationIds: [NOTIFICATION.id] });
  });

  it('reloads the open screen when a pressed notification links to it', async () => {
    const fetchPost = jest.fn().mockResolvedValue(null);
    function FetchingScreen() {
      useQuery({ queryKey: ['posts/post'], queryFn: fetchPost });
      return null;
    }
    const { push } = await renderWithSync(<FetchingScreen />);
    await act(async () => push.pressNotification({ id: NOTIFICATION.id, link: { route: 'Test' } }));
    expect(fetchPost).toHaveBeenCalledTimes(2);
  });

  it('keeps scheduled reminders when the app unmounts while signed in', async () => {
    const { push } = await renderWithSync(null);
    push.scheduledNotifications = [NOTIFICATION];
    await screen.unmountAsync();
    expect(push.scheduledNotifications).toHaveLength(1);
  });

  it('removes scheduled reminders when the session ends', async () => {
    const { push, store } = await renderWithSync(null);
    push.scheduledNotifications = [NOTIFICATION];
    await act(() => store.set(signedInUidAtom, null));
    await screen.unmountAsync();
    expect(push.scheduledNotifications).toEqual([]);
  });
});

describe('the permission request', () => {
  function RequestButton() {
    return <Button label="Request" onPress={useRequestPushPermission()} />;
  }

  it('is made only once', async () => {
    const { push } = await renderWithSync(<RequestButton />, createDenyingPush());
    await userEvent.press(screen.getByRole('button', { name: 'Request' }));
    await userEvent.press(screen.getByRole('button', { name: 'Request' }));
    expect(push.permissionRequestCount).toBe(1);
  });

  it('gives way to the system settings after a denial', async () => {
    await renderWithSync(<PushPermissionNotice />, createDenyingPush());
    await userEvent.press(screen.getByRole('button', { name: 'Turn on' }));
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('NotificationsView', () => {
  it.each([
    ['Nothing new', createPages([]), true],
    ["This didn't load", createFailure(), true],
    ["You're offline", LOADING, false],
  ])('shows the state "%s"', async (expectedText, notifications, isOnline) => {
    await renderScreen(<NotificationsView notifications={notifications} unreadIds={[]} />, { isOnline });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('announces an unread notification and opens it', async () => {
    const onOpen = jest.fn();
    await renderScreen(
      <NotificationsView notifications={createPages([NOTIFICATION])} unreadIds={[NOTIFICATION.id]} onOpen={onOpen} />,
    );
    await userEvent.press(screen.getByRole('button', { name: /^Unread: Test title/ }));
    expect(onOpen).toHaveBeenCalledWith(NOTIFICATION);
  });

  it('offers "Mark all as read" only while something is unread', async () => {
    await renderScreen(<NotificationsView notifications={createPages([NOTIFICATION])} unreadIds={[]} />);
    expect(screen.queryByRole('button', { name: 'Mark all as read' })).toBeNull();
  });
});
