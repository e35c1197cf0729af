import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import lineclip, { type BoundingBox, type Point } from 'lineclip';

import { getWorldWidth, projectPoint } from '@/services/map/mercator';

import { getWorldWindows, isContained, isOverlapping, type Viewport } from './viewport';
import { getZoom } from './worldCamera';

/** A line or a ring in the coordinates of a drawing. */
export type ScreenLine = Point[];

interface WorldLine {
  points: Point[];
  bounds: BoundingBox;
}

type Geometry = MultiLineString | MultiPolygon;

/** A vertex is dropped when it is nearer than this to the previous one, in points along x and y. */
const MIN_VERTEX_SPACING = 4;
const MAX_THINNED_ZOOM = 5;

const linesByGeometry = new WeakMap<
  Geometry,
  { lines: WorldLine[]; thinnedLinesByZoom: Record<number, WorldLine[]> }
>();

export function computeBounds(points: Point[]): BoundingBox {
  const bounds: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    if (point[0] < bounds[0]) bounds[0] = point[0];
    if (point[1] < bounds[1]) bounds[1] = point[1];
    if (point[0] > bounds[2]) bounds[2] = point[0];
    if (point[1] > bounds[3]) bounds[3] = point[1];
  }
  return bounds;
}

function projectLine(positions: Position[]): WorldLine {
  const points = positions.map((position): Point => {
    const { x, y } = projectPoint({ latitude: position[1], longitude: position[0] });
    return [x, y];
  });
  return { points, bounds: computeBounds(points) };
}

function isOnAntimeridian(point: Point): boolean {
  return point[0] === 0 || point[0] === 1;
}

function thinLine({ points, bounds }: WorldLine, zoom: number): WorldLine {
  const minSpacing = MIN_VERTEX_SPACING / getWorldWidth(zoom);
  const keptPoints = [points[0]];
  let previous = points[0];
  for (let index = 1; index < points.length; index++) {
    const point = points[index];
    const spacing = Math.abs(point[0] - previous[0]) + Math.abs(point[1] - previous[1]);
    if (spacing >= minSpacing || index === points.length - 1 || isOnAntimeridian(point)) {
      keptPoints.push(point);
      previous = point;
    }
  }
  return { points: keptPoints, bounds };
}

/** Projects a geometry once, and thins it once for each whole zoom at which it is drawn. */
function getWorldLines(geometry: Geometry, { camera }: Viewport): WorldLine[] {
  let cached = linesByGeometry.get(geometry);
  if (!cached) {
    const { type, coordinates } = geometry;
    const lines = (type === 'MultiPolygon' ? coordinates.flat() : coordinates).map(projectLine);
    cached = { lines, thinnedLinesByZoom: {} };
    linesByGeometry.set(geometry, cached);
  }
  const zoom = Math.round(getZoom(camera));
  if (zoom > MAX_THINNED_ZOOM) return cached.lines;
  return (cached.thinnedLinesByZoom[zoom] ??= cached.lines.map((line) => thinLine(line, zoom)));
}

/** The parts of a line inside `box`. A cheap pass first drops the segments that are far from it. */
export function clipLine(points: Point[], box: BoundingBox): Point[][] {
  const [left, top, right, bottom] = box;
  const nearRuns: Point[][] = [];
  let run: Point[] | null = null;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    const isFar =
      (start[0] < left && end[0] < left) ||
      (start[0] > right && end[0] > right) ||
      (start[1] < top && end[1] < top) ||
      (start[1] > bottom && end[1] > bottom);
    if (isFar) {
      run = null;
    } else if (run) {
      run.push(end);
    } else {
      run = [start, end];
      nearRuns.push(run);
    }
  }
  return nearRuns.flatMap((nearRun) => lineclip.polyline(nearRun, box));
}

function clipToViewport(
  lines: WorldLine[],
  viewport: Viewport,
  clipPoints: (points: Point[], bounds: BoundingBox) => Point[][],
): ScreenLine[] {
  const scale = 1 / viewport.camera.resolution;
  return getWorldWindows(viewport).flatMap(({ bounds, originX, originY }) =>
    lines
      .filter((line) => isOverlapping(line.bounds, bounds))
      .flatMap((line) =>
        isContained(line.bounds, bounds) ? [line.points] : clipPoints(line.points, bounds),
      )
      .filter((points) => points.length > 1)
      .map((points) =>
        points.map((point): Point => [(point[0] - originX) * scale, (point[1] - originY) * scale]),
      ),
  );
}

/** The parts of a line geometry that are in view. */
export function clipLines(geometry: MultiLineString, viewport: Viewport): ScreenLine[] {
  return clipToViewport(getWorldLines(geometry, viewport), viewport, clipLine);
}

/** The rings of a polygon geometry, clipped to the view, for filling. */
export function clipRings(geometry: MultiPolygon, viewport: Viewport): ScreenLine[] {
  return clipToViewport(getWorldLines(geometry, viewport), viewport, (points, bounds) => [
    lineclip.polygon(points, bounds),
  ]);
}

function splitAtAntimeridian({ points, bounds }: WorldLine): WorldLine[] {
  if (bounds[0] > 0 && bounds[2] < 1) return [{ points, bounds }];
  const parts: Point[][] = [[points[0]]];
  for (let index = 1; index < points.length; index++) {
    if (isOnAntimeridian(points[index - 1]) && isOnAntimeridian(points[index])) parts.push([]);
    parts[parts.length - 1].push(points[index]);
  }
  return parts.map((part) => ({ points: part, bounds }));
}

/** The outline of a polygon geometry in view, without the edges where it was cut in two. */
export function clipOutline(geometry: MultiPolygon, viewport: Viewport): ScreenLine[] {
  const lines = getWorldLines(geometry, viewport).flatMap(splitAtAntimeridian);
  return clipToViewport(lines, viewport, clipLine);
}

export function countVertices(lines: ScreenLine[]): number {
  return lines.reduce((sum, line) => sum + line.length, 0);
}

/** SVG path data to a tenth of a point. A fill closes each line by itself. */
export function formatPathData(lines: ScreenLine[]): string {
  let pathData = '';
  for (const line of lines) {
    for (let index = 0; index < line.length; index++) {
      const point = line[index];
      pathData += `${index === 0 ? 'M' : 'L'}${Math.round(point[0] * 10) / 10} ${Math.round(point[1] * 10) / 10}`;
    }
  }
  return pathData;
}
