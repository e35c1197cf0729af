import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { AlertStatus } from '@/services/alerts/alertStatus';
import { ensureNotificationPermission } from '@/services/alerts/notificationPermission';
import { precomputeAlertTimes } from '@/services/alerts/precomputeAlertTimes';
import { reconcileAlerts } from '@/services/alerts/reconcileAlerts';

import { createSessionStoreHook } from './createSessionStoreHook';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';
import { useUserDataStore } from './useUserData';

const useStatusStore = createSessionStoreHook<AlertStatus | null>(null);

/** The outcome of the latest reconciliation; null before the first. */
export function useAlertStatus(): AlertStatus | null {
  return useStore(useStatusStore());
}

/** Returns a function that reconciles the alerts with the store and publishes the outcome. */
export function useReconcileAlerts(): () => Promise<void> {
  const { alertScheduler, clock } = useServices();
  const userDataStore = useUserDataStore();
  const statusStore = useStatusStore();
  const format = useFormatter();
  return useCallback(async () => {
    await precomputeAlertTimes(userDataStore.getState().savedPlaces, clock.getTimeMs());
    const { settings, savedPlaces, storageStatus } = userDataStore.getState();
    const status = await reconcileAlerts({
      scheduler: alertScheduler,
      clock,
      format,
      userData: { settings, savedPlaces },
      isUserDataComplete: storageStatus.failedReadCount === 0,
    });
    statusStore.setState(status, true);
  }, [alertScheduler, userDataStore, statusStore, clock, format]);
}

/** Returns a function that asks for the notification permission and then reconciles. */
export function useRequestAlertPermission(): () => Promise<void> {
  const { alertScheduler } = useServices();
  const runReconciliation = useReconcileAlerts();
  // After a failed prompt, the reconciliation reports the permission that is still missing.
  return useCallback(
    () => ensureNotificationPermission(alertScheduler).then(runReconciliation, runReconciliation),
    [alertScheduler, runReconciliation],
  );
}
