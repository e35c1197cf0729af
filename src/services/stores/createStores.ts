import type { Services } from '@/services/services';

import { type ClockStore, createClockStore } from './clockStore';
import { createForecastStore, type ForecastStore } from './forecastStore';
import { createFormatterStore, type FormatterStore } from './formatterStore';
import type { StoreContext } from './storeContext';
import { createToastStore, type ToastStore } from './toastStore';
import { loadUserDataStore, type UserDataStore } from './userDataStore';

/** The runtime state of the app. It needs no React tree, so background tasks use it too. */
export interface Stores {
  services: Services;
  clock: ClockStore;
  forecast: ForecastStore;
  formatter: FormatterStore;
  toast: ToastStore;
  userData: UserDataStore;
  /** Stops every timer, watch and subscription, as the end of the process does. */
  dispose(): void;
}

/** Resolves once the user's data is loaded. */
export async function createStores(services: Services): Promise<Stores> {
  const disposers: (() => void)[] = [];
  const context: StoreContext = { services, addDisposer: (dispose) => disposers.push(dispose) };

  const userData = await loadUserDataStore(services);
  const clock = createClockStore(services);
  const forecast = createForecastStore(context, userData, clock);
  const formatter = createFormatterStore(context, userData);
  const toast = createToastStore(context);

  return {
    services,
    clock,
    forecast,
    formatter,
    toast,
    userData,
    dispose: () => disposers.splice(0).forEach((dispose) => dispose()),
  };
}
