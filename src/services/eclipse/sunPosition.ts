// The Sun is taken to lie along the shadow axis, which holds to 0.002° inside the penumbra.
import { normalizeDegrees, RADIANS_PER_DEGREE } from '@/utils/geodesy';
import { clamp } from '@/utils/math';

import type { LocalShadow } from './localShadow';

/** The Sun's centre at one instant, without refraction. */
export interface SunPosition {
  timeMs: number;
  altitudeDeg: number;
  /** Clockwise from north. */
  azimuthDeg: number;
}

/** sin h = sin φ sin d + cos φ cos d cos H. */
export function computeSinAltitude({ position, axis, cosH }: LocalShadow): number {
  return position.sinLatitude * axis.sinD + position.cosLatitude * axis.cosD * cosH;
}

/** The derivative of `computeSinAltitude`, per hour. */
export function computeSinAltitudeRate({ position, axis, sinH, cosH }: LocalShadow): number {
  const { sinLatitude, cosLatitude } = position;
  return (
    axis.dRate * (sinLatitude * axis.cosD - cosLatitude * axis.sinD * cosH) -
    axis.muRate * cosLatitude * axis.cosD * sinH
  );
}

/** Equatorial to horizontal coordinates. */
export function computeSunPosition(shadow: LocalShadow): SunPosition {
  const { position, axis } = shadow;
  const east = -axis.cosD * shadow.sinH;
  const north = position.cosLatitude * axis.sinD - position.sinLatitude * axis.cosD * shadow.cosH;
  return {
    timeMs: shadow.timeMs,
    altitudeDeg: Math.asin(clamp(computeSinAltitude(shadow), -1, 1)) / RADIANS_PER_DEGREE,
    azimuthDeg: normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE),
  };
}
