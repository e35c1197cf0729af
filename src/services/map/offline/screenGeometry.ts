import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import lineclip, { type BoundingBox, type Point } from 'lineclip';
import memoize from 'memoize';

import { getWorldWidth, projectPoint } from '@/services/map/mercator';
import { traceOutline } from '@/services/map/traceOutline';

import { getWorldWindows, isContained, isOverlapping, type Viewport } from './viewport';
import { getZoom, type ScreenPoint } from './worldCamera';

/** A line or a ring in the coordinates of a drawing. */
export type ScreenLine = Point[];

/** The centre of a text, and its clockwise rotation about that centre. */
export interface LabelPosition extends ScreenPoint {
  angleRad: number;
}

interface WorldLine {
  points: Point[];
  bounds: BoundingBox;
}

type Geometry = MultiLineString | MultiPolygon;

/** A vertex is dropped when it is nearer than this to the previous one, in points along x and y. */
const MIN_VERTEX_SPACING = 4;
const MAX_DECIMATED_ZOOM = 5;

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

function decimateLine({ points, bounds }: WorldLine, zoom: number): WorldLine {
  const minSpacing = MIN_VERTEX_SPACING / getWorldWidth(zoom);
  const retainedPoints = [points[0]];
  let previous = points[0];
  for (let index = 1; index < points.length; index++) {
    const point = points[index];
    const spacing = Math.abs(point[0] - previous[0]) + Math.abs(point[1] - previous[1]);
    if (spacing >= minSpacing || index === points.length - 1 || isOnAntimeridian(point)) {
      retainedPoints.push(point);
      previous = point;
    }
  }
  return { points: retainedPoints, bounds };
}

/** Projects a geometry once, and returns a function that decimates it once per integer zoom. */
const getLineDecimator = memoize(
  ({ type, coordinates }: Geometry) => {
    const lines = (type === 'MultiPolygon' ? coordinates.flat() : coordinates).map(projectLine);
    return memoize((zoom: number) =>
      zoom > MAX_DECIMATED_ZOOM ? lines : lines.map((line) => decimateLine(line, zoom)),
    );
  },
  { cache: new WeakMap() },
);

const getOutline = memoize(traceOutline, { cache: new WeakMap() });

function getWorldLines(geometry: Geometry, { camera }: Viewport): WorldLine[] {
  return getLineDecimator(geometry)(Math.round(getZoom(camera)));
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

/** The outline of a polygon geometry in view, without the edges where it was cut in two. */
export function clipOutline(geometry: MultiPolygon, viewport: Viewport): ScreenLine[] {
  return clipLines(getOutline(geometry), viewport);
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
