import type { Point } from 'lineclip';

import { getEclipsePath, getPathFeatures } from '@/db/eclipsePaths';
import { getEclipses } from '@/db/eclipses';

import { isInBox, REGION_BOX } from './readSources';

/**
 * The size budget goes where people zoom in: first the region of the detailed sources, then the
 * other central paths, and least to the far north and south, which Mercator enlarges.
 */
export type DetailZone = 'region' | 'path' | 'remote' | 'polar';

const CELL_SIZE_DEG = 1.5;
const NEIGHBOUR_OFFSETS_DEG = [-CELL_SIZE_DEG, 0, CELL_SIZE_DEG];
const POLAR_LATITUDE_DEG = 62;
/** Beyond it, a path crosses no settled coast. */
const MAX_PATH_LATITUDE_DEG = 72;

function getCellKey(longitude: number, latitude: number): string {
  return `${Math.floor(longitude / CELL_SIZE_DEG)},${Math.floor(latitude / CELL_SIZE_DEG)}`;
}

const pathCellKeys = new Set(
  getEclipses()
    .flatMap(({ id }) => getPathFeatures(getEclipsePath(id), 'pathPolygon'))
    .flatMap(({ geometry }) => geometry.coordinates.flat(2))
    .filter(([, latitude]) => Math.abs(latitude) <= MAX_PATH_LATITUDE_DEG)
    .flatMap(([longitude, latitude]) =>
      NEIGHBOUR_OFFSETS_DEG.flatMap((eastDeg) =>
        NEIGHBOUR_OFFSETS_DEG.map((northDeg) => getCellKey(longitude + eastDeg, latitude + northDeg)),
      ),
    ),
);

export function getDetailZone(point: Point): DetailZone {
  if (isInBox(point, REGION_BOX)) return 'region';
  if (pathCellKeys.has(getCellKey(...point))) return 'path';
  return Math.abs(point[1]) > POLAR_LATITUDE_DEG ? 'polar' : 'remote';
}
