import memoize from 'memoize';

import type { Eclipse } from '@/db/eclipses';
import {
  getLimbHeights,
  getLimbProfiles,
  LIMB_DATUM_RADIUS_KM,
  LIMB_HEIGHT_UNIT_M,
  LIMB_SAMPLE_COUNT,
} from '@/db/limbProfiles';
import { METRES_PER_KM } from '@/utils/geodesy';
import { clamp } from '@/utils/math';
import { MS_PER_HOUR } from '@/utils/time';

import { getReferenceTimeMs } from './besselianElements';
import { EARTH_EQUATORIAL_RADIUS_KM } from './geocentricPosition';
import { computeSeparation, type LocalShadow } from './localShadow';

/** The radius k of the smooth Moon that the elements use for the umbra, in Earth radii. */
const UMBRAL_MOON_RADIUS = 0.272281;

/** The solar radius measured at eclipses over the conventional one of the elements, at 1 au. */
const SOLAR_RADIUS_RATIO = 959.95 / 959.63;

/** No summit or valley of the bundled profiles moves the shadow's edge by more than this. */
export const MAX_LIMB_RELIEF_KM = 8;

/**
 * The Moon's silhouette at one instant. In Earth radii, the radius of sample `i` is
 * `datumRadius + earlierWeight * earlierHeights[i] + laterWeight * laterHeights[i]`.
 * Callers evaluate that in their own loop, because a call per sample would double their time.
 */
export interface LunarLimb {
  datumRadius: number;
  earlierHeights: Int16Array;
  earlierWeight: number;
  laterHeights: Int16Array;
  laterWeight: number;
}

/** The sine and the cosine of each sample's position angle. */
export const getSampleDirections = memoize(() => {
  const sines = new Float64Array(LIMB_SAMPLE_COUNT);
  const cosines = new Float64Array(LIMB_SAMPLE_COUNT);
  for (let index = 0; index < LIMB_SAMPLE_COUNT; index++) {
    const angleRad = (2 * Math.PI * index) / LIMB_SAMPLE_COUNT;
    sines[index] = Math.sin(angleRad);
    cosines[index] = Math.cos(angleRad);
  }
  return { sines, cosines };
});

/** Interpolates the two profiles around `timeMs`. Outside their range, it takes the nearest. */
export function getLunarLimb(eclipse: Eclipse, timeMs: number): LunarLimb {
  const profiles = getLimbProfiles(eclipse.id);
  const hours = (timeMs - getReferenceTimeMs(eclipse.besselianElements)) / MS_PER_HOUR;
  const earlierCount = profiles.filter(({ hoursFromT0 }) => hoursFromT0 <= hours).length;
  const laterIndex = clamp(earlierCount, 1, profiles.length - 1);
  const [earlier, later] = [profiles[laterIndex - 1], profiles[laterIndex]];
  const fraction = clamp(
    (hours - earlier.hoursFromT0) / (later.hoursFromT0 - earlier.hoursFromT0),
    0,
    1,
  );
  const heightUnit = LIMB_HEIGHT_UNIT_M / METRES_PER_KM / EARTH_EQUATORIAL_RADIUS_KM;
  return {
    datumRadius: LIMB_DATUM_RADIUS_KM / EARTH_EQUATORIAL_RADIUS_KM,
    earlierHeights: getLimbHeights(earlier),
    earlierWeight: (1 - fraction) * heightUnit,
    laterHeights: getLimbHeights(later),
    laterWeight: fraction * heightUnit,
  };
}

/** The radius of the Sun's photosphere on the scale of the limb, in Earth radii. */
export function computePhotosphereRadius({ umbraRadius }: LocalShadow): number {
  return (umbraRadius + UMBRAL_MOON_RADIUS) * SOLAR_RADIUS_RATIO;
}

/** How far the observer is inside the smooth Moon's umbra or antumbra; negative outside it. */
export function computeUmbralDepthKm(shadow: LocalShadow): number {
  return (Math.abs(shadow.umbraRadius) - computeSeparation(shadow)) * EARTH_EQUATORIAL_RADIUS_KM;
}
