import type { Metal } from '@fineweight/core/common/metal';
import type { PriceAlert } from '@fineweight/core/markets/priceAlert';
import type { Feature } from '../../ui/navigation';

import ChartLine from 'lucide-react-native/icons/chart-line';

import { PriceAlertFormScreen } from './alerts/PriceAlertFormScreen';
import { PriceAlertsScreen } from './alerts/PriceAlertsScreen';
import { MarketPriceSync } from './MarketPriceSync';
import { MarketsScreen } from './overview/MarketsScreen';

declare global {
  interface AppRoutes {
    /** `metal` is preselected in a new alert. */
    PriceAlerts: { metal?: Metal } | undefined;
    /** `alert` edits that alert. Without it the form adds one for `metal`. */
    PriceAlertForm: { alert?: PriceAlert; metal?: Metal };
  }
}

export const marketsFeature: Feature = {
  tab: { name: 'Markets', icon: ChartLine, component: MarketsScreen },
  screens: {
    PriceAlerts: { component: PriceAlertsScreen },
    PriceAlertForm: { component: PriceAlertFormScreen },
  },
  SessionTasks: MarketPriceSync,
};
