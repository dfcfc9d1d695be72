import type { DeviceAuthentication } from '../../src/services/deviceAuthentication/deviceAuthentication';

/** The browser's confirmation dialog stands in for the biometric prompt. */
export const browserAuthentication: DeviceAuthentication = {
  authenticateOwner: async (promptTitle) => (window.confirm(promptTitle) ? 'confirmed' : 'cancelled'),
};
