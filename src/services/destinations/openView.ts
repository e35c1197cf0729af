import type { Territory } from '@/db/landmasses';
import { getOpenViewTiles } from '@/db/openViews';
import {
  CELLS_PER_DEGREE,
  findGridCell,
  getCellCentre,
  getCellKey,
  getSquareOrigin,
  type GridCell,
  inflateTile,
  TILE_SIZE,
} from '@/db/skylineGrid';
import {
  computeDistanceKm,
  type GeoPoint,
  KM_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@/utils/geodesy';
import { clamp } from '@/utils/math';

const CELL_HEIGHT_KM = KM_PER_DEGREE / CELLS_PER_DEGREE;

/** The south-west cells of the tiles within `reach` cells of `centre` along both axes. */
function listTileOrigins(centre: GridCell, reach: number): GridCell[] {
  const first = getSquareOrigin(
    { column: centre.column - reach, row: centre.row - reach },
    TILE_SIZE,
  );
  const origins = [];
  for (let row = first.row; row <= centre.row + reach; row += TILE_SIZE) {
    for (let column = first.column; column <= centre.column + reach; column += TILE_SIZE) {
      origins.push({ column, row });
    }
  }
  return origins;
}

/** The centre of the nearest open view of `territory` that is closer than `radiusKm`, or null. */
export function findNearestOpenView(
  eclipseId: string,
  territory: Territory,
  point: GeoPoint,
  radiusKm: number,
): GeoPoint | null {
  const tiles = getOpenViewTiles(eclipseId, territory);
  if (!tiles) return null;

  const centre = findGridCell(point);
  const cellWidthKm = CELL_HEIGHT_KM * Math.cos(point.latitude * RADIANS_PER_DEGREE);
  const computeCellDistanceKm = (column: number, row: number): number =>
    Math.hypot((column - centre.column) * cellWidthKm, (row - centre.row) * CELL_HEIGHT_KM);

  const nearbyTiles = listTileOrigins(centre, radiusKm / cellWidthKm)
    .map((origin) => ({
      origin,
      encodedTile: tiles[getCellKey(origin)],
      minDistanceKm: computeCellDistanceKm(
        clamp(centre.column, origin.column, origin.column + TILE_SIZE - 1),
        clamp(centre.row, origin.row, origin.row + TILE_SIZE - 1),
      ),
    }))
    .filter(({ encodedTile }) => encodedTile !== undefined)
    .sort((first, second) => first.minDistanceKm - second.minDistanceKm);

  let nearestCell: GridCell | null = null;
  let nearestDistanceKm = radiusKm;
  for (const { origin, encodedTile, minDistanceKm } of nearbyTiles) {
    if (minDistanceKm >= nearestDistanceKm) break;
    const tile = inflateTile(encodedTile);
    for (let index = tile.indexOf(1); index >= 0; index = tile.indexOf(1, index + 1)) {
      const column = origin.column + (index % TILE_SIZE);
      const row = origin.row + Math.floor(index / TILE_SIZE);
      const distanceKm = computeCellDistanceKm(column, row);
      if (distanceKm >= nearestDistanceKm) continue;
      nearestCell = { column, row };
      nearestDistanceKm = distanceKm;
    }
  }
  const nearest = nearestCell && getCellCentre(nearestCell);
  // The distances above are planar and between cells, which differs slightly from the distance shown.
  return nearest && computeDistanceKm(point, nearest) < radiusKm ? nearest : null;
}
