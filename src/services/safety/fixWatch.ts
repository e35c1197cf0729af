import type { LocationProvider, PositionFix } from '@/services/adapters/locationProvider';
import { MS_PER_MINUTE } from '@/utils/time';

/** Several attempts fit in MAX_FIX_AGE_MS. */
const RESTART_DELAY_MS = 2 * MS_PER_MINUTE;

/**
 * Like `watchFixes`, but restarts a watch that has been silent for RESTART_DELAY_MS. iOS can stop
 * reporting for a stationary phone, and ends a watch for good after an error.
 */
export function watchFixesWithRestart(
  provider: LocationProvider,
  listener: (fix: PositionFix) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopWatch: (() => void) | undefined;

  function scheduleRestart(): void {
    clearTimeout(timer);
    timer = setTimeout(restartWatch, RESTART_DELAY_MS);
  }

  function restartWatch(): void {
    stopWatch?.();
    scheduleRestart();
    stopWatch = provider.watchFixes((fix) => {
      scheduleRestart();
      listener(fix);
    });
  }

  restartWatch();
  return () => {
    clearTimeout(timer);
    stopWatch?.();
  };
}
