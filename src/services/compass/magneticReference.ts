import { type GeoPoint, normalizeDegrees } from '@/utils/geodesy';

import { computeGeomagneticField } from './geomagneticField';

/** The Earth's field is between 22 and 67 µT everywhere on its surface. */
const GLOBAL_STRENGTH_RANGE = { minStrengthUt: 20, maxStrengthUt: 70 };
const LOCAL_STRENGTH_TOLERANCE = 0.25;

/** What the compass assumes about the Earth's field around the phone. */
export interface MagneticReference {
  declinationDeg: number;
  /** A measured strength outside this range means an uncalibrated or disturbed sensor. */
  minStrengthUt: number;
  maxStrengthUt: number;
}

/**
 * Uses the phone's position where it is known. Otherwise the declination is that of `location`, and
 * any terrestrial strength is accepted, because the phone may be far from `location`.
 */
export function computeMagneticReference(
  location: GeoPoint,
  phonePosition: GeoPoint | null,
  nowMs: number,
): MagneticReference {
  const { declinationDeg, strengthUt } = computeGeomagneticField(phonePosition ?? location, nowMs);
  if (!phonePosition) return { declinationDeg, ...GLOBAL_STRENGTH_RANGE };
  return {
    declinationDeg,
    minStrengthUt: strengthUt * (1 - LOCAL_STRENGTH_TOLERANCE),
    maxStrengthUt: strengthUt * (1 + LOCAL_STRENGTH_TOLERANCE),
  };
}

/** The whole degree that a hand compass at `location` reads towards `azimuthDeg`. */
export function computeMagneticBearingDeg(
  azimuthDeg: number,
  location: GeoPoint,
  nowMs: number,
): number {
  const { declinationDeg } = computeGeomagneticField(location, nowMs);
  return normalizeDegrees(Math.round(azimuthDeg - declinationDeg));
}
