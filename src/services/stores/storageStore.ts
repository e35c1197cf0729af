import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { addTimeouts } from '@/db/storage/keyValueStorage';
import { RecordStorage, type StorageStatus } from '@/db/storage/recordStorage';

import type { ReadableStore, StoreContext } from './storeContext';

export interface StorageStore extends ReadableStore<StorageStatus> {
  /** The one queue of reads and writes, which every store that persists data shares. */
  records: RecordStorage;
}

/** Publishes the faults of the phone's storage. */
export function createStorageStore({ services }: StoreContext): StorageStore {
  const records = new RecordStorage(addTimeouts(services.storage), publishStatus);
  const { getState, setState, subscribe } = createStore(() => records.getStatus());

  function publishStatus(): void {
    const status = records.getStatus();
    if (!shallow(status, getState())) setState(status);
  }

  return { getState, subscribe, records };
}
