import type { VisibleEvent } from '@/services/verdict/types';
import { computeDistanceKm, type GeoPoint, wrapDegrees } from '@/utils/geodesy';

const MAX_LOW_ALTITUDE_DEG = 10;
const MIN_OVERHEAD_ALTITUDE_DEG = 75;

/** The angle that a fist spans at arm's length. */
const FIST_WIDTH_DEG = 10;

/** Beyond this distance the skyline at the phone differs from the skyline at the location. */
const MAX_NEARBY_DISTANCE_KM = 2;

export type AltitudeClass = 'low' | 'medium' | 'overhead';

export function classifyAltitude(altitudeDeg: number): AltitudeClass {
  if (altitudeDeg < MAX_LOW_ALTITUDE_DEG) return 'low';
  return altitudeDeg < MIN_OVERHEAD_ALTITUDE_DEG ? 'medium' : 'overhead';
}

export function computeFistCount(altitudeDeg: number): number {
  return Math.round(altitudeDeg / FIST_WIDTH_DEG);
}

/** The azimuths that the Sun crosses during `events`: `sweepDeg` clockwise from `startDeg`. */
export function computeAzimuthRange(events: Pick<VisibleEvent, 'azimuthDeg'>[]): {
  startDeg: number;
  sweepDeg: number;
} {
  const signedSweepDeg = events
    .slice(1)
    .reduce(
      (sum, event, index) => sum + wrapDegrees(event.azimuthDeg - events[index].azimuthDeg),
      0,
    );
  return {
    startDeg: events[0].azimuthDeg + Math.min(0, signedSweepDeg),
    sweepDeg: Math.abs(signedSweepDeg),
  };
}

/** The distance from the phone to `location`; null when the phone is nearby or has no position. */
export function computeRemoteDistanceKm(
  location: GeoPoint,
  phonePosition: (GeoPoint & { accuracyM: number | null }) | null,
): number | null {
  if (!phonePosition) return null;
  const distanceKm = computeDistanceKm(phonePosition, location);
  const uncertaintyKm = (phonePosition.accuracyM ?? 0) / 1000;
  return distanceKm > MAX_NEARBY_DISTANCE_KM + uncertaintyKm ? distanceKm : null;
}
