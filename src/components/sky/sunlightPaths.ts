import { isBead, type SunlightArc } from '@/services/eclipse/bailysBeads';

import { buildCirclePath, type MoonDisc } from './crescentPath';

/** A real bead is a hundredth of a pixel high, so it is drawn as large as its glare, in Moon radii. */
const MIN_BEAD_RADIUS = 0.014;
const BEAD_RADIUS_PER_ROOT_KM = 0.03;

/** The point of the Moon's limb at `angleRad`, clockwise from the top. */
export function getLimbPoint({ x, y, radius }: MoonDisc, angleRad: number): [number, number] {
  return [x + radius * Math.sin(angleRad), y - radius * Math.cos(angleRad)];
}

/** The SVG path, to be stroked, of the sunlit parts of the limb. */
export function buildSunlightArcPath(moon: MoonDisc, arcs: SunlightArc[]): string {
  const command = `A${moon.radius} ${moon.radius} 0 0 1 `;
  // Two halves, because one SVG arc cannot describe a whole circle.
  return arcs
    .map(({ startRad, endRad }) => {
      const anglesRad = [startRad, (startRad + endRad) / 2, endRad];
      return `M${anglesRad.map((angleRad) => getLimbPoint(moon, angleRad)).join(command)}`;
    })
    .join('');
}

/** The SVG path, to be filled, of one disc at the peak of each arc that is a bead. */
export function buildBeadPath(moon: MoonDisc, arcs: SunlightArc[]): string {
  return arcs
    .filter(isBead)
    .map(({ peakRad, peakHeightKm }) => {
      const radius = MIN_BEAD_RADIUS + BEAD_RADIUS_PER_ROOT_KM * Math.sqrt(peakHeightKm);
      return buildCirclePath(...getLimbPoint(moon, peakRad), radius * moon.radius);
    })
    .join('');
}
