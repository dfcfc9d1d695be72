import type { Holding } from '@fineweight/core/portfolio/holding';

import { usePrompts } from '../../ui/prompts';
import { showToast } from '../../ui/toast';
import { useHoldingStore } from './holdingStoreContext';

/** Returns a function that asks and then deletes. It resolves to whether the holding was deleted. */
export function useDeleteHolding(): (holding: Holding) => Promise<boolean> {
  const store = useHoldingStore();
  const { confirmAction } = usePrompts();

  return async ({ id, name }) => {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: 'It leaves your stack on all your devices.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await store.deleteHolding(id);
    showToast('Holding deleted');
    return true;
  };
}
