import { describe, expect, it } from 'vitest';

import { startLocalServer } from '../../test/localServer';
import { createHttpPriceSource } from './httpPriceSource';

const RATES = { XAU: 0.00025, XAG: 0.016, XPT: 0.0005, XPD: 0.0008, EUR: 0.8, GBP: 0.7, CAD: 1.4, AUD: 1.5 };
const REPLY = { success: true, base: 'USD', timestamp: 1_700_000_000, rates: RATES };

async function fetchQuoteFrom(handleRequest, options = {}) {
  const baseUrl = await startLocalServer(handleRequest);
  return createHttpPriceSource({
    urlTemplate: `${baseUrl}/latest?api_key={key}`,
    apiKey: 'a&b',
    ...options,
  }).fetchQuote();
}

function fetchReply(reply) {
  return fetchQuoteFrom((_request, response) => response.end(JSON.stringify(reply)));
}

describe('the HTTP price source', () => {
  it('inverts ounces per dollar into prices', async () => {
    const { pricesUsd } = await fetchReply({ ...REPLY, rates: { ...RATES, USDXAU: 0.00025 } });
    expect(pricesUsd).toEqual({ gold: '4000', silver: '62.5', platinum: '2000', palladium: '1250' });
  });

  it('converts rates per dollar into rates per euro', async () => {
    expect((await fetchReply(REPLY)).ratesPerEur).toEqual({
      USD: '1.25',
      EUR: '1',
      GBP: '0.875',
      CAD: '1.75',
      AUD: '1.875',
    });
  });

  it("takes the time from the reply's timestamp", async () => {
    expect((await fetchReply(REPLY)).time).toBe(1_700_000_000_000);
  });

  it('puts the encoded key into the URL', async () => {
    let requestUrl;
    await fetchQuoteFrom((request, response) => {
      requestUrl = request.url;
      response.end(JSON.stringify(REPLY));
    });
    expect(requestUrl).toBe('/latest?api_key=a%26b');
  });

  it('keeps the key out of the error for a malformed URL', async () => {
    const priceSource = createHttpPriceSource({ urlTemplate: 'latest?api_key={key}', apiKey: 'secret' });
    await expect(priceSource.fetchQuote()).rejects.toThrow('urlTemplate is not a URL: latest?api_key={key}');
  });

  it.each([
    ['never answers', () => {}],
    ['stalls in the body', (_request, response) => response.write('{')],
  ])('times out when the server %s', async (_, handleRequest) => {
    await expect(fetchQuoteFrom(handleRequest, { timeoutMs: 100 })).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('rejects an HTTP error', async () => {
    await expect(fetchQuoteFrom((_request, response) => response.writeHead(503).end())).rejects.toThrow('503');
  });

  it('rejects a body that is not JSON', async () => {
    await expect(fetchQuoteFrom((_request, response) => response.end('<html>'))).rejects.toThrow(SyntaxError);
  });

  it.each([
    ['an error inside HTTP 200', { success: false, error: { info: 'Quota exceeded' } }, 'Quota exceeded'],
    ['a missing metal', { ...REPLY, rates: { ...RATES, XPD: undefined } }, 'rates.XPD'],
    ['a zero metal rate', { ...REPLY, rates: { ...RATES, XAU: 0 } }, 'rates.XAU'],
    ['a zero exchange rate', { ...REPLY, rates: { ...RATES, GBP: 0 } }, 'rates.GBP'],
    ['another base currency', { ...REPLY, base: 'EUR' }, 'base'],
    ['a timestamp in milliseconds', { ...REPLY, timestamp: 1_700_000_000_000 }, 'in the future'],
  ])('rejects %s', async (_, reply, expectedMessage) => {
    await expect(fetchReply(reply)).rejects.toThrow(expectedMessage);
  });
});
