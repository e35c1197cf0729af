import type { GuideRecord, PositionRecord } from '@/db/guideRecords';
import type { DeliveryProblem } from '@/services/alerts/deliveryProblem';
import { isWithinInterval, MS_PER_MINUTE } from '@/utils/time';

import { isLiveAnywhere } from './guideSchedule';
import type { GuideSite } from './guideSite';
import { getGuidePhase, isFinalPhase, URGENT_DURATION_MS } from './guideState';

/** Long enough to schedule the reminder and to speak the last approach cues. */
const AUTOSTART_LEAD_MS = MS_PER_MINUTE;

/** Why the guide could not say "glasses on" from the background. */
export type BackgroundProblem = 'speechFailed' | 'muted' | 'noBackgroundWatch' | DeliveryProblem;

interface BackgroundStatus {
  hasSpeechFailed: boolean;
  isVoiceEnabled: boolean;
  isBackgroundWatchActive: boolean;
  /** Android stops timers in the background, so a watch without fixes runs no tick. */
  hasFix: boolean;
  reminderProblem: DeliveryProblem | null;
}

export function createGuideRecord(eclipseId: string, position: PositionRecord): GuideRecord {
  return { eclipseId, session: 'idle', openedLocation: null, position, grant: null };
}

/** Null when the voice runs in the background and the reminder is audible and on time. */
export function findBackgroundProblem(status: BackgroundStatus): BackgroundProblem | null {
  if (status.hasSpeechFailed) return 'speechFailed';
  if (!status.isVoiceEnabled) return 'muted';
  if (!status.isBackgroundWatchActive || !status.hasFix) return 'noBackgroundWatch';
  return status.reminderProblem;
}

/** Around the unfiltered interval, an open app starts the guide without being asked. */
export function isAutostartDue(site: GuideSite, nowMs: number): boolean {
  const interval = site.conditions.unfilteredInterval;
  return (
    interval !== null &&
    !isSessionOver(site, nowMs) &&
    isWithinInterval(nowMs, {
      startMs: interval.startMs - AUTOSTART_LEAD_MS,
      endMs: interval.endMs + URGENT_DURATION_MS,
    })
  );
}

export function isSessionOver(site: GuideSite | null, nowMs: number): boolean {
  return (
    !site ||
    !isLiveAnywhere(site.eclipse, nowMs) ||
    isFinalPhase(getGuidePhase(site.conditions.circumstances, nowMs))
  );
}
