import { shallow } from 'zustand/shallow';

import type { ViewingGrant } from '@/db/guideRecords';
import {
  decideFilterInstruction,
  type FilterInstruction,
  type InstructionInputs,
} from '@/services/safety/filterInstruction';
import {
  closeGrant,
  END_WARNING_LEAD_MS,
  isEndWarningDue,
  limitInterval,
  renewGrant,
} from '@/services/safety/viewingGrant';
import type { Circumstances } from '@/services/verdict/types';
import { isWithinInterval, MS_PER_MINUTE, MS_PER_SECOND, type TimeInterval } from '@/utils/time';

import { getGuideInterval } from './guideSchedule';
import { listMilestones, type Milestone } from './milestones';
import { findObservation, type Observation } from './observations';

/** How long "Glasses on now" stays after the end of the interval. */
export const URGENT_DURATION_MS = 30 * MS_PER_SECOND;

/** Noise between fixes moves the start by less, and the 1 km margin is worth more. */
const MAX_START_JITTER_MS = 750;

const SAFETY_PANEL_OPEN_LEAD_MS = 60 * MS_PER_SECOND;
const SAFETY_PANEL_CLOSE_LEAD_MS = 15 * MS_PER_SECOND;

/** `early` precedes the guide's interval; `after` and `sunset` follow it. */
export type GuidePhase =
  'notVisible' | 'early' | 'before' | 'partial' | 'totality' | 'annularity' | 'after' | 'sunset';

/** "Glasses on", "Glasses off", "Glasses ready" and "Glasses on now". */
export type FilterSignal = 'filtered' | 'unfiltered' | 'ending' | 'urgent';

export interface GuideInputs extends Omit<InstructionInputs, 'wasUnfiltered'> {
  /** From the previous state, or from storage after a restart. */
  grant: ViewingGrant | null;
}

/** Everything that the guide shows and says at one instant. */
export interface GuideState {
  nowMs: number;
  phase: GuidePhase;
  instruction: FilterInstruction;
  signal: FilterSignal;
  /** The unfiltered interval, as limited by an end warning that was already given. */
  interval: TimeInterval | null;
  /** The `grant` input of the next state. */
  grant: ViewingGrant | null;
  /** The milestones after `nowMs`, in time order. */
  upcomingMilestones: Milestone[];
  countdownMilestone: Milestone | null;
  /** The milestone that the safety panel precedes, while the panel is due. */
  safetyMilestone: Milestone | null;
  observation: Observation | null;
}

export function getGuidePhase({ visible, centralPhase }: Circumstances, nowMs: number): GuidePhase {
  if (!visible) return 'notVisible';
  if (nowMs < getGuideInterval(visible).startMs) return 'early';
  if (nowMs < visible.interval.startMs) return 'before';
  if (nowMs >= visible.interval.endMs) return visible.endsAtSunset ? 'sunset' : 'after';
  if (!centralPhase || !isWithinInterval(nowMs, centralPhase)) return 'partial';
  return centralPhase.type === 'total' ? 'totality' : 'annularity';
}

export function isLivePhase(phase: GuidePhase): boolean {
  return (
    phase === 'before' || phase === 'partial' || phase === 'totality' || phase === 'annularity'
  );
}

export function isFinalPhase(phase: GuidePhase): phase is 'after' | 'sunset' {
  return phase === 'after' || phase === 'sunset';
}

/** "Glasses on" is urgent wherever the user may have taken them off, told to or not. */
function decideSignal(
  instruction: FilterInstruction,
  interval: TimeInterval | null,
  grant: ViewingGrant | null,
  nowMs: number,
): FilterSignal {
  if (instruction === 'totality' && interval) {
    return isEndWarningDue(interval, nowMs) ? 'ending' : 'unfiltered';
  }
  if (instruction === 'verifying') return 'filtered';
  const intervalEnd = interval && { ...interval, startMs: interval.endMs - END_WARNING_LEAD_MS };
  const isUrgent = [grant, intervalEnd].some(
    (span) => span && isWithinInterval(nowMs, { ...span, endMs: span.endMs + URGENT_DURATION_MS }),
  );
  return isUrgent ? 'urgent' : 'filtered';
}

function isSafetyPanelDue({ timeMs }: Milestone, nowMs: number): boolean {
  return isWithinInterval(nowMs, {
    startMs: timeMs - SAFETY_PANEL_OPEN_LEAD_MS,
    endMs: timeMs - SAFETY_PANEL_CLOSE_LEAD_MS,
  });
}

function advanceGrant(
  { grant, nowMs }: GuideInputs,
  instruction: FilterInstruction,
  interval: TimeInterval | null,
): ViewingGrant | null {
  if (instruction === 'totality' && interval) return renewGrant(grant, interval, nowMs);
  // After a restart the user has heard no "glasses on" while the checks run.
  return instruction === 'verifying' ? grant : closeGrant(grant, nowMs);
}

/** Keeps a fix just after "glasses off" from revoking it for a fraction of a second. */
function holdStart(
  interval: TimeInterval | null,
  previous: GuideState | null,
): TimeInterval | null {
  if (!interval || previous?.instruction !== 'totality' || !previous.interval) return interval;
  const { startMs } = previous.interval;
  const delayMs = interval.startMs - startMs;
  return delayMs > 0 && delayMs <= MAX_START_JITTER_MS ? { ...interval, startMs } : interval;
}

/** Returns `previous` where it is equal, so that a tick does not render the table of times again. */
function reuseMilestones(previous: Milestone[] | undefined, milestones: Milestone[]): Milestone[] {
  const isEqual =
    previous?.length === milestones.length &&
    previous.every((milestone, index) => shallow(milestone, milestones[index]));
  return isEqual ? previous : milestones;
}

/** @param previous The state of the previous tick of this process, or null. */
export function computeGuideState(previous: GuideState | null, inputs: GuideInputs): GuideState {
  const { conditions, nowMs } = inputs;
  const { circumstances } = conditions;
  const heldInterval = holdStart(conditions.unfilteredInterval, previous);
  const interval = limitInterval(heldInterval, inputs.grant, nowMs);
  const isIntervalClosed = conditions.unfilteredInterval !== null && interval === null;
  const instruction = isIntervalClosed
    ? 'afterTotality'
    : decideFilterInstruction({
        ...inputs,
        conditions: { ...conditions, unfilteredInterval: interval },
        wasUnfiltered: previous?.instruction === 'totality',
      });
  const grant = advanceGrant(inputs, instruction, interval);
  const signal = decideSignal(instruction, interval, grant, nowMs);

  // A countdown to "glasses back on" beside "glasses on" would contradict it.
  const isIntervalInUse = ['beforeTotality', 'verifying', 'totality'].includes(instruction);
  const milestones = listMilestones(circumstances, isIntervalInUse ? interval : null).filter(
    // Sunlight can return before C3, so its time must never serve as a filter timer.
    ({ kind, timeMs }) => timeMs > nowMs && !(interval && kind === 'totalityEnd'),
  );
  const upcomingMilestones = reuseMilestones(previous?.upcomingMilestones, milestones);
  const countdownMilestone = upcomingMilestones.find(({ kind }) => kind !== 'totalityEnd') ?? null;
  return {
    nowMs,
    phase: getGuidePhase(circumstances, nowMs),
    instruction,
    signal,
    interval,
    grant,
    upcomingMilestones,
    countdownMilestone,
    safetyMilestone:
      upcomingMilestones.find((milestone) => isSafetyPanelDue(milestone, nowMs)) ?? null,
    observation: findObservation(circumstances, signal === 'unfiltered' ? interval : null, nowMs),
  };
}

/**
 * When the state must be computed again. Ticks fall a whole number of seconds before the countdown
 * ends, so that one of them falls exactly on each change of filter.
 */
export function getNextTickMs({ nowMs, phase, countdownMilestone }: GuideState): number {
  const periodMs = isLivePhase(phase) ? MS_PER_SECOND : MS_PER_MINUTE;
  const remainingMs = Math.ceil((countdownMilestone?.timeMs ?? nowMs) - nowMs);
  return nowMs + (remainingMs % periodMs || periodMs);
}
