import type { VibrationPattern } from '@/services/adapters/haptics';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time';

import { type GuideState, isLivePhase } from './guideState';
import type { Milestone } from './milestones';

/** A longer gap between two states is a clock jump or a suspension. */
const MAX_TICK_GAP_MS = 3 * MS_PER_SECOND;
const APPROACH_LEADS_MS = [5 * MS_PER_MINUTE, MS_PER_MINUTE, 10 * MS_PER_SECOND];
/** The end warning replaces the last approach cue. */
const UNFILTERED_END_LEADS_MS = [MS_PER_MINUTE];

export type Cue =
  | { kind: 'unfilteredStart' | 'endWarning' | 'unfilteredEnd' | 'status' | 'suspension' }
  | { kind: 'approach'; milestone: Milestone; leadMs: number }
  | { kind: 'arrival'; milestone: Milestone };

export interface CueContext {
  /** Whether the app returned to the foreground between the two states. */
  hasResumed: boolean;
  /** Whether no notification will announce the end of the interval. */
  isReminderMissing: boolean;
}

export interface CueDelivery {
  /** Whether the cue cancels all current and queued speech. */
  isInterrupting: boolean;
  vibration: VibrationPattern | null;
}

export const CUE_DELIVERIES: Record<Cue['kind'], CueDelivery> = {
  unfilteredStart: { isInterrupting: true, vibration: 'unfilteredStart' },
  endWarning: { isInterrupting: true, vibration: 'endWarning' },
  unfilteredEnd: { isInterrupting: true, vibration: 'unfilteredEnd' },
  status: { isInterrupting: true, vibration: null },
  suspension: { isInterrupting: true, vibration: null },
  approach: { isInterrupting: false, vibration: 'approach' },
  arrival: { isInterrupting: false, vibration: 'approach' },
};

function isInsideInterval({ intervalStage }: GuideState): boolean {
  return intervalStage === 'inside' || intervalStage === 'ending';
}

/** Describes `state` without reference to anything that was missed. */
function planStatusCue({ phase, intervalStage, instruction }: GuideState): Cue | null {
  if (intervalStage === 'justEnded') return { kind: 'unfilteredEnd' };
  if (intervalStage === 'ending') return { kind: 'endWarning' };
  // "Glasses off" follows as soon as the guide is ready.
  if (instruction.reason === 'guideNotReady') return null;
  return phase === 'early' || phase === 'notVisible' ? null : { kind: 'status' };
}

function planMilestoneCue(previous: GuideState, current: GuideState): Cue | null {
  const reachedMilestone = previous.upcomingMilestones.find(
    (milestone) => 'event' in milestone && milestone.timeMs <= current.nowMs,
  );
  if (reachedMilestone) return { kind: 'arrival', milestone: reachedMilestone };

  const milestone = current.countdownMilestone;
  if (!milestone) return null;
  const leadsMs = milestone.kind === 'unfilteredEnd' ? UNFILTERED_END_LEADS_MS : APPROACH_LEADS_MS;
  const leadMs = leadsMs.find(
    (candidateMs) =>
      milestone.timeMs - previous.nowMs > candidateMs &&
      milestone.timeMs - current.nowMs <= candidateMs,
  );
  return leadMs === undefined ? null : { kind: 'approach', milestone, leadMs };
}

/** The cue for the step from `previous` to `current`. `previous` is null when the voice starts. */
export function planCue(
  previous: GuideState | null,
  current: GuideState,
  { hasResumed, isReminderMissing }: CueContext,
): Cue | null {
  if (!previous) return planStatusCue(current);
  if (isInsideInterval(previous) && !isInsideInterval(current)) return { kind: 'unfilteredEnd' };
  // The app left the foreground, so this can be the last cue that it speaks.
  if (previous.instruction.viewing === 'unfiltered' && current.instruction.viewing === 'filtered') {
    const isReminderAhead = !isReminderMissing && current.intervalStage === 'inside';
    return { kind: isReminderAhead ? 'suspension' : 'unfilteredEnd' };
  }

  const gapMs = current.nowMs - previous.nowMs;
  if (hasResumed || gapMs < 0 || gapMs > MAX_TICK_GAP_MS) return planStatusCue(current);

  // With only seconds left, the warning is given and "glasses off" is not.
  if (current.intervalStage === 'ending') {
    const isAlreadyWarned =
      previous.intervalStage === 'ending' || previous.intervalStage === 'justEnded';
    return isAlreadyWarned ? null : { kind: 'endWarning' };
  }
  if (current.instruction.viewing === 'unfiltered' && previous.instruction.viewing === 'filtered') {
    return { kind: 'unfilteredStart' };
  }
  if (!isLivePhase(previous.phase)) return isLivePhase(current.phase) ? { kind: 'status' } : null;
  if (current.presence.status === 'elsewhere' && previous.presence.status !== 'elsewhere') {
    return { kind: 'status' };
  }
  return planMilestoneCue(previous, current);
}
