import { useEffect, useState } from 'react';

import type { ObserverLocation } from '@/db/observerLocation';
import { ensureFilterReminder } from '@/services/alerts/filterReminder';
import { MS_PER_SECOND, type TimeInterval } from '@/utils/time';

import { useAlertStatus, useReconcileAlerts } from './useAlertStatus';
import { useFormatter } from './useFormatter';
import { useLocationTitle } from './useLocationTitle';
import { useServices } from './useServices';

/** A scheduler that does not answer must not withhold the instruction for all of totality. */
const SCHEDULER_TIMEOUT_MS = 2 * MS_PER_SECOND;

export interface FilterReminder {
  /** `pending` until the first attempt has settled. */
  status: 'pending' | 'scheduled' | 'missing';
  /** Prompts for the permission that is missing, or opens its page in the system settings. */
  requestAccess(): Promise<void>;
}

/** Keeps a "glasses on" notification scheduled for `unfilteredInterval` while it is not null. */
export function useFilterReminder(
  eclipseId: string,
  location: ObserverLocation,
  unfilteredInterval: TimeInterval | null,
  resumeCount: number,
): FilterReminder {
  const { alertScheduler: scheduler, clock } = useServices();
  const format = useFormatter();
  const placeTitle = useLocationTitle(location);
  const [status, setStatus] = useState<FilterReminder['status']>('pending');
  const alertStatus = useAlertStatus();
  const reconcileAlerts = useReconcileAlerts();

  // A resume may have changed a permission, and a reconciliation may have cancelled the end alert
  // that served as the reminder, so each repeats the attempt.
  useEffect(() => {
    if (!unfilteredInterval) return;
    let isCurrent = true;
    const timer = setTimeout(() => setStatus('missing'), SCHEDULER_TIMEOUT_MS);
    const request = { scheduler, format, placeTitle, location, eclipseId, unfilteredInterval };
    void ensureFilterReminder({ ...request, nowMs: clock.getTimeMs() }).then((isScheduled) => {
      clearTimeout(timer);
      if (isCurrent) setStatus(isScheduled ? 'scheduled' : 'missing');
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [
    scheduler,
    clock,
    format,
    placeTitle,
    location,
    eclipseId,
    unfilteredInterval,
    resumeCount,
    alertStatus,
  ]);

  async function requestMissingPermission(): Promise<void> {
    const permission = await scheduler.getPermissionStatus();
    if (permission === 'undetermined') await scheduler.requestPermission();
    else if (permission === 'denied') await scheduler.openSystemSettings('notifications');
    else if (!(await scheduler.canScheduleExactAlerts())) {
      await scheduler.openSystemSettings('exactAlarms');
    }
  }

  return {
    status,
    async requestAccess() {
      // After a failure the status stays `missing`, which the guide already shows.
      await requestMissingPermission().catch(() => undefined);
      await reconcileAlerts();
    },
  };
}
