import type { BoundingBox, Point } from 'lineclip';

import { clipLine, computeBounds, type LabelPosition, type ScreenLine } from './screenGeometry';
import { isOverlapping } from './viewport';

/** A short section of a line that labels avoid. */
export interface LineObstacle {
  points: Point[];
  bounds: BoundingBox;
}

const SEGMENTS_PER_OBSTACLE = 16;
const TEXT_CLEARANCE = 1;

export function createLineObstacles(lines: ScreenLine[]): LineObstacle[] {
  const obstacles: LineObstacle[] = [];
  for (const line of lines) {
    for (let index = 0; index < line.length - 1; index += SEGMENTS_PER_OBSTACLE) {
      const points = line.slice(index, index + SEGMENTS_PER_OBSTACLE + 1);
      obstacles.push({ points, bounds: computeBounds(points) });
    }
  }
  return obstacles;
}

/** Whether any obstacle passes through a text, tested in the text's own rotated coordinates. */
export function isCrossingLine(
  { x, y, angleRad }: LabelPosition,
  width: number,
  height: number,
  obstacles: LineObstacle[],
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
      isOverlapping(bounds, screenBox) && clipLine(points.map(convertToText), textBox).length > 0,
  );
}
