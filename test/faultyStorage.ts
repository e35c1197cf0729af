import { createMemoryStorage } from '../dev/standIns/fakeStorage';
import type { KeyValueStorage } from '@/db/storage/keyValueStorage';

/** Memory storage that rejects the reads and writes of the keys in its two sets. */
export function createFaultyStorage(items: Record<string, string> = {}) {
  const storage = createMemoryStorage(items);
  const unreadableKeys = new Set<string>();
  const unwritableKeys = new Set<string>();

  function rejectListedKey(keys: Set<string>, key: string) {
    return keys.has(key) ? Promise.reject(new Error(`Injected fault for key "${key}"`)) : null;
  }

  const faultyStorage: KeyValueStorage = {
    getAllKeys: storage.getAllKeys,
    getItem: (key) => rejectListedKey(unreadableKeys, key) ?? storage.getItem(key),
    setItem: (key, text) => rejectListedKey(unwritableKeys, key) ?? storage.setItem(key, text),
    removeItem: (key) => rejectListedKey(unwritableKeys, key) ?? storage.removeItem(key),
  };
  return { ...faultyStorage, unreadableKeys, unwritableKeys };
}
