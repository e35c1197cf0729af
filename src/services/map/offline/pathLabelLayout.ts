import memoize from 'memoize';

import { getEclipsePath, getPathFeatures, type PathFeatureProperties } from '@/db/eclipsePaths';
import { LIMIT_ZONE_KM } from '@/services/eclipse/pathDistance';
import type { Formatter } from '@/services/i18n/formatter';
import { getMetresPerPoint } from '@/services/map/camera';
import { projectPoint } from '@/services/map/mercator';
import { formatPathLabel } from '@/services/map/pathLabels';
import { getTimeMarkIntervalMinutes, MIN_ZOOM_BY_LAYER } from '@/services/map/zoomThresholds';
import { METRES_PER_KM } from '@/utils/geodesy';
import { memoizePair } from '@/utils/memoizePair';
import { MS_PER_MINUTE } from '@/utils/time';

import {
  DOT_RADIUS,
  filterPositions,
  getSquareAround,
  type LabelKind,
  type LabelLayout,
  measureLabel,
} from './labelLayout';
import { createLineObstacles, isCrossingLine } from './lineObstacles';
import { generateLinePositions } from './linePositions';
import type { MapFrame } from './mapFrame';
import type { LabelPosition, ScreenLine } from './screenGeometry';
import {
  convertWorldToScreen,
  getGroundZoom,
  type ScreenPoint,
  unprojectCamera,
} from './worldCamera';

/** From a line to the centre of a label beside it. */
const LINE_OFFSET = 11;
/** The least width of half the limit strip that holds its label. */
const MIN_LABELLED_STRIP_WIDTH = 22;
const MIN_TIME_MARK_SPACING = 100;
/** From the centre line to the nearest corner of a time. */
const TIME_MARK_GAP = 7;
/** Nearer to a place's point, a contour's label reads as that place's own figure. */
const PLACE_CLEARANCE = { x: 70, y: 34 };
/** The duration contours crowd towards the limits, so only the longest in view are labelled. */
const MAX_LABELLED_CONTOUR_COUNTS = { durationContour: 2, obscurationContour: Infinity };

/** Returns whether the label fits. Each of `offsets` is a distance to the left of the line's direction. */
export function addLineLabel(
  layout: LabelLayout,
  { viewport }: MapFrame,
  label: { kind: LabelKind; text: string | null },
  lines: ScreenLine[],
  offsets: number[],
): boolean {
  const { kind, text } = label;
  if (text === null) return false;
  const { width } = measureLabel(kind, text);
  return layout.addLabel(
    kind,
    text,
    generateLinePositions(lines, viewport, layout.area, width, offsets),
  );
}

/** Labels each limit outside the band, the centre line, and the limit strip inside the band. */
export function addPathLineLabels(layout: LabelLayout, frame: MapFrame, format: Formatter): void {
  const camera = unprojectCamera(frame.viewport.camera);
  const stripWidth = (LIMIT_ZONE_KM * METRES_PER_KM) / getMetresPerPoint(camera);
  const hasStripLabel =
    camera.zoom >= MIN_ZOOM_BY_LAYER.limitStrip && stripWidth >= MIN_LABELLED_STRIP_WIDTH;
  // Below this zoom the band is too narrow for line labels.
  if (getGroundZoom(frame.viewport.camera) < MIN_ZOOM_BY_LAYER.lineLabel) return;

  for (const { shape, properties, lines } of frame.path.features) {
    if (lines.length === 0 || (shape !== 'limit' && shape !== 'centreLine')) continue;
    const label = { kind: shape, text: formatPathLabel(format, properties, 0) };
    if (shape === 'centreLine') {
      if (camera.zoom >= MIN_ZOOM_BY_LAYER.durationContour) {
        addLineLabel(layout, frame, label, lines, [LINE_OFFSET, -LINE_OFFSET]);
      }
      continue;
    }
    const outward = properties.kind === 'northLimit' ? 1 : -1;
    addLineLabel(layout, frame, label, lines, [outward * LINE_OFFSET]);
    if (hasStripLabel) {
      const text = formatPathLabel(format, { kind: 'limitStrip' }, 0);
      addLineLabel(layout, frame, { kind: 'limitStrip', text }, lines, [
        (-outward * stripWidth) / 2,
      ]);
    }
  }
}

/** Memoised because translation costs more than label placement. */
const getContourText = memoizePair(
  (format: Formatter, properties: PathFeatureProperties) =>
    formatPathLabel(format, properties, 0) ?? '',
);

/**
 * Labels each contour once, highest level first. A label never intersects
 * an adjacent contour or stands beside one of `placePoints`, which would make it ambiguous.
 */
export function addContourLabels(
  layout: LabelLayout,
  frame: MapFrame,
  format: Formatter,
  placePoints: ScreenPoint[],
): void {
  const isBesidePlace = ({ x, y }: ScreenPoint): boolean =>
    placePoints.some(
      (point) =>
        Math.abs(point.x - x) < PLACE_CLEARANCE.x && Math.abs(point.y - y) < PLACE_CLEARANCE.y,
    );
  for (const kind of ['durationContour', 'obscurationContour'] as const) {
    const contours = frame.path.features
      .filter(({ shape, lines }) => shape === kind && lines.length > 0)
      .reverse();
    const obstacles = contours
      .slice(0, MAX_LABELLED_CONTOUR_COUNTS[kind] + 1)
      .map(({ lines }) => createLineObstacles(lines));
    for (const [index, { properties, lines }] of contours.entries()) {
      if (index === MAX_LABELLED_CONTOUR_COUNTS[kind]) break;
      const text = getContourText(format, properties);
      const { width, height } = measureLabel(kind, text);
      const neighbours = [index - 1, index + 1].flatMap((other) => obstacles[other] ?? []);
      const positions = filterPositions(
        generateLinePositions(lines, frame.viewport, layout.area, width, [0]),
        (position) =>
          !isBesidePlace(position) && !isCrossingLine(position, width, height, neighbours),
      );
      layout.addLabel(kind, text, positions);
    }
  }
}

/** A position for `text` on each side of the line from `dot` to `neighbourDot`, the lower first. */
function listTimeMarkPositions(
  text: string,
  dot: ScreenPoint,
  neighbourDot: ScreenPoint,
): LabelPosition[] {
  const { width, height } = measureLabel('timeMark', text);
  const lineAngleRad = Math.atan2(neighbourDot.y - dot.y, neighbourDot.x - dot.x);
  const normal = { x: -Math.sin(lineAngleRad), y: Math.cos(lineAngleRad) };
  const distance = TIME_MARK_GAP + (Math.abs(normal.x) * width + Math.abs(normal.y) * height) / 2;
  return [distance, -distance]
    .map((offset) => ({ x: dot.x + normal.x * offset, y: dot.y + normal.y * offset, angleRad: 0 }))
    .sort((first, second) => second.y - first.y);
}

const getTimeMarks = memoize((eclipseId: string) =>
  getPathFeatures(getEclipsePath(eclipseId), 'timeMark').map(({ properties, geometry }) => {
    const [longitude, latitude] = geometry.coordinates;
    return { properties, worldPoint: projectPoint({ latitude, longitude }) };
  }),
);

export function addTimeMarks(
  layout: LabelLayout,
  { eclipseId, viewport }: MapFrame,
  format: Formatter,
  utcOffsetMinutes: number,
): void {
  const intervalMinutes = getTimeMarkIntervalMinutes(getGroundZoom(viewport.camera));
  const timeMarks = getTimeMarks(eclipseId);
  const getDot = (index: number): ScreenPoint =>
    convertWorldToScreen(viewport.camera, viewport.size, timeMarks[index].worldPoint);
  let previousDot: ScreenPoint | null = null;
  for (let index = 0; index < timeMarks.length; index++) {
    const { properties } = timeMarks[index];
    if ((properties.timeMs / MS_PER_MINUTE + utcOffsetMinutes) % intervalMinutes !== 0) continue;
    const dot = getDot(index);
    const spacing = previousDot
      ? Math.hypot(dot.x - previousDot.x, dot.y - previousDot.y)
      : Infinity;
    if (spacing < MIN_TIME_MARK_SPACING) continue;
    if (!layout.isFree(getSquareAround(dot, DOT_RADIUS))) continue;
    const text = formatPathLabel(format, properties, utcOffsetMinutes) ?? '';
    const positions = listTimeMarkPositions(text, dot, getDot(index === 0 ? 1 : index - 1));
    if (layout.addLabel('timeMark', text, positions, dot)) previousDot = dot;
  }
}
