import { METRES_PER_KM } from '@/utils/geodesy';

import { getMetresPerPoint } from './camera';
import type { MapCamera } from './mapView';
import { type MapViewport, unprojectFromScreen } from './screenFraming';

const LEADING_DIGITS = [5, 2, 1];
/** The greatest ratio between the ground scale at the middle of the view and at its edges. */
const MAX_SCALE_RATIO = 1.25;

export interface ScaleBarMeasure {
  /** In points. */
  width: number;
  /** "200 m", "50 km". */
  label: string;
}

/**
 * The longest round distance that fits in `maxWidth` points at the middle of the uncovered view.
 * Null where Mercator's scale varies too much over that view for one bar to measure it.
 */
export function computeScaleBar(
  camera: MapCamera,
  { size, insets }: MapViewport,
  maxWidth: number,
): ScaleBarMeasure | null {
  const getScaleAt = (y: number): number =>
    getMetresPerPoint({ ...unprojectFromScreen({ x: 0, y }, camera, size), zoom: camera.zoom });
  const edges = [insets.top, size.height - insets.bottom];
  const metresPerPoint = getScaleAt((edges[0] + edges[1]) / 2);
  const ratios = edges.map((y) => getScaleAt(y) / metresPerPoint);
  if (ratios.some((ratio) => Math.max(ratio, 1 / ratio) > MAX_SCALE_RATIO)) return null;

  const maxDistanceM = maxWidth * metresPerPoint;
  const magnitudeM = 10 ** Math.floor(Math.log10(maxDistanceM));
  const leadingDigit = LEADING_DIGITS.find((digit) => digit * magnitudeM <= maxDistanceM) ?? 1;
  const distanceM = leadingDigit * magnitudeM;
  return {
    width: distanceM / metresPerPoint,
    label: distanceM < METRES_PER_KM ? `${distanceM} m` : `${distanceM / METRES_PER_KM} km`,
  };
}
