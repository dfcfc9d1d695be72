import { closeQuoteContract } from '@fineweight/core/dealers/contracts';
import { useCallable } from '../../../services/backend/useCallable';
import { usePrompts } from '../../../ui/prompts';

/** Returns a function that asks for confirmation, then closes a quote request. */
export function useCloseQuote(): (quoteId: string) => Promise<void> {
  const { confirmAction } = usePrompts();
  const closeQuote = useCallable(closeQuoteContract);

  return async (quoteId) => {
    const isConfirmed = await confirmAction({
      title: 'Close this quote request?',
      message: 'Any quoted price stops holding. You can still message each other.',
      confirmLabel: 'Close request',
      cancelLabel: 'Keep it open',
      isDestructive: true,
    });
    if (isConfirmed) await closeQuote({ quoteId });
  };
}
