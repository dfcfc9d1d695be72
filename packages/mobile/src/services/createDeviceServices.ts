import type { Services } from './services';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createNetInfoConnectivity } from './connectivity/netInfoConnectivity';
import { systemDatePicker } from './datePicker/systemDatePicker';

/** The services that need an operator's account. The phone's dev entry passes stand-ins for these. */
type AccountServiceName = 'backend' | 'socialSignIn' | 'links';

/** The real adapters that debug and release builds share. */
export function createDeviceServices(): Omit<Services, AccountServiceName> {
  return {
    storage: createAsyncStorage('fineweight'),
    connectivity: createNetInfoConnectivity(),
    datePicker: systemDatePicker,
  };
}
