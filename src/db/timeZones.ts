import { decode } from '@googlemaps/polyline-codec';
import memoize from 'memoize';

import type { GeoPoint } from '@/utils/geodesy';
import { clamp } from '@/utils/math';
import { crossesPositiveXAxis } from '@/utils/polygon';

import { findNearestPlace } from './gazetteer';
import type { ObserverLocation } from './observerLocation';
import {
  CELL_HEIGHT_UNITS,
  CELL_WIDTH_UNITS,
  computeGridPosition,
  GRID_RADIX,
  GRID_SIZE,
  type TimeZoneGrid,
} from './timeZoneGrid';

const DEGREES_PER_HOUR = 15;
const OFFSHORE_RADIUS_KM = 300;

/** Keeps the poles and the antimeridian inside the last row and column. */
const MAX_GRID_POSITION = GRID_SIZE - 1e-6;

const loadGrid = memoize((): TimeZoneGrid => require('../../data/generated/timeZones.json'));

/** The even-odd rule over all of `encodedRings`. */
function containsPoint(encodedRings: string, x: number, y: number): boolean {
  let isInside = false;
  for (const encodedRing of encodedRings.split(';')) {
    const ring = decode(encodedRing, 0);
    for (let end = 0, start = ring.length - 1; end < ring.length; start = end++) {
      const [x1, y1] = ring[start];
      const [x2, y2] = ring[end];
      if (crossesPositiveXAxis(x1 - x, y1 - y, x2 - x, y2 - y)) isInside = !isInside;
    }
  }
  return isInside;
}

/** Returns the zone of the land or territorial waters at `point`, or null on the open sea. */
function findTerritorialTimeZone({ latitude, longitude }: GeoPoint): string | null {
  const { timeZones, rows } = loadGrid();
  const [column, row] = computeGridPosition(longitude, latitude).map((position) =>
    clamp(position, 0, MAX_GRID_POSITION),
  );
  const runs = rows[Math.floor(row)].split(' ');
  const nextRunIndex = runs.findIndex((run) => parseInt(run, GRID_RADIX) > column);
  const [, defaultZone, ...shapes] =
    runs[(nextRunIndex < 0 ? runs.length : nextRunIndex) - 1].split(',');

  const x = (column % 1) * CELL_WIDTH_UNITS;
  const y = (row % 1) * CELL_HEIGHT_UNITS;
  const zone = shapes.find((_, index) => index % 2 === 0 && containsPoint(shapes[index + 1], x, y));
  return timeZones[parseInt(zone ?? defaultZone, GRID_RADIX)] ?? null;
}

/** IANA inverts the sign of a nautical zone: `Etc/GMT+3` is three hours behind UTC. */
function getNauticalTimeZone(longitude: number): string {
  const offsetHours = Math.round(longitude / DEGREES_PER_HOUR);
  if (offsetHours === 0) return 'Etc/GMT';
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/**
 * Returns the IANA zone at `point`. On the open sea it is that of the nearest town within 300 km,
 * else the nautical zone; only that case loads the gazetteer.
 */
export function findTimeZone(point: GeoPoint): string {
  return (
    findTerritorialTimeZone(point) ??
    findNearestPlace(point, OFFSHORE_RADIUS_KM)?.place.timeZone ??
    getNauticalTimeZone(point.longitude)
  );
}

/** Looks the zone of stored coordinates up again. A gazetteer place keeps its own zone. */
export function correctTimeZone(location: ObserverLocation): ObserverLocation {
  return location.kind === 'place' ? location : { ...location, timeZone: findTimeZone(location) };
}
