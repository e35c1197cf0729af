import { model as createMagneticModel } from 'geomagnetism';

import type { GeoPoint } from '@/utils/geodesy';
import { clamp } from '@/utils/math';

const NANOTESLA_PER_MICROTESLA = 1000;

/**
 * The validity of the library's newest model, WMM2025. The library throws for a later date, so such
 * a date takes the model's last value. Declination in Spain drifts by about 0.15° a year.
 */
const MODEL_START_MS = Date.UTC(2024, 10, 14);
const MODEL_END_MS = Date.UTC(2029, 10, 13);

export interface GeomagneticField {
  /** The direction of magnetic north, positive east of true north. */
  declinationDeg: number;
  /** The dip of the field, positive below the horizon. */
  inclinationDeg: number;
  strengthUt: number;
}

/** The Earth's field at sea level by the World Magnetic Model. */
export function computeGeomagneticField(point: GeoPoint, timeMs: number): GeomagneticField {
  const date = new Date(clamp(timeMs, MODEL_START_MS, MODEL_END_MS));
  const { decl, incl, f } = createMagneticModel(date).point([point.latitude, point.longitude]);
  return { declinationDeg: decl, inclinationDeg: incl, strengthUt: f / NANOTESLA_PER_MICROTESLA };
}
