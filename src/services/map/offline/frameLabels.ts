import type { BoundingBox } from 'lineclip';

import type { Formatter } from '@/services/i18n/formatter';
import type { MapInsets } from '@/services/map/camera';
import type { MapMarker } from '@/services/map/mapView';
import type { GeoPoint } from '@/utils/geodesy';

import { getSquareAround, LabelLayout, listPositionsAround, type MapLabel } from './labelLayout';
import type { MapFrame } from './mapFrame';
import { addContourLabels, addPathLineLabels, addTimeMarks } from './pathLabelLayout';
import { addTownLabels, findTowns, type MarkerDisc } from './townLabelLayout';
import { getScreenPoint } from './viewport';

export interface LabelOptions {
  format: Formatter;
  markers: MapMarker[];
  insets: MapInsets;
  /** Areas that something else covers, in the drawing's coordinates. */
  coveredBoxes: BoundingBox[];
  /** The ends of a straight line drawn over the map, which labels avoid. */
  connector?: [GeoPoint, GeoPoint];
  /** The offset of the time marks; null draws none. */
  timeMarkUtcOffsetMinutes: number | null;
  /** Towns load the gazetteer. */
  hasTowns: boolean;
}

/** The space that labels leave around the centre of each kind of marker. */
const MARKER_CLEARANCES: Record<MapMarker['kind'], number> = {
  pin: 14,
  user: 13,
  savedPlace: 7,
  safeTown: 7,
};

const EDGE_MARGIN = 4;
/** One town per this many square points comes before the names of lines, which can move aside. */
const AREA_PER_PRIORITY_TOWN = 32_000;

/** Lays out every label of a frame so that none overlaps another, a marker or a covered area. */
export function layOutFrameLabels(frame: MapFrame, options: LabelOptions): MapLabel[] {
  const { size } = frame.viewport;
  const { format, timeMarkUtcOffsetMinutes } = options;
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
  if (options.connector) {
    const [start, end] = options.connector.map((point) => getScreenPoint(frame.viewport, point));
    layout.reserveSegment(start, end);
  }

  const discs = options.markers.map(({ kind, point, label }): MarkerDisc => ({
    ...getScreenPoint(frame.viewport, point),
    radius: MARKER_CLEARANCES[kind],
    label,
  }));
  for (const disc of discs) layout.reserveBox(getSquareAround(disc, disc.radius));
  for (const disc of discs) {
    if (!disc.label) continue;
    // A larger marker on the same location, such as the pin, sets the label's distance.
    const radius = Math.max(
      ...discs
        .filter(({ x, y }) => Math.hypot(x - disc.x, y - disc.y) < 1)
        .map((other) => other.radius),
    );
    const positions = listPositionsAround('marker', disc.label, disc, radius);
    layout.addLabel('marker', disc.label, positions);
  }

  const towns = options.hasTowns ? findTowns(frame.viewport, layout.area, format.language) : [];
  const cities = towns.filter(({ kind }) => kind === 'city');
  const priorityTownCount = Math.floor((size.width * size.height) / AREA_PER_PRIORITY_TOWN);
  addTownLabels(layout, towns.slice(0, priorityTownCount), discs, cities);
  if (timeMarkUtcOffsetMinutes !== null) {
    addTimeMarks(layout, frame, format, timeMarkUtcOffsetMinutes);
  }
  addPathLineLabels(layout, frame, format);
  addContourLabels(layout, frame, format);
  addTownLabels(layout, towns.slice(priorityTownCount), discs, cities);
  return layout.labels;
}
