import type { BoundingBox, Point } from 'lineclip';

import type { LabelPosition, ScreenLine } from './screenGeometry';
import type { Viewport } from './viewport';
import { convertScreenToWorld } from './worldCamera';

/** A crossing of a line with a grid that is fixed to the ground. */
interface Anchor {
  line: ScreenLine;
  /** The index of the vertex before `point`. */
  index: number;
  point: Point;
  rank: number;
}

const MIN_GRID_SPACING = 20;
const MAX_GRID_RANK = 4;
const MAX_ANCHOR_COUNT = 16;
/** The maximum distance between a line and the chord under its label, in points. */
const MAX_LINE_DEVIATION = 2.5;

/** The number of times that 2 divides `gridIndex`, up to `MAX_GRID_RANK`. */
function getGridRank(gridIndex: number): number {
  let rank = 0;
  while (rank < MAX_GRID_RANK && gridIndex % 2 ** (rank + 1) === 0) rank++;
  return rank;
}

/** Ranking by the ground, not the screen, keeps a label where it is while the map is dragged. */
function findAnchors(lines: ScreenLine[], { camera, size }: Viewport, area: BoundingBox): Anchor[] {
  const spacing =
    2 ** Math.ceil(Math.log2(MIN_GRID_SPACING * camera.resolution)) / camera.resolution;
  const corner = convertScreenToWorld(camera, size, { x: 0, y: 0 });
  const origin = [corner.x / camera.resolution, corner.y / camera.resolution];
  const anchors: Anchor[] = [];
  for (const line of lines) {
    for (let index = 0; index < line.length - 1; index++) {
      const start = line[index];
      const end = line[index + 1];
      const axis = Math.abs(end[0] - start[0]) >= Math.abs(end[1] - start[1]) ? 0 : 1;
      const first = (origin[axis] + start[axis]) / spacing;
      const last = (origin[axis] + end[axis]) / spacing;
      for (let grid = Math.ceil(Math.min(first, last)); grid < Math.max(first, last); grid++) {
        const fraction = (grid - first) / (last - first);
        const x = start[0] + (end[0] - start[0]) * fraction;
        const y = start[1] + (end[1] - start[1]) * fraction;
        if (x < area[0] || y < area[1] || x > area[2] || y > area[3]) continue;
        anchors.push({ line, index, point: [x, y], rank: getGridRank(grid) });
      }
    }
  }
  return anchors.sort((first, second) => second.rank - first.rank).slice(0, MAX_ANCHOR_COUNT);
}

/** The point `distance` along the line from `anchor`, or null where the line ends before it. */
function findPointAlongLine(anchor: Anchor, direction: 1 | -1, distance: number): Point | null {
  let [x, y] = anchor.point;
  let remaining = distance;
  let index = direction === 1 ? anchor.index + 1 : anchor.index;
  for (; index >= 0 && index < anchor.line.length; index += direction) {
    const [nextX, nextY] = anchor.line[index];
    const length = Math.hypot(nextX - x, nextY - y);
    if (length >= remaining) {
      return [x + ((nextX - x) * remaining) / length, y + ((nextY - y) * remaining) / length];
    }
    remaining -= length;
    x = nextX;
    y = nextY;
  }
  return null;
}

/**
 * Yields upright positions for a text of `width` points along straight parts of `lines`, best
 * first. Each of `offsets` is a distance to the left of the line's direction.
 */
export function* generateLinePositions(
  lines: ScreenLine[],
  viewport: Viewport,
  area: BoundingBox,
  width: number,
  offsets: number[],
): Generator<LabelPosition> {
  const anchors = findAnchors(lines, viewport, area);
  for (const offset of offsets) {
    for (const anchor of anchors) {
      const start = findPointAlongLine(anchor, -1, width / 2);
      const end = findPointAlongLine(anchor, 1, width / 2);
      if (!start || !end) continue;
      const [x, y] = anchor.point;
      if (Math.hypot((start[0] + end[0]) / 2 - x, (start[1] + end[1]) / 2 - y) > MAX_LINE_DEVIATION)
        continue;
      const headingRad = Math.atan2(end[1] - start[1], end[0] - start[0]);
      yield {
        x: x + offset * Math.sin(headingRad),
        y: y - offset * Math.cos(headingRad),
        angleRad: Math.atan(Math.tan(headingRad)),
      };
    }
  }
}
