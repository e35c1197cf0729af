import pLimit from 'p-limit';

import type { KeyValueStorage } from './keyValueStorage';
import { type Collection, decodeRecord, encodeRecord } from './recordCodec';

const BACKUP_PREFIX = 'damaged/';

export interface StorageStatus {
  /** Records that failed validation and that the user has not acknowledged. */
  damagedRecordCount: number;
  /** Records that a later release wrote. They are never changed. */
  newerRecordCount: number;
  /** Reads that the storage rejected. Those records are never changed. */
  failedReadCount: number;
  failedWriteCount: number;
}

/** Versioned records over key-value storage. Operations run in call order and never reject. */
export class RecordStorage {
  private readonly enqueue = pLimit(1);
  private readonly damagedTexts = new Map<string, string>();
  private readonly newerKeys = new Set<string>();
  private readonly unreadableKeys = new Set<string>();
  /** The text that each key should hold; null for a deletion. */
  private readonly failedWrites = new Map<string, string | null>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onStatusChange?: () => void,
  ) {}

  getStatus(): StorageStatus {
    return {
      damagedRecordCount: this.damagedTexts.size,
      newerRecordCount: this.newerKeys.size,
      failedReadCount: this.unreadableKeys.size,
      failedWriteCount: this.failedWrites.size,
    };
  }

  readRecord<Value>(collection: Collection<Value>, id: string): Promise<Value | null> {
    return this.runInOrder(() => this.readKey(collection, `${collection.name}/${id}`));
  }

  readRecords<Value>(collection: Collection<Value>): Promise<Value[]> {
    return this.runInOrder(async () => {
      const keys = await this.listKeys(`${collection.name}/`);
      const values = await Promise.all(keys.map((key) => this.readKey(collection, key)));
      return values.filter((value) => value !== null);
    });
  }

  writeRecord<Value>(collection: Collection<Value>, id: string, value: Value): Promise<void> {
    const text = encodeRecord(collection, value);
    return this.runInOrder(() => this.writeKey(`${collection.name}/${id}`, text));
  }

  deleteRecord<Value>(collection: Collection<Value>, id: string): Promise<void> {
    return this.runInOrder(() => this.writeKey(`${collection.name}/${id}`, null));
  }

  retryFailedWrites(): Promise<void> {
    return this.runInOrder(async () => {
      for (const [key, text] of [...this.failedWrites]) await this.writeKey(key, text);
    });
  }

  /** Moves each damaged record to its backup key, so that it is no longer reported. */
  archiveDamagedRecords(): Promise<void> {
    return this.runInOrder(async () => {
      for (const key of [...this.damagedTexts.keys()]) await this.writeKey(key, null);
    });
  }

  private runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      const result = await operation();
      this.onStatusChange?.();
      return result;
    });
  }

  private async listKeys(prefix: string): Promise<string[]> {
    try {
      return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    } catch {
      this.unreadableKeys.add(prefix);
      return [];
    }
  }

  private async readKey<Value>(collection: Collection<Value>, key: string): Promise<Value | null> {
    const text = await this.storage.getItem(key).catch(() => {
      this.unreadableKeys.add(key);
      return null;
    });
    if (text === null) return null;

    const record = decodeRecord(collection, text);
    if (record.status === 'valid') return record.value;
    if (record.status === 'newer') this.newerKeys.add(key);
    else this.damagedTexts.set(key, text);
    return null;
  }

  private async writeKey(key: string, text: string | null): Promise<void> {
    if (this.newerKeys.has(key) || this.unreadableKeys.has(key)) return;
    try {
      const damagedText = this.damagedTexts.get(key);
      if (damagedText !== undefined) await this.storage.setItem(BACKUP_PREFIX + key, damagedText);
      await (text === null ? this.storage.removeItem(key) : this.storage.setItem(key, text));
      this.damagedTexts.delete(key);
      this.failedWrites.delete(key);
    } catch {
      this.failedWrites.set(key, text);
    }
  }
}
