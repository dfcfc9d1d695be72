import type { AuthCredential } from 'firebase/auth';

export type SocialProvider = 'google' | 'apple';

export interface SocialAuthorization {
  credential: AuthCredential;
  /** Apple's single-use code, which revoking the sign-in requires. */
  authorizationCode?: string;
}

export interface SocialSignIn {
  /** The providers available on this device. */
  providers: SocialProvider[];
  /** Shows the provider's own prompt. Resolves to null when the user cancels. */
  requestAuthorization(provider: SocialProvider): Promise<SocialAuthorization | null>;
}
