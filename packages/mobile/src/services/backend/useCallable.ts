import type { CallableContract } from '@fineweight/core/common/callable';
import type { z } from 'zod';

import { httpsCallableFromURL } from 'firebase/functions';
import { useStore } from 'jotai';
import { useCallback } from 'react';

import { AppError } from '@fineweight/core/common/appError';
import { isOnlineAtom } from '../connectivity/isOnline';
import { useServices } from '../services';
import { toAppError } from './toAppError';

/** Returns a stable function that invokes the callable. It rejects with an `AppError`. */
export function useCallable<RequestSchema extends z.ZodType, Response>({
  name,
}: CallableContract<RequestSchema, Response>): (request: z.input<RequestSchema>) => Promise<Response> {
  const { functions, functionsUrl } = useServices().backend;
  const store = useStore();

  return useCallback(
    async (request) => {
      function assertOnline(): void {
        if (!store.get(isOnlineAtom)) throw new AppError('offline', `${name} needs a connection.`);
      }

      assertOnline();
      try {
        // The SDK sends an undefined property as null. The JSON round trip drops it instead.
        const { data } = await httpsCallableFromURL(
          functions,
          `${functionsUrl}/${name}`,
        )(JSON.parse(JSON.stringify(request)));
        return data as Response;
      } catch (error) {
        // A lost connection has the same SDK error code as a server fault.
        assertOnline();
        throw toAppError(error);
      }
    },
    [functions, functionsUrl, name, store],
  );
}
