import type { ChatCompletion, ChatCompletionContentPart } from 'openai/resources/chat/completions';
import type { AiModel } from './aiModel';

import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';

import { AppError } from '@fineweight/core/common/appError';
import { parseStoredJson } from '@fineweight/core/common/keyValueStorage';
import { IDENTIFY_PROMPT, INSPECTION_PROMPT, PREMIUM_PROMPT } from './prompts';
import { identificationSchema, photoInspectionSchema, premiumEstimateSchema } from './replySchemas';

/** These statuses mean that the operator's key or model name is wrong, which no retry fixes. */
const MISCONFIGURED_STATUSES = [401, 403, 404];
const MAX_COMPLETION_TOKENS = 4000;

export interface ChatCompletionsOptions {
  /** The URL before `/chat/completions`. */
  baseUrl: string;
  apiKey: string;
  modelName: string;
  timeoutMs: number;
}

function toImagePart(jpeg: Uint8Array): ChatCompletionContentPart {
  return { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}` } };
}

/** The user's text is sent only as a JSON value in the user message, never as part of the instructions. */
function toDataPart(data: Record<string, string>): ChatCompletionContentPart {
  return { type: 'text', text: JSON.stringify(data) };
}

// The message of an `AppError` reaches the client, so the provider's own message goes only into `cause`.
function toModelError(cause: unknown, signal: AbortSignal): AppError {
  if (signal.aborted) return new AppError('aiTimeout', 'The model did not reply in time.', { cause });
  const status: number = (cause instanceof OpenAI.APIError && cause.status) || 0;
  const message = `The model request failed with status ${status}.`;
  if (MISCONFIGURED_STATUSES.includes(status)) return new AppError('aiUnavailable', message, { cause });
  return new AppError(status === 429 || status >= 500 ? 'aiBusy' : 'aiFailed', message, { cause });
}

function parseReply<Reply>(completion: Partial<ChatCompletion> | null, schema: z.ZodType<Reply>): Reply {
  const choice = completion?.choices?.[0];
  if (choice?.message?.refusal || choice?.finish_reason === 'content_filter') {
    throw new AppError('aiRefused', 'The model refused the request.');
  }
  const reply = schema.safeParse(parseStoredJson(choice?.message?.content));
  if (!reply.success) throw new AppError('aiFailed', `The model's reply is invalid: ${z.prettifyError(reply.error)}`);
  return reply.data;
}

export function createChatCompletionsModel({ baseUrl, apiKey, modelName, timeoutMs }: ChatCompletionsOptions): AiModel {
  // The user is waiting and has a Retry button, so the client does not retry by itself.
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0 });

  async function requestReply<Reply>(
    instructions: string,
    content: ChatCompletionContentPart[],
    schema: z.ZodType<Reply>,
  ): Promise<Reply> {
    // The client's own timeout ends when the headers arrive. A signal also covers a stalled body.
    const signal = AbortSignal.timeout(timeoutMs);
    const completion = await client.chat.completions
      .create(
        {
          model: modelName,
          max_completion_tokens: MAX_COMPLETION_TOKENS,
          response_format: zodResponseFormat(schema, 'reply'),
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content },
          ],
        },
        { signal },
      )
      .catch((error: unknown) => Promise.reject(toModelError(error, signal)));
    return parseReply(completion, schema);
  }

  return {
    identifyItem: (jpegs) => requestReply(IDENTIFY_PROMPT, jpegs.map(toImagePart), identificationSchema),
    estimatePremium: (description) =>
      requestReply(PREMIUM_PROMPT, [toDataPart({ description })], premiumEstimateSchema),
    inspectPhotos: (jpegs, claimedItem) =>
      requestReply(INSPECTION_PROMPT, [toDataPart({ claimedItem }), ...jpegs.map(toImagePart)], photoInspectionSchema),
  };
}
