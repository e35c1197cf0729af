import {
  type BasemapTile,
  CUT_EDGE_COMMAND,
  getBasemapLevel,
  MAX_BASEMAP_LEVEL,
} from '@/db/basemap';
import { findNearestPlace } from '@/db/gazetteer';
import type { ObserverLocation } from '@/db/observerLocation';
import { computeDestination, type GeoPoint } from '@/utils/geodesy';
import { crossesPositiveXAxis } from '@/utils/polygon';

import { projectPoint } from './mercator';

/** The drawn coast is simplified, so a point nearer to it than this may be on a beach. */
const COAST_MARGIN_KM = 1;
const MARGIN_BEARINGS_DEG = [0, 90, 180, 270];
/** The basemap omits small islands, but the gazetteer has their towns. */
const ISLAND_RADIUS_KM = 2;

const SEGMENT_PATTERN = new RegExp(`([ml${CUT_EDGE_COMMAND}]?) ?(-?\\d+) ?(-?\\d+)`, 'g');

/** By the even-odd rule, with `x` and `y` in the level's units. */
function isFilledAt({ bounds, pathData }: BasemapTile, x: number, y: number): boolean {
  let [startX, startY] = bounds;
  let isFilled = false;
  for (const [, command, offsetX, offsetY] of pathData.matchAll(SEGMENT_PATTERN)) {
    const endX = startX + Number(offsetX);
    const endY = startY + Number(offsetY);
    const isCrossing =
      command !== 'm' && crossesPositiveXAxis(startX - x, startY - y, endX - x, endY - y);
    if (isCrossing) isFilled = !isFilled;
    startX = endX;
    startY = endY;
  }
  return isFilled;
}

function isDrawnAsSea(point: GeoPoint): boolean {
  const { unitsPerWorld, tiles } = getBasemapLevel(MAX_BASEMAP_LEVEL);
  const worldPoint = projectPoint(point);
  const x = (worldPoint.x % 1) * unitsPerWorld;
  const y = worldPoint.y * unitsPerWorld;
  const tile = tiles.sea.find(
    ({ bounds }) => x >= bounds[0] && x < bounds[2] && y >= bounds[1] && y < bounds[3],
  );
  return tile !== undefined && isFilledAt(tile, x, y);
}

/** True where the offline basemap has sea at `location` and `COAST_MARGIN_KM` around it. */
export function isAtSea(location: ObserverLocation): boolean {
  return (
    location.kind === 'coordinates' &&
    isDrawnAsSea(location) &&
    MARGIN_BEARINGS_DEG.every((bearingDeg) =>
      isDrawnAsSea(computeDestination(location, bearingDeg, COAST_MARGIN_KM)),
    ) &&
    findNearestPlace(location, ISLAND_RADIUS_KM) === null
  );
}
