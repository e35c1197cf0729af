import memoize from 'memoize';

import type { Services } from '@/services/services';

import type { ReadableStore } from './storeContext';

export interface ClockStore {
  /**
   * The wall-clock time in UTC epoch milliseconds, refreshed at each whole multiple of `intervalMs`
   * and on each foreground event. All subscribers of one interval share one timer.
   */
  getTicker(intervalMs: number): ReadableStore<number>;
}

type ClockServices = Pick<Services, 'appLifecycle' | 'clock'>;

/** Timers stop while a phone sleeps, so the time is always read and never accumulated. */
function createTicker(
  { appLifecycle, clock }: ClockServices,
  intervalMs: number,
): ReadableStore<number> {
  const listeners = new Set<() => void>();
  let timeMs = clock.getTimeMs();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromForeground: (() => void) | undefined;

  function scheduleTick(): void {
    clearTimeout(timer);
    timer = setTimeout(runTick, intervalMs - (clock.getTimeMs() % intervalMs));
  }

  function runTick(): void {
    timeMs = clock.getTimeMs();
    scheduleTick();
    listeners.forEach((listener) => listener());
  }

  return {
    getState() {
      // Without subscribers no timer runs, so a value from another interval is replaced here.
      const nowMs = clock.getTimeMs();
      if (Math.floor(nowMs / intervalMs) !== Math.floor(timeMs / intervalMs)) timeMs = nowMs;
      return timeMs;
    },
    subscribe(listener) {
      if (listeners.size === 0) {
        scheduleTick();
        unsubscribeFromForeground = appLifecycle.subscribeToForeground(runTick);
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        clearTimeout(timer);
        unsubscribeFromForeground?.();
      };
    },
  };
}

export function createClockStore(services: ClockServices): ClockStore {
  return { getTicker: memoize((intervalMs: number) => createTicker(services, intervalMs)) };
}
