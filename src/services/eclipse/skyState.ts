import type { Eclipse } from '@/db/eclipses';

import { computeCoverage, computeSunRadius } from './coverage';
import { computeGeocentricPosition } from './geocentricPosition';
import { computeApparentAltitudeDeg } from './horizon';
import { computeLocalShadow, type LocalShadow } from './localShadow';
import { computeSunPosition } from './sunPosition';
import type { Observer, SkyState } from './types';

function computeParallacticAngleRad({ position, axis, sinH, cosH }: LocalShadow): number {
  return Math.atan2(
    position.cosLatitude * sinH,
    position.sinLatitude * axis.cosD - position.cosLatitude * axis.sinD * cosH,
  );
}

/** The Sun and the Moon as `observer` sees them at `timeMs`, within a day of the eclipse. */
export function computeSkyState(eclipse: Eclipse, observer: Observer, timeMs: number): SkyState {
  const position = computeGeocentricPosition(observer);
  const shadow = computeLocalShadow(eclipse.besselianElements, position, timeMs);
  const { altitudeDeg, azimuthDeg } = computeSunPosition(shadow);
  const { moonRadius, magnitude, obscuration } = computeCoverage(shadow);

  // The Moon is displaced from the Sun as the shadow axis is displaced from the observer.
  const sunRadius = computeSunRadius(shadow);
  const offsetEast = shadow.u / sunRadius;
  const offsetNorth = shadow.v / sunRadius;
  const parallacticAngleRad = computeParallacticAngleRad(shadow);
  const sinAngle = Math.sin(parallacticAngleRad);
  const cosAngle = Math.cos(parallacticAngleRad);

  return {
    altitudeDeg,
    apparentAltitudeDeg: computeApparentAltitudeDeg(altitudeDeg),
    azimuthDeg,
    parallacticAngleRad,
    moonRadius,
    // With celestial north up, east is to the left.
    moonOffsetRight: offsetNorth * sinAngle - offsetEast * cosAngle,
    moonOffsetUp: offsetNorth * cosAngle + offsetEast * sinAngle,
    magnitude,
    obscuration,
  };
}
