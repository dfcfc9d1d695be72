import type { CallableContract } from '@fineweight/core/common/callable';
import type { z } from 'zod';
import type { Backend } from './backend';

import { httpsCallableFromURL } from 'firebase/functions';

import { throwAppError } from './toAppError';

/** Invokes a callable and rejects with an `AppError`. Components use `useCallable`, which also detects being offline. */
export async function invokeCallable<RequestSchema extends z.ZodType, Response>(
  { functions, functionsUrl }: Backend,
  { name }: CallableContract<RequestSchema, Response>,
  request: z.input<RequestSchema>,
): Promise<Response> {
  const callable = httpsCallableFromURL<unknown, Response>(functions, `${functionsUrl}/${name}`);
  // The SDK sends an undefined property as null. The JSON round trip drops it instead.
  const { data } = await callable(JSON.parse(JSON.stringify(request))).catch(throwAppError);
  return data;
}
