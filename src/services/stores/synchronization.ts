import { shallow } from 'zustand/shallow';

import type { UserData } from '@/db/userData';
import { findNextEclipse } from '@/services/verdict/eclipseSchedule';
import { MS_PER_MINUTE } from '@/utils/time';

import type { ClockStore } from './clockStore';
import type { FormatterStore } from './formatterStore';
import type { StorageStore } from './storageStore';
import type { StoreContext } from './storeContext';
import type { UserDataStore } from './userDataStore';

export interface SynchronizationSources {
  clock: ClockStore;
  formatter: FormatterStore;
  storage: StorageStore;
  userData: UserDataStore;
}

/**
 * Calls `synchronize` at start-up, on each foreground event, and when the formatter, the storage
 * status, the current eclipse or an element of `selectInputs` changes. A change calls it from a
 * timer, so that the screen renders first.
 */
export function startSynchronization(
  { services, addDisposer }: StoreContext,
  { clock, formatter, storage, userData }: SynchronizationSources,
  selectInputs: (userData: UserData) => unknown[],
  synchronize: () => void,
): void {
  const ticker = clock.getTicker(MS_PER_MINUTE);
  let inputs: unknown[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleChange(): void {
    const previousInputs = inputs;
    const currentEclipse = findNextEclipse(null, ticker.getState());
    inputs = [
      formatter.getState(),
      storage.getState(),
      currentEclipse,
      ...selectInputs(userData.getState()),
    ];
    if (shallow(inputs, previousInputs)) return;
    clearTimeout(timer);
    timer = setTimeout(synchronize, 0);
  }

  for (const store of [formatter, storage, ticker, userData])
    addDisposer(store.subscribe(handleChange));
  addDisposer(services.appLifecycle.subscribeToForeground(synchronize));
  addDisposer(() => clearTimeout(timer));
  handleChange();
}
