import { useFocusEffect } from '@react-navigation/native';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { Retry } from '@/services/forecast/forecastLabels';
import { type HistorySummary, summarizeHistory } from '@/services/forecast/historySummary';
import { getRequestFailure, type RequestFailure } from '@/services/forecast/requestLimit';
import { selectHistoryRecord } from '@/services/stores/forecastStore';
import { getCircumstances } from '@/services/verdict/circumstances';
import { MS_PER_MINUTE } from '@/utils/time';

import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useFocusedStore } from './useFocusedStore';
import { useStores } from './useStores';

/** `history` and `failure` are both null while the first request runs. */
interface CloudHistory {
  history: HistorySummary | null;
  failure: RequestFailure | null;
  retry: Retry;
}

/** The history that the store already holds. It causes no request. */
export function useKnownCloudHistory(
  eclipse: Eclipse,
  location: ObserverLocation,
): HistorySummary | null {
  const { visible } = getCircumstances(eclipse, location);
  return useFocusedStore(
    useStores().forecast.histories,
    (state) => visible && summarizeHistory(selectHistoryRecord(state, eclipse, location), visible),
  );
}

/** The store fetches a missing history while the screen has focus. */
export function useCloudHistory(eclipse: Eclipse, location: ObserverLocation): CloudHistory {
  const { forecast } = useStores();
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  const state = useFocusedStore(forecast.histories, (histories) => histories);

  useFocusEffect(() => forecast.watchHistory(eclipse, location));

  return {
    history: useKnownCloudHistory(eclipse, location),
    failure: getRequestFailure(selectHistoryRecord(state, eclipse, location), nowMs),
    retry: {
      isFetching: state.fetchingIds.length > 0,
      sendRequest: () => forecast.fetchHistories(eclipse, [location]),
    },
  };
}
