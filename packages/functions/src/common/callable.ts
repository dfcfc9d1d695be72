import type { User } from '@fineweight/core/auth/user';
import type { ErrorCode } from '@fineweight/core/common/appError';
import type { CallableContract } from '@fineweight/core/common/callable';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { CallableFunction, CallableOptions, FunctionsErrorCode } from 'firebase-functions/https';

import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { AppError } from '@fineweight/core/common/appError';
import { readActiveUser } from './activeUser';

export interface SignedInCaller {
  uid: string;
  token: DecodedIdToken;
}

export interface Caller extends SignedInCaller {
  user: User;
}

export type Callable<Response> = CallableFunction<unknown, Promise<Response>>;

type Handler<CallerType, RequestSchema extends z.ZodType, Response> = (
  caller: CallerType,
  request: z.output<RequestSchema>,
) => Promise<NoInfer<Response>>;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  accountSuspended: 'permission-denied',
  accountDeleted: 'permission-denied',
  invalidRequest: 'invalid-argument',
  notFound: 'not-found',
  rateLimited: 'resource-exhausted',
};

/** A callable for any signed-in caller, including one without an active account. The handler checks the account. */
export function defineSignedInCallable<RequestSchema extends z.ZodType, Response>(
  contract: CallableContract<RequestSchema, Response>,
  handler: Handler<SignedInCaller, RequestSchema, Response>,
  options: CallableOptions = {},
): Callable<Response> {
  return onCall(options, async ({ auth, data }) => {
    try {
      if (!auth) throw new AppError('unauthenticated', `${contract.name} requires a signed-in caller.`);
      const request = contract.requestSchema.safeParse(data);
      if (!request.success) throw new AppError('invalidRequest', z.prettifyError(request.error).slice(0, 1000));
      return await handler({ uid: auth.uid, token: auth.token }, request.data);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      throw new HttpsError(STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition', error.message, {
        code: error.code,
      });
    }
  });
}

/** A callable for active users. The request is validated, and an `AppError` reaches the app with its code. */
export function defineCallable<RequestSchema extends z.ZodType, Response>(
  contract: CallableContract<RequestSchema, Response>,
  handler: Handler<Caller, RequestSchema, Response>,
  options?: CallableOptions,
): Callable<Response> {
  return defineSignedInCallable(
    contract,
    async (caller, request) => handler({ ...caller, user: await readActiveUser(caller.uid) }, request),
    options,
  );
}

export function defineAdminCallable<RequestSchema extends z.ZodType, Response>(
  contract: CallableContract<RequestSchema, Response>,
  handler: Handler<Caller, RequestSchema, Response>,
): Callable<Response> {
  return defineCallable(contract, async (caller, request) => {
    if (caller.user.role !== 'admin') throw new AppError('forbidden', `${contract.name} requires the admin role.`);
    return handler(caller, request);
  });
}
