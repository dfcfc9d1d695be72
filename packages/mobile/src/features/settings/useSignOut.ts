import { formatCount } from '../../ui/formatNumber';
import { usePrompts } from '../../ui/prompts';
import { useEndSession } from '../auth/useEndSession';
import { useHoldingStore } from '../portfolio/holdingStoreContext';

/** Returns a function that asks, warning about unsynced changes, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const holdingStore = useHoldingStore();
  const endSession = useEndSession();
  const { confirmAction } = usePrompts();

  return async () => {
    const unsyncedCount = holdingStore.getSnapshot().queue.length;
    const isConfirmed = await confirmAction(
      unsyncedCount > 0
        ? {
            title: `${formatCount(unsyncedCount, 'change')} not synced`,
            message: "Signing out now loses the changes that haven't reached your account. Connect first to keep them.",
            confirmLabel: 'Sign out and lose them',
            isDestructive: true,
          }
        : {
            title: 'Sign out?',
            message: 'Your stack stays in your account and is removed from this phone.',
            confirmLabel: 'Sign out',
          },
    );
    if (isConfirmed) await endSession(() => holdingStore.close());
  };
}
