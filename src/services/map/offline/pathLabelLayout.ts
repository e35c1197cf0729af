import { getEclipsePath, getPathFeatures } from '../../../db/eclipsePaths';
import { MS_PER_MINUTE } from '../../../utils/time';
import { LIMIT_ZONE_KM } from '../../eclipse/pathDistance';
import type { Formatter } from '../../i18n/formatter';
import { getMetresPerPoint } from '../camera';
import { formatPathLabel } from '../pathLabels';
import { getTimeMarkIntervalMinutes, MIN_ZOOM_BY_LAYER } from '../zoomThresholds';
import {
  DOT_RADIUS,
  getSquareAround,
  type LabelKind,
  type LabelLayout,
  listPositionsAround,
  measureLabel,
} from './labelLayout';
import { generateLinePositions } from './linePositions';
import type { MapFrame } from './mapFrame';
import type { ScreenLine } from './screenGeometry';
import { getScreenPoint } from './viewport';
import { getZoom, unprojectCamera } from './worldCamera';

/** From a line to the centre of a label beside it. */
const LINE_OFFSET = 11;
/** The least width of half the limit strip that holds its label. */
const MIN_LABELLED_STRIP_WIDTH = 22;

function addLineLabel(
  layout: LabelLayout,
  { viewport }: MapFrame,
  label: { kind: LabelKind; text: string | null },
  lines: ScreenLine[],
  offsets: number[],
): void {
  const { kind, text } = label;
  if (text === null || lines.length === 0) return;
  const { width } = measureLabel(kind, text);
  layout.addLabel(kind, text, generateLinePositions(lines, viewport, layout.area, width, offsets));
}

/** Labels each limit outside the band, the centre line, and the limit strip inside the band. */
export function addPathLineLabels(layout: LabelLayout, frame: MapFrame, format: Formatter): void {
  const camera = unprojectCamera(frame.viewport.camera);
  const stripWidth = (LIMIT_ZONE_KM * 1000) / getMetresPerPoint(camera);
  const hasStripLabel =
    camera.zoom >= MIN_ZOOM_BY_LAYER.limitStrip && stripWidth >= MIN_LABELLED_STRIP_WIDTH;
  // Further out, the band is one stroke and the names of its lines would crowd it.
  if (camera.zoom < MIN_ZOOM_BY_LAYER.lineLabel) return;

  for (const { shape, properties, lines } of frame.path.features) {
    if (shape !== 'limit' && shape !== 'centreLine') continue;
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

/** Labels each contour once on every separate part of it that is in view. */
export function addContourLabels(layout: LabelLayout, frame: MapFrame, format: Formatter): void {
  // The highest levels come first, since they say the most.
  for (const { shape, properties, lines } of [...frame.path.features].reverse()) {
    if (lines.length === 0 || (shape !== 'durationContour' && shape !== 'obscurationContour'))
      continue;
    const label = { kind: shape, text: formatPathLabel(format, properties, 0) };
    for (const line of lines) addLineLabel(layout, frame, label, [line], [0]);
  }
}

export function addTimeMarks(
  layout: LabelLayout,
  { eclipseId, viewport }: MapFrame,
  format: Formatter,
  utcOffsetMinutes: number,
): void {
  const intervalMinutes = getTimeMarkIntervalMinutes(getZoom(viewport.camera));
  for (const { properties, geometry } of getPathFeatures(getEclipsePath(eclipseId), 'timeMark')) {
    if ((properties.timeMs / MS_PER_MINUTE + utcOffsetMinutes) % intervalMinutes !== 0) continue;
    const [longitude, latitude] = geometry.coordinates;
    const dot = getScreenPoint(viewport, { latitude, longitude });
    if (!layout.isFree(getSquareAround(dot, DOT_RADIUS))) continue;
    const text = formatPathLabel(format, properties, utcOffsetMinutes) ?? '';
    const positions = listPositionsAround('timeMark', text, dot, DOT_RADIUS + 1, [
      'below',
      'above',
      'right',
      'left',
    ]);
    layout.addLabel('timeMark', text, positions, dot);
  }
}
