import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

import type { PermissionStatus } from '@/services/adapters/permissionStatus';
import { watchFixesWithRestart } from '@/services/safety/fixWatch';
import { addFix, EMPTY_POSITION_RECORD, type PositionRecord } from '@/services/safety/presence';

import { createSessionStoreHook } from './createSessionStoreHook';
import { useServices } from './useServices';

export type PositionStore = StoreApi<PositionRecord>;

/** The fixes and the confirmation that every banner and guide share. None is written to disk. */
export const usePositionStore = createSessionStoreHook(EMPTY_POSITION_RECORD);

export interface LocationAccess {
  /** Null until it has been read. */
  permission: PermissionStatus | null;
  requestPermission(): Promise<void>;
}

/** Records fixes while `isEnabled` is true and the permission is granted. It never prompts. */
export function useFixRecorder(isEnabled: boolean): LocationAccess {
  const { locationProvider, appLifecycle, clock } = useServices();
  const store = usePositionStore();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshPermission = (): void =>
      void locationProvider.getPermissionStatus().then(setPermission);
    refreshPermission();
    return appLifecycle.subscribeToForeground(refreshPermission);
  }, [locationProvider, appLifecycle]);

  useEffect(() => {
    if (!isEnabled || permission !== 'granted') return;
    return watchFixesWithRestart(locationProvider, (fix) =>
      store.setState((record) => addFix(record, fix, clock.getTimeMs())),
    );
  }, [isEnabled, permission, locationProvider, store, clock]);

  return {
    permission,
    requestPermission: async () => setPermission(await locationProvider.requestPermission()),
  };
}
