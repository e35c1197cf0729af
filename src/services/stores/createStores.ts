import type { Services } from '@/services/services';

import { type AlertsStore, createAlertsStore } from './alertsStore';
import { type ClockCheckStore, loadClockCheckStore } from './clockCheckStore';
import { type ClockStore, createClockStore } from './clockStore';
import { createForecastStore, type ForecastStore } from './forecastStore';
import { createFormatterStore, type FormatterStore } from './formatterStore';
import { type LiveGuideStore, loadLiveGuideStore } from './liveGuideStore';
import { createPositionStore, type PositionStore } from './positionStore';
import { monitorStorage } from './storageMonitor';
import { createStorageStore, type StorageStore } from './storageStore';
import type { StoreContext } from './storeContext';
import { createToastStore, type ToastStore } from './toastStore';
import { monitorUsage } from './usageMonitor';
import { loadUserDataStore, type UserDataStore } from './userDataStore';
import { createVoiceStore, type VoiceStore } from './voiceStore';
import { createWidgetStore, type WidgetStore } from './widgetStore';

/** The runtime state of the app. It needs no React tree, so background tasks use it too. */
export interface Stores {
  services: Services;
  alerts: AlertsStore;
  clock: ClockStore;
  clockCheck: ClockCheckStore;
  forecast: ForecastStore;
  formatter: FormatterStore;
  liveGuide: LiveGuideStore;
  position: PositionStore;
  storage: StorageStore;
  toast: ToastStore;
  userData: UserDataStore;
  voice: VoiceStore;
  widget: WidgetStore;
  /** Stops every timer, watch and subscription, as the end of the process does. */
  dispose(): void;
}

/** Resolves once the user's data is loaded. */
export async function createStores(services: Services): Promise<Stores> {
  const disposers: (() => void)[] = [];
  const context: StoreContext = { services, addDisposer: (dispose) => disposers.push(dispose) };

  const storage = createStorageStore(context);
  const userData = await loadUserDataStore(services, storage.records);
  const clock = createClockStore(services);
  const forecast = createForecastStore(context, userData, clock, storage.records);
  const formatter = createFormatterStore(context, userData);
  const position = createPositionStore(context);
  const toast = createToastStore(context);
  const alerts = createAlertsStore(context, { clock, formatter, storage, userData });
  const widget = createWidgetStore(context, { clock, formatter, storage, userData });
  const voice = createVoiceStore(context, formatter);
  const clockCheck = await loadClockCheckStore(context, { forecast, position, storage });
  const liveGuide = await loadLiveGuideStore(context, {
    alerts,
    clock,
    clockCheck,
    formatter,
    position,
    storage,
    userData,
    voice,
  });
  monitorStorage(context, { formatter, storage, toast, userData });
  monitorUsage(context, userData);

  return {
    services,
    alerts,
    clock,
    clockCheck,
    forecast,
    formatter,
    liveGuide,
    position,
    storage,
    toast,
    userData,
    voice,
    widget,
    dispose: () => disposers.splice(0).forEach((dispose) => dispose()),
  };
}
