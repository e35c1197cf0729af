import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { PermissionStatus } from '../services/device/permissionStatus';
import { addFix, EMPTY_POSITION_RECORD, type PositionRecord } from '../services/safety/presence';
import type { AppStore } from './appStore';
import { useAppStore } from './useAppState';
import { useServices } from './useServices';

export type PositionStore = StoreApi<PositionRecord>;

/** One store for each run of the app, in memory only, so that no position is written to disk. */
const positionStores = new WeakMap<AppStore, PositionStore>();

function getPositionStore(appStore: AppStore): PositionStore {
  const store = positionStores.get(appStore) ?? createStore(() => EMPTY_POSITION_RECORD);
  positionStores.set(appStore, store);
  return store;
}

/** The fixes and the confirmation that every banner and guide share. */
export function usePositionStore(): PositionStore {
  return getPositionStore(useAppStore());
}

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
    return locationProvider.watchFixes((fix) =>
      store.setState((record) => addFix(record, fix, clock.getTimeMs())),
    );
  }, [isEnabled, permission, locationProvider, store, clock]);

  return {
    permission,
    requestPermission: async () => setPermission(await locationProvider.requestPermission()),
  };
}
