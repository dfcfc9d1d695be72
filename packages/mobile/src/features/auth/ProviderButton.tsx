import type { ReactNode } from 'react';
import type { SocialProvider } from '../../services/socialSignIn/socialSignIn';

import { Button } from '../../ui/Button';
import { ProviderLogo } from './ProviderLogo';

const PROVIDER_NAMES: Record<SocialProvider, string> = { apple: 'Apple', google: 'Google' };

export interface ProviderButtonProps {
  provider: SocialProvider;
  onPress: () => Promise<unknown>;
}

export function ProviderButton({ provider, onPress }: ProviderButtonProps): ReactNode {
  return (
    <Button
      label={`Continue with ${PROVIDER_NAMES[provider]}`}
      variant="secondary"
      leading={<ProviderLogo provider={provider} />}
      onPress={onPress}
    />
  );
}
