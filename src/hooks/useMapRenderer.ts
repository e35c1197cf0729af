import { useEffect, useState } from 'react';

import { MS_PER_SECOND } from '@/utils/time';

export const ONLINE_MAP_TIMEOUT_MS = 8 * MS_PER_SECOND;

/** The offline renderer is shown in every status but `online`. */
export type MapRendererStatus = 'loading' | 'retrying' | 'online' | 'offline';

export interface MapRenderer {
  status: MapRendererStatus;
  /** True from `dismissNotice` until the next `retryLoad`. */
  isNoticeDismissed: boolean;
  dismissNotice(): void;
  handleLoad(): void;
  handleError(): void;
  retryLoad(): void;
}

/** Tracks the online renderer. An error after it has loaded also returns to the offline one. */
export function useMapRenderer(): MapRenderer {
  const [status, setStatus] = useState<MapRendererStatus>('loading');
  const [isNoticeDismissed, setIsNoticeDismissed] = useState(false);

  // A load event can follow an error, and then means that every request has ended, not succeeded.
  const handleLoad = (): void =>
    setStatus((previous) => (previous === 'offline' ? previous : 'online'));
  const handleError = (): void => setStatus('offline');

  useEffect(() => {
    if (status !== 'loading' && status !== 'retrying') return;
    const timer = setTimeout(() => setStatus('offline'), ONLINE_MAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    status,
    isNoticeDismissed,
    dismissNotice: () => setIsNoticeDismissed(true),
    handleLoad,
    handleError,
    retryLoad() {
      setIsNoticeDismissed(false);
      setStatus('retrying');
    },
  };
}
