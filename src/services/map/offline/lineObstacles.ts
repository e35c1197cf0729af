import lineclip, { type BoundingBox, type Point } from 'lineclip';

import {
  type LabelPosition,
  type LineSection,
  type ScreenLine,
  splitIntoSections,
} from './screenGeometry';
import { isOverlapping } from './viewport';

const TEXT_CLEARANCE = 1;

export function createLineObstacles(lines: ScreenLine[]): LineSection[] {
  return lines.flatMap(splitIntoSections);
}

/** Whether any obstacle passes through a text, tested in the text's own rotated coordinates. */
export function isCrossingLine(
  { x, y, angleRad }: LabelPosition,
  width: number,
  height: number,
  obstacles: LineSection[],
): boolean {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  const halfWidth = width / 2;
  const halfHeight = height / 2 + TEXT_CLEARANCE;
  const extentX = Math.abs(cos) * halfWidth + Math.abs(sin) * halfHeight;
  const extentY = Math.abs(sin) * halfWidth + Math.abs(cos) * halfHeight;
  const screenBox: BoundingBox = [x - extentX, y - extentY, x + extentX, y + extentY];
  const textBox: BoundingBox = [-halfWidth, -halfHeight, halfWidth, halfHeight];
  const convertToText = (point: Point): Point => [
    (point[0] - x) * cos + (point[1] - y) * sin,
    (point[1] - y) * cos - (point[0] - x) * sin,
  ];
  return obstacles.some(
    ({ points, bounds }) =>
      isOverlapping(bounds, screenBox) &&
      lineclip.polyline(points.map(convertToText), textBox).length > 0,
  );
}
