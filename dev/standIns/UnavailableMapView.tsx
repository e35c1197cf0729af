import { useEffect } from 'react';

import type { MapViewProps } from '@/services/map/mapView';

/** Reports an error and draws nothing, as the Mapbox renderer does when it cannot load. */
export function UnavailableMapView({ onError }: MapViewProps): null {
  useEffect(() => onError?.(), [onError]);
  return null;
}
