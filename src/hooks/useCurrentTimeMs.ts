import { useFocusedStore } from './useFocusedStore';
import { useStores } from './useStores';

/** The wall-clock time, refreshed at each whole multiple of `intervalMs` while the screen has focus. */
export function useCurrentTimeMs(intervalMs: number): number {
  return useFocusedStore(useStores().clock.getTicker(intervalMs), (timeMs) => timeMs);
}
