import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { type AppStore, loadAppStore } from '../hooks/appStore';
import { AppStoreContext } from '../hooks/useAppState';
import { ServicesContext } from '../hooks/useServices';
import type { Services } from '../services/services';
import { ForecastProvider } from './forecast/ForecastProvider';
import { AppNavigator } from './navigation/AppNavigator';
import type { Route } from './navigation/routes';
import { PreferencesProvider } from './PreferencesProvider';
import { CrashBoundary } from './telemetry/CrashBoundary';
import { FONT_ASSETS } from './ui/fonts';
import { ToastProvider } from './ui/Toast';

interface AppProps {
  services: Services;
  /** Screens that are open above Home at the start. */
  initialRoutes?: Route[];
}

export function App({ services, initialRoutes = [] }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [store, setStore] = useState<AppStore | null>(null);
  const isReady = store !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadAppStore(services).then(setStore);
  }, [services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <AppStoreContext value={store}>
            <PreferencesProvider>
              <CrashBoundary>
                <ToastProvider>
                  <ForecastProvider>
                    <AppNavigator initialRoutes={initialRoutes} />
                  </ForecastProvider>
                </ToastProvider>
              </CrashBoundary>
            </PreferencesProvider>
          </AppStoreContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
