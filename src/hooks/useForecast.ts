import { useFocusEffect } from '@react-navigation/native';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { Retry } from '@/services/forecast/forecastLabels';
import {
  type ForecastState,
  getForecastState,
  getPeakCloud,
} from '@/services/forecast/forecastState';
import { RoundedPoint } from '@/services/forecast/roundedPoint';
import { selectForecastRecord } from '@/services/stores/forecastStore';
import { getCircumstances } from '@/services/verdict/circumstances';
import { MS_PER_MINUTE } from '@/utils/time';

import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useFocusedStore } from './useFocusedStore';
import { useStores } from './useStores';
import { useUserData } from './useUserData';

interface Forecast {
  state: ForecastState;
  retry: Retry;
}

/** The forecast for one location. The store refreshes it while the screen has focus. */
export function useForecast(eclipse: Eclipse, location: ObserverLocation): Forecast {
  const { forecast } = useStores();
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  const pointKey = new RoundedPoint(location).key;
  const record = useFocusedStore(forecast.forecasts, (state) =>
    selectForecastRecord(state, eclipse, location),
  );
  const isFetching = useFocusedStore(forecast.forecasts, (state) =>
    state.fetchingIds.includes(pointKey),
  );

  useFocusEffect(() => forecast.watchForecasts(eclipse, [location]));

  return {
    state: getForecastState(getCircumstances(eclipse, location), record, nowMs),
    retry: { isFetching, sendRequest: () => forecast.retryForecasts(eclipse, [location]) },
  };
}

/** Whether the row of any saved place shows cloud cover for `eclipse`. */
export function useHasSavedCloudCover(eclipse: Eclipse): boolean {
  const savedPlaces = useUserData((state) => state.savedPlaces);
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  return useFocusedStore(useStores().forecast.forecasts, (storeState) =>
    savedPlaces.some(({ location }) => {
      const record = selectForecastRecord(storeState, eclipse, location);
      if (!record) return false;
      const state = getForecastState(getCircumstances(eclipse, location), record, nowMs);
      return getPeakCloud(state) !== null;
    }),
  );
}
