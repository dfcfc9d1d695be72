import type { AiOutcome, AiTool, CompletedAiRequest, IncompleteAiRequest } from '@fineweight/core/ai/aiRequest';
import type { RateLimit } from '../common/rateLimit';

import * as logger from 'firebase-functions/logger';

import { getAiRequestPath } from '@fineweight/core/ai/aiRequest';
import { createPendingAiRequestsQuery } from '@fineweight/core/ai/queries';
import { getAiQuota } from '@fineweight/core/ai/quota';
import { getUserPath } from '@fineweight/core/auth/user';
import { AppError } from '@fineweight/core/common/appError';
import { HOUR_MS, SECOND_MS } from '@fineweight/core/common/time';
import { readActiveUser } from '../common/activeUser';
import { runQuery } from '../common/buildQuery';
import { firestore, getReference, readDocument } from '../common/firebase';
import { consumeRateLimit } from '../common/rateLimit';
import { readOwnJpegs } from './readOwnJpegs';

export const MODEL_TIMEOUT_MS = 45 * SECOND_MS;
export const FUNCTION_TIMEOUT_SECONDS = 60;

/** A pending request holds one unit of quota for this long. It outlasts the function, whose crash it recovers from. */
export const RESERVATION_MS = (FUNCTION_TIMEOUT_SECONDS + 15) * SECOND_MS;

/** A failed request is free for the user but not for the operator. */
const ATTEMPT_RATE_LIMIT: RateLimit = { name: 'aiAttempts', maxCount: 40, windowMs: HOUR_MS };

export interface AiRequestInput {
  uid: string;
  requestId: string;
  tool: AiTool;
  photoUrls: string[];
  text: string | null;
}

/** Reserves one unit of quota by writing a pending request. A request that is already done is returned instead. */
function reserveRequest({
  uid,
  requestId,
  tool,
  text,
}: AiRequestInput): Promise<IncompleteAiRequest | CompletedAiRequest> {
  return firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(uid, transaction);
    const earlierRequest = await readDocument(getAiRequestPath(uid, requestId), transaction);
    if (earlierRequest?.status === 'done') return earlierRequest;

    const now = Date.now();
    const { limit, usedCount, remainingCount, periodStart } = getAiQuota(user, now);
    if (remainingCount === 0) throw new AppError('aiLimitReached', `All ${limit} AI requests of the period are used.`);
    const pendingRequests = await runQuery(createPendingAiRequestsQuery(uid, now - RESERVATION_MS), transaction);
    if (pendingRequests.length >= remainingCount || pendingRequests.some(({ id }) => id === requestId)) {
      throw new AppError('aiBusy', 'A pending request has the same id or holds the remaining quota.');
    }

    // The photos are named only on success, so that the cleanup job deletes those of a failed request.
    const request: IncompleteAiRequest = {
      id: requestId,
      userId: uid,
      tool,
      inputPhotoUrls: [],
      inputText: text,
      status: 'pending',
      result: null,
      createdAt: now,
    };
    transaction.set(getReference(getAiRequestPath(uid, requestId)), request);
    // Writing the user document also makes concurrent reservations conflict, so they run one after another.
    transaction.update(getReference(getUserPath(uid)), { aiUsedThisMonth: usedCount, aiPeriodStart: periodStart });
    return request;
  });
}

/** Stores the result and counts the request in one transaction. */
function completeRequest(request: CompletedAiRequest): Promise<CompletedAiRequest> {
  const uid = request.userId;
  return firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(uid, transaction);
    const storedRequest = await readDocument(getAiRequestPath(uid, request.id), transaction);
    if (storedRequest?.status === 'done') return storedRequest;

    const { usedCount, periodStart } = getAiQuota(user, Date.now());
    transaction.set(getReference(getAiRequestPath(uid, request.id)), request);
    transaction.update(getReference(getUserPath(uid)), { aiUsedThisMonth: usedCount + 1, aiPeriodStart: periodStart });
    return request;
  });
}

function releaseReservation({ userId, id }: IncompleteAiRequest): Promise<void> {
  const path = getAiRequestPath(userId, id);
  return firestore.runTransaction(async (transaction) => {
    const storedRequest = await readDocument(path, transaction);
    if (storedRequest?.status === 'pending') transaction.update(getReference(path), { status: 'failed' });
  });
}

/** Runs `getOutcome` within the user's quota, and counts the request only when it succeeds. */
export async function runAiRequest(
  input: AiRequestInput,
  getOutcome: (jpegs: Uint8Array[]) => Promise<AiOutcome>,
): Promise<CompletedAiRequest> {
  const { uid, requestId, tool, photoUrls } = input;
  const request = await reserveRequest(input);
  if (request.status === 'done') return request;

  try {
    await consumeRateLimit(uid, ATTEMPT_RATE_LIMIT);
    const outcome = await getOutcome(await readOwnJpegs(uid, getAiRequestPath(uid, requestId), photoUrls));
    return await completeRequest({ ...request, ...outcome, inputPhotoUrls: [...new Set(photoUrls)], status: 'done' });
  } catch (error) {
    logger.warn(`AI request ${requestId} for tool ${tool} failed.`, error);
    await releaseReservation(request);
    throw error;
  }
}
