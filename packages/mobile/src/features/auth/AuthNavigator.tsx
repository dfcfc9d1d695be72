import type { ReactNode } from 'react';
import type { AuthRoutes } from './routes';

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInScreen, SignUpScreen } from './CredentialsScreens';
import { PasswordResetScreen } from './PasswordResetScreen';
import { WelcomeScreen } from './WelcomeScreen';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}
