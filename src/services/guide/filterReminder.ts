import type { ViewingGrant } from '@/db/guideRecords';
import type { Alert } from '@/services/adapters/alertScheduler';
import type { Formatter } from '@/services/i18n/formatter';
import { limitInterval } from '@/services/safety/viewingGrant';
import { MS_PER_SECOND } from '@/utils/time';

import type { GuideSite } from './guideSite';
import { URGENT_DURATION_MS } from './guideState';

/** The user is at one location at a time, so each reminder replaces the previous one. */
export const FILTER_REMINDER_ID = 'filterReminder';

/** The sound falls between the spoken end warning, which takes about 4 s, and "glasses on". */
const REMINDER_LEAD_MS = 10 * MS_PER_SECOND;

/**
 * When the "glasses on" notification is due, in whole seconds; null where none applies. A user who
 * was told "glasses off" keeps the reminder even after the position is lost.
 */
export function computeReminderTimeMs(
  site: GuideSite | null,
  grant: ViewingGrant | null,
  nowMs: number,
): number | null {
  const interval =
    limitInterval(site?.conditions.unfilteredInterval ?? null, grant, nowMs) ?? grant;
  if (!interval || nowMs >= interval.endMs + URGENT_DURATION_MS) return null;
  return Math.floor((interval.endMs - REMINDER_LEAD_MS) / MS_PER_SECOND) * MS_PER_SECOND;
}

export function createReminderAlert(
  { t }: Formatter,
  { eclipse, location }: GuideSite,
  placeTitle: string,
  fireAtMs: number,
): Alert {
  return {
    id: FILTER_REMINDER_ID,
    kind: 'filterReminder',
    fireAtMs,
    title: t('alerts.notification.totalityEnd.title', { place: placeTitle }),
    body: t('alerts.notification.totalityEnd.body'),
    target: { location, eclipseId: eclipse.id },
  };
}
