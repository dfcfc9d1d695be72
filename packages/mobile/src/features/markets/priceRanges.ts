import type { PriceRange } from '@fineweight/core/markets/priceSeries';
import type { Option } from '../../ui/option';

import { PRICE_RANGES } from '@fineweight/core/markets/priceSeries';

export const RANGE_OPTIONS: Option<PriceRange>[] = PRICE_RANGES.map((range) => ({ value: range, label: range }));

export const RANGE_NAMES: Record<PriceRange, string> = {
  '1D': 'past day',
  '1W': 'past week',
  '1M': 'past month',
  '1Y': 'past year',
};
