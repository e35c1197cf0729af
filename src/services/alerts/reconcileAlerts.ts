import pLimit from 'p-limit';

import type { UserData } from '@/db/userData';
import type { Alert, AlertScheduler, PendingAlert } from '@/services/adapters/alertScheduler';
import type { Clock } from '@/services/adapters/clock';
import type { PermissionStatus } from '@/services/adapters/permissionStatus';
import type { Formatter } from '@/services/i18n/formatter';
import { MS_PER_MINUTE } from '@/utils/time';

import type { AlertStatus } from './alertStatus';
import { computeExpectedAlerts, MAX_PLACE_ALERT_COUNT } from './expectedAlerts';
import { isAlertOfPlace } from './placeAlert';

/** The system can deliver an alert slightly late. Cancelling it in that time would lose it. */
const DELIVERY_GRACE_MS = MS_PER_MINUTE;

export interface ReconcileRequest {
  scheduler: AlertScheduler;
  clock: Clock;
  format: Formatter;
  userData: UserData;
  /** False after a failed storage read. Alerts of places that were not loaded are then kept. */
  isUserDataComplete: boolean;
}

interface SystemState {
  permission: PermissionStatus;
  canScheduleExactAlerts: boolean;
  /** Without the filter reminder and the test alert, which reconciliation never changes. */
  pendingAlerts: PendingAlert[];
}

/** The app and the background task share one JavaScript runtime, and so this queue. */
const enqueueTask = pLimit(1);

async function readSystemState(scheduler: AlertScheduler): Promise<SystemState> {
  const [permission, canScheduleExactAlerts, allAlerts] = await Promise.all([
    scheduler.getPermissionStatus(),
    scheduler.canScheduleExactAlerts(),
    scheduler.getPendingAlerts(),
  ]);
  const pendingAlerts = allAlerts.filter(
    ({ alert }) => alert?.kind !== 'filterReminder' && alert?.kind !== 'test',
  );
  return { permission, canScheduleExactAlerts, pendingAlerts };
}

function isProtected(
  { id, alert }: PendingAlert,
  { userData, isUserDataComplete }: ReconcileRequest,
  nowMs: number,
): boolean {
  if (alert && alert.fireAtMs <= nowMs) return nowMs - alert.fireAtMs < DELIVERY_GRACE_MS;
  return !isUserDataComplete && !userData.savedPlaces.some((place) => isAlertOfPlace(id, place));
}

function isUpToDate({ alert, needsRescheduling }: PendingAlert, expectedAlert: Alert): boolean {
  return (
    !needsRescheduling &&
    alert?.id === expectedAlert.id &&
    alert.fireAtMs === expectedAlert.fireAtMs &&
    alert.title === expectedAlert.title &&
    alert.body === expectedAlert.body
  );
}

/** Runs `operation` on each item in turn, continues after a rejection, and returns those items. */
async function collectFailures<Item>(
  items: Item[],
  operation: (item: Item) => Promise<void>,
): Promise<Item[]> {
  const failedItems: Item[] = [];
  for (const item of items) await operation(item).catch(() => failedItems.push(item));
  return failedItems;
}

async function runReconciliation(request: ReconcileRequest): Promise<AlertStatus> {
  const { scheduler, clock, format, userData } = request;
  const system = await readSystemState(scheduler).catch(() => null);
  const nowMs = clock.getTimeMs();
  if (!system) {
    return {
      permission: null,
      canScheduleExactAlerts: false,
      places: computeExpectedAlerts(userData, format, nowMs),
      scheduledAlertIds: new Set(),
      hasFailure: true,
    };
  }

  const { permission, canScheduleExactAlerts, pendingAlerts } = system;
  const managedAlerts = pendingAlerts.filter((pending) => !isProtected(pending, request, nowMs));
  const freeSlotCount = MAX_PLACE_ALERT_COUNT - (pendingAlerts.length - managedAlerts.length);
  const places = computeExpectedAlerts(userData, format, nowMs, freeSlotCount);
  const expectedAlerts = permission === 'granted' ? places.flatMap(({ alerts }) => alerts) : [];

  // Cancellations come first, because they free the slots that new alerts need.
  const failedCancellations = await collectFailures(
    managedAlerts.filter(({ id }) => !expectedAlerts.some((alert) => alert.id === id)),
    ({ id }) => scheduler.cancelAlert(id),
  );
  const failedAlerts = await collectFailures(
    expectedAlerts.filter((alert) => !managedAlerts.some((pending) => isUpToDate(pending, alert))),
    (alert) => scheduler.scheduleAlert(alert),
  );
  return {
    permission,
    canScheduleExactAlerts,
    places,
    scheduledAlertIds: new Set(
      expectedAlerts.filter((alert) => !failedAlerts.includes(alert)).map(({ id }) => id),
    ),
    hasFailure: failedCancellations.length > 0 || failedAlerts.length > 0,
  };
}

/**
 * Makes the system hold exactly the expected alerts. It is idempotent and never prompts. Calls run
 * one at a time, in call order. A scheduler failure is reported in the result and not thrown.
 */
export function reconcileAlerts(request: ReconcileRequest): Promise<AlertStatus> {
  return enqueueTask(runReconciliation, request);
}
