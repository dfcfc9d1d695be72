/** `unavailable` means that the device has no passcode. */
export type AuthenticationResult = 'confirmed' | 'cancelled' | 'failed' | 'unavailable';

export interface DeviceAuthentication {
  /** Asks for the device's biometrics or passcode. It never rejects. */
  authenticateOwner(promptTitle: string): Promise<AuthenticationResult>;
}
