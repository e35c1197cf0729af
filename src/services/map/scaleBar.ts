import { getMetresPerPoint } from './camera';
import type { MapCamera } from './mapView';

const LEADING_DIGITS = [5, 2, 1];

export interface ScaleBarMeasure {
  /** In points. */
  width: number;
  /** "200 m", "50 km". */
  label: string;
}

/** The longest round distance that fits in `maxWidth` points at the camera's latitude. */
export function computeScaleBar(camera: MapCamera, maxWidth: number): ScaleBarMeasure {
  const metresPerPoint = getMetresPerPoint(camera);
  const maxDistanceM = maxWidth * metresPerPoint;
  const magnitudeM = 10 ** Math.floor(Math.log10(maxDistanceM));
  const leadingDigit = LEADING_DIGITS.find((digit) => digit * magnitudeM <= maxDistanceM) ?? 1;
  const distanceM = leadingDigit * magnitudeM;
  return {
    width: distanceM / metresPerPoint,
    label: distanceM < 1000 ? `${distanceM} m` : `${distanceM / 1000} km`,
  };
}
