import type { PositionFix } from '@/services/adapters/locationProvider';
import { MAX_PRECISE_ACCURACY_M } from '@/services/places/locationAccuracy';
import { computeDistanceKm, type GeoPoint } from '@/utils/geodesy';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time';

const LOCATION_RADIUS_M = 250;
export const MAX_FIX_AGE_MS = 10 * MS_PER_MINUTE;
export const CONFIRMATION_LIFETIME_MS = 3 * MS_PER_HOUR;

/** A timestamp further ahead than this means that it or the clock is wrong. */
const MAX_CLOCK_SKEW_MS = 3 * MS_PER_SECOND;
const METRES_PER_KM = 1000;

/** The user's statement "I am here". */
export interface Confirmation extends GeoPoint {
  timeMs: number;
}

/** Everything that is known about the user's position. */
export interface PositionRecord {
  /** Oldest first. */
  fixes: PositionFix[];
  confirmation: Confirmation | null;
}

export const EMPTY_POSITION_RECORD: PositionRecord = { fixes: [], confirmation: null };

export type Presence =
  | { status: 'positionFix' | 'userConfirmation' | 'unknown' }
  | { status: 'elsewhere'; fix: PositionFix; distanceKm: number };

function isCurrent({ timeMs }: { timeMs: number }, maxAgeMs: number, nowMs: number): boolean {
  return nowMs - timeMs <= maxAgeMs && timeMs - nowMs <= MAX_CLOCK_SKEW_MS;
}

function isAccurate({ accuracyM }: PositionFix): boolean {
  return accuracyM !== null && accuracyM <= MAX_PRECISE_ACCURACY_M;
}

/** A coarse fix excludes `location` only if its whole circle of uncertainty does. */
function isLocationExcluded(fix: PositionFix, spot: GeoPoint): boolean {
  const uncertaintyM = isAccurate(fix) ? 0 : (fix.accuracyM ?? 0);
  const distanceM = computeDistanceKm(fix, spot) * METRES_PER_KM;
  return Number.isNaN(distanceM) || distanceM > LOCATION_RADIUS_M + uncertaintyM;
}

/**
 * Whether the user is at `location`. The newest fix that confirms or excludes the location decides; without
 * one, the user's confirmation does. A future-dated fix can exclude the location but never confirm it.
 */
export function decidePresence(record: PositionRecord, spot: GeoPoint, nowMs: number): Presence {
  for (const fix of [...record.fixes].reverse()) {
    if (nowMs - fix.timeMs > MAX_FIX_AGE_MS) continue;
    if (isLocationExcluded(fix, spot)) {
      return { status: 'elsewhere', fix, distanceKm: computeDistanceKm(fix, spot) };
    }
    if (isAccurate(fix) && isCurrent(fix, MAX_FIX_AGE_MS, nowMs)) return { status: 'positionFix' };
  }

  const { confirmation } = record;
  const isConfirmed =
    confirmation !== null &&
    confirmation.latitude === spot.latitude &&
    confirmation.longitude === spot.longitude &&
    isCurrent(confirmation, CONFIRMATION_LIFETIME_MS, nowMs);
  return { status: isConfirmed ? 'userConfirmation' : 'unknown' };
}

/**
 * Adds `fix` and drops the fixes that it supersedes. A fix that excludes the confirmed location deletes
 * the confirmation, which would otherwise apply again once that fix has expired.
 */
export function addFix(record: PositionRecord, fix: PositionFix, nowMs: number): PositionRecord {
  if (nowMs - fix.timeMs > MAX_FIX_AGE_MS) return record;

  const retainedFixes = record.fixes.filter(
    (storedFix) =>
      isCurrent(storedFix, MAX_FIX_AGE_MS, nowMs) &&
      (!isAccurate(fix) || storedFix.timeMs > fix.timeMs),
  );
  const { confirmation } = record;
  return {
    fixes: [...retainedFixes, fix].sort((first, second) => first.timeMs - second.timeMs),
    confirmation: confirmation && !isLocationExcluded(fix, confirmation) ? confirmation : null,
  };
}

/** Records "I am here" for `location`. Returns `record` unchanged if a recent fix excludes the location. */
export function addConfirmation(
  record: PositionRecord,
  spot: GeoPoint,
  nowMs: number,
): PositionRecord {
  if (decidePresence(record, spot, nowMs).status === 'elsewhere') return record;
  const { latitude, longitude } = spot;
  return { ...record, confirmation: { latitude, longitude, timeMs: nowMs } };
}
