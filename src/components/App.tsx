import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { StoresContext } from '@/hooks/useStores';
import type { Route } from '@/services/navigation/routes';
import { loadHomeData, preloadDataWhileIdle } from '@/services/preload';
import type { Stores } from '@/services/stores/createStores';

import { AppNavigator } from './navigation/AppNavigator';
import { CrashBoundary } from './telemetry/CrashBoundary';
import { ThemeProvider } from './ThemeProvider';
import { FONT_ASSETS } from './ui/fonts';
import { ToastView } from './ui/ToastView';

interface AppProps {
  /** The result of `createStores`. The splash screen stays until it resolves. */
  pendingStores: Promise<Stores>;
  /** Screens that are open above Home at the start. */
  initialRoutes?: Route[];
}

export function App({ pendingStores, initialRoutes = [] }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [stores, setStores] = useState<Stores | null>(null);
  const isReady = stores !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void pendingStores.then((loadedStores) => {
      loadHomeData(loadedStores);
      setStores(loadedStores);
    });
  }, [pendingStores]);

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    return preloadDataWhileIdle(stores);
  }, [isReady, stores]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoresContext value={stores}>
          <ThemeProvider>
            <CrashBoundary>
              <AppNavigator initialRoutes={initialRoutes} />
              <ToastView />
            </CrashBoundary>
          </ThemeProvider>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
