import type { Eclipse } from '@/db/eclipses';
import { getCircumstances, type VerdictLocation } from '@/services/verdict/circumstances';
import type { Circumstances } from '@/services/verdict/types';
import { isWithinInterval, type TimeInterval } from '@/utils/time';

import type { Presence } from './presence';
import { computeUnfilteredInterval, type PresenceEvidence } from './unfilteredInterval';

/** The inputs of the instruction that depend only on the eclipse and the location. */
export interface ViewingConditions {
  circumstances: Circumstances;
  unfilteredIntervals: Record<PresenceEvidence, TimeInterval | null>;
}

/** Reasons that hold at a location for the whole eclipse. `nearLimit` is totality with no interval. */
export type LocationRestriction =
  'notVisible' | 'mismatch' | 'limit' | 'annular' | 'partial' | 'nearLimit';

export type FilteredReason =
  | LocationRestriction
  | 'elsewhere'
  | 'unconfirmed'
  /** A position fix would give an interval, but a confirmation does not. */
  | 'fixRequired'
  | 'beforeTotality'
  | 'afterTotality'
  | 'guideNotReady';

export type FilterInstruction =
  { viewing: 'filtered'; reason: FilteredReason } | { viewing: 'unfiltered'; reason: 'totality' };

export interface InstructionInputs {
  conditions: ViewingConditions;
  presence: Presence;
  nowMs: number;
  /**
   * False while the app could not revoke the instruction: it is not in the foreground, or has not
   * yet tried to schedule the filter reminder.
   */
  isGuideReady: boolean;
}

export function computeViewingConditions(
  eclipse: Eclipse,
  location: VerdictLocation,
): ViewingConditions {
  return {
    circumstances: getCircumstances(eclipse, location),
    unfilteredIntervals: {
      positionFix: computeUnfilteredInterval(eclipse, location, 'positionFix', location.elevationM),
      userConfirmation: computeUnfilteredInterval(eclipse, location, 'userConfirmation', null),
    },
  };
}

/** Null only for a total verdict that has an unfiltered interval. */
function findLocationRestriction(conditions: ViewingConditions): LocationRestriction | null {
  const { verdict, mismatch } = conditions.circumstances;
  if (verdict === 'none') return 'notVisible';
  if (mismatch !== null) return 'mismatch';
  if (verdict !== 'total') return verdict;
  return conditions.unfilteredIntervals.positionFix ? null : 'nearLimit';
}

/** The interval that applies to this user; null unless the user is at the location. */
export function selectUnfilteredInterval(
  { unfilteredIntervals }: ViewingConditions,
  { status }: Presence,
): TimeInterval | null {
  return status === 'positionFix' || status === 'userConfirmation'
    ? unfilteredIntervals[status]
    : null;
}

function findFilteredReason({ conditions, presence, nowMs }: InstructionInputs): FilteredReason {
  const restriction = findLocationRestriction(conditions);
  if (restriction) return restriction;
  if (presence.status === 'elsewhere') return 'elsewhere';

  const { positionFix, userConfirmation } = conditions.unfilteredIntervals;
  const interval = selectUnfilteredInterval(conditions, presence);
  if (nowMs >= ((interval ?? positionFix)?.endMs ?? Infinity)) return 'afterTotality';
  if (!interval) return userConfirmation ? 'unconfirmed' : 'fixRequired';
  return isWithinInterval(nowMs, interval) ? 'guideNotReady' : 'beforeTotality';
}

/** The only source of "glasses off". Anything short of all its conditions gives "glasses on". */
export function decideFilterInstruction(inputs: InstructionInputs): FilterInstruction {
  const { conditions, presence, nowMs, isGuideReady } = inputs;
  const interval = selectUnfilteredInterval(conditions, presence);
  const isUnfilteredViewingSafe =
    findLocationRestriction(conditions) === null &&
    interval !== null &&
    isWithinInterval(nowMs, interval) &&
    isGuideReady;
  return isUnfilteredViewingSafe
    ? { viewing: 'unfiltered', reason: 'totality' }
    : { viewing: 'filtered', reason: findFilteredReason(inputs) };
}
