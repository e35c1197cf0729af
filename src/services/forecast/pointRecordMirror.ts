import type { Collection } from '@/db/storage/recordCodec';
import type { RecordStorage } from '@/db/storage/recordStorage';

/** Records by storage id. */
export type RecordsById<Value> = Record<string, Value | undefined>;

/** The stored copy of one collection of weather records, restricted to saved places. */
export interface PointRecordMirror<Value> {
  readRecords(): Promise<RecordsById<Value>>;
  /** Stores each record whose point is in `savedPointKeys`, and deletes every other from storage. */
  syncRecords(recordsById: RecordsById<Value>, savedPointKeys: Set<string>): void;
}

export function createPointRecordMirror<Value extends { pointKey: string }>(
  storage: RecordStorage,
  collection: Collection<Value>,
  getRecordId: (record: Value) => string,
): PointRecordMirror<Value> {
  const storedRecords = new Map<string, Value>();
  return {
    async readRecords() {
      for (const record of await storage.readRecords(collection))
        storedRecords.set(getRecordId(record), record);
      return Object.fromEntries(storedRecords);
    },
    syncRecords(recordsById, savedPointKeys) {
      for (const [id, record] of Object.entries(recordsById)) {
        if (!record || !savedPointKeys.has(record.pointKey)) {
          if (storedRecords.delete(id)) void storage.deleteRecord(collection, id);
        } else if (record !== storedRecords.get(id)) {
          storedRecords.set(id, record);
          void storage.writeRecord(collection, id, record);
        }
      }
    },
  };
}
