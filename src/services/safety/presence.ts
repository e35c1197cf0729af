import type { PositionRecord } from '@/db/guideRecords';
import type { ObserverLocation } from '@/db/observerLocation';
import type { PositionFix } from '@/services/adapters/locationProvider';
import { getAccuracyKm, MAX_PRECISE_ACCURACY_M } from '@/services/location/locationAccuracy';
import { computeDistanceKm, type GeoPoint, isValidPoint, METRES_PER_KM } from '@/utils/geodesy';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time';

import { MAX_CLOCK_ERROR_MS } from './clockEvidence';

export const MAX_FIX_AGE_MS = 10 * MS_PER_MINUTE;
const CONFIRMATION_LIFETIME_MS = 3 * MS_PER_HOUR;
/** The unfiltered interval after "I am here" allows for a user who is this far from the location. */
const MAX_CONFIRMABLE_ACCURACY_M = 3000;
const MAX_TRAVEL_SPEED_KM_PER_HOUR = 200;
/** Android's accuracy is a 68% radius, so a third of all fixes lie outside their own circle. */
const MAX_NOISE_RADII = 3;
/** After this long without a precise fix, a coarse one counts at its stated accuracy. */
const MAX_NOISE_DELAY_MS = 10 * MS_PER_SECOND;

export const EMPTY_POSITION_RECORD: PositionRecord = {
  preciseFix: null,
  coarseFix: null,
  confirmation: null,
};

/** How the app knows where the user is. With `assumed` it does not. */
export type Presence =
  | { source: 'positionFix'; fix: PositionFix }
  | { source: 'userConfirmation'; location: ObserverLocation }
  | { source: 'assumed' };

export type ConfirmationStatus = 'allowed' | 'imprecise' | 'ruledOut';

/** False for a future timestamp, which remains after the clock is set back. */
function isCurrent({ timeMs }: { timeMs: number }, maxAgeMs: number, nowMs: number): boolean {
  return nowMs - timeMs <= maxAgeMs && timeMs - nowMs <= MAX_CLOCK_ERROR_MS;
}

function isPrecise({ accuracyM }: PositionFix): boolean {
  return accuracyM !== null && accuracyM <= MAX_PRECISE_ACCURACY_M;
}

/** How far from `fix` the user can be at `timeMs`. */
function computeRangeKm(fix: PositionFix, timeMs: number): number {
  const travelHours = Math.max(0, timeMs - fix.timeMs) / MS_PER_HOUR;
  return getAccuracyKm(fix) + travelHours * MAX_TRAVEL_SPEED_KM_PER_HOUR;
}

function isRuledOut(point: GeoPoint, fix: PositionFix | null, timeMs: number): boolean {
  if (!fix) return false;
  const marginKm = MAX_PRECISE_ACCURACY_M / METRES_PER_KM;
  return computeDistanceKm(fix, point) > computeRangeKm(fix, timeMs) + marginKm;
}

/** Whether `fix` is a coarse position between precise ones, whose own error explains the difference. */
function isNetworkNoise(fix: PositionFix, preciseFix: PositionFix | null): boolean {
  if (!preciseFix || isPrecise(fix)) return false;
  return (
    fix.timeMs - preciseFix.timeMs <= MAX_NOISE_DELAY_MS &&
    computeDistanceKm(fix, preciseFix) <= MAX_NOISE_RADII * getAccuracyKm(fix)
  );
}

/** A current precise fix comes first, then a current confirmation. */
export function decidePresence(record: PositionRecord, nowMs: number): Presence {
  const { preciseFix, confirmation } = record;
  if (preciseFix && isCurrent(preciseFix, MAX_FIX_AGE_MS, nowMs)) {
    return { source: 'positionFix', fix: preciseFix };
  }
  if (confirmation && isCurrent(confirmation, CONFIRMATION_LIFETIME_MS, nowMs)) {
    return { source: 'userConfirmation', location: confirmation.location };
  }
  return { source: 'assumed' };
}

/**
 * Adds a fix that arrived at `nowMs`. A fix that rules out the confirmed location, or a coarse one
 * that rules out the precise fix, deletes it: the user has moved.
 */
export function addFix(record: PositionRecord, newFix: PositionFix, nowMs: number): PositionRecord {
  if (!isValidPoint(newFix)) return record;
  const fix = { ...newFix, timeMs: Math.min(newFix.timeMs, nowMs) };
  const { preciseFix, coarseFix, confirmation } = record;
  const isOutOfOrder = [preciseFix, coarseFix].some(
    (stored) => stored && stored.timeMs > fix.timeMs && stored.timeMs <= nowMs,
  );
  if (isOutOfOrder || isNetworkNoise(fix, preciseFix)) return record;

  const isConfirmationValid =
    confirmation && !isRuledOut(confirmation.location, fix, confirmation.timeMs);
  const nextRecord = { ...record, confirmation: isConfirmationValid ? confirmation : null };
  if (isPrecise(fix)) return { ...nextRecord, preciseFix: fix, coarseFix: null };

  const isStoredFixTighter =
    coarseFix && computeRangeKm(coarseFix, nowMs) < computeRangeKm(fix, nowMs);
  return {
    ...nextRecord,
    preciseFix: preciseFix && !isRuledOut(preciseFix, fix, fix.timeMs) ? preciseFix : null,
    coarseFix: isStoredFixTighter ? coarseFix : fix,
  };
}

/** Whether the user may say "I am here" of `location`. */
export function getConfirmationStatus(
  { preciseFix, coarseFix }: PositionRecord,
  location: ObserverLocation,
  nowMs: number,
): ConfirmationStatus {
  if ([preciseFix, coarseFix].some((fix) => isRuledOut(location, fix, nowMs))) return 'ruledOut';
  return (location.accuracyM ?? 0) <= MAX_CONFIRMABLE_ACCURACY_M ? 'allowed' : 'imprecise';
}

/** Records "I am here". Returns `record` unchanged unless the confirmation is allowed. */
export function addConfirmation(
  record: PositionRecord,
  location: ObserverLocation,
  nowMs: number,
): PositionRecord {
  return getConfirmationStatus(record, location, nowMs) === 'allowed'
    ? { ...record, confirmation: { location, timeMs: nowMs } }
    : record;
}
