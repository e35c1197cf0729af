import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { Retry } from '@/services/forecast/forecastLabels';
import {
  type ForecastState,
  getForecastState,
  getPeakCloud,
} from '@/services/forecast/forecastState';
import {
  type NearbyTown,
  sampleNearbyTowns,
  selectClearestTowns,
  type TownCloud,
} from '@/services/forecast/nearbyTowns';
import type { RequestFailure } from '@/services/forecast/requestLimit';
import { selectForecastRecord } from '@/services/stores/forecastStore';
import { getCircumstances } from '@/services/verdict/circumstances';
import { MS_PER_MINUTE } from '@/utils/time';

import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useFocusedStore } from './useFocusedStore';
import { useStores } from './useStores';

interface ClearestTowns {
  isLoading: boolean;
  /** Clearest first. */
  towns: TownCloud[];
  failure: RequestFailure | null;
  retry: Retry;
}

/** Null in the first render, because sampling loads the gazetteer. */
function useNearbyTowns(eclipse: Eclipse, location: ObserverLocation): NearbyTown[] | null {
  const [towns, setTowns] = useState<NearbyTown[] | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setTowns(sampleNearbyTowns(eclipse, location)));
    return () => clearTimeout(timer);
  }, [eclipse, location]);
  return towns;
}

/** The store refreshes the towns' forecasts, in one request, while the screen has focus. */
export function useClearestTowns(eclipse: Eclipse, location: ObserverLocation): ClearestTowns {
  const { forecast } = useStores();
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  const state = useFocusedStore(forecast.forecasts, (forecasts) => forecasts);
  const nearbyTowns = useNearbyTowns(eclipse, location);
  const locations = nearbyTowns?.map((town) => town.location) ?? [];

  useFocusEffect(() =>
    nearbyTowns
      ? forecast.watchForecasts(
          eclipse,
          nearbyTowns.map((town) => town.location),
        )
      : undefined,
  );

  const getState = (townLocation: ObserverLocation): ForecastState =>
    getForecastState(
      getCircumstances(eclipse, townLocation),
      selectForecastRecord(state, eclipse, townLocation),
      nowMs,
    );
  const states = locations.map(getState);
  return {
    isLoading: nearbyTowns === null || states.some(({ status }) => status === 'loading'),
    towns: selectClearestTowns(nearbyTowns ?? [], (townLocation) =>
      getPeakCloud(getState(townLocation)),
    ),
    failure:
      states
        .map((townState) => ('failure' in townState ? townState.failure : null))
        .find(Boolean) ?? null,
    retry: {
      isFetching: state.fetchingIds.length > 0,
      sendRequest: () => forecast.retryForecasts(eclipse, locations),
    },
  };
}
