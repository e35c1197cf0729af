import { getAccuracyKm } from '@/services/location/locationAccuracy';
import type { LocationSummary } from '@/services/verdict/locationSummary';
import type { VisibleEvent } from '@/services/verdict/types';
import { LOW_SUN_ALTITUDE_DEG } from '@/services/verdict/verdictRules';
import { computeDistanceKm, type GeoPoint, wrapDegrees } from '@/utils/geodesy';

export const ZENITH_DEG = 90;
const MIN_OVERHEAD_ALTITUDE_DEG = 75;

/** The angle that a fist spans at arm's length. */
const FIST_WIDTH_DEG = 10;

/** Beyond this distance the skyline at the phone differs from the skyline at the location. */
const MAX_NEARBY_DISTANCE_KM = 2;

/** The skyline is known for the azimuth of the maximum only. */
const MAX_SKYLINE_AZIMUTH_OFFSET_DEG = 2;

/** The ends of the gauge's scale for a low Sun, where a scale to the zenith would show nothing. */
const LOW_SUN_RANGES_DEG = [4, 10, 30];

export type AltitudeClass = 'low' | 'medium' | 'overhead';

export function classifyAltitude(altitudeDeg: number): AltitudeClass {
  if (altitudeDeg < LOW_SUN_ALTITUDE_DEG) return 'low';
  return altitudeDeg < MIN_OVERHEAD_ALTITUDE_DEG ? 'medium' : 'overhead';
}

export function computeFistCount(altitudeDeg: number): number {
  return Math.round(altitudeDeg / FIST_WIDTH_DEG);
}

/** The summary's skyline, if `target` lies in the direction for which it is known. */
export function findSkylineAltitudeDeg(
  { skyline, circumstances }: LocationSummary,
  target: VisibleEvent,
): number | null {
  if (!skyline || !circumstances.visible) return null;
  const offsetDeg = wrapDegrees(target.azimuthDeg - circumstances.visible.peak.azimuthDeg);
  return Math.abs(offsetDeg) <= MAX_SKYLINE_AZIMUTH_OFFSET_DEG ? skyline.altitudeDeg : null;
}

/** The smallest scale that holds both altitudes. */
export function selectGaugeRangeDeg(
  altitudeDeg: number,
  skylineAltitudeDeg: number | null,
): number {
  if (classifyAltitude(altitudeDeg) !== 'low') return ZENITH_DEG;
  const highestDeg = Math.max(altitudeDeg, skylineAltitudeDeg ?? 0);
  return LOW_SUN_RANGES_DEG.find((rangeDeg) => highestDeg < rangeDeg) ?? ZENITH_DEG;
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
  return distanceKm > MAX_NEARBY_DISTANCE_KM + getAccuracyKm(phonePosition) ? distanceKm : null;
}
