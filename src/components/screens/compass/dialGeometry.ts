import { RADIANS_PER_DEGREE } from '@/utils/geodesy';

/** The dial's drawings share this square, centred on the origin, whatever their size on screen. */
export const DIAL_UNITS = 340;
export const DIAL_VIEW_BOX = `${-DIAL_UNITS / 2} ${-DIAL_UNITS / 2} ${DIAL_UNITS} ${DIAL_UNITS}`;
export const RIM_RADIUS = 150;

/** `bearingDeg` is clockwise from the top. */
export function computeDialPoint(bearingDeg: number, radius: number): { x: number; y: number } {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(bearing), y: -radius * Math.cos(bearing) };
}

function formatDialPoint(bearingDeg: number, radius: number): string {
  const { x, y } = computeDialPoint(bearingDeg, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** One radial line every `stepDeg`, just inside the rim. */
export function buildTickPath(stepDeg: number, length: number): string {
  const outerRadius = RIM_RADIUS - 8;
  return Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg)
    .map(
      (bearingDeg) =>
        `M${formatDialPoint(bearingDeg, outerRadius)}L${formatDialPoint(bearingDeg, outerRadius - length)}`,
    )
    .join('');
}

/** A clockwise arc on the rim. */
export function buildRimArcPath(startDeg: number, sweepDeg: number): string {
  const start = formatDialPoint(startDeg, RIM_RADIUS);
  const end = formatDialPoint(startDeg + sweepDeg, RIM_RADIUS);
  return `M${start}A${RIM_RADIUS} ${RIM_RADIUS} 0 ${sweepDeg > 180 ? 1 : 0} 1 ${end}`;
}
