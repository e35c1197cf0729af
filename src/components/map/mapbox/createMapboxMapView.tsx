import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { MapView, MapViewProps } from '@/services/map/mapView';

import { MapboxMap } from './MapboxMap';

/**
 * Returns the online renderer, which configures Mapbox when it first mounts. Returns null without
 * `accessToken`, because Mapbox's Android SDK then throws.
 */
export function createMapboxMapView(accessToken: string | undefined): MapView | null {
  const token = accessToken?.trim() ?? '';
  if (!token) return null;
  let isConfigured = false;

  async function configureMapbox(): Promise<void> {
    if (isConfigured) return;
    await setAccessToken(token);
    setTelemetryEnabled(false);
    isConfigured = true;
  }

  return function MapboxMapView(props: MapViewProps): ReactElement | null {
    const { onError } = props;
    const { isDark } = useTheme();
    const { language } = useFormatter();
    const [isReady, setIsReady] = useState(isConfigured);

    useEffect(() => {
      configureMapbox().then(
        () => setIsReady(true),
        () => onError?.(),
      );
    }, [onError]);

    // On iOS a new base style resets the projection and the label language, so the map remounts.
    return isReady ? <MapboxMap key={`${isDark} ${language}`} {...props} /> : null;
  };
}
