import type { Eclipse } from '@/db/eclipses';
import { computeSkyState } from '@/services/eclipse/skyState';
import { clamp } from '@/utils/math';

import { getCircumstances, type VerdictLocation } from './circumstances';

export const SUN_ANGULAR_RADIUS_DEG = 0.267;
/** Below this altitude the sky takes on sunset colours. */
const SUNSET_COLOR_ALTITUDE_DEG = 11;
/** The corona fades in, and the last sunlight glares, above this obscuration. */
const DIAMOND_RING_OBSCURATION = 0.997;
/** Just above 1, so that the drawing at C2 and at C3 still shows the bead. */
const COVERED_MAGNITUDE = 1.0002;
/** The width of sunlight, in solar radii, that is drawn where totality is not promised. */
const MIN_CRESCENT_WIDTH = 0.014;

/** What the sky drawing shows. Lengths are in solar radii from the Sun's centre, with y down. */
export interface SkyScene {
  moon: { x: number; y: number; radius: number };
  horizonY: number;
  obscuration: number;
  /** The remaining values run from 0 to 1. This one is 1 in daylight and 0 in totality. */
  brightness: number;
  sunsetTint: number;
  coronaOpacity: number;
  /** The glare of the last sunlight on the Moon's edge. */
  beadOpacity: number;
}

export function computeSkyScene(
  eclipse: Eclipse,
  location: VerdictLocation,
  timeMs: number,
): SkyScene {
  const sky = computeSkyState(eclipse, location, timeMs);
  const isTotalityListed = getCircumstances(eclipse, location).centralPhase?.type === 'total';

  const trueSeparation = Math.hypot(sky.moonOffsetRight, sky.moonOffsetUp);
  const separation = isTotalityListed
    ? trueSeparation
    : Math.max(trueSeparation, sky.moonRadius - 1 + MIN_CRESCENT_WIDTH);
  const moonAngle = Math.atan2(-sky.moonOffsetUp, sky.moonOffsetRight);

  const diamondRingProgress = clamp(
    (sky.obscuration - DIAMOND_RING_OBSCURATION) / (1 - DIAMOND_RING_OBSCURATION),
    0,
    1,
  );
  const isSunCovered = isTotalityListed && sky.magnitude >= COVERED_MAGNITUDE;
  const twilightFactor = clamp(1 + (sky.altitudeDeg + 1) / 8, 0, 1);
  return {
    moon: {
      x: separation * Math.cos(moonAngle),
      y: separation * Math.sin(moonAngle),
      radius: sky.moonRadius,
    },
    horizonY: sky.apparentAltitudeDeg / SUN_ANGULAR_RADIUS_DEG,
    obscuration: sky.obscuration,
    brightness: Math.sqrt(1 - sky.obscuration) * twilightFactor,
    sunsetTint: clamp(1 - sky.apparentAltitudeDeg / SUNSET_COLOR_ALTITUDE_DEG, 0, 1),
    coronaOpacity: isTotalityListed ? diamondRingProgress ** 2 : 0,
    beadOpacity: isSunCovered ? 0 : diamondRingProgress,
  };
}
