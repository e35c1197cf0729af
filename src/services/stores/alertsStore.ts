import { createStore } from 'zustand';

import type { UserData } from '@/db/userData';
import type { AlertStatus } from '@/services/alerts/alertStatus';
import { precomputeAlertTimes } from '@/services/alerts/precomputeAlertTimes';
import { reconcileAlerts } from '@/services/alerts/reconcileAlerts';
import { createTestAlert } from '@/services/alerts/testAlert';

import type { StorageStore } from './storageStore';
import type { ReadableStore, StoreContext } from './storeContext';
import { startSynchronization, type SynchronizationSources } from './synchronization';

/** The state is the outcome of the latest reconciliation, and null before the first. */
export interface AlertsStore extends ReadableStore<AlertStatus | null> {
  /** Never rejects. It uses no timer, because Android stops timers in the background. */
  reconcile(): Promise<AlertStatus>;
  /** Shows the system prompt unless the user has given a final answer, and then reconciles. */
  requestPermission(): Promise<AlertStatus>;
  sendTestAlert(): Promise<'sent' | 'denied' | 'failed'>;
}

function selectAlertInputs({ savedPlaces, settings }: UserData): unknown[] {
  return [savedPlaces, settings.alertKinds, settings.primaryPlaceId];
}

function countPlacesWithAlerts({ savedPlaces }: UserData): number {
  return savedPlaces.filter(({ alertsEnabled }) => alertsEnabled).length;
}

/** Keeps the system's scheduled notifications in sync with the user's data. */
export function createAlertsStore(
  context: StoreContext,
  sources: SynchronizationSources & { storage: StorageStore },
): AlertsStore {
  const { alertScheduler: scheduler, clock } = context.services;
  const { formatter, storage, userData } = sources;
  const { getState, setState, subscribe } = createStore<AlertStatus | null>(() => null);

  async function reconcile(): Promise<AlertStatus> {
    const status = await reconcileAlerts({
      scheduler,
      clock,
      format: formatter.getState(),
      userData: userData.getState(),
      isUserDataComplete: storage.getState().failedReadCount === 0,
    });
    setState(status, true);
    return status;
  }

  async function promptForPermission(): Promise<void> {
    const permission = await scheduler.getPermissionStatus();
    if (permission === 'undetermined') await scheduler.requestPermission();
  }

  function requestPermission(): Promise<AlertStatus> {
    // After a failed prompt, the reconciliation reports the permission that is still missing.
    return promptForPermission().then(reconcile, reconcile);
  }

  async function sendTestAlert(): ReturnType<AlertsStore['sendTestAlert']> {
    const { permission } = await requestPermission();
    if (permission === 'denied' || permission === 'undetermined') return 'denied';
    return scheduler.scheduleAlert(createTestAlert(formatter.getState(), clock.getTimeMs())).then(
      () => 'sent',
      () => 'failed',
    );
  }

  startSynchronization(context, sources, selectAlertInputs, () =>
    precomputeAlertTimes(userData.getState().savedPlaces, clock.getTimeMs()).then(reconcile),
  );
  // The prompt follows the user's own action, and never appears at start-up.
  context.addDisposer(
    userData.subscribe((current, previous) => {
      if (countPlacesWithAlerts(current) > countPlacesWithAlerts(previous))
        void requestPermission();
    }),
  );
  return { getState, subscribe, reconcile, requestPermission, sendTestAlert };
}
