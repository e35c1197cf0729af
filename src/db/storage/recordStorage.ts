import pLimit from 'p-limit';

import type { KeyValueStorage } from './keyValueStorage';
import { type Collection, decodeRecord, encodeRecord } from './recordCodec';

/** A stored value, so it does not follow the identifiers. */
const BACKUP_PREFIX = 'damaged/';

function getRecordKey({ name }: { name: string }, id: string): string {
  return `${name}/${id}`;
}

export interface StorageStatus {
  /** Records that failed validation and that the user has not acknowledged. */
  corruptRecordCount: number;
  /** Corrupt records and their backups, acknowledged or not. */
  corruptCopyCount: number;
  /** Records that a later release wrote. They are never changed. */
  newerRecordCount: number;
  /** Failed reads, except of transient records. No record is changed until its read succeeds. */
  failedReadCount: number;
  /** Records whose latest change is not stored yet. */
  failedWriteCount: number;
  /** Rises with every rejected write, also one that repeats an earlier failure. */
  writeErrorCount: number;
}

/** Versioned records over key-value storage. Operations run in call order and never reject. */
export class RecordStorage {
  private readonly enqueue = pLimit(1);
  /** Corrupt text that is still at its own key, with no backup yet. */
  private readonly corruptTexts = new Map<string, string>();
  private readonly unacknowledgedKeys = new Set<string>();
  private readonly backupKeys = new Set<string>();
  private readonly newerKeys = new Set<string>();
  /** The collection of each key, or key prefix, whose last read failed. */
  private readonly unreadableKeys = new Map<string, Collection<unknown>>();
  /** The text that each key should hold; null for a deletion. */
  private readonly failedWrites = new Map<string, string | null>();
  private writeErrorCount = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onStatusChange?: () => void,
  ) {}

  getStatus(): StorageStatus {
    return {
      corruptRecordCount: this.unacknowledgedKeys.size,
      corruptCopyCount: this.corruptTexts.size + this.backupKeys.size,
      newerRecordCount: this.newerKeys.size,
      failedReadCount: [...this.unreadableKeys.values()].filter(({ isTransient }) => !isTransient)
        .length,
      failedWriteCount: this.failedWrites.size,
      writeErrorCount: this.writeErrorCount,
    };
  }

  /** True when a read of this record returned null although the record may exist. */
  isRecordUnusable<Value>(collection: Collection<Value>, id: string): boolean {
    return (
      this.corruptTexts.has(getRecordKey(collection, id)) || this.isRecordUnread(collection, id)
    );
  }

  /** True when this record may be intact but was not read: its read failed, or its version is newer. */
  isRecordUnread<Value>(collection: Collection<Value>, id: string): boolean {
    const isListUnreadable = this.unreadableKeys.has(getRecordKey(collection, ''));
    return isListUnreadable || this.isKeyProtected(getRecordKey(collection, id));
  }

  /** True while the latest change of this record is not stored. */
  hasFailedWrite<Value>(collection: Collection<Value>, id: string): boolean {
    return this.failedWrites.has(getRecordKey(collection, id));
  }

  readRecord<Value>(collection: Collection<Value>, id: string): Promise<Value | null> {
    return this.runInOrder(() => this.readKey(collection, getRecordKey(collection, id)));
  }

  readRecords<Value>(collection: Collection<Value>): Promise<Value[]> {
    return this.runInOrder(async () => {
      const keys = await this.listKeys(collection);
      const values = await Promise.all(keys.map((key) => this.readKey(collection, key)));
      return values.filter((value) => value !== null);
    });
  }

  writeRecord<Value>(collection: Collection<Value>, id: string, value: Value): Promise<void> {
    const text = encodeRecord(collection, value);
    return this.runInOrder(() => this.writeKey(getRecordKey(collection, id), text));
  }

  deleteRecord<Value>(collection: Collection<Value>, id: string): Promise<void> {
    return this.runInOrder(() => this.writeKey(getRecordKey(collection, id), null));
  }

  retryFailedWrites(): Promise<void> {
    return this.runInOrder(async () => {
      for (const [key, text] of [...this.failedWrites]) await this.writeKey(key, text);
    });
  }

  /** Acknowledges the corrupt records and moves each one to its backup key. */
  archiveCorruptRecords(): Promise<void> {
    return this.runInOrder(async () => {
      this.unacknowledgedKeys.clear();
      for (const key of [...this.corruptTexts.keys()]) {
        await this.writeKey(key, this.failedWrites.get(key) ?? null);
      }
    });
  }

  /** Deletes every corrupt record and every backup. */
  purgeCorruptRecords(): Promise<void> {
    return this.runInOrder(async () => {
      for (const key of [...this.corruptTexts.keys()]) {
        this.corruptTexts.delete(key);
        await this.writeKey(key, this.failedWrites.get(key) ?? null);
      }
      this.unacknowledgedKeys.clear();
      for (const key of [...this.backupKeys]) await this.writeKey(key, null);
    });
  }

  private isKeyProtected(key: string): boolean {
    return this.newerKeys.has(key) || this.unreadableKeys.has(key);
  }

  private runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      const result = await operation();
      this.onStatusChange?.();
      return result;
    });
  }

  private async listKeys<Value>(collection: Collection<Value>): Promise<string[]> {
    const prefix = getRecordKey(collection, '');
    try {
      const keys = await this.storage.getAllKeys();
      this.unreadableKeys.delete(prefix);
      for (const key of keys) if (key.startsWith(BACKUP_PREFIX)) this.backupKeys.add(key);
      return keys.filter((key) => key.startsWith(prefix));
    } catch {
      this.unreadableKeys.set(prefix, collection);
      return [];
    }
  }

  private async readKey<Value>(collection: Collection<Value>, key: string): Promise<Value | null> {
    const text = await this.storage.getItem(key).catch(() => undefined);
    if (text === undefined) this.unreadableKeys.set(key, collection);
    else this.unreadableKeys.delete(key);
    if (typeof text !== 'string') return null;

    const record = decodeRecord(collection, text);
    if (record.status === 'valid') {
      // A migration can load large data sets, so its result is stored. If this write fails, the
      // next start repeats the migration.
      if (record.isMigrated) {
        await this.storage
          .setItem(key, encodeRecord(collection, record.value))
          .catch(() => undefined);
      }
      return record.value;
    }
    if (record.status === 'newer') {
      this.newerKeys.add(key);
    } else {
      this.corruptTexts.set(key, text);
      this.unacknowledgedKeys.add(key);
    }
    return null;
  }

  private async writeKey(key: string, text: string | null): Promise<void> {
    if (this.isKeyProtected(key)) return;
    try {
      const corruptText = this.corruptTexts.get(key);
      if (corruptText !== undefined) {
        await this.storage.setItem(BACKUP_PREFIX + key, corruptText);
        this.backupKeys.add(BACKUP_PREFIX + key);
      }
      await (text === null ? this.storage.removeItem(key) : this.storage.setItem(key, text));
      this.corruptTexts.delete(key);
      this.backupKeys.delete(key);
      this.failedWrites.delete(key);
    } catch {
      this.failedWrites.set(key, text);
      this.writeErrorCount += 1;
    }
  }
}
