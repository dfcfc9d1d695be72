import type { KeyValueStorage } from '@fineweight/core/common/keyValueStorage';
import type { Backend } from './backend/backend';
import type { Connectivity } from './connectivity/connectivity';
import type { DatePicker } from './datePicker/datePicker';
import type { ReleaseConfig } from './releaseConfig';
import type { SocialSignIn } from './socialSignIn/socialSignIn';

import { atom, useAtomValue } from 'jotai';

/** Everything outside the app's own code. An entry point constructs these and passes them to `App`. */
export interface Services {
  backend: Backend;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  datePicker: DatePicker;
  socialSignIn: SocialSignIn;
  links: ReleaseConfig['links'];
}

/** Set once, when the app's store is created. */
export const providedServicesAtom = atom<Services | null>(null);

export const servicesAtom = atom((get) => {
  const services = get(providedServicesAtom);
  if (!services) throw new Error('providedServicesAtom must be set before any service is used.');
  return services;
});

export function useServices(): Services {
  return useAtomValue(servicesAtom);
}
