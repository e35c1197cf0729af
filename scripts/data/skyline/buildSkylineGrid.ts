import type { Position } from 'geojson';

import type { Eclipse } from '@/db/eclipses';
import type { GeoBounds } from '@/db/gazetteerFormat';
import { CELLS_PER_DEGREE, getCellCentre, type GridCell } from '@/db/skylineGrid';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';
import type { GeoPoint } from '@/utils/geodesy';

import { CellRaster, listSquareCells, listSquareOrigins, rasteriseRings } from './cellRaster';
import { encodeSkylineCell } from './encodeSkyline';
import { createRayCaster, type RayCaster } from './rayCaster';
import { getRasterPosition, interpolateElevationM, type Terrain } from './terrain';

/** Coverage and the Sun's azimuth, which varies by 0.003° across one, are decided per block of cells. */
const BLOCK_SIZE = 4;

/** Includes the beaches, piers and harbours that the coastline omits: at least 0.9 km. */
const COAST_MARGIN_BLOCK_COUNT = 1;

/** Includes the locations whose estimated elevation moves them into the path: at least 2.6 km. */
const PATH_MARGIN_BLOCK_COUNT = 3;

/** The centres of the four quarters of a cell, in cells from its centre. */
const QUARTER_OFFSETS = [
  [-0.25, -0.25],
  [-0.25, 0.25],
  [0.25, -0.25],
  [0.25, 0.25],
];

export interface SkylineSources {
  eclipse: Eclipse;
  terrain: Terrain;
  /** Closed rings around the land. `terrain` must cover all of it that is in the path. */
  landRings: Position[][];
  bounds: GeoBounds;
}

function listQuarterCentres({ column, row }: GridCell): GeoPoint[] {
  return QUARTER_OFFSETS.map(([east, north]) =>
    getCellCentre({ column: column + east, row: row + north }),
  );
}

function getElevationM(terrain: Terrain, point: GeoPoint): number {
  return interpolateElevationM(terrain, ...getRasterPosition(terrain, point));
}

function getBlockCentre({ column, row }: GridCell): GeoPoint {
  return {
    latitude: (row + BLOCK_SIZE / 2) / CELLS_PER_DEGREE,
    longitude: (column + BLOCK_SIZE / 2) / CELLS_PER_DEGREE,
  };
}

/** Sets to 1 the origin of every block within `marginBlockCount` of one of `blockOrigins`. */
function dilateBlocks(
  blockOrigins: GridCell[],
  marginBlockCount: number,
  bounds: GeoBounds,
): CellRaster {
  const raster = new CellRaster(bounds);
  const corner = { column: -marginBlockCount, row: -marginBlockCount };
  const offsets = listSquareCells(corner, 2 * marginBlockCount + 1);
  for (const { column, row } of blockOrigins) {
    for (const offset of offsets) {
      raster.setValue(
        { column: column + offset.column * BLOCK_SIZE, row: row + offset.row * BLOCK_SIZE },
        1,
      );
    }
  }
  return raster;
}

/** Under a low Sun the path on high ground is kilometres from the path at sea level. */
function isInPath({ eclipse, terrain }: SkylineSources, point: GeoPoint): boolean {
  return [0, getElevationM(terrain, point)].some(
    (elevationM) => computeLocalGeometry(eclipse, { ...point, elevationM })?.visibleCentralInterval,
  );
}

function listCoveredBlocks(sources: SkylineSources, land: CellRaster): GridCell[] {
  const { bounds, terrain } = sources;
  // The terrain model has sand bars and islets that the coastline omits.
  const isAboveSea = (cell: GridCell): boolean =>
    land.getValue(cell) === 1 || getElevationM(terrain, getCellCentre(cell)) > 0;
  const blocks = listSquareOrigins(bounds, BLOCK_SIZE);
  const landBlocks = blocks.filter((origin) => listSquareCells(origin, BLOCK_SIZE).some(isAboveSea));
  const nearLand = dilateBlocks(landBlocks, COAST_MARGIN_BLOCK_COUNT, bounds);
  const nearLandBlocks = blocks.filter((origin) => nearLand.getValue(origin));
  const pathBlocks = nearLandBlocks.filter((origin) => isInPath(sources, getBlockCentre(origin)));
  const nearPath = dilateBlocks(pathBlocks, PATH_MARGIN_BLOCK_COUNT, bounds);
  return nearLandBlocks.filter((origin) => nearPath.getValue(origin));
}

/** The median of four rays represents the whole cell better than one ray from its centre. */
function computeCellAltitudeDeg(castRay: RayCaster, cell: GridCell, azimuthDeg: number): number {
  const [, lowerDeg, upperDeg] = listQuarterCentres(cell)
    .map((origin) => castRay(origin, azimuthDeg))
    .sort((first, second) => first - second);
  return (lowerDeg + upperDeg) / 2;
}

/** The terrain model flattens lakes and reservoirs, which the coastline does not exclude. */
function isFlat(terrain: Terrain, cell: GridCell): boolean {
  const elevationsM = listQuarterCentres(cell).map((point) => getElevationM(terrain, point));
  return Math.max(...elevationsM) - Math.min(...elevationsM) < 0.01;
}

/** Computes the encoded skyline of each cell on or near the land of the eclipse's path. */
export function buildSkylineGrid(sources: SkylineSources): CellRaster {
  const { eclipse, terrain, landRings, bounds } = sources;
  const castRay = createRayCaster(terrain);
  const land = rasteriseRings(landRings, bounds);
  const grid = new CellRaster(bounds);

  for (const origin of listCoveredBlocks(sources, land)) {
    const geometry = computeLocalGeometry(eclipse, { ...getBlockCentre(origin), elevationM: 0 });
    if (!geometry) throw new Error(`No eclipse at the covered block ${JSON.stringify(origin)}`);
    for (const cell of listSquareCells(origin, BLOCK_SIZE)) {
      const altitudeDeg = computeCellAltitudeDeg(castRay, cell, geometry.contacts.max.azimuthDeg);
      const isLand = land.getValue(cell) === 1 && !isFlat(terrain, cell);
      grid.setValue(cell, encodeSkylineCell({ altitudeDeg, isLand }));
    }
  }
  return grid;
}
