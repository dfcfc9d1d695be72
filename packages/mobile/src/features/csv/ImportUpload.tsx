import type { ReactNode } from 'react';
import type { ImportRun } from './importRun';

import { useAtom, useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { getErrorCode } from '@fineweight/core/common/appError';
import { importHoldingsContract } from '@fineweight/core/csv/contracts';
import { useCallable } from '../../services/backend/useCallable';
import { useRetryTimer } from '../../services/backend/useRetryTimer';
import { useIsOnline } from '../../services/connectivity/isOnline';
import { showToast } from '../../ui/toast';
import { importBatchStoreAtom, importErrorAtom, importRunAtom } from './importRun';

/** Sends the confirmed import one batch at a time, whichever screen is open. Sending a batch twice is harmless. */
export function ImportUpload(): ReactNode {
  const [run, setRun] = useAtom(importRunAtom);
  const [error, setError] = useAtom(importErrorAtom);
  const batchStore = useAtomValue(importBatchStoreAtom);
  const isOnline = useIsOnline();
  const importHoldings = useCallable(importHoldingsContract);
  const { retryCount, scheduleRetry, resetDelay } = useRetryTimer();

  useEffect(() => {
    if (!run || run.sentCount === run.rowCount || error || !isOnline) return;
    let isCurrent = true;

    async function sendNextBatch(currentRun: ImportRun): Promise<void> {
      const rows = await batchStore.readBatch(currentRun.sentCount);
      const { createdCount } = await importHoldings({ importId: currentRun.id, fileName: currentRun.fileName, rows });
      if (!isCurrent) return;
      resetDelay();
      const sentCount = currentRun.sentCount + rows.length;
      await setRun({ ...currentRun, sentCount, createdCount });
      if (sentCount === currentRun.rowCount) await batchStore.removeRows();
    }

    sendNextBatch(run).catch((batchError: unknown) => {
      if (!isCurrent) return;
      if (['offline', 'unexpected'].includes(getErrorCode(batchError))) return scheduleRetry();
      setError(batchError);
      showToast('Your import is paused. Open Import to continue it.', { type: 'error' });
    });
    return () => {
      isCurrent = false;
    };
  }, [batchStore, error, importHoldings, isOnline, resetDelay, retryCount, run, scheduleRetry, setError, setRun]);

  return null;
}
