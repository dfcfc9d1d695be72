import type { Currency } from '@fineweight/core/common/currency';
import type { Metal } from '@fineweight/core/common/metal';
import type { EpochMs } from '@fineweight/core/common/time';

/** Every price and rate at one instant, as positive decimal strings. */
export interface PriceQuote {
  /** The source's quote time, not the time of the request. */
  time: EpochMs;
  pricesUsd: Record<Metal, string>;
  ratesPerEur: Record<Currency, string>;
}

export interface PriceSource {
  /** Rejects unless the source supplies a complete quote. */
  fetchQuote(): Promise<PriceQuote>;
}
