import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useAppState } from '../../hooks/useAppState';
import { ForecastCacheContext } from '../../hooks/useForecast';
import { useServices } from '../../hooks/useServices';
import { ForecastCache } from '../../services/forecast/forecastCache';

/** Provides the forecast cache, and keeps its stored snapshots in step with the saved places. */
export function ForecastProvider({ children }: { children: ReactNode }): ReactElement {
  const { forecastClient, clock } = useServices();
  const records = useAppState((state) => state.records);
  const savedPlaces = useAppState((state) => state.savedPlaces);
  const [cache] = useState(() => new ForecastCache(forecastClient, clock, records));

  useEffect(() => {
    void cache.setSavedLocations(savedPlaces.map(({ location }) => location));
  }, [cache, savedPlaces]);

  return <ForecastCacheContext value={cache}>{children}</ForecastCacheContext>;
}
