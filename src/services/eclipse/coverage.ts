import { clamp } from '@/utils/math';

import { computeSeparation, type LocalShadow } from './localShadow';

/** How the Moon's disc covers the Sun's. */
export interface Coverage {
  /** The Moon's radius in solar radii. */
  moonRadius: number;
  /** Covered fraction of the Sun's diameter; above 1 during totality. */
  magnitude: number;
  /** Covered fraction of the Sun's area, from 0 to 1. */
  obscuration: number;
}

/** The Sun's apparent radius on the scale of `u` and `v`: (L1 + L2) / 2. */
export function computeSunRadius(shadow: LocalShadow): number {
  return (shadow.penumbraRadius + shadow.umbraRadius) / 2;
}

/** The area of a circular segment of a disc of `radius`, from the cosine of its half-angle. */
function computeSegmentArea(radius: number, cosHalfAngle: number): number {
  const halfAngle = Math.acos(clamp(cosHalfAngle, -1, 1));
  return radius * radius * (halfAngle - Math.sin(2 * halfAngle) / 2);
}

/** The overlap of two discs is two circular segments. Both arguments are in solar radii. */
export function computeObscuration(moonRadius: number, separation: number): number {
  if (separation >= 1 + moonRadius) return 0;
  if (separation <= Math.abs(1 - moonRadius)) return Math.min(1, moonRadius * moonRadius);
  const chordFromSun = (separation * separation + 1 - moonRadius * moonRadius) / (2 * separation);
  const overlapArea =
    computeSegmentArea(1, chordFromSun) +
    computeSegmentArea(moonRadius, (separation - chordFromSun) / moonRadius);
  return Math.min(1, overlapArea / Math.PI);
}

/** The magnitude is (L1 - m) / (L1 + L2) and the Moon's radius is (L1 - L2) / (L1 + L2). */
export function computeCoverage(shadow: LocalShadow): Coverage {
  const sunRadius = computeSunRadius(shadow);
  const moonRadius = (shadow.penumbraRadius - shadow.umbraRadius) / (2 * sunRadius);
  const separation = computeSeparation(shadow) / sunRadius;
  return {
    moonRadius,
    magnitude: Math.max(0, (1 + moonRadius - separation) / 2),
    obscuration: computeObscuration(moonRadius, separation),
  };
}
