import type { CloudEvent, CloudFunction } from 'firebase-functions/core';
import type { HttpsFunction } from 'firebase-functions/https';
import type { MessagePublishedData } from 'firebase-functions/pubsub';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import type { Callable } from '../common/callable';
import type { RateLimit } from '../common/rateLimit';
import type { MembershipServices } from './applyPurchase';

import { onRequest } from 'firebase-functions/https';
import { onMessagePublished } from 'firebase-functions/pubsub';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { AppError } from '@fineweight/core/common/appError';
import { HOUR_MS } from '@fineweight/core/common/time';
import { recordPurchaseContract } from '@fineweight/core/membership/contracts';
import { defineCallable } from '../common/callable';
import { consumeRateLimit } from '../common/rateLimit';
import { applyPurchase, applyReportedPurchase, logPermanentError } from './applyPurchase';
import { expireLapsedPlans } from './expireLapsedPlans';

const PLAY_NOTIFICATION_TOPIC = 'play-billing';

/** Protects the Play API quota, which all users share. */
const RECORD_PURCHASE_RATE_LIMIT: RateLimit = { name: 'recordPurchase', maxCount: 60, windowMs: HOUR_MS };

const appStoreRequestSchema = z.object({ signedPayload: z.string() });

const playPurchaseSchema = z.object({ purchaseToken: z.string() }).optional();
const playNotificationSchema = z.object({
  subscriptionNotification: playPurchaseSchema,
  voidedPurchaseNotification: playPurchaseSchema,
});

export interface MembershipFunctions {
  recordPurchase: Callable<null>;
  handleAppStoreNotification: HttpsFunction;
  handlePlayNotification: CloudFunction<CloudEvent<MessagePublishedData>>;
  expireLapsedPlansJob: ScheduleFunction;
}

export function createMembershipFunctions(services: MembershipServices): MembershipFunctions {
  async function applyAppStoreNotification(signedPayload: string): Promise<void> {
    const purchase = await services.appStore.verifyNotification(signedPayload);
    if (purchase) await applyReportedPurchase(services, purchase);
  }

  /** A Play notification only names a token. The API states what happened to it. */
  async function applyPlayNotification(message: unknown): Promise<void> {
    const { data } = playNotificationSchema.safeParse(message);
    const change = data?.subscriptionNotification ?? data?.voidedPurchaseNotification;
    if (change) await applyReportedPurchase(services, await services.playStore.verifyReceipt(change.purchaseToken));
  }

  return {
    recordPurchase: defineCallable(recordPurchaseContract, async ({ uid, user }, { store, receipt }) => {
      await consumeRateLimit(uid, RECORD_PURCHASE_RATE_LIMIT);
      const { expiresAt } = await applyPurchase(services, user, await services[store].verifyReceipt(receipt));
      if (expiresAt <= Date.now()) throw new AppError('receiptExpired', `The purchase ended at ${expiresAt}.`);
      return null;
    }),

    // Public, because the signature authenticates the sender. The App Store redelivers after an error status.
    handleAppStoreNotification: onRequest({ invoker: 'public' }, async (request, response) => {
      const { data } = appStoreRequestSchema.safeParse(request.body);
      if (data) await applyAppStoreNotification(data.signedPayload).catch(logPermanentError);
      response.sendStatus(data ? 200 : 400);
    }),

    handlePlayNotification: onMessagePublished({ topic: PLAY_NOTIFICATION_TOPIC, retry: true }, (event) =>
      applyPlayNotification(event.data.message.json).catch(logPermanentError),
    ),

    expireLapsedPlansJob: onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 540 }, () =>
      expireLapsedPlans(services),
    ),
  };
}
