import type { Eclipse } from '@/db/eclipses';
import { LIMB_SAMPLE_COUNT } from '@/db/limbProfiles';
import { clamp } from '@/utils/math';
import type { TimeInterval } from '@/utils/time';

import { getUmbraRadius, solveContactPair, solveMaximum } from './contacts';
import { computeGeocentricPosition, EARTH_EQUATORIAL_RADIUS_KM } from './geocentricPosition';
import { computeLocalShadow, computeSeparation, type LocalShadow } from './localShadow';
import {
  computePhotosphereRadius,
  computeUmbralDepthKm,
  getLunarLimb,
  getSampleDirections,
  type LunarLimb,
  MAX_LIMB_RELIEF_KM,
} from './lunarLimb';
import type { Observer } from './types';

const SAMPLE_STEP_RAD = (2 * Math.PI) / LIMB_SAMPLE_COUNT;

/** Higher sunlight is part of the crescent or the annulus. */
const MAX_BEAD_HEIGHT_KM = 5;

/** An unbroken stretch of the Moon's limb with sunlight behind it. */
export interface SunlightArc {
  /** Position angles, from celestial north through east. `startRad` is less than `endRad`. */
  startRad: number;
  endRad: number;
  /** Where the Sun's edge stands highest above the limb. */
  peakRad: number;
  peakHeightKm: number;
}

export function isBead({ peakHeightKm }: SunlightArc): boolean {
  return peakHeightKm <= MAX_BEAD_HEIGHT_KM;
}

/**
 * The samples that the Sun could reach through the deepest valley, centred opposite the Moon's
 * offset. The first index is not negative, and the range continues past `LIMB_SAMPLE_COUNT`.
 */
function findSunlitSampleRange(shadow: LocalShadow, limb: LunarLimb): [number, number] {
  const separation = computeSeparation(shadow);
  const lowestRadius = limb.datumRadius - MAX_LIMB_RELIEF_KM / EARTH_EQUATORIAL_RADIUS_KM;
  const cosHalfWidth =
    (lowestRadius ** 2 + separation ** 2 - computePhotosphereRadius(shadow) ** 2) /
    (2 * lowestRadius * separation);
  const halfCount = Math.ceil(Math.acos(clamp(cosHalfWidth, -1, 1)) / SAMPLE_STEP_RAD);
  const centreIndex =
    Math.round(Math.atan2(-shadow.u, -shadow.v) / SAMPLE_STEP_RAD) + LIMB_SAMPLE_COUNT;
  return [centreIndex - halfCount, centreIndex + halfCount];
}

function findSunlightArcs(shadow: LocalShadow, limb: LunarLimb): SunlightArc[] {
  const { u, v } = shadow;
  const { datumRadius, earlierHeights, earlierWeight, laterHeights, laterWeight } = limb;
  const { sines, cosines } = getSampleDirections();
  const sunRadius = computePhotosphereRadius(shadow);
  const clearance = sunRadius * sunRadius - u * u - v * v;
  const arcs: SunlightArc[] = [];
  let arc: SunlightArc | null = null;
  const [firstStep, endStep] = findSunlitSampleRange(shadow, limb);
  for (let step = firstStep; step < endStep; step++) {
    const index = step % LIMB_SAMPLE_COUNT;
    const radius =
      datumRadius + earlierWeight * earlierHeights[index] + laterWeight * laterHeights[index];
    // The Sun's squared radius minus the sample's squared distance from the Sun's centre.
    const excess = clearance - radius * (radius + 2 * (u * sines[index] + v * cosines[index]));
    if (excess <= 0) {
      arc = null;
      continue;
    }
    const angleRad = step * SAMPLE_STEP_RAD;
    if (!arc) {
      arc = { startRad: angleRad, endRad: angleRad, peakRad: angleRad, peakHeightKm: 0 };
      arcs.push(arc);
    }
    arc.endRad = angleRad + SAMPLE_STEP_RAD;
    const heightKm = (excess / (2 * sunRadius)) * EARTH_EQUATORIAL_RADIUS_KM;
    if (heightKm > arc.peakHeightKm) {
      arc.peakHeightKm = heightKm;
      arc.peakRad = angleRad;
    }
  }
  return arcs;
}

/**
 * The sunlight around the real Moon at `timeMs`; empty in totality. Null, without loading the
 * profiles, outside the intervals of `solveBeadIntervals`.
 */
export function computeSunlightArcs(
  eclipse: Eclipse,
  observer: Observer,
  timeMs: number,
): SunlightArc[] | null {
  const position = computeGeocentricPosition(observer);
  const shadow = computeLocalShadow(eclipse.besselianElements, position, timeMs);
  if (Math.abs(computeUmbralDepthKm(shadow)) > MAX_LIMB_RELIEF_KM) return null;
  const maximum = solveMaximum(eclipse.besselianElements, position);
  return findSunlightArcs(shadow, getLunarLimb(eclipse, maximum.timeMs));
}

/**
 * The seconds around C2 and around C3 in which the relief of the limb matters, found from the smooth
 * Moon alone. Near a limit they merge into one interval, and far outside the path there is none.
 */
export function solveBeadIntervals(
  { besselianElements: elements }: Eclipse,
  observer: Observer,
): TimeInterval[] {
  const maximum = solveMaximum(elements, computeGeocentricPosition(observer));
  const relief = MAX_LIMB_RELIEF_KM / EARTH_EQUATORIAL_RADIUS_KM;
  const outer = solveContactPair(elements, maximum, (shadow) => getUmbraRadius(shadow) + relief);
  const inner = solveContactPair(elements, maximum, (shadow) => getUmbraRadius(shadow) - relief);
  if (!outer) return [];
  if (!inner) return [{ startMs: outer.start.timeMs, endMs: outer.end.timeMs }];
  return [
    { startMs: outer.start.timeMs, endMs: inner.start.timeMs },
    { startMs: inner.end.timeMs, endMs: outer.end.timeMs },
  ];
}
