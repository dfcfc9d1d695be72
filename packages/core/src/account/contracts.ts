import type { CallableContract } from '../common/callable';

import { z } from 'zod';

import { MINUTE_MS } from '../common/time';

/** `deleteAccount` refuses a token whose sign-in is older than this. */
export const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

const deleteAccountSchema = z.strictObject({});

export const deleteAccountContract: CallableContract<typeof deleteAccountSchema, null> = {
  name: 'deleteAccount',
  requestSchema: deleteAccountSchema,
};
