import { type NavigationContainerRef, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useUserDataStore } from '@/hooks/useUserData';
import type { RouteParams } from '@/services/navigation/routes';
import { installUncaughtErrorHandler } from '@/services/telemetry/uncaughtErrors';

/** Reports the start of the UI, screen views and uncaught errors, so that no screen tracks its own. */
export function UsageReporter(): null {
  const { telemetry } = useServices();
  const store = useUserDataStore();
  // Outside any screen, useNavigation returns the container.
  const container = useNavigation<NavigationContainerRef<RouteParams>>();

  useEffect(() => installUncaughtErrorHandler(telemetry), [telemetry]);

  useEffect(() => {
    const savedPlaceCount = store.getState().savedPlaces.length;
    void telemetry.trackEvent({ name: 'app_opened', savedPlaceCount });
  }, [telemetry, store]);

  useEffect(() => {
    let trackedRouteKey: string | undefined;
    return container.addListener('state', () => {
      const route = container.getCurrentRoute();
      if (!route || route.key === trackedRouteKey) return;
      trackedRouteKey = route.key;
      void telemetry.trackEvent({ name: 'screen_viewed', screen: route.name });
    });
  }, [telemetry, container]);

  return null;
}
