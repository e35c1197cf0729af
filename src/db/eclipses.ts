import memoize from 'memoize';

import type { GeoPoint } from '@/utils/geodesy';

export type EclipseType = 'total' | 'annular' | 'hybrid' | 'partial';

/** The coefficients of t⁰ to t³, where t is in hours from `BesselianElements.t0Ms`. */
export type Cubic = [number, number, number, number];

/** The coefficients of t⁰ to t². */
export type Quadratic = [number, number, number];

/**
 * The Moon's shadow on the fundamental plane, which passes through the Earth's centre at right
 * angles to the shadow axis. Lengths are in equatorial Earth radii.
 */
export interface BesselianElements {
  /** The reference hour in Terrestrial Time, written as epoch milliseconds. */
  t0Ms: number;
  /** Terrestrial Time minus Universal Time. */
  deltaTS: number;
  /** Position of the shadow axis, positive east. */
  x: Cubic;
  /** Position of the shadow axis, positive north. */
  y: Cubic;
  /** Declination of the shadow axis, in degrees. */
  d: Quadratic;
  /** Hour angle of the shadow axis at the ephemeris meridian, in degrees. */
  mu: Quadratic;
  /** Radius of the penumbra. */
  l1: Quadratic;
  /** Radius of the umbra: negative for a total eclipse and positive for an annular one. */
  l2: Quadratic;
  /** Tangent of the half-angle of the penumbral cone. */
  tanF1: number;
  /** Tangent of the half-angle of the umbral cone. */
  tanF2: number;
}

/** Where and when the shadow axis passes closest to the Earth's centre. */
export interface GreatestEclipse extends GeoPoint {
  timeMs: number;
  /** Duration of the central phase; null for a partial eclipse. */
  durationS: number | null;
  /** Covered fraction of the Sun's diameter, which is not the ratio of the two diameters. */
  magnitude: number;
}

export interface Eclipse {
  /** The ISO date of greatest eclipse, such as `2027-08-02`. */
  id: string;
  type: EclipseType;
  besselianElements: BesselianElements;
  /** When the penumbra first touches the Earth. */
  firstContactMs: number;
  /** When the penumbra last touches the Earth. */
  lastContactMs: number;
  greatest: GreatestEclipse;
}

/** Returns the catalogue in date order. */
export const getEclipses = memoize((): Eclipse[] => require('../../data/generated/eclipses.json'));

export function getEclipse(eclipseId: string): Eclipse {
  const eclipse = getEclipses().find(({ id }) => id === eclipseId);
  if (!eclipse) throw new Error(`Unknown eclipseId "${eclipseId}"`);
  return eclipse;
}
