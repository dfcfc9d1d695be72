import type { ReactNode } from 'react';

import { Tag } from '../../ui/Tag';
import { useArePricesStale } from './marketPrices';

/** Renders only while the cached prices are stale. */
export function StaleBadge(): ReactNode {
  return useArePricesStale() ? <Tag label="Stale" tone="warning" /> : null;
}
