import pLimit from 'p-limit';

import type { Alert } from '@/services/adapters/alertScheduler';
import { type DeliveryProblem, findDeliveryProblem } from '@/services/alerts/deliveryProblem';
import { FILTER_REMINDER_ID } from '@/services/guide/filterReminder';
import { MS_PER_SECOND } from '@/utils/time';

import type { AlertsStore } from './alertsStore';
import type { StoreContext } from './storeContext';

/** An unresponsive scheduler must not withhold "glasses off" for all of totality. */
const SCHEDULER_TIMEOUT_MS = 2 * MS_PER_SECOND;

interface ReminderStatus {
  /** True once the system has accepted a reminder, which then replaces the end alert. */
  hasReminder: boolean;
  /** True from a change of the reminder until the system has accepted or rejected it. */
  isPending: boolean;
  /** Why the reminder would not be audible and on time. */
  problem: DeliveryProblem | null;
}

/** The only writer of the live guide's "glasses on" notification. */
export interface ReminderScheduler {
  getStatus(): ReminderStatus;
  /** Replaces the reminder, or with null withdraws it. An unchanged one causes no system call. */
  setReminder(alert: Alert | null): void;
}

/**
 * @param mayHaveReminder Whether an earlier process may have left a reminder to withdraw.
 * @param onSettled Called asynchronously after each change of status.
 */
export function createReminderScheduler(
  { services, addDisposer }: StoreContext,
  alerts: AlertsStore,
  mayHaveReminder: boolean,
  onSettled: () => void,
): ReminderScheduler {
  const { alertScheduler: scheduler, appLifecycle, clock } = services;
  const enqueue = pLimit(1);
  let status: ReminderStatus = { hasReminder: false, isPending: false, problem: null };
  /** Undefined while it is unknown. */
  let reminder: Alert | null | undefined = mayHaveReminder ? undefined : null;
  let latestWriteId = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function writeAlert(alert: Alert | null): Promise<DeliveryProblem | null> {
    if (!alert) return scheduler.cancelAlert(FILTER_REMINDER_ID).then(() => null);
    // A reminder that is past due would fire at once, or a second time.
    if (alert.fireAtMs > clock.getTimeMs()) await scheduler.scheduleAlert(alert);
    return findDeliveryProblem(scheduler);
  }

  async function writeReminder(alert: Alert | null): Promise<void> {
    const writeId = (latestWriteId += 1);
    function settleWrite(problem: DeliveryProblem | null): void {
      if (writeId !== latestWriteId) return;
      clearTimeout(timer);
      timer = undefined;
      status = { hasReminder: alert !== null && problem !== 'failed', isPending: false, problem };
      onSettled();
    }
    timer ??= setTimeout(() => {
      timer = undefined;
      status = { hasReminder: false, isPending: false, problem: 'failed' };
      onSettled();
    }, SCHEDULER_TIMEOUT_MS);
    settleWrite(await enqueue(() => writeAlert(alert)).catch(() => 'failed' as const));
  }

  /** The user may have changed a permission, a sound setting or Do Not Disturb. */
  function rewriteReminder(): void {
    if (reminder) void writeReminder(reminder);
  }

  let alertsProblem = alerts.getState()?.deliveryProblem;
  addDisposer(appLifecycle.subscribeToForeground(rewriteReminder));
  addDisposer(appLifecycle.subscribeToBackground(rewriteReminder));
  addDisposer(
    alerts.subscribe(() => {
      const previousProblem = alertsProblem;
      alertsProblem = alerts.getState()?.deliveryProblem;
      if (alertsProblem !== previousProblem || status.problem === 'failed') rewriteReminder();
    }),
  );
  addDisposer(() => {
    latestWriteId += 1;
    clearTimeout(timer);
  });

  return {
    getStatus: () => status,
    setReminder(alert) {
      const isUnchanged = alert
        ? alert.fireAtMs === reminder?.fireAtMs && alert.title === reminder.title
        : reminder === null;
      if (isUnchanged) return;
      reminder = alert;
      status = { ...status, isPending: alert !== null };
      // The reminder replaces the end alert of its eclipse, and its withdrawal restores it.
      void writeReminder(alert).then(alerts.reconcileSchedule);
    },
  };
}
