import type { HoldingFields } from '@fineweight/core/portfolio/holding';
import type { Feature } from '../../ui/navigation';

import ChartPie from 'lucide-react-native/icons/chart-pie';

import { DashboardScreen } from './dashboard/DashboardScreen';
import { HoldingDetailScreen } from './detail/HoldingDetailScreen';
import { HoldingFormScreen } from './form/HoldingFormScreen';
import { HoldingSync } from './HoldingSync';
import { HoldingsScreen } from './list/HoldingsScreen';

declare global {
  interface AppRoutes {
    Holdings: undefined;
    HoldingDetail: { holdingId: string };
    /** `holdingId` edits that holding. Without it the form adds one, prefilled with `initialFields`. */
    HoldingForm: { holdingId?: string; initialFields?: Partial<HoldingFields> };
  }
}

export const portfolioFeature: Feature = {
  tab: { name: 'Dashboard', icon: ChartPie, component: DashboardScreen },
  screens: {
    Holdings: { component: HoldingsScreen },
    HoldingDetail: { component: HoldingDetailScreen },
    HoldingForm: { component: HoldingFormScreen },
  },
  SessionTasks: HoldingSync,
};
