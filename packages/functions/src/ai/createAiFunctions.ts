import type { CompletedAiRequest } from '@fineweight/core/ai/aiRequest';
import type { CallableOptions } from 'firebase-functions/https';
import type { Callable } from '../common/callable';
import type { AiModel } from './aiModel';

import { getAiRequestPath } from '@fineweight/core/ai/aiRequest';
import {
  checkCounterfeitContract,
  deleteAiRequestContract,
  getAiStatusContract,
  getPriceGuidanceContract,
  identifyItemContract,
} from '@fineweight/core/ai/contracts';
import { AppError } from '@fineweight/core/common/appError';
import { defineCallable } from '../common/callable';
import { getReference, readDocument } from '../common/firebase';
import { FUNCTION_TIMEOUT_SECONDS, runAiRequest } from './runAiRequest';
import { getCounterfeitResult, getIdentifyResult, getPriceResult } from './tools';

export interface AiFunctions {
  getAiStatus: Callable<{ isAvailable: boolean }>;
  identifyItem: Callable<CompletedAiRequest>;
  getPriceGuidance: Callable<CompletedAiRequest>;
  checkCounterfeit: Callable<CompletedAiRequest>;
  deleteAiRequest: Callable<null>;
}

/** `getModel` runs for each request, when secrets are readable. It returns null when no model is configured. */
export function createAiFunctions(
  getModel: () => AiModel | null,
  secrets: CallableOptions['secrets'] = [],
): AiFunctions {
  // A request holds up to four photos in several encodings while it waits for the model.
  const options: CallableOptions = {
    secrets,
    timeoutSeconds: FUNCTION_TIMEOUT_SECONDS,
    memory: '1GiB',
    concurrency: 30,
  };

  function requireModel(): AiModel {
    const model = getModel();
    if (!model) throw new AppError('aiUnavailable', 'AI_BASE_URL or AI_MODEL is not configured.');
    return model;
  }

  return {
    getAiStatus: defineCallable(getAiStatusContract, async () => ({ isAvailable: getModel() !== null }), { secrets }),

    identifyItem: defineCallable(
      identifyItemContract,
      ({ uid }, { requestId, photoUrls }) => {
        const model = requireModel();
        return runAiRequest({ uid, requestId, tool: 'identify', photoUrls, text: null }, async (jpegs) => ({
          tool: 'identify',
          result: await getIdentifyResult(model, jpegs),
        }));
      },
      options,
    ),

    getPriceGuidance: defineCallable(
      getPriceGuidanceContract,
      ({ uid }, { requestId, description, currency }) => {
        const model = requireModel();
        return runAiRequest({ uid, requestId, tool: 'price', photoUrls: [], text: description }, async () => ({
          tool: 'price',
          result: await getPriceResult(model, description, currency),
        }));
      },
      options,
    ),

    checkCounterfeit: defineCallable(
      checkCounterfeitContract,
      ({ uid }, { requestId, photoUrls, measurements }) => {
        const model = requireModel();
        const text = measurements.name || null;
        return runAiRequest({ uid, requestId, tool: 'counterfeit', photoUrls, text }, async (jpegs) => ({
          tool: 'counterfeit',
          result: await getCounterfeitResult(model, jpegs, measurements),
        }));
      },
      options,
    ),

    deleteAiRequest: defineCallable(deleteAiRequestContract, async ({ uid }, { requestId }) => {
      const path = getAiRequestPath(uid, requestId);
      // Deleting a pending request would release its reservation while the model is still running.
      if ((await readDocument(path))?.status === 'done') await getReference(path).delete();
      return null;
    }),
  };
}
