import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { ForecastCacheContext } from '@/hooks/useForecast';
import { useServices } from '@/hooks/useServices';
import { useUserData } from '@/hooks/useUserData';
import { ForecastCache } from '@/services/forecast/forecastCache';

/** Provides the forecast cache, and keeps its stored snapshots in step with the saved places. */
export function ForecastProvider({ children }: { children: ReactNode }): ReactElement {
  const { forecastClient, clock } = useServices();
  const records = useUserData((state) => state.records);
  const savedPlaces = useUserData((state) => state.savedPlaces);
  const [cache] = useState(() => new ForecastCache(forecastClient, clock, records));

  useEffect(() => {
    void cache.setSavedLocations(savedPlaces.map(({ location }) => location));
  }, [cache, savedPlaces]);

  return <ForecastCacheContext value={cache}>{children}</ForecastCacheContext>;
}
