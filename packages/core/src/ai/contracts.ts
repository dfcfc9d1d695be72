import type { CallableContract } from '../common/callable';
import type { CompletedAiRequest } from './aiRequest';

import { z } from 'zod';

import { currencySchema } from '../common/currency';
import { idSchema } from '../common/id';
import { photoUrlSchema } from '../photos/photoUrl';
import { measurementsSchema } from './measurements';

export const MAX_IDENTIFY_PHOTOS = 2;
export const MAX_COUNTERFEIT_PHOTOS = 4;

export const itemDescriptionSchema = z
  .string()
  .trim()
  .min(3, 'Describe the item in a few words.')
  .max(500, 'Use at most 500 characters.');

const requestIdSchema = z.object({ requestId: idSchema });

const identifyItemSchema = requestIdSchema.extend({
  photoUrls: z.array(photoUrlSchema).min(1).max(MAX_IDENTIFY_PHOTOS),
});

export const identifyItemContract: CallableContract<typeof identifyItemSchema, CompletedAiRequest> = {
  name: 'identifyItem',
  requestSchema: identifyItemSchema,
};

const getPriceGuidanceSchema = requestIdSchema.extend({ description: itemDescriptionSchema, currency: currencySchema });

export const getPriceGuidanceContract: CallableContract<typeof getPriceGuidanceSchema, CompletedAiRequest> = {
  name: 'getPriceGuidance',
  requestSchema: getPriceGuidanceSchema,
};

const checkCounterfeitSchema = requestIdSchema.extend({
  photoUrls: z.array(photoUrlSchema).min(1).max(MAX_COUNTERFEIT_PHOTOS),
  measurements: measurementsSchema,
});

export const checkCounterfeitContract: CallableContract<typeof checkCounterfeitSchema, CompletedAiRequest> = {
  name: 'checkCounterfeit',
  requestSchema: checkCounterfeitSchema,
};

/** Removes a result from the history. The request stays counted. */
export const deleteAiRequestContract: CallableContract<typeof requestIdSchema, null> = {
  name: 'deleteAiRequest',
  requestSchema: requestIdSchema,
};

const getAiStatusSchema = z.object({});

export const getAiStatusContract: CallableContract<typeof getAiStatusSchema, { isAvailable: boolean }> = {
  name: 'getAiStatus',
  requestSchema: getAiStatusSchema,
};
