import { useEffect, useState } from 'react';

import { MS_PER_SECOND } from '@/utils/time';

import { useServices } from './useServices';

const ONLINE_MAP_TIMEOUT_MS = 8 * MS_PER_SECOND;

/** The offline renderer is shown in every status but `online`. */
export type MapRendererStatus = 'unconfigured' | 'loading' | 'retrying' | 'online' | 'offline';

export interface MapRenderer {
  status: MapRendererStatus;
  handleLoad(): void;
  handleError(): void;
  retryLoad(): void;
}

/**
 * Tracks the online renderer. It follows the phone's connectivity too, because Mapbox reports no
 * loading error on Android.
 */
export function useMapRenderer(): MapRenderer {
  const { OnlineMapView, connectivity } = useServices();
  const [status, setStatus] = useState<MapRendererStatus>(
    OnlineMapView ? 'loading' : 'unconfigured',
  );

  useEffect(() => {
    if (!OnlineMapView) return;
    let wasConnected = true;
    return connectivity.watchConnection((isConnected) => {
      if (isConnected !== wasConnected) setStatus(isConnected ? 'loading' : 'offline');
      wasConnected = isConnected;
    });
  }, [OnlineMapView, connectivity]);

  useEffect(() => {
    if (status !== 'loading' && status !== 'retrying') return;
    const timer = setTimeout(() => setStatus('offline'), ONLINE_MAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    status,
    // A load event can follow an error, and then means that every request has ended, not succeeded.
    handleLoad: () => setStatus((previous) => (previous === 'offline' ? previous : 'online')),
    handleError: () => setStatus('offline'),
    retryLoad: () => setStatus('retrying'),
  };
}
