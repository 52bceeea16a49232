import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ConfirmProvider } from 'src/components/ConfirmDialog';
import { ToastHost } from 'src/components/Toast';
import { restoreSession } from 'src/features/auth/authThunks';
import { ErrorBoundary } from 'src/features/crashReporting/ErrorBoundary';
import { loadPreferences } from 'src/features/preferences/preferencesSlice';
import { ThemeProvider } from 'src/features/preferences/ThemeProvider';
import { ServicesContext } from 'src/hooks/useServices';
import { type ExtraScreen, ExtraScreenContext } from 'src/navigation/extraScreen';
import { RootNavigator } from 'src/navigation/RootNavigator';
import type { Services } from 'src/services/services';
import { createStore } from 'src/store/createStore';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  extraScreen?: ExtraScreen;
}

export function App({ services, extraScreen }: AppProps): ReactNode {
  const [store] = useState(() => createStore(services));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void Promise.all([store.dispatch(loadPreferences()), store.dispatch(restoreSession())]).then(
      () => setIsRestored(true),
    );
  }, [store]);

  if (!isRestored) return null;

  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <ThemeProvider>
              <ErrorBoundary crashReporter={services.crashReporter}>
                <ConfirmProvider>
                  <ExtraScreenContext value={extraScreen}>
                    <RootNavigator />
                  </ExtraScreenContext>
                </ConfirmProvider>
                <ToastHost />
              </ErrorBoundary>
            </ThemeProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
