import { useEffect } from 'react';
import type { StoreApi } from 'zustand';

import { addFix, EMPTY_POSITION_RECORD, type PositionRecord } from '@/services/safety/presence';

import { createSessionStoreHook } from './createSessionStoreHook';
import { useStores } from './useStores';

export type PositionStore = StoreApi<PositionRecord>;

/** The fixes and the confirmation that every banner and guide share. None is written to disk. */
export const usePositionStore = createSessionStoreHook(EMPTY_POSITION_RECORD);

/** Records the fixes of the shared watch while `isEnabled` is true. It never prompts. */
export function useFixRecorder(isEnabled: boolean): void {
  const { position, services } = useStores();
  const store = usePositionStore();

  useEffect(() => {
    if (!isEnabled) return;
    const releaseWatch = position.acquireWatch();
    const unsubscribe = position.subscribe(() => {
      const { fix } = position.getState();
      if (fix) store.setState((record) => addFix(record, fix, services.clock.getTimeMs()));
    });
    return () => {
      unsubscribe();
      releaseWatch();
    };
  }, [isEnabled, position, store, services]);
}
