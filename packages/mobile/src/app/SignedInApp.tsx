import type { ComponentType, ReactNode } from 'react';
import type { Session } from '../features/auth/session';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { MINUTE_MS } from '@fineweight/core/common/time';
import { SessionContext } from '../features/auth/session';
import { HoldingStoreProvider } from '../features/portfolio/HoldingStoreProvider';
import { FEATURES } from './features';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const TABS = FEATURES.flatMap(({ tab }) => tab ?? []);
const SCREENS = FEATURES.flatMap(({ screens = {} }) => Object.entries(screens));

function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar tabs={TABS} {...props} />}>
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

export interface SignedInAppProps {
  session: Session;
}

export function SignedInApp({ session }: SignedInAppProps): ReactNode {
  // One client for each session, so that a user never sees another's fetched data.
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { staleTime: MINUTE_MS, retry: 1 } } }),
  );
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <HoldingStoreProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {SCREENS.map(([name, { component, options }]) => (
              <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
            ))}
          </Stack.Navigator>
          {FEATURES.map(({ SessionTasks }, index) => SessionTasks && <SessionTasks key={index} />)}
        </HoldingStoreProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
