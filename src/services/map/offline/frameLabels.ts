import type { BoundingBox } from 'lineclip';

import type { Formatter } from '@/services/i18n/formatter';
import type { MapInsets } from '@/services/map/camera';
import type { MapMarker } from '@/services/map/mapView';

import { LabelLayout, listPositionsAround, type MapLabel } from './labelLayout';
import type { MapFrame } from './mapFrame';
import { addContourLabels, addLineLabel, addPathLineLabels, addTimeMarks } from './pathLabelLayout';
import type { ScreenLine } from './screenGeometry';
import { addTownLabels, findTowns, type MarkerDisc } from './townLabelLayout';
import { getScreenPoint } from './viewport';

export interface LabelOptions {
  format: Formatter;
  markers: MapMarker[];
  insets: MapInsets;
  /** Areas that something else covers, in the drawing's coordinates. */
  coveredBoxes: BoundingBox[];
  /** The first of `texts` that fits is its label. */
  sunLine?: { texts: string[]; lines: ScreenLine[] };
  /** The offset of the time marks; null draws none. */
  timeMarkUtcOffsetMinutes: number | null;
  /** Towns load the gazetteer. */
  hasTowns: boolean;
}

/** The space that labels leave around a marker's point. */
const MARKER_CLEARANCE = 7;
/** The pin stands above its point. */
const PIN_BOX = { halfWidth: 13, height: 33 };
const SUN_LABEL_OFFSETS = [11, -11];

const EDGE_MARGIN = 4;
/** One town per this many square points comes before the names of lines, which can move aside. */
const AREA_PER_PRIORITY_TOWN = 32_000;

/** Lays out every label of a frame so that none overlaps another, a marker or a covered area. */
export function layOutFrameLabels(frame: MapFrame, options: LabelOptions): MapLabel[] {
  const { size } = frame.viewport;
  const { format, sunLine, timeMarkUtcOffsetMinutes } = options;
  const { top = 0, bottom = 0, left = 0, right = 0 } = options.insets;
  const layout = new LabelLayout([
    left + EDGE_MARGIN,
    top + EDGE_MARGIN,
    size.width - right - EDGE_MARGIN,
    size.height - bottom - EDGE_MARGIN,
  ]);
  for (const box of options.coveredBoxes) layout.reserveBox(box);
  for (const { shape, lines } of frame.path.features) {
    if (shape === 'limit' || shape === 'centreLine') layout.avoidLines(lines);
  }
  if (sunLine) layout.avoidLines(sunLine.lines);

  const discs = options.markers.map(({ kind, point, label }): MarkerDisc => {
    const { x, y } = getScreenPoint(frame.viewport, point);
    const radius = kind === 'pin' ? PIN_BOX.halfWidth : MARKER_CLEARANCE;
    const height = kind === 'pin' ? PIN_BOX.height : MARKER_CLEARANCE;
    layout.reserveBox([x - radius, y - height, x + radius, y + MARKER_CLEARANCE]);
    return { x, y, radius, label };
  });
  // The last marker is drawn on top, so its label has priority.
  for (const disc of [...discs].reverse()) {
    if (!disc.label) continue;
    const positions = listPositionsAround('marker', disc.label, disc, disc.radius);
    layout.addLabel('marker', disc.label, positions);
  }

  sunLine?.texts.some((text) =>
    addLineLabel(layout, frame, { kind: 'sunLine', text }, sunLine.lines, SUN_LABEL_OFFSETS),
  );

  const towns = options.hasTowns ? findTowns(frame.viewport, layout.area, format.language) : [];
  const cities = towns.filter(({ kind }) => kind === 'city');
  const priorityTownCount = Math.floor((size.width * size.height) / AREA_PER_PRIORITY_TOWN);
  addTownLabels(layout, towns.slice(0, priorityTownCount), discs, cities);
  if (timeMarkUtcOffsetMinutes !== null) {
    addTimeMarks(layout, frame, format, timeMarkUtcOffsetMinutes);
  }
  addPathLineLabels(layout, frame, format);
  addContourLabels(layout, frame, format, [...discs, ...towns]);
  addTownLabels(layout, towns.slice(priorityTownCount), discs, cities);
  return layout.labels;
}
