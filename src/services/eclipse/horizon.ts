import type { BesselianElements } from '@/db/eclipses';
import { RADIANS_PER_DEGREE } from '@/utils/geodesy';

import type { ContactPair } from './contacts';
import { findRoot } from './findRoot';
import { computeLocalShadow, type LocalShadow } from './localShadow';
import { computeSinAltitude, computeSinAltitudeRate } from './sunPosition';

/**
 * The geometric altitude of the Sun's centre when its upper limb is on the horizon. The value
 * includes refraction, so it is never compared with an apparent altitude.
 */
export const HORIZON_ALTITUDE_DEG = -0.83;

export const SIN_HORIZON_ALTITUDE = Math.sin(HORIZON_ALTITUDE_DEG * RADIANS_PER_DEGREE);

/** The refraction formula peaks at this altitude and has no meaning below it. */
const MIN_REFRACTION_ALTITUDE_DEG = -1.9;

const CROSSING_TOLERANCE_MS = 1;

export interface HorizonCrossings {
  sunrise: LocalShadow | null;
  sunset: LocalShadow | null;
}

/** Adds refraction by Sæmundsson's formula, for 1010 hPa and 10 °C. */
export function computeApparentAltitudeDeg(geometricAltitudeDeg: number): number {
  const altitudeDeg = Math.max(geometricAltitudeDeg, MIN_REFRACTION_ALTITUDE_DEG);
  const refractionArcmin =
    1.02 / Math.tan((altitudeDeg + 10.3 / (altitudeDeg + 5.11)) * RADIANS_PER_DEGREE);
  return geometricAltitudeDeg + Math.max(0, refractionArcmin) / 60;
}

/** Positive while the Sun is above the horizon and negative while it is below. */
function computeHorizonClearance(shadow: LocalShadow): number {
  return computeSinAltitude(shadow) - SIN_HORIZON_ALTITUDE;
}

export function isSunUp(shadow: LocalShadow): boolean {
  return computeHorizonClearance(shadow) >= 0;
}

function solveSignChange(
  elements: BesselianElements,
  { start, end }: ContactPair,
  evaluate: (shadow: LocalShadow) => number,
): LocalShadow {
  const timeMs = findRoot(
    (candidateMs) => evaluate(computeLocalShadow(elements, start.position, candidateMs)),
    start.timeMs,
    end.timeMs,
    CROSSING_TOLERANCE_MS,
  );
  return computeLocalShadow(elements, start.position, timeMs);
}

/** Finds the sunrise and the sunset between two contacts. Near the poles there can be both. */
export function solveHorizonCrossings(
  elements: BesselianElements,
  contacts: ContactPair,
): HorizonCrossings {
  const { start, end } = contacts;
  const isUpAtStart = isSunUp(start);
  if (isUpAtStart !== isSunUp(end)) {
    const crossing = solveSignChange(elements, contacts, computeHorizonClearance);
    return isUpAtStart ? { sunrise: null, sunset: crossing } : { sunrise: crossing, sunset: null };
  }

  // Two crossings need the Sun to move towards the horizon, culminate beyond it and return.
  const awayFromHorizon = isUpAtStart ? 1 : -1;
  const hasCulmination =
    awayFromHorizon * computeSinAltitudeRate(start) < 0 &&
    awayFromHorizon * computeSinAltitudeRate(end) > 0;
  const culmination = hasCulmination && solveSignChange(elements, contacts, computeSinAltitudeRate);
  if (!culmination || isSunUp(culmination) === isUpAtStart) return { sunrise: null, sunset: null };

  const first = solveSignChange(elements, { start, end: culmination }, computeHorizonClearance);
  const second = solveSignChange(elements, { start: culmination, end }, computeHorizonClearance);
  return isUpAtStart ? { sunrise: second, sunset: first } : { sunrise: first, sunset: second };
}
