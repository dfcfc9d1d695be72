import { useRef, useState } from 'react';

import { showErrorToast } from './toast';

export interface PendingAction {
  run: () => void;
  isPending: boolean;
}

/** While a promise from `action` is pending, further calls are ignored. A rejection shows an error toast. */
export function usePendingAction(action: (() => unknown) | undefined): PendingAction {
  const [isPending, setIsPending] = useState(false);
  // State updates too late for a second tap in the same frame.
  const isPendingRef = useRef(false);

  function setPending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(): void {
    if (isPendingRef.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    setPending(true);
    result.catch(showErrorToast).finally(() => setPending(false));
  }

  return { run: runAction, isPending };
}
