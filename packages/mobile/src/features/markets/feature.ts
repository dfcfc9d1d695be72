import type { Feature } from '../../ui/navigation';

import { MarketPriceSync } from './MarketPriceSync';

export const marketsFeature: Feature = { SessionTasks: MarketPriceSync };
