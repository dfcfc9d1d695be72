import type { ErrorCode } from '@fineweight/core/common/appError';
import type { DocumentPath } from '@fineweight/core/common/query';

import { Timestamp } from 'firebase-admin/firestore';

import { AppError } from '@fineweight/core/common/appError';
import { firestore, getReference, readDocument } from './firebase';

export interface RateLimit {
  /** The id of the counter document. */
  name: string;
  maxCount: number;
  windowMs: number;
  errorCode?: ErrorCode;
}

interface RateLimitWindow {
  count: number;
  expireAt: Timestamp;
}

/** Counts one request in a fixed window, and throws once the user has made `maxCount` in it. */
export async function consumeRateLimit(uid: string, { name, maxCount, windowMs, errorCode }: RateLimit): Promise<void> {
  const path: DocumentPath<RateLimitWindow> = `users/${uid}/rateLimits/${name}`;
  await firestore.runTransaction(async (transaction) => {
    const now = Date.now();
    const storedWindow = await readDocument(path, transaction);
    const isWindowOpen = storedWindow && storedWindow.expireAt.toMillis() > now;
    const { count, expireAt } = isWindowOpen
      ? storedWindow
      : { count: 0, expireAt: Timestamp.fromMillis(now + windowMs) };
    if (count >= maxCount) {
      throw new AppError(
        errorCode ?? 'rateLimited',
        `Rate limit ${name} allows ${maxCount} requests per ${windowMs} ms.`,
      );
    }
    transaction.set(getReference(path), { count: count + 1, expireAt });
  });
}
