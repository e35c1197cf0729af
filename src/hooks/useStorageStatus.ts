import { useSyncExternalStore } from 'react';

import type { StorageStatus } from '@/db/storage/recordStorage';

import { useStores } from './useStores';

export function useStorageStatus(): StorageStatus {
  const { subscribe, getState } = useStores().storage;
  return useSyncExternalStore(subscribe, getState);
}
