import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { getCircumstances } from '@/services/verdict/circumstances';
import type { Circumstances } from '@/services/verdict/types';
import { isWithinInterval, type TimeInterval } from '@/utils/time';

import type { Presence } from './presence';
import { computeUnfilteredInterval } from './unfilteredInterval';
import { isEndWarningDue } from './viewingGrant';

/** The inputs of the instruction that do not change with time. */
export interface ViewingConditions {
  circumstances: Circumstances;
  source: Presence['source'];
  /** Always null for an assumed location. */
  unfilteredInterval: TimeInterval | null;
  /** Whether "I am here" would give an assumed location an interval. */
  isConfirmationSufficient: boolean;
}

/** Reasons that hold at a location for the whole eclipse. `nearLimit` is totality with no interval. */
type LocationRestriction =
  'notVisible' | 'mismatch' | 'limit' | 'annular' | 'partial' | 'nearLimit';

export type FilteredReason =
  | LocationRestriction
  | 'clockWrong'
  | 'afterTotality'
  | 'unconfirmed'
  /** A confirmation gives no interval here, but a position fix may. */
  | 'fixRequired'
  | 'beforeTotality'
  | 'cannotRevoke'
  | 'verifying';

/** `totality` is "glasses off". Every other value is "glasses on", with its reason. */
export type FilterInstruction = 'totality' | FilteredReason;

export interface InstructionInputs {
  conditions: ViewingConditions;
  nowMs: number;
  isClockWrong: boolean;
  /** Whether the guide could say "glasses on": on screen, or by voice with an audible reminder. */
  canRevoke: boolean;
  /** Whether the reminder or the clock is still being checked. It delays the start only. */
  isVerifying: boolean;
  /** Whether the previous instruction was "glasses off". */
  wasUnfiltered: boolean;
}

/** @param altitudeM The altitude that a position fix measured, or null. */
export function computeViewingConditions(
  eclipse: Eclipse,
  location: ObserverLocation,
  source: Presence['source'],
  altitudeM: number | null,
): ViewingConditions {
  const evidence = source === 'positionFix' ? source : 'userConfirmation';
  const interval = computeUnfilteredInterval(eclipse, location, evidence, altitudeM);
  return {
    circumstances: getCircumstances(eclipse, location),
    source,
    unfilteredInterval: source === 'assumed' ? null : interval,
    isConfirmationSufficient: source === 'assumed' && interval !== null,
  };
}

function findLocationRestriction(conditions: ViewingConditions): LocationRestriction | null {
  const { verdict, mismatch } = conditions.circumstances;
  if (verdict === 'none') return 'notVisible';
  if (mismatch !== null) return 'mismatch';
  if (verdict !== 'total') return verdict;
  return conditions.source === 'positionFix' && !conditions.unfilteredInterval ? 'nearLimit' : null;
}

/** The only source of "glasses off". Each unmet condition returns before the last line. */
export function decideFilterInstruction(inputs: InstructionInputs): FilterInstruction {
  const { conditions, nowMs, wasUnfiltered } = inputs;
  const { circumstances, unfilteredInterval: interval } = conditions;

  const restriction = findLocationRestriction(conditions);
  if (restriction) return restriction;
  if (inputs.isClockWrong) return 'clockWrong';
  if (nowMs >= ((interval ?? circumstances.centralPhase)?.endMs ?? Infinity))
    return 'afterTotality';
  if (!interval) return conditions.isConfirmationSufficient ? 'unconfirmed' : 'fixRequired';
  if (!isWithinInterval(nowMs, interval)) return 'beforeTotality';
  // "Glasses off" never starts with only seconds left.
  if (!wasUnfiltered && isEndWarningDue(interval, nowMs)) return 'afterTotality';
  if (!inputs.canRevoke) return 'cannotRevoke';
  if (!wasUnfiltered && inputs.isVerifying) return 'verifying';
  return 'totality';
}
