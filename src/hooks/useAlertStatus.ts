import { useCallback } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { AlertStatus } from '../services/alerts/alertStatus';
import { ensureNotificationPermission } from '../services/alerts/notificationPermission';
import { reconcileAlerts } from '../services/alerts/reconcileAlerts';
import type { AppStore } from './appStore';
import { useAppStore } from './useAppState';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

type AlertStatusStore = StoreApi<AlertStatus | null>;

/** The status is derived and never stored, so it lives beside the app's store and not in it. */
const statusStoresByAppStore = new WeakMap<AppStore, AlertStatusStore>();

function getStatusStore(appStore: AppStore): AlertStatusStore {
  const statusStore =
    statusStoresByAppStore.get(appStore) ?? createStore<AlertStatus | null>(() => null);
  statusStoresByAppStore.set(appStore, statusStore);
  return statusStore;
}

/** The outcome of the latest reconciliation; null before the first. */
export function useAlertStatus(): AlertStatus | null {
  return useStore(getStatusStore(useAppStore()));
}

/** Returns a function that reconciles the alerts with the store and publishes the outcome. */
export function useReconcileAlerts(): () => Promise<void> {
  const { alertScheduler, clock } = useServices();
  const appStore = useAppStore();
  const format = useFormatter();
  return useCallback(async () => {
    const { settings, savedPlaces, storageStatus } = appStore.getState();
    const status = await reconcileAlerts({
      scheduler: alertScheduler,
      clock,
      format,
      userData: { settings, savedPlaces },
      isUserDataComplete: storageStatus.failedReadCount === 0,
    });
    getStatusStore(appStore).setState(status, true);
  }, [alertScheduler, appStore, clock, format]);
}

/** Returns a function that asks for the notification permission and then reconciles. */
export function useRequestAlertPermission(): () => Promise<void> {
  const { alertScheduler } = useServices();
  const reconcile = useReconcileAlerts();
  // After a failed prompt, the reconciliation reports the permission that is still missing.
  return useCallback(
    () => ensureNotificationPermission(alertScheduler).then(reconcile, reconcile),
    [alertScheduler, reconcile],
  );
}
