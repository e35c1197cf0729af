import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback } from 'react';
import { useStore } from 'zustand';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { type ForecastCache, selectForecastRecord } from '@/services/forecast/forecastCache';
import {
  type ForecastState,
  getForecastState,
  getPeakCloudPercent,
} from '@/services/forecast/forecastState';
import { getForecastWindow } from '@/services/forecast/forecastWindow';
import { RoundedPoint } from '@/services/forecast/roundedPoint';
import { getCircumstances } from '@/services/verdict/circumstances';
import { MS_PER_MINUTE } from '@/utils/time';

import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';
import { useUserData } from './useUserData';

export const ForecastCacheContext = createContext<ForecastCache | null>(null);

interface Forecast {
  state: ForecastState;
  isFetching: boolean;
  retryRequest(): void;
}

function useForecastCache(): ForecastCache {
  return useRequiredContext(ForecastCacheContext, 'ForecastCacheContext');
}

/**
 * The forecast for one location. While the window is open and the screen has focus, it asks the
 * cache for a refresh every minute and on each foreground event; the cache applies the limit.
 */
export function useForecast(eclipse: Eclipse, location: ObserverLocation): Forecast {
  const { appLifecycle } = useServices();
  const cache = useForecastCache();
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  const circumstances = getCircumstances(eclipse, location);
  const record = useStore(cache.store, (state) => selectForecastRecord(state, eclipse, location));
  const pointKey = new RoundedPoint(location).key;
  const isFetching = useStore(cache.store, (state) => state.fetchingPointKey === pointKey);
  const isOpen = getForecastWindow(circumstances, nowMs).status === 'open';

  useFocusEffect(
    useCallback(() => {
      if (!isOpen) return undefined;
      const controller = new AbortController();
      function refreshForecast(): void {
        void cache.refreshForecast(eclipse, location, 'automatic', controller.signal);
      }
      refreshForecast();
      const timer = setInterval(refreshForecast, MS_PER_MINUTE);
      const unsubscribe = appLifecycle.subscribeToForeground(refreshForecast);
      return () => {
        controller.abort();
        clearInterval(timer);
        unsubscribe();
      };
    }, [appLifecycle, cache, eclipse, location, isOpen]),
  );

  return {
    state: getForecastState(circumstances, record, nowMs),
    isFetching,
    retryRequest() {
      if (!isFetching) void cache.refreshForecast(eclipse, location, 'manual');
    },
  };
}

/** Whether the row of any saved place shows cloud cover for `eclipse`. */
export function useHasSavedCloudCover(eclipse: Eclipse): boolean {
  const savedPlaces = useUserData((state) => state.savedPlaces);
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  return useStore(useForecastCache().store, (cacheState) =>
    savedPlaces.some(({ location }) => {
      const record = selectForecastRecord(cacheState, eclipse, location);
      if (!record) return false;
      const state = getForecastState(getCircumstances(eclipse, location), record, nowMs);
      return getPeakCloudPercent(state) !== null;
    }),
  );
}
