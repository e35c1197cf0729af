import { createStore } from 'zustand/vanilla';

import type { LastRequest } from '@/db/forecastSnapshots';
import type { Collection } from '@/db/storage/recordCodec';
import type { RecordStorage } from '@/db/storage/recordStorage';
import { RoundedPoint } from '@/services/forecast/roundedPoint';

import type { ReadableStore, StoreContext } from './storeContext';
import type { UserDataStore } from './userDataStore';

interface PointRecord {
  pointKey: string;
  lastRequest: LastRequest;
}

export interface PointRecordState<Value> {
  recordsById: Record<string, Value | undefined>;
  /** The records whose request is in flight. */
  fetchingIds: string[];
}

export interface PointRecordStore<Value> extends ReadableStore<PointRecordState<Value>> {
  /** Must resolve before the first `putRecords`. */
  loadRecords(): Promise<void>;
  setFetchingIds(ids: string[]): void;
  /** Also clears `fetchingIds`. */
  putRecords(records: Value[]): void;
}

interface PointRecordOptions<Value> {
  userData: UserDataStore;
  storage: RecordStorage;
  collection: Collection<Value>;
  getRecordId(record: Value): string;
}

/** Weather records in memory. Storage holds exactly those whose point has a saved place. */
export function createPointRecordStore<Value extends PointRecord>(
  { addDisposer }: StoreContext,
  { userData, storage, collection, getRecordId }: PointRecordOptions<Value>,
): PointRecordStore<Value> {
  const { getState, setState, subscribe } = createStore<PointRecordState<Value>>(() => ({
    recordsById: {},
    fetchingIds: [],
  }));
  const storedRecords = new Map<string, Value>();

  /** An `offline` outcome starts no interval, so its repetition each minute needs no write. */
  function isStored(id: string, record: Value): boolean {
    const storedRecord = storedRecords.get(id);
    const isOffline = (value?: Value): boolean => value?.lastRequest.outcome === 'offline';
    return record === storedRecord || (isOffline(record) && isOffline(storedRecord));
  }

  function syncStorage(): void {
    const { savedPlaces } = userData.getState();
    const savedKeys = new Set(savedPlaces.map(({ location }) => new RoundedPoint(location).key));
    for (const [id, record] of Object.entries(getState().recordsById)) {
      if (!record || !savedKeys.has(record.pointKey)) {
        if (storedRecords.delete(id)) void storage.deleteRecord(collection, id);
      } else if (!isStored(id, record)) {
        storedRecords.set(id, record);
        void storage.writeRecord(collection, id, record);
      }
    }
  }

  function putRecords(records: Value[]): void {
    if (records.length === 0) return;
    const recordsById = { ...getState().recordsById };
    for (const record of records) recordsById[getRecordId(record)] = record;
    setState({ recordsById, fetchingIds: [] });
    syncStorage();
  }

  addDisposer(
    userData.subscribe((state, previous) => {
      if (state.savedPlaces !== previous.savedPlaces) syncStorage();
    }),
  );

  return {
    getState,
    subscribe,
    async loadRecords() {
      const records = await storage.readRecords(collection);
      for (const record of records) storedRecords.set(getRecordId(record), record);
      putRecords(records);
    },
    setFetchingIds: (fetchingIds) => setState({ fetchingIds }),
    putRecords,
  };
}
