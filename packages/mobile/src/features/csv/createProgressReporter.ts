import type { OnProgress } from '@fineweight/core/csv/slices';

/** The longest stretch for which parsing holds the JavaScript thread, apart from the slice in progress. */
const MAX_BUSY_MS = 30;

/** Reports progress and lets pending touches and renders run. It throws once `signal` is aborted, to stop the work. */
export function createProgressReporter(setFraction: (fraction: number) => void, signal?: AbortSignal): OnProgress {
  let resumedAt = Date.now();
  return async (fraction) => {
    if (Date.now() - resumedAt >= MAX_BUSY_MS) {
      setFraction(fraction);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      resumedAt = Date.now();
    }
    if (signal?.aborted) throw new Error('The work was aborted.');
  };
}
