import type { MetalTotals } from '../totals';
import type { LocalHolding } from './mutationQueue';

import { getMetalTotals } from '../totals';

export const RECENT_HOLDING_COUNT = 5;

/** What the Dashboard shows. It is stored beside the mirror, so start-up does not wait for the holdings. */
export interface PortfolioSummary {
  holdingCount: number;
  totals: MetalTotals[];
  recentHoldings: LocalHolding[];
}

function getRecentHoldings(holdings: LocalHolding[]): LocalHolding[] {
  let recentHoldings: LocalHolding[] = [];
  // The mirror is mostly in creation order, so scanning from the end rarely replaces an entry.
  for (const holding of [...holdings].reverse()) {
    const oldestKept = recentHoldings[RECENT_HOLDING_COUNT - 1];
    if (oldestKept && holding.createdAt <= oldestKept.createdAt) continue;
    recentHoldings = [...recentHoldings, holding]
      .sort((a, b) => b.createdAt - a.createdAt)
      .slice(0, RECENT_HOLDING_COUNT);
  }
  return recentHoldings;
}

export function summarizeHoldings(holdings: LocalHolding[]): PortfolioSummary {
  return {
    holdingCount: holdings.length,
    totals: getMetalTotals(holdings),
    recentHoldings: getRecentHoldings(holdings),
  };
}
