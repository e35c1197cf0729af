import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/**
 * The wall-clock time, refreshed at each whole multiple of `intervalMs` and on every foreground
 * event. Timers stop while a phone sleeps, so the value is always read and never accumulated.
 */
export function useCurrentTimeMs(intervalMs: number): number {
  const { clock, appLifecycle } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshTime(): void {
      const currentTimeMs = clock.getTimeMs();
      setTimeMs(currentTimeMs);
      clearTimeout(timer);
      timer = setTimeout(refreshTime, intervalMs - (currentTimeMs % intervalMs));
    }
    refreshTime();
    const unsubscribe = appLifecycle.subscribeToForeground(refreshTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, appLifecycle, intervalMs]);

  return timeMs;
}
