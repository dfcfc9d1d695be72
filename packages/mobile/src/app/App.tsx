import type { ReactNode } from 'react';
import type { Services } from '../services/services';

import { createStore, Provider } from 'jotai';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { providedServicesAtom } from '../services/services';
import { readStoredTexts, storedTextsAtom } from '../services/state/storedAtom';
import { PromptHost } from '../ui/prompts';
import { Splash } from '../ui/Splash';
import { ToastHost } from '../ui/toast';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { ThemeProvider } from './ThemeProvider';
import { useConnectivitySync } from './useConnectivitySync';

export interface AppProps {
  services: Services;
}

type Store = ReturnType<typeof createStore>;

/** Reads the stored state, then renders the navigator. A storage failure reaches the error boundary. */
function AppContent({ services, store }: AppProps & { store: Store }): ReactNode {
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const [error, setError] = useState<unknown>();
  useConnectivitySync();

  useEffect(() => {
    readStoredTexts(services.storage).then((texts) => {
      store.set(storedTextsAtom, texts);
      setIsStateLoaded(true);
    }, setError);
  }, [services, store]);

  if (error) throw error;
  return isStateLoaded ? <RootNavigator /> : <Splash />;
}

function createAppStore(services: Services): Store {
  const store = createStore();
  store.set(providedServicesAtom, services);
  return store;
}

export function App({ services }: AppProps): ReactNode {
  const [store] = useState(() => createAppStore(services));
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <AppContent services={services} store={store} />
              </ErrorBoundary>
              <PromptHost />
              <ToastHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
