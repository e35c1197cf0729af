import { decode } from '@googlemaps/polyline-codec';
import memoize from 'memoize';

import type { GeoPoint } from '@/utils/geodesy';

import type { PathLine } from './eclipsePaths';

/** Encoded polylines of [latitude, longitude] pairs, by eclipse id. Partial eclipses are absent. */
export type CoarsePathLines = Record<string, Record<PathLine, string>>;

const getEncodedLines = memoize((): CoarsePathLines =>
  require('../../data/generated/coarsePathLines.json'),
);

/**
 * The visible part of `line` at sea level, as great-circle segments that stay within about 1 km of
 * it. It is small enough to load for every eclipse at once, and empty where there is no such line.
 */
export function readCoarsePathLine(eclipseId: string, line: PathLine): GeoPoint[] {
  const encodedLine = getEncodedLines()[eclipseId]?.[line] ?? '';
  return decode(encodedLine).map(([latitude, longitude]) => ({ latitude, longitude }));
}
