import type { CallableContract } from '@fineweight/core/common/callable';
import type { z } from 'zod';

import { useStore } from 'jotai';
import { useCallback } from 'react';

import { AppError } from '@fineweight/core/common/appError';
import { isOnlineAtom } from '../connectivity/isOnline';
import { useServices } from '../services';
import { invokeCallable } from './invokeCallable';

/** Returns a stable function that invokes the callable. It rejects with an `AppError`. */
export function useCallable<RequestSchema extends z.ZodType, Response>(
  contract: CallableContract<RequestSchema, Response>,
): (request: z.input<RequestSchema>) => Promise<Response> {
  const { backend } = useServices();
  const store = useStore();

  return useCallback(
    async (request) => {
      function assertOnline(): void {
        if (!store.get(isOnlineAtom)) throw new AppError('offline', `${contract.name} needs a connection.`);
      }

      assertOnline();
      try {
        return await invokeCallable(backend, contract, request);
      } catch (error) {
        // A lost connection has the same SDK error code as a server fault.
        assertOnline();
        throw error;
      }
    },
    [backend, contract, store],
  );
}
