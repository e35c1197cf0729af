import { useEffect } from 'react';

import { findNextEclipse } from '@/services/verdict/eclipseSchedule';
import { MS_PER_MINUTE } from '@/utils/time';

import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useServices } from './useServices';

/**
 * Calls `synchronize` when it or `inputs` changes, on every foreground event, and when the current
 * eclipse becomes past. A change calls it from a timer, so that the screen is drawn first.
 */
export function useSyncEffect(synchronize: () => void, inputs?: unknown): void {
  const { appLifecycle } = useServices();
  const currentEclipse = findNextEclipse(null, useCurrentTimeMs(MS_PER_MINUTE));

  useEffect(() => {
    const timer = setTimeout(synchronize, 0);
    const unsubscribe = appLifecycle.subscribeToForeground(synchronize);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, synchronize, inputs, currentEclipse]);
}
