import pLimit from 'p-limit';

import type { UserData } from '@/db/userData';
import type { Alert, AlertScheduler, PendingAlert } from '@/services/adapters/alertScheduler';
import type { Clock } from '@/services/adapters/clock';
import type { Formatter } from '@/services/i18n/formatter';
import { MS_PER_MINUTE } from '@/utils/time';

import { type GuideTarget, MAX_PLACE_ALERT_COUNT } from './alertSelection';
import type { AlertStatus } from './alertStatus';
import { listDeliveryProblems, readDeliverySettings } from './deliveryProblem';
import { computeExpectedAlerts, type ExpectedAlerts, GUIDE_OWNER_ID } from './expectedAlerts';
import { getAlertOwnerId } from './placeAlert';

/** The system can deliver an alert slightly late. Cancelling it in that time would lose it. */
const DELIVERY_GRACE_MS = MS_PER_MINUTE;

export interface ReconcileRequest {
  scheduler: AlertScheduler;
  clock: Clock;
  format: Formatter;
  userData: UserData;
  guideTarget: GuideTarget | null;
  /** True for a record that is unreadable, corrupt or newer. The alerts of that place are kept. */
  isPlaceUnusable(placeId: string): boolean;
  /** True while the latest write of a place has failed. Its alerts then carry a copy of it. */
  isPlaceUnstored(placeId: string): boolean;
}

const enqueueTask = pLimit(1);

/** The live guide owns its reminder, and the test alert fires within seconds. */
function isPlaceAlert({ alert }: PendingAlert): boolean {
  return alert?.kind !== 'filterReminder' && alert?.kind !== 'test';
}

function isProtected(
  { id, alert }: PendingAlert,
  request: ReconcileRequest,
  nowMs: number,
): boolean {
  if (alert && alert.fireAtMs <= nowMs) return nowMs - alert.fireAtMs < DELIVERY_GRACE_MS;
  const ownerId = getAlertOwnerId(id);
  const isLoaded =
    ownerId === GUIDE_OWNER_ID ||
    request.userData.savedPlaces.some((place) => place.id === ownerId);
  return !isLoaded && request.isPlaceUnusable(ownerId);
}

function isUpToDate({ alert, needsRescheduling }: PendingAlert, expectedAlert: Alert): boolean {
  return (
    !needsRescheduling &&
    alert?.id === expectedAlert.id &&
    alert.fireAtMs === expectedAlert.fireAtMs &&
    alert.title === expectedAlert.title &&
    alert.body === expectedAlert.body &&
    Boolean(alert.unstoredPlace) === Boolean(expectedAlert.unstoredPlace)
  );
}

function listAlerts({ places, guideAlerts }: ExpectedAlerts, request: ReconcileRequest): Alert[] {
  const placeAlerts = places.flatMap(({ savedPlace, alerts }) =>
    request.isPlaceUnstored(savedPlace.id)
      ? alerts.map((alert) => ({ ...alert, unstoredPlace: savedPlace }))
      : alerts,
  );
  return [...guideAlerts, ...placeAlerts];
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
  const { scheduler, clock, format, userData, guideTarget } = request;
  const [deliverySettings, pendingAlerts] = await Promise.all([
    readDeliverySettings(scheduler),
    scheduler.getPendingAlerts().catch(() => null),
  ]);
  const nowMs = clock.getTimeMs();
  if (!deliverySettings || !pendingAlerts) {
    return {
      ...computeExpectedAlerts(userData, format, nowMs, { guideTarget }),
      deliverySettings: null,
      deliveryProblem: 'failed',
      scheduledAlertIds: new Set(),
      hasFailure: true,
    };
  }

  const placeAlerts = pendingAlerts.filter(isPlaceAlert);
  const managedAlerts = placeAlerts.filter((pending) => !isProtected(pending, request, nowMs));
  const reminder = pendingAlerts.find(({ alert }) => alert?.kind === 'filterReminder');
  const expected = computeExpectedAlerts(userData, format, nowMs, {
    maxAlertCount: MAX_PLACE_ALERT_COUNT - (placeAlerts.length - managedAlerts.length),
    guideTarget,
    reminderEclipseId: reminder?.alert?.target?.eclipseId,
  });
  const expectedAlerts =
    deliverySettings.permission === 'granted' ? listAlerts(expected, request) : [];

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
    ...expected,
    deliverySettings,
    deliveryProblem: listDeliveryProblems(deliverySettings).at(0) ?? null,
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
