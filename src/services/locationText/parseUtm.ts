import { toLatLon } from 'utm';

import { type GeoPoint, wrapDegrees } from '@/utils/geodesy';

import { createError } from './results';
import type { PointResult } from './types';

/** Metres with optional thousands separators, fraction, unit and axis letter. */
const SUFFIX = String.raw`(?:[.,]\d{1,3}(?!\d))?(?: ?M\b| ?M?[EN]\b| ?M [EN]\b)?`;
const EASTING = String.raw`(?:[XE] ?[:=]? ?)?0?(\d{3}[.,]?\d{3})${SUFFIX}`;
const NORTHING = String.raw`(?:[YN] ?[:=]? ?)?(\d[.,]\d{3}[.,]\d{3}|\d{6,7})${SUFFIX}`;
const GRID_PATTERN = new RegExp(String.raw`(?<![\d.-])${EASTING}[ ,;/]+${NORTHING}(?![\d.]*\d)`);
const ZONE_PATTERN =
  /(?<![\d.]|WGS ?|ETRS ?)(\d{1,2}) ?([C-HJ-NP-X])(?:ORTH|ORTE|OUTH|UR)?\b(?! ?[:=] *$)/;

/** Spain's former datum, 200 m from WGS 84. */
const OTHER_DATUM_PATTERN = /\bED[ -]?50\b/;

/** Latitude bands of 8° from 80° S. X extends to 84° N. */
const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWX';
const BAND_HEIGHT_DEG = 8;
const BAND_TOLERANCE_DEG = 0.5;

function isInBand({ latitude }: GeoPoint, letter: string): boolean {
  const southDeg = -80 + BAND_LETTERS.indexOf(letter) * BAND_HEIGHT_DEG;
  const northDeg = letter === 'X' ? 84 : southDeg + BAND_HEIGHT_DEG;
  return latitude >= southDeg - BAND_TOLERANCE_DEG && latitude <= northDeg + BAND_TOLERANCE_DEG;
}

/** `letter` is a latitude band. N and S are hemispheres where the northing is outside that band. */
function convertToPoint(
  eastingM: number,
  northingM: number,
  zone: number,
  letter: string,
): GeoPoint | null {
  if (zone < 1 || zone > 60 || eastingM < 100_000) return null;
  const point = toLatLon(eastingM, northingM, zone, letter);
  if (letter === 'N' || isInBand(point, letter)) return point;
  return letter === 'S' ? toLatLon(eastingM, northingM, zone, undefined, false) : null;
}

/** Parses a UTM position on WGS 84, such as "30S 265289 3988672". Null if `text` holds none. */
export function parseUtm(text: string): PointResult | null {
  const upperCaseText = text.toUpperCase().replace(/\s+/g, ' ');
  const grid = GRID_PATTERN.exec(upperCaseText);
  if (!grid) return null;
  if (OTHER_DATUM_PATTERN.test(upperCaseText)) return createError('unsupportedFormat', text);
  const zone = ZONE_PATTERN.exec(upperCaseText.replace(grid[0], ' '));
  if (!zone) return createError('utmWithoutZone', text);

  const [eastingM, northingM] = [grid[1], grid[2]].map((part) => Number(part.replace(/\D/g, '')));
  const point = convertToPoint(eastingM, northingM, Number(zone[1]), zone[2]);
  if (!point || Math.abs(point.latitude) > 84) return createError('invalidUtm', text);
  const longitude = wrapDegrees(point.longitude);
  return { kind: 'coordinates', point: { latitude: point.latitude, longitude }, source: 'utm' };
}
