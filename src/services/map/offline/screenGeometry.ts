import type { MultiLineString, MultiPolygon } from 'geojson';
import lineclip, { type BoundingBox, type Point } from 'lineclip';
import memoize from 'memoize';

import { getWorldWidth, projectPoint } from '@/services/map/mercator';
import { traceOutline } from '@/services/map/traceOutline';

import { getWorldWindows, isOverlapping, type Viewport } from './viewport';
import { getZoom, type ScreenPoint } from './worldCamera';

/** A line or a ring in the coordinates of a drawing. */
export type ScreenLine = Point[];

/** The centre of a text, and its clockwise rotation about that centre. */
export interface LabelPosition extends ScreenPoint {
  angleRad: number;
}

/** Consecutive vertices of a line. Each section starts at the last vertex of the one before it. */
export interface LineSection {
  points: Point[];
  bounds: BoundingBox;
}

/** A line or a ring in world coordinates. */
type WorldLine = LineSection[];

type Geometry = MultiLineString | MultiPolygon;

/** A vertex is dropped when it is nearer than this to the previous one, in points along x and y. */
const MIN_VERTEX_SPACING = 4;
const MAX_DECIMATED_ZOOM = 5;
const SEGMENTS_PER_SECTION = 16;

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

export function splitIntoSections(points: Point[]): LineSection[] {
  const sections: LineSection[] = [];
  for (let index = 0; index < points.length - 1; index += SEGMENTS_PER_SECTION) {
    const sectionPoints = points.slice(index, index + SEGMENTS_PER_SECTION + 1);
    sections.push({ points: sectionPoints, bounds: computeBounds(sectionPoints) });
  }
  return sections;
}

function projectGeometry({ type, coordinates }: Geometry): Point[][] {
  return (type === 'MultiPolygon' ? coordinates.flat() : coordinates).map((positions) =>
    positions.map((position): Point => {
      const { x, y } = projectPoint({ latitude: position[1], longitude: position[0] });
      return [x, y];
    }),
  );
}

function isOnAntimeridian(point: Point): boolean {
  return point[0] === 0 || point[0] === 1;
}

function decimateLine(points: Point[], zoom: number): Point[] {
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
  return retainedPoints;
}

/** Projects a geometry once, and returns a function that decimates it once per integer zoom. */
const getLineDecimator = memoize(
  (geometry: Geometry) => {
    const lines = projectGeometry(geometry);
    return memoize((zoom: number) =>
      lines.map((line) =>
        splitIntoSections(zoom > MAX_DECIMATED_ZOOM ? line : decimateLine(line, zoom)),
      ),
    );
  },
  { cache: new WeakMap() },
);

const getOutline = memoize(traceOutline, { cache: new WeakMap() });

/** Projects `geometry` ahead of its first clipping. */
export function prepareGeometry(geometry: Geometry): void {
  getLineDecimator(geometry);
}

function getWorldLines(geometry: Geometry, { camera }: Viewport): WorldLine[] {
  return getLineDecimator(geometry)(Math.min(Math.round(getZoom(camera)), MAX_DECIMATED_ZOOM + 1));
}

/**
 * Replaces each section that is outside `box` with its chord, which changes neither the stroke nor
 * the fill inside `box`.
 */
function pruneLine(line: WorldLine, box: BoundingBox): Point[] {
  const prunedPoints = [line[0].points[0]];
  for (const { points, bounds } of line) {
    if (isOverlapping(bounds, box)) prunedPoints.push(...points.slice(1));
    else prunedPoints.push(points[points.length - 1]);
  }
  return prunedPoints;
}

function clipStroke(line: WorldLine, box: BoundingBox): Point[][] {
  const sections = line.filter(({ bounds }) => isOverlapping(bounds, box));
  if (sections.length === 0) return [];
  const span = line.slice(
    line.indexOf(sections[0]),
    line.indexOf(sections[sections.length - 1]) + 1,
  );
  return lineclip.polyline(pruneLine(span, box), box);
}

function clipFill(line: WorldLine, box: BoundingBox): Point[][] {
  return [lineclip.polygon(pruneLine(line, box), box)];
}

function clipToViewport(
  lines: WorldLine[],
  viewport: Viewport,
  clipLine: (line: WorldLine, box: BoundingBox) => Point[][],
): ScreenLine[] {
  const scale = 1 / viewport.camera.resolution;
  const screenLines: ScreenLine[] = [];
  for (const { bounds, originX, originY } of getWorldWindows(viewport)) {
    for (const line of lines) {
      for (const points of clipLine(line, bounds)) {
        if (points.length < 2) continue;
        screenLines.push(
          points.map((point) => [(point[0] - originX) * scale, (point[1] - originY) * scale]),
        );
      }
    }
  }
  return screenLines;
}

/** The parts of a line geometry that are in view. */
export function clipLines(geometry: MultiLineString, viewport: Viewport): ScreenLine[] {
  return clipToViewport(getWorldLines(geometry, viewport), viewport, clipStroke);
}

/** The rings of a polygon geometry, clipped to the view, for filling. */
export function clipRings(geometry: MultiPolygon, viewport: Viewport): ScreenLine[] {
  return clipToViewport(getWorldLines(geometry, viewport), viewport, clipFill);
}

/** The outline of a polygon geometry in view, without the edges where it was cut in two. */
export function clipOutline(geometry: MultiPolygon, viewport: Viewport): ScreenLine[] {
  return clipLines(getOutline(geometry), viewport);
}

/** `clipLines` or `clipRings` without their caches, for a geometry that is drawn only once. */
export function clipTransientGeometry(geometry: Geometry, viewport: Viewport): ScreenLine[] {
  const lines = projectGeometry(geometry).map(splitIntoSections);
  return clipToViewport(lines, viewport, geometry.type === 'MultiPolygon' ? clipFill : clipStroke);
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
