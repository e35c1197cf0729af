import type { ObserverLocation } from '@/db/observerLocation';
import type { Alert, AlertScheduler, PendingAlert } from '@/services/adapters/alertScheduler';
import type { Formatter } from '@/services/i18n/formatter';
import { computeDistanceKm } from '@/utils/geodesy';
import { MS_PER_SECOND, type TimeInterval } from '@/utils/time';

import { FILTER_WARNING_LEAD_MS } from './alertTimes';

/** The user is at one location at a time, so each reminder replaces the previous one. */
const FILTER_REMINDER_ID = 'filterReminder';

/** An end alert this close in space and time serves as the reminder. */
const EQUIVALENT_DISTANCE_KM = 0.25;
const EQUIVALENT_DELAY_MS = MS_PER_SECOND;

export interface FilterReminderRequest {
  scheduler: AlertScheduler;
  format: Formatter;
  placeTitle: string;
  location: ObserverLocation;
  eclipseId: string;
  unfilteredInterval: TimeInterval;
  nowMs: number;
}

/** The earliest moment at which the user can be without filters. */
function getViewingStartMs({ unfilteredInterval, nowMs }: FilterReminderRequest): number {
  return Math.max(unfilteredInterval.startMs, nowMs);
}

/** With too little time left for the usual warning, the reminder fires halfway to the end. */
function computeFireTimeMs(request: FilterReminderRequest): number {
  const startMs = getViewingStartMs(request);
  const { endMs } = request.unfilteredInterval;
  const warningMs = endMs - FILTER_WARNING_LEAD_MS;
  return Math.round(warningMs > startMs + MS_PER_SECOND ? warningMs : (startMs + endMs) / 2);
}

function createReminder(request: FilterReminderRequest): Alert {
  const { format, placeTitle, location, eclipseId } = request;
  return {
    id: FILTER_REMINDER_ID,
    kind: 'filterReminder',
    fireAtMs: computeFireTimeMs(request),
    title: format.t('alerts.notification.totalityEnd.title', { place: placeTitle }),
    body: format.t('alerts.notification.totalityEnd.body'),
    target: { location, eclipseId },
  };
}

function isEquivalentAlert(
  { alert, needsRescheduling }: PendingAlert,
  request: FilterReminderRequest,
): boolean {
  if (!alert?.target || needsRescheduling) return false;
  return (
    (alert.kind === 'totalityEnd' || alert.kind === 'filterReminder') &&
    computeDistanceKm(alert.target.location, request.location) <= EQUIVALENT_DISTANCE_KM &&
    alert.fireAtMs > getViewingStartMs(request) &&
    alert.fireAtMs <= computeFireTimeMs(request) + EQUIVALENT_DELAY_MS
  );
}

/**
 * Schedules the live guide's "glasses on" notification, unless an end alert for the location already
 * fires early enough. It never prompts and never rejects. Resolves to whether a reminder will
 * arrive on time: false without the notification or exact-alarm permission, and on any failure.
 */
export async function ensureFilterReminder(request: FilterReminderRequest): Promise<boolean> {
  const { scheduler, unfilteredInterval, nowMs } = request;
  if (nowMs >= unfilteredInterval.endMs) return false;
  try {
    if ((await scheduler.getPermissionStatus()) !== 'granted') return false;
    const pendingAlerts = await scheduler.getPendingAlerts();
    if (!pendingAlerts.some((pendingAlert) => isEquivalentAlert(pendingAlert, request))) {
      await scheduler.scheduleAlert(createReminder(request));
    }
    return await scheduler.canScheduleExactAlerts();
  } catch {
    return false;
  }
}
