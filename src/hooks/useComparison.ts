import { useFocusEffect } from '@react-navigation/native';

import type { Eclipse } from '@/db/eclipses';
import type { SavedPlace } from '@/db/savedPlaces';
import { buildComparison, type ComparisonRow } from '@/services/comparison/comparison';
import {
  type CloudSource,
  getForecastCloud,
  getHistoryCloud,
  selectCloudSource,
} from '@/services/comparison/rowCloud';
import type { Retry } from '@/services/forecast/forecastLabels';
import { getRequestFailure, type RequestFailure } from '@/services/forecast/requestLimit';
import { formatSavedPlaceTitle } from '@/services/places/placeTitle';
import { selectForecastRecord, selectHistoryRecord } from '@/services/stores/forecastStore';
import { getCircumstances } from '@/services/verdict/circumstances';
import { MS_PER_MINUTE } from '@/utils/time';

import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useFocusedStore } from './useFocusedStore';
import { useFormatter } from './useFormatter';
import { useStores } from './useStores';
import { useUserData } from './useUserData';

export interface CloudColumn {
  source: CloudSource | null;
  /** A place that sees the eclipse has no figure. */
  isIncomplete: boolean;
  /** That of the best place whose last request failed. */
  failure: RequestFailure | null;
  /** Requests the missing figures. */
  retry: Retry;
}

/** Forecasts refresh while the screen has focus. Histories are fetched only on request. */
export function useComparison(
  eclipse: Eclipse,
  primaryPlace: SavedPlace,
): { rows: ComparisonRow[]; cloudColumn: CloudColumn } {
  const { forecast } = useStores();
  const format = useFormatter();
  const savedPlaces = useUserData((state) => state.savedPlaces);
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  const forecasts = useFocusedStore(forecast.forecasts, (state) => state);
  const histories = useFocusedStore(forecast.histories, (state) => state);

  useFocusEffect(() =>
    forecast.watchForecasts(
      eclipse,
      savedPlaces.map(({ location }) => location),
    ),
  );

  const source = selectCloudSource(
    savedPlaces.map(({ location }) => getCircumstances(eclipse, location)),
    nowMs,
  );
  const isForecast = source === 'forecast';
  const rows = buildComparison({
    eclipse,
    savedPlaces,
    primaryPlace,
    getTitle: (savedPlace) => formatSavedPlaceTitle(format, savedPlace),
    getCloud: ({ circumstances, location }) =>
      isForecast
        ? getForecastCloud(circumstances, selectForecastRecord(forecasts, eclipse, location), nowMs)
        : getHistoryCloud(circumstances, selectHistoryRecord(histories, eclipse, location)),
  });

  const visibleRows = source ? rows.filter(({ tier }) => tier !== 'notVisible') : [];
  const locations = visibleRows.map(({ summary }) => summary.location);
  const failures = locations.map((location) =>
    getRequestFailure(
      isForecast
        ? selectForecastRecord(forecasts, eclipse, location)
        : selectHistoryRecord(histories, eclipse, location),
      nowMs,
    ),
  );
  const isFetching = (isForecast ? forecasts : histories).fetchingIds.length > 0;

  function sendRequest(): void {
    if (isForecast) forecast.retryForecasts(eclipse, locations);
    else forecast.fetchHistories(eclipse, locations);
  }

  return {
    rows,
    cloudColumn: {
      source,
      isIncomplete: visibleRows.some(({ cloud }) => cloud === null),
      failure: failures.find((failure) => failure !== null) ?? null,
      retry: { isFetching, sendRequest },
    },
  };
}
