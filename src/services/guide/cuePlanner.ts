import type { VibrationPattern } from '@/services/adapters/haptics';
import type { FilterInstruction } from '@/services/safety/filterInstruction';
import { END_WARNING_LEAD_MS } from '@/services/safety/viewingGrant';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time';

import { type GuideState, isLivePhase } from './guideState';
import type { Milestone } from './milestones';
import type { Observation } from './observations';

/** A longer gap between two states is a clock jump, a suspension or a batch of late fixes. */
const MAX_TICK_GAP_MS = 3 * MS_PER_SECOND;
const APPROACH_LEADS_MS = [5 * MS_PER_MINUTE, MS_PER_MINUTE, 10 * MS_PER_SECOND];
/** The end warning replaces the last approach cue. */
const UNFILTERED_END_LEADS_MS = [MS_PER_MINUTE];
/** An observation is spoken only if no timed cue is due within this time. */
const OBSERVATION_CLEARANCE_MS = 15 * MS_PER_SECOND;

/** The user can remove these obstacles to "glasses off", so the voice names them when they arise. */
const ACTIONABLE_INSTRUCTIONS: FilterInstruction[] = ['clockWrong', 'unconfirmed', 'fixRequired'];

export type Cue =
  | { kind: 'unfilteredStart' | 'endWarning' | 'unfilteredEnd' | 'status' }
  | { kind: 'approach'; milestone: Milestone; leadMs: number }
  | { kind: 'arrival'; milestone: Milestone }
  | { kind: 'observation'; observation: Observation };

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
  approach: { isInterrupting: false, vibration: 'approach' },
  arrival: { isInterrupting: false, vibration: 'approach' },
  observation: { isInterrupting: false, vibration: null },
};

export function isTickGap(previousMs: number, nowMs: number): boolean {
  return nowMs < previousMs || nowMs - previousMs > MAX_TICK_GAP_MS;
}

/** Identifies a cue that is given once, even if a fix moves its time. Null for any other cue. */
export function getSingleCueKey(cue: Cue): string | null {
  if (cue.kind === 'approach') return `${cue.milestone.kind}:${cue.leadMs}`;
  if (cue.kind === 'arrival') return cue.milestone.kind;
  return cue.kind === 'observation' ? cue.observation : null;
}

function getApproachLeadsMs({ kind }: Milestone): number[] {
  return kind === 'unfilteredEnd' ? UNFILTERED_END_LEADS_MS : APPROACH_LEADS_MS;
}

/** Describes `state` without reference to anything that was missed. */
function planStatusCue({ phase, signal, instruction }: GuideState): Cue | null {
  if (signal === 'urgent') return { kind: 'unfilteredEnd' };
  if (signal === 'ending') return { kind: 'endWarning' };
  // "Glasses off" follows as soon as the checks have finished.
  if (instruction === 'verifying') return null;
  return phase === 'early' || phase === 'notVisible' ? null : { kind: 'status' };
}

function planSignalCue(previous: GuideState, current: GuideState): Cue | null {
  if (current.signal === 'urgent') {
    // After an early "glasses on", the cue is repeated at the end of the interval.
    const endMs = current.interval?.endMs ?? Infinity;
    const hasEnded = previous.nowMs < endMs && endMs <= current.nowMs;
    return previous.signal !== 'urgent' || hasEnded ? { kind: 'unfilteredEnd' } : null;
  }
  if (current.signal === previous.signal) return null;
  if (current.signal === 'ending') return { kind: 'endWarning' };
  return current.signal === 'unfiltered' ? { kind: 'unfilteredStart' } : null;
}

function planMilestoneCue(previous: GuideState, current: GuideState): Cue | null {
  const reachedMilestone = previous.upcomingMilestones.find(
    (milestone) => 'event' in milestone && milestone.timeMs <= current.nowMs,
  );
  if (reachedMilestone) return { kind: 'arrival', milestone: reachedMilestone };

  const milestone = current.countdownMilestone;
  if (!milestone) return null;
  // A fix that moves the milestone slightly earlier must not skip a cue.
  const shiftMs = (previous.countdownMilestone?.timeMs ?? Infinity) - milestone.timeMs;
  const previousTimeMs = milestone.timeMs + (Math.abs(shiftMs) <= MAX_TICK_GAP_MS ? shiftMs : 0);
  const leadMs = getApproachLeadsMs(milestone).find(
    (candidateMs) =>
      previousTimeMs - previous.nowMs > candidateMs &&
      milestone.timeMs - current.nowMs <= candidateMs,
  );
  return leadMs === undefined ? null : { kind: 'approach', milestone, leadMs };
}

function planObservationCue(previous: GuideState, current: GuideState): Cue | null {
  const { observation, countdownMilestone: milestone, nowMs } = current;
  if (!observation || observation === previous.observation || !milestone) return null;
  const isTimedCueNear = [...getApproachLeadsMs(milestone), END_WARNING_LEAD_MS].some((leadMs) => {
    const delayMs = milestone.timeMs - leadMs - nowMs;
    return delayMs > 0 && delayMs < OBSERVATION_CLEARANCE_MS;
  });
  return isTimedCueNear ? null : { kind: 'observation', observation };
}

/** The cue for the step from `previous` to `current`. `previous` is null when the voice starts. */
export function planCue(previous: GuideState | null, current: GuideState): Cue | null {
  if (!previous) {
    return current.signal === 'unfiltered' ? { kind: 'unfilteredStart' } : planStatusCue(current);
  }
  if (previous.instruction === 'totality' && current.instruction !== 'totality') {
    return { kind: 'unfilteredEnd' };
  }
  if (!isLivePhase(previous.phase))
    return isLivePhase(current.phase) ? planStatusCue(current) : null;

  const timedCue = planSignalCue(previous, current) ?? planMilestoneCue(previous, current);
  const hasInstructionChanged = current.instruction !== previous.instruction;
  // After a gap, the present state replaces whatever was missed.
  if (isTickGap(previous.nowMs, current.nowMs)) {
    return timedCue || hasInstructionChanged ? planStatusCue(current) : null;
  }
  const isNewObstacle =
    hasInstructionChanged &&
    current.signal === 'filtered' &&
    ACTIONABLE_INSTRUCTIONS.includes(current.instruction);
  return timedCue ?? (isNewObstacle ? { kind: 'status' } : planObservationCue(previous, current));
}
