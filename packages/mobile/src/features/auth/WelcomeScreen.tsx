import type { ReactNode } from 'react';
import type { SocialProvider } from '../../services/socialSignIn/socialSignIn';
import type { AuthScreenProps } from './routes';

import { useState } from 'react';

import { useServices } from '../../services/services';
import { Button, TextButton } from '../../ui/Button';
import { MetalCluster } from '../../ui/MetalCluster';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ProviderButton } from './ProviderButton';
import { useAuthActions } from './useAuthActions';

export interface WelcomeViewProps {
  providers: SocialProvider[];
  onSelectProvider: (provider: SocialProvider) => Promise<void>;
  onSignUp: () => void;
  onSignIn: () => void;
}

export function WelcomeView({ providers, onSelectProvider, onSignUp, onSignIn }: WelcomeViewProps): ReactNode {
  const [error, setError] = useState<unknown>(null);

  function selectProvider(provider: SocialProvider): Promise<void> {
    setError(null);
    return onSelectProvider(provider).catch(setError);
  }

  return (
    <Screen kind="root">
      <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
        <MetalCluster />
        <Column inset gap="sm">
          <Text role="heading" variant="total" align="center">
            Fineweight
          </Text>
          <Text color="textMuted" align="center">
            Know what your gold, silver, platinum and palladium are worth, and trade with people who stack too.
          </Text>
        </Column>
      </Column>
      <Column gap="sm">
        <ErrorNotice error={error} />
        <Button label="Sign up with email" onPress={onSignUp} />
        {providers.map((provider) => (
          <ProviderButton key={provider} provider={provider} onPress={() => selectProvider(provider)} />
        ))}
        <Row wrap gap="xs" justify="center">
          <Text variant="secondary" color="textMuted">
            Already a member?
          </Text>
          <TextButton label="Sign in" onPress={onSignIn} />
        </Row>
      </Column>
    </Screen>
  );
}

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactNode {
  const { providers } = useServices().socialSignIn;
  const { signInWithProvider } = useAuthActions();
  return (
    <WelcomeView
      providers={providers}
      onSelectProvider={signInWithProvider}
      onSignUp={() => navigation.navigate('SignUp')}
      onSignIn={() => navigation.navigate('SignIn')}
    />
  );
}
