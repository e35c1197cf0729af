import pTimeout from 'p-timeout';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const OPERATION_TIMEOUT_MS = 3000;

/** The first screen waits for several reads in sequence, so their timeouts would add up. */
const STALLED_READ_TIMEOUT_MS = 200;

/**
 * Makes each operation of `storage` reject after OPERATION_TIMEOUT_MS. AsyncStorage runs operations
 * in call order, so a write that completes after its timeout cannot overwrite a later one.
 */
export function addTimeouts(storage: KeyValueStorage): KeyValueStorage {
  const options = { milliseconds: OPERATION_TIMEOUT_MS };
  /** True from the timeout of a read until any read settles. */
  let isStalled = false;

  function limitRead<Result>(read: Promise<Result>): Promise<Result> {
    const milliseconds = isStalled ? STALLED_READ_TIMEOUT_MS : OPERATION_TIMEOUT_MS;
    const trackedRead = read.finally(() => {
      isStalled = false;
    });
    return pTimeout(trackedRead, {
      milliseconds,
      fallback() {
        isStalled = true;
        throw new Error(`Storage read timed out after ${milliseconds} ms`);
      },
    });
  }

  return {
    getAllKeys: () => limitRead(storage.getAllKeys()),
    getItem: (key) => limitRead(storage.getItem(key)),
    setItem: (key, value) => pTimeout(storage.setItem(key, value), options),
    removeItem: (key) => pTimeout(storage.removeItem(key), options),
  };
}
