import type { Feature } from '../../ui/navigation';

import { DeleteAccountScreen } from './DeleteAccountScreen';

declare global {
  interface AppRoutes {
    DeleteAccount: undefined;
  }
}

export const accountFeature: Feature = { screens: { DeleteAccount: { component: DeleteAccountScreen } } };
