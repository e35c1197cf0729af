import pTimeout from 'p-timeout';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Also the longest that one read can delay the first screen. */
const OPERATION_TIMEOUT_MS = 3000;

/**
 * Makes each operation of `storage` reject after OPERATION_TIMEOUT_MS. AsyncStorage runs operations
 * in call order, so a write that completes after its timeout cannot overwrite a later one.
 */
export function addTimeouts(storage: KeyValueStorage): KeyValueStorage {
  const options = { milliseconds: OPERATION_TIMEOUT_MS };
  return {
    getAllKeys: () => pTimeout(storage.getAllKeys(), options),
    getItem: (key) => pTimeout(storage.getItem(key), options),
    setItem: (key, value) => pTimeout(storage.setItem(key, value), options),
    removeItem: (key) => pTimeout(storage.removeItem(key), options),
  };
}
