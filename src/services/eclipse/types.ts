import type { GeoPoint } from '@/utils/geodesy';

export interface Observer extends GeoPoint {
  /** Height above sea level. */
  elevationM: number;
}

/** First to fourth contact and the maximum, in time order. */
export const CONTACT_NAMES = ['c1', 'c2', 'max', 'c3', 'c4'] as const;

export type ContactName = (typeof CONTACT_NAMES)[number];

export type LocalEclipseType = 'total' | 'annular' | 'partial' | 'none';

/** North is the left of the shadow's motion. */
export type LimitSide = 'north' | 'south';

/** The Sun and the Moon as an observer sees them at one instant, with the zenith up. */
export interface SkyState {
  /** Geometric altitude of the Sun's centre. */
  altitudeDeg: number;
  /** Altitude of the Sun's centre with refraction; negative once the centre has set. */
  apparentAltitudeDeg: number;
  azimuthDeg: number;
  /** The position angle of the zenith at the Sun, from celestial north through east. */
  parallacticAngleRad: number;
  /** The Moon's radius in solar radii. */
  moonRadius: number;
  /** The Moon's centre from the Sun's, in solar radii, positive to the observer's right. */
  moonOffsetRight: number;
  /** The Moon's centre from the Sun's, in solar radii, positive towards the zenith. */
  moonOffsetUp: number;
  /** Covered fraction of the Sun's diameter; 0 outside the eclipse. */
  magnitude: number;
  /** Covered fraction of the Sun's area, from 0 to 1. */
  obscuration: number;
}
