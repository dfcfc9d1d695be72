import type { AiModel } from './aiModel';

import { defineSecret, defineString } from 'firebase-functions/params';

import { createChatCompletionsModel } from './chatCompletionsModel';
import { createAiFunctions } from './createAiFunctions';
import { MODEL_TIMEOUT_MS } from './runAiRequest';

const baseUrl = defineString('AI_BASE_URL', {
  default: '',
  description: 'The URL before /chat/completions. Leave it empty to turn the AI tools off.',
});
const modelName = defineString('AI_MODEL', {
  default: '',
  description: 'A model that accepts images and supports structured output.',
});
const apiKey = defineSecret('AI_API_KEY');

function getConfiguredModel(): AiModel | null {
  if (!baseUrl.value() || !modelName.value()) return null;
  return createChatCompletionsModel({
    baseUrl: baseUrl.value(),
    modelName: modelName.value(),
    apiKey: apiKey.value(),
    timeoutMs: MODEL_TIMEOUT_MS,
  });
}

export const { getAiStatus, identifyItem, getPriceGuidance, checkCounterfeit, deleteAiRequest } = createAiFunctions(
  getConfiguredModel,
  [apiKey],
);
