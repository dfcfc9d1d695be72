import type { ReactNode } from 'react';
import type { AuthState } from '../features/auth/useAuthState';

import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { AccountLoadingScreen } from '../features/auth/AccountLoadingScreen';
import { AuthNavigator } from '../features/auth/AuthNavigator';
import { OnboardingScreen } from '../features/auth/OnboardingScreen';
import { useAuthState } from '../features/auth/useAuthState';
import { useTheme } from '../ui/theme';
import { SignedInApp } from './SignedInApp';

function renderAuthState(authState: AuthState): ReactNode {
  switch (authState.status) {
    case 'signedOut':
      return <AuthNavigator />;
    case 'loadingAccount':
      return <AccountLoadingScreen remoteUser={authState.remoteUser} />;
    case 'onboarding':
      return <OnboardingScreen />;
    case 'ready':
      return <SignedInApp key={authState.session.uid} session={authState.session} />;
  }
}

export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme();
  const authState = useAuthState();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      key={authState.status}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      {renderAuthState(authState)}
    </NavigationContainer>
  );
}
