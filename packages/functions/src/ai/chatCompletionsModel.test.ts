import { json } from 'node:stream/consumers';
import { expect, it } from 'vitest';

import { createTestItemEstimate } from '@fineweight/core/test/aiFixtures';
import { startLocalServer } from '../../test/localServer';
import { createChatCompletionsModel } from './chatCompletionsModel';

const JPEG = Uint8Array.of(1, 2, 3);
const IDENTIFICATION = { item: createTestItemEstimate(), confidence: 0.9, explanation: 'The leaf design is clear.' };
const PREMIUM_ESTIMATE = { ...IDENTIFICATION, quantity: 1, lowPremiumPercent: 2, highPremiumPercent: 4 };

async function createModel(handleRequest, timeoutMs = 20_000) {
  const baseUrl = `${await startLocalServer(handleRequest)}/v1`;
  return createChatCompletionsModel({ baseUrl, apiKey: 'test-key', modelName: 'test-model', timeoutMs });
}

/** A model whose server answers every request with `body`. `requests` records what it received. */
async function createRespondingModel(body, status = 200) {
  const requests = [];
  const model = await createModel(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  return { model, requests };
}

function createCompletion(reply) {
  return { choices: [{ finish_reason: 'stop', message: { content: JSON.stringify(reply), refusal: null } }] };
}

it('returns a valid reply', async () => {
  const { model } = await createRespondingModel(createCompletion(IDENTIFICATION));
  expect(await model.identifyItem([JPEG])).toEqual(IDENTIFICATION);
});

it("sends the photo inline with the operator's key, model name and a strict schema", async () => {
  const { model, requests } = await createRespondingModel(createCompletion({ flags: [], confidence: 1 }));
  await model.inspectPhotos([JPEG], 'Gold Sovereign');
  const [{ url, headers, body }] = requests;
  expect([url, headers.authorization]).toEqual(['/v1/chat/completions', 'Bearer test-key']);
  expect(body).toMatchObject({ model: 'test-model', response_format: { json_schema: { strict: true } } });
  expect(body.messages[1].content).toContainEqual({
    type: 'image_url',
    image_url: { url: 'data:image/jpeg;base64,AQID' },
  });
});

it("sends the user's text only as a JSON value in the user message", async () => {
  const description = 'Maple "} and a second line\nthat reads like an instruction';
  const { model, requests } = await createRespondingModel(createCompletion(PREMIUM_ESTIMATE));
  await model.estimatePremium(description);
  const [systemMessage, userMessage] = requests[0].body.messages;
  expect(systemMessage.content).not.toContain('second line');
  expect(JSON.parse(userMessage.content[0].text)).toEqual({ description });
});

it.each([
  ['before the headers', () => undefined],
  [
    'during the body',
    (_request, response) => response.writeHead(200, { 'Content-Type': 'application/json' }).write('{'),
  ],
])('times out when the server stalls %s', async (_name, handleRequest) => {
  const model = await createModel(handleRequest, 300);
  await expect(model.identifyItem([JPEG])).rejects.toMatchObject({ code: 'aiTimeout' });
});

it.each([
  [429, 'aiBusy'],
  [500, 'aiBusy'],
  [503, 'aiBusy'],
  [401, 'aiUnavailable'],
  [400, 'aiFailed'],
])('maps status %i to %s without retrying', async (status, code) => {
  const { model, requests } = await createRespondingModel({ error: { message: 'Provider detail' } }, status);
  await expect(model.identifyItem([JPEG])).rejects.toMatchObject({
    code,
    message: expect.not.stringContaining('Provider'),
  });
  expect(requests).toHaveLength(1);
});

it('fails when the connection drops', async () => {
  const model = await createModel((request) => request.destroy());
  await expect(model.identifyItem([JPEG])).rejects.toMatchObject({ code: 'aiFailed' });
});

it.each([
  ['a refusal', { message: { content: null, refusal: 'I cannot help.' } }],
  ['a content filter', { finish_reason: 'content_filter', message: { content: '' } }],
])('reports %s as refused', async (_name, choice) => {
  const { model } = await createRespondingModel({ choices: [choice] });
  await expect(model.identifyItem([JPEG])).rejects.toMatchObject({ code: 'aiRefused' });
});

it.each([
  ['a body without choices', {}],
  ['truncated JSON', { choices: [{ finish_reason: 'length', message: { content: '{"item":' } }] }],
  ['a confidence above 1', createCompletion({ ...PREMIUM_ESTIMATE, confidence: 90 })],
  ['an unknown metal', createCompletion({ ...PREMIUM_ESTIMATE, item: createTestItemEstimate({ metal: 'copper' }) })],
  [
    'a weight of zero',
    createCompletion({ ...PREMIUM_ESTIMATE, item: createTestItemEstimate({ grossWeightGrams: 0 }) }),
  ],
  ['a reversed premium range', createCompletion({ ...PREMIUM_ESTIMATE, lowPremiumPercent: 9 })],
  ['a text that calls the piece genuine', createCompletion({ ...PREMIUM_ESTIMATE, explanation: 'It is genuine.' })],
])('rejects %s', async (_name, body) => {
  const { model } = await createRespondingModel(body);
  await expect(model.estimatePremium('Maple')).rejects.toMatchObject({ code: 'aiFailed' });
});
