import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderAsync } from '@testing-library/react-native';
import { createStore, Provider } from 'jotai';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { HoldingStore } from '@fineweight/core/portfolio/sync/holdingStore';
import { createPreferences } from '@fineweight/core/settings/preferences';
import { createTestPrices } from '@fineweight/core/test/fixtures';
import { createMemoryStorage } from '@fineweight/core/test/memoryStorage';
import { createDeviceMediaStore } from '../dev/standIns/deviceMediaStore';
import { createFakePush } from '../dev/standIns/fakePush';
import { SAMPLE_LINKS } from '../dev/standIns/sampleLinks';
import { SessionContext } from '../src/features/auth/session';
import { marketPricesAtom } from '../src/features/markets/marketPrices';
import { HoldingStoreContext } from '../src/features/portfolio/holdingStoreContext';
import { isOnlineAtom } from '../src/services/connectivity/isOnline';
import { providedServicesAtom } from '../src/services/services';
import { signedInUidAtom } from '../src/services/state/storedAtom';
import { PromptHost } from '../src/ui/prompts';
import { ToastHost } from '../src/ui/toast';
import { createMemoryFileSystem } from './memoryFileSystem';

export const TEST_UID = 'test-uid';

const Stack = createNativeStackNavigator();

// Captured at import, because a test can install fake timers.
const setRealTimeout = setTimeout;

function createTestSession(userFields, currency) {
  const user = {
    id: TEST_UID,
    authSubject: TEST_UID,
    role: 'member',
    status: 'active',
    plan: 'free',
    planRenewsAt: null,
    aiUsedThisMonth: 0,
    aiPeriodStart: Date.now(),
    holdingCount: 0,
    holdingRevision: 0,
    createdAt: 0,
    ...userFields,
  };
  return {
    uid: TEST_UID,
    user,
    profile: { displayName: 'Test member', avatarUrl: null },
    preferences: createPreferences(currency),
  };
}

/**
 * Renders `element` as a screen of a signed-in app with no server. `user` overrides fields of the session's user,
 * and `services` adds the fakes that the screen needs. Returns the jotai store and the holding store.
 */
export async function renderScreen(
  element,
  { user = {}, currency = 'USD', isOnline = true, prices = createTestPrices(), services = {} } = {},
) {
  const storage = services.storage ?? createMemoryStorage();
  const store = createStore();
  store.set(providedServicesAtom, {
    storage,
    backend: { functionsUrl: 'https://functions.test' },
    datePicker: { presentation: 'inline', Picker: () => null },
    push: createFakePush(),
    fileSystem: createMemoryFileSystem(),
    mediaStore: createDeviceMediaStore(),
    links: SAMPLE_LINKS,
    ...services,
  });
  store.set(isOnlineAtom, isOnline);
  await store.set(signedInUidAtom, TEST_UID);
  await store.set(marketPricesAtom, prices);
  const holdingStore = await HoldingStore.open(storage, TEST_UID);
  await holdingStore.loadHoldings();

  await renderAsync(
    <Provider store={store}>
      <GestureHandlerRootView>
        <QueryClientProvider
          client={
            new QueryClient({
              defaultOptions: { queries: { gcTime: Infinity, retry: false }, mutations: { gcTime: Infinity } },
            })
          }
        >
          <SessionContext value={createTestSession(user, currency)}>
            <HoldingStoreContext value={holdingStore}>
              <NavigationContainer>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Test">{() => element}</Stack.Screen>
                </Stack.Navigator>
              </NavigationContainer>
              <PromptHost />
              <ToastHost />
            </HoldingStoreContext>
          </SessionContext>
        </QueryClientProvider>
      </GestureHandlerRootView>
    </Provider>,
  );
  // FlashList updates its state in a timer after it mounts.
  await act(() => new Promise((resolve) => setRealTimeout(resolve)));
  return { store, holdingStore };
}
