import { createStore } from 'zustand';

import { savedPlaceCollection } from '@/db/savedPlaces';
import { areSettingsUnusable } from '@/db/userData';
import { inferAlertKinds, listUnstoredPlaces } from '@/services/alerts/alertRecovery';
import type { GuideTarget } from '@/services/alerts/alertSelection';
import { type AlertStatus, isPermissionMissing } from '@/services/alerts/alertStatus';
import { precomputeAlerts } from '@/services/alerts/precomputeAlerts';
import { reconcileAlerts } from '@/services/alerts/reconcileAlerts';
import { createTestAlert } from '@/services/alerts/testAlert';
import { countPlacesWithAlerts } from '@/services/places/savedPlaceRules';
import { computeDistanceKm } from '@/utils/geodesy';

import type { ReadableStore, StoreContext } from './storeContext';
import { startSynchronization, type SynchronizationSources } from './synchronization';

/** Position fixes at one location scatter by less than this. */
const MIN_GUIDE_MOVE_KM = 0.1;

/** The state is the outcome of the latest reconciliation, and null before the first. */
export interface AlertsStore extends ReadableStore<AlertStatus | null> {
  /** Never rejects. It uses no timer, because Android stops timers in the background. */
  reconcileSchedule(): Promise<AlertStatus>;
  /** Shows the system prompt unless the user has given a final answer, and then reconciles. */
  requestPermission(): Promise<AlertStatus>;
  sendTestAlert(): Promise<'sent' | 'denied' | 'failed'>;
  /** Reconciles unless `target` is equivalent to the previous one, so any tick may call it. */
  setGuideTarget(target: GuideTarget | null): void;
}

function areTargetsEquivalent(first: GuideTarget | null, second: GuideTarget | null): boolean {
  if (!first || !second) return first === second;
  return (
    first.eclipse === second.eclipse &&
    first.hasFilterReminder === second.hasFilterReminder &&
    computeDistanceKm(first.location, second.location) < MIN_GUIDE_MOVE_KM
  );
}

/** Keeps the system's scheduled notifications in sync with the user's data and the live guide. */
export function createAlertsStore(
  context: StoreContext,
  sources: SynchronizationSources,
): AlertsStore {
  const { alertScheduler: scheduler, clock } = context.services;
  const { formatter, storage, userData } = sources;
  const { records } = storage;
  const { getState, setState, subscribe } = createStore<AlertStatus | null>(() => null);
  let guideTarget: GuideTarget | null = null;

  /** After a storage fault, the pending notifications are the only record of the user's choices. */
  async function recoverUserData(): Promise<void> {
    const hasDefaultSettings = areSettingsUnusable(records);
    const pendingAlerts = await scheduler.getPendingAlerts();
    listUnstoredPlaces(pendingAlerts).forEach(userData.getState().putPlace);
    if (hasDefaultSettings && (await scheduler.getPermissionStatus()) === 'granted') {
      const alertKinds = inferAlertKinds(userData.getState(), pendingAlerts, clock.getTimeMs());
      // Not written: the first-launch sheet's write replaces a corrupt record, after its backup.
      userData.setState(({ settings }) => ({ settings: { ...settings, alertKinds } }));
    }
  }

  // A rejected query recurs in the reconciliation, which reports it.
  const recovery = recoverUserData().catch(() => undefined);

  async function reconcileSchedule(): Promise<AlertStatus> {
    await recovery;
    const status = await reconcileAlerts({
      scheduler,
      clock,
      format: formatter.getState(),
      userData: userData.getState(),
      guideTarget,
      isPlaceUnusable: (id) => records.isRecordUnusable(savedPlaceCollection, id),
      isPlaceUnstored: (id) => records.hasFailedWrite(savedPlaceCollection, id),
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
    return promptForPermission().then(reconcileSchedule, reconcileSchedule);
  }

  async function sendTestAlert(): ReturnType<AlertsStore['sendTestAlert']> {
    if (isPermissionMissing(await requestPermission())) return 'denied';
    return scheduler.scheduleAlert(createTestAlert(formatter.getState(), clock.getTimeMs())).then(
      () => 'sent',
      () => 'failed',
    );
  }

  function setGuideTarget(target: GuideTarget | null): void {
    if (areTargetsEquivalent(target, guideTarget)) return;
    guideTarget = target;
    void reconcileSchedule();
  }

  startSynchronization(
    context,
    sources,
    ({ savedPlaces, settings }) => [savedPlaces, settings.alertKinds, settings.primaryPlaceId],
    () =>
      precomputeAlerts(userData.getState(), formatter.getState(), clock.getTimeMs()).then(
        reconcileSchedule,
      ),
  );
  // The prompt follows the user's own action, and never appears at start-up.
  context.addDisposer(
    userData.subscribe((current, previous) => {
      if (countPlacesWithAlerts(current) > countPlacesWithAlerts(previous))
        void requestPermission();
    }),
  );
  return {
    getState,
    subscribe,
    reconcileSchedule,
    requestPermission,
    sendTestAlert,
    setGuideTarget,
  };
}
