import type { ErrorCode } from '@fineweight/core/common/appError';
import type { CallableRequest } from 'firebase-functions/https';
import type { Callable } from '../src/common/callable';

import { AppError } from '@fineweight/core/common/appError';

/**
 * Runs a callable in this process as `uid`, or signed out when `uid` is null. An expected failure rejects with
 * the `AppError` that the app would see.
 */
export async function invokeAs<Response>(
  uid: string | null,
  callable: Callable<Response>,
  data: unknown,
  tokenClaims = {},
): Promise<Response> {
  const token = { uid, auth_time: Math.floor(Date.now() / 1000), ...tokenClaims };
  try {
    return await callable.run({ auth: uid === null ? undefined : { uid, token }, data } as CallableRequest);
  } catch (error) {
    const { details, message } = error as Error & { details?: { code: ErrorCode } };
    throw details ? new AppError(details.code, message) : error;
  }
}
