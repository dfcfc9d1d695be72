import type { PriceQuote, PriceSource } from './priceSource';

import { z } from 'zod';

import { Decimal, MAX_DECIMAL_PLACES, positiveDecimalStringSchema } from '@fineweight/core/common/decimal';
import { MINUTE_MS, SECOND_MS } from '@fineweight/core/common/time';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;
const PRICE_DECIMAL_PLACES = 4;
const KEY_PLACEHOLDER = '{key}';

/** A stored quote from the future would make every correct quote look older, and so block the job. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

const rateSchema = z.number().positive();

/** Each rate is units per US dollar, so a metal's is troy ounces per dollar. */
const replySchema = z.object({
  base: z.literal('USD'),
  timestamp: z.number().positive(),
  rates: z.object({
    XAU: rateSchema,
    XAG: rateSchema,
    XPT: rateSchema,
    XPD: rateSchema,
    EUR: rateSchema,
    GBP: rateSchema,
    CAD: rateSchema,
    AUD: rateSchema,
  }),
});

const failureSchema = z.object({ success: z.literal(false), error: z.unknown().optional() });

export interface HttpPriceSourceOptions {
  /** The full request URL, with `{key}` where the vendor expects the API key. */
  urlTemplate: string;
  apiKey: string;
  timeoutMs?: number;
}

function divideRates(dividend: number, divisor: number, decimalPlaces: number): string {
  return positiveDecimalStringSchema.parse(
    new Decimal(dividend).div(divisor).toDecimalPlaces(decimalPlaces).toString(),
  );
}

function parseQuote(body: unknown): PriceQuote {
  const failure = failureSchema.safeParse(body);
  if (failure.success) throw new Error(`The price source reported an error: ${JSON.stringify(failure.data.error)}`);
  const reply = replySchema.safeParse(body);
  if (!reply.success) throw new Error(`The price source's reply is invalid: ${z.prettifyError(reply.error)}`);

  const { timestamp, rates } = reply.data;
  const time = Math.round(timestamp * SECOND_MS);
  if (time > Date.now() + MAX_CLOCK_SKEW_MS) throw new Error(`The quote's timestamp ${timestamp} is in the future.`);

  const toPrice = (oztPerUsd: number): string => divideRates(1, oztPerUsd, PRICE_DECIMAL_PLACES);
  const toPerEur = (perUsd: number): string => divideRates(perUsd, rates.EUR, MAX_DECIMAL_PLACES);
  return {
    time,
    pricesUsd: {
      gold: toPrice(rates.XAU),
      silver: toPrice(rates.XAG),
      platinum: toPrice(rates.XPT),
      palladium: toPrice(rates.XPD),
    },
    ratesPerEur: {
      USD: toPerEur(1),
      EUR: '1',
      GBP: toPerEur(rates.GBP),
      CAD: toPerEur(rates.CAD),
      AUD: toPerEur(rates.AUD),
    },
  };
}

/** Reads the `{ base, timestamp, rates }` reply that most metal price vendors share. */
export function createHttpPriceSource({
  urlTemplate,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpPriceSourceOptions): PriceSource {
  return {
    async fetchQuote() {
      const url = urlTemplate.replace(KEY_PLACEHOLDER, encodeURIComponent(apiKey));
      // The error from `fetch` would quote the URL, and so write the key to the log.
      if (!URL.canParse(url)) throw new Error(`urlTemplate is not a URL: ${urlTemplate}`);
      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      if (!response.ok) throw new Error(`The price source answered with HTTP status ${response.status}.`);
      return parseQuote(await response.json());
    },
  };
}
