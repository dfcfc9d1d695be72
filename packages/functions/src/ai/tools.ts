import type { IdentifyResult, PriceResult } from '@fineweight/core/ai/aiRequest';
import type { CounterfeitResult } from '@fineweight/core/ai/counterfeitResult';
import type { Measurements } from '@fineweight/core/ai/measurements';
import type { Currency } from '@fineweight/core/common/currency';
import type { AiModel, Identification } from './aiModel';

import { assessCounterfeitRisk } from '@fineweight/core/ai/counterfeitResult';
import { matchCatalogItem } from '@fineweight/core/ai/identifiedItem';
import { getComparableSearchText, getPriceRange, selectComparables } from '@fineweight/core/ai/priceGuidance';
import { AppError } from '@fineweight/core/common/appError';
import { getOldestQuoteTime } from '@fineweight/core/markets/prices';
import { findComparableListings } from '../marketplace/comparableListings';
import { readMarketPrices } from '../markets/readMarketPrices';

/** The search cannot filter by size, so it returns more listings than the result shows. */
const COMPARABLE_CANDIDATE_COUNT = 30;

function toIdentifyResult({ item, confidence, explanation }: Identification): IdentifyResult {
  if (!item) throw new AppError('aiRefused', 'The model found no precious-metal item in the input.');
  return { item: matchCatalogItem(item), confidence, explanation };
}

export async function getIdentifyResult(model: AiModel, jpegs: Uint8Array[]): Promise<IdentifyResult> {
  return toIdentifyResult(await model.identifyItem(jpegs));
}

export async function getPriceResult(model: AiModel, description: string, currency: Currency): Promise<PriceResult> {
  const prices = await readMarketPrices();
  if (getOldestQuoteTime(prices) === null) throw new AppError('priceUnavailable', 'No spot price is stored.');

  const estimate = await model.estimatePremium(description);
  const identifyResult = toIdentifyResult(estimate);
  const { item } = identifyResult;
  const priceRange = getPriceRange(item, estimate, currency, prices);
  const search = { metal: item.metal, form: item.form, text: getComparableSearchText(item.name) };
  const listings = await findComparableListings(search, COMPARABLE_CANDIDATE_COUNT);
  return { ...identifyResult, ...priceRange, comparables: selectComparables(item, listings, currency, prices) };
}

export async function getCounterfeitResult(
  model: AiModel,
  jpegs: Uint8Array[],
  measurements: Measurements,
): Promise<CounterfeitResult> {
  const { name, metal, form } = measurements;
  return assessCounterfeitRisk(measurements, await model.inspectPhotos(jpegs, name || `${metal} ${form}`));
}
