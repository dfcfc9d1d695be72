import type { Currency } from '@fineweight/core/common/currency';
import type { Feature } from '../../ui/navigation';

import { SaleDetailScreen } from './SaleDetailScreen';
import { SaleFormScreen } from './SaleFormScreen';
import { SalesScreen } from './SalesScreen';
import { SaleSync } from './SaleSync';

declare global {
  interface AppRoutes {
    Sales: undefined;
    SaleDetail: { saleId: string };
    /** The optional parameters prefill the form. `proceeds` is a decimal string for the whole `quantity`. */
    SaleForm: { holdingId: string; quantity?: number; proceeds?: string; currency?: Currency };
  }
}

export const salesFeature: Feature = {
  screens: {
    Sales: { component: SalesScreen },
    SaleDetail: { component: SaleDetailScreen },
    SaleForm: { component: SaleFormScreen },
  },
  SessionTasks: SaleSync,
};
