import { FILTER_WARNING_LEAD_MS } from '@/services/alerts/alertTimes';
import {
  decideFilterInstruction,
  type FilterInstruction,
  type InstructionInputs,
  selectUnfilteredInterval,
} from '@/services/safety/filterInstruction';
import type { Presence } from '@/services/safety/presence';
import type { Circumstances } from '@/services/verdict/types';
import { isWithinInterval, MS_PER_SECOND, type TimeInterval } from '@/utils/time';

import { getGuideInterval } from './guideSchedule';
import { listMilestones, type Milestone } from './milestones';

export const TICK_INTERVAL_MS = MS_PER_SECOND;

const URGENT_DURATION_MS = 30 * MS_PER_SECOND;
const SAFETY_SHEET_OPEN_LEAD_MS = 60 * MS_PER_SECOND;
const SAFETY_SHEET_CLOSE_LEAD_MS = 15 * MS_PER_SECOND;

/** `early` precedes the guide's interval; `after` and `sunset` follow it. */
export type GuidePhase =
  'notVisible' | 'early' | 'before' | 'partial' | 'totality' | 'ring' | 'after' | 'sunset';

/** The clock's position relative to the user's unfiltered interval. */
export type IntervalStage = 'outside' | 'inside' | 'ending' | 'justEnded';

/** Everything that the guide shows and says at one instant. */
export interface GuideState {
  nowMs: number;
  phase: GuidePhase;
  presence: Presence;
  instruction: FilterInstruction;
  intervalStage: IntervalStage;
  /** The milestones after `nowMs`, in time order. */
  upcomingMilestones: Milestone[];
  countdownMilestone: Milestone | null;
  /** The milestone that the safety sheet precedes, while the sheet is due. */
  safetySheetMilestone: Milestone | null;
}

export function getGuidePhase({ visible, centralPhase }: Circumstances, nowMs: number): GuidePhase {
  if (!visible) return 'notVisible';
  if (nowMs < getGuideInterval(visible).startMs) return 'early';
  if (nowMs < visible.interval.startMs) return 'before';
  if (nowMs >= visible.interval.endMs) return visible.endsAtSunset ? 'sunset' : 'after';
  if (!centralPhase || !isWithinInterval(nowMs, centralPhase)) return 'partial';
  return centralPhase.type === 'total' ? 'totality' : 'ring';
}

export function isLivePhase(phase: GuidePhase): boolean {
  return phase === 'before' || phase === 'partial' || phase === 'totality' || phase === 'ring';
}

function getIntervalStage(interval: TimeInterval | null, nowMs: number): IntervalStage {
  if (!interval || nowMs < interval.startMs) return 'outside';
  if (nowMs < interval.endMs - FILTER_WARNING_LEAD_MS) return 'inside';
  if (nowMs < interval.endMs) return 'ending';
  return nowMs < interval.endMs + URGENT_DURATION_MS ? 'justEnded' : 'outside';
}

function isSafetySheetDue({ timeMs }: Milestone, nowMs: number): boolean {
  return isWithinInterval(nowMs, {
    startMs: timeMs - SAFETY_SHEET_OPEN_LEAD_MS,
    endMs: timeMs - SAFETY_SHEET_CLOSE_LEAD_MS,
  });
}

export function computeGuideState(inputs: InstructionInputs): GuideState {
  const { conditions, presence, nowMs } = inputs;
  const interval = selectUnfilteredInterval(conditions, presence);
  const upcomingMilestones = listMilestones(conditions.circumstances, interval).filter(
    ({ timeMs }) => timeMs > nowMs,
  );
  return {
    nowMs,
    phase: getGuidePhase(conditions.circumstances, nowMs),
    presence,
    instruction: decideFilterInstruction(inputs),
    intervalStage: getIntervalStage(interval, nowMs),
    upcomingMilestones,
    // Sunlight can return before C3, so a countdown to it must never serve as a filter timer.
    countdownMilestone: upcomingMilestones.find(({ kind }) => kind !== 'totalityEnd') ?? null,
    safetySheetMilestone:
      upcomingMilestones.find((milestone) => isSafetySheetDue(milestone, nowMs)) ?? null,
  };
}

/** Whether the user must act before the guide can follow the eclipse where they stand. */
export function needsPresencePrompt({ phase, presence, instruction }: GuideState): boolean {
  const { reason } = instruction;
  const isUnconfirmed = reason === 'unconfirmed' || reason === 'fixRequired';
  return isLivePhase(phase) && (presence.status === 'elsewhere' || isUnconfirmed);
}

/**
 * When the state must be computed again. Ticks fall a whole number of seconds before the countdown
 * ends, so that one of them falls exactly on each change of filter.
 */
export function getNextTickMs({ nowMs, countdownMilestone }: GuideState): number {
  const remainingMs = Math.ceil((countdownMilestone?.timeMs ?? nowMs) - nowMs);
  return nowMs + (remainingMs % TICK_INTERVAL_MS || TICK_INTERVAL_MS);
}
