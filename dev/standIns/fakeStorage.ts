import type { ScenarioStore } from '../scenario';
import type { KeyValueStorage } from '@/db/storage/keyValueStorage';

export function createMemoryStorage(items: Record<string, string> = {}): KeyValueStorage {
  const texts = new Map(Object.entries(items));
  return {
    getAllKeys: async () => [...texts.keys()],
    getItem: async (key) => texts.get(key) ?? null,
    setItem: async (key, text) => void texts.set(key, text),
    removeItem: async (key) => void texts.delete(key),
  };
}

/** Wraps `storage` so that writes fail while the scenario says so. */
export function createFallibleStorage(
  scenario: ScenarioStore,
  storage: KeyValueStorage,
): KeyValueStorage {
  function runWrite(write: () => Promise<void>): Promise<void> {
    return scenario.getState().isStorageWritable
      ? write()
      : Promise.reject(new Error('Storage is full'));
  }
  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => storage.getItem(key),
    setItem: (key, text) => runWrite(() => storage.setItem(key, text)),
    removeItem: (key) => runWrite(() => storage.removeItem(key)),
  };
}
