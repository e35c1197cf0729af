// Marks the cells of the skyline grid that are open views, in one set of tiles per territory.
import { geoArea } from 'd3-geo';
import memoize from 'memoize';

import { getEclipse } from '@/db/eclipses';
import { findNearbyMunicipalities } from '@/db/municipalities';
import { getOfficialVerdict } from '@/db/officialVerdicts';
import { getTerritoryKey } from '@/db/openViews';
import { readSkylineCell } from '@/db/skyline';
import {
  getCellCentre,
  getCellKey,
  type GridCell,
  SKYLINE_BOUNDS,
  SKYLINE_ECLIPSE_ID,
} from '@/db/skylineGrid';
import { findTerritory } from '@/services/destinations/territory';
import { resolveCoordinates } from '@/services/location/resolveLocation';
import { classifySkylineView, computeSunAltitudeRange } from '@/services/skyline/skylineView';
import { getCircumstances } from '@/services/verdict/circumstances';
import { isCentralVerdict } from '@/services/verdict/verdictRules';
import { EARTH_MEAN_RADIUS_KM } from '@/utils/geodesy';

import { readLand } from './basemap/readSources';
import { MIN_LIMIT_DISTANCE_KM } from './destinations/safeTownRule';
import { writeGeneratedDirectory } from './generatedFiles';
import {
  CellRaster,
  listSquareCells,
  listSquareOrigins,
  rasteriseRings,
} from './skyline/cellRaster';
import { deflateTile, listTiles } from './skyline/encodeSkyline';

const MIN_CENTRAL_DURATION_S = 60;

/** Smaller islands have no town, and would count as the land of the nearest one. */
const MIN_ISLAND_AREA_KM2 = 50;

/** The eclipse is solved at the four corners of each block of this many cells a side. */
const BLOCK_SIZE = 8;

/** Every point of a block is within this distance of a corner. */
const CORNER_RADIUS_KM = 1.5;

/** The estimated elevation varies within a block, and with it the Sun's altitude at the contacts. */
const SUN_ALTITUDE_MARGIN_DEG = 0.02;

interface EligibleCorner {
  territoryKey: string;
  lowestSunAltitudeDeg: number;
}

const eclipse = getEclipse(SKYLINE_ECLIPSE_ID);

function computeRingAreaKm2(ring: number[][]): number {
  // Whichever way the ring runs, the smaller of its two sides is meant.
  const steradians = geoArea({ type: 'Polygon', coordinates: [ring] });
  return Math.min(steradians, 4 * Math.PI - steradians) * EARTH_MEAN_RADIUS_KM ** 2;
}

/** Null where a location near the corner could have another verdict or too short a central phase. */
const evaluateCorner = memoize(
  (corner: GridCell): EligibleCorner | null => {
    const location = resolveCoordinates(getCellCentre(corner));
    const { centralPhase, limit } = getCircumstances(eclipse, location);
    const territory = findTerritory(location);
    if (!territory || !centralPhase || centralPhase.durationS < MIN_CENTRAL_DURATION_S) return null;
    if (limit && limit.distanceKm < MIN_LIMIT_DISTANCE_KM) return null;
    const isMismatchNearby = findNearbyMunicipalities(location, CORNER_RADIUS_KM)
      .map(({ code }) => getOfficialVerdict(eclipse.id, code))
      .some((official) => official && !isCentralVerdict(official.verdict));
    if (isMismatchNearby) return null;

    const { startDeg, endDeg } = computeSunAltitudeRange(eclipse, location, centralPhase);
    return {
      territoryKey: getTerritoryKey(territory),
      lowestSunAltitudeDeg: Math.min(startDeg, endDeg) - SUN_ALTITUDE_MARGIN_DEG,
    };
  },
  { cacheKey: ([corner]) => getCellKey(corner) },
);

/** Null unless all four corners are eligible and in one territory. */
function evaluateBlock(origin: GridCell): EligibleCorner | null {
  const corners = listSquareCells({ column: 0, row: 0 }, 2).map(({ column, row }) =>
    evaluateCorner({
      column: origin.column + column * BLOCK_SIZE,
      row: origin.row + row * BLOCK_SIZE,
    }),
  );
  return corners.reduce((lowest, corner) => {
    if (!lowest || corner?.territoryKey !== lowest.territoryKey) return null;
    return corner.lowestSunAltitudeDeg < lowest.lowestSunAltitudeDeg ? corner : lowest;
  });
}

function isClearWithNeighbours({ column, row }: GridCell, sunAltitudeDeg: number): boolean {
  const sunRange = { startDeg: sunAltitudeDeg, endDeg: sunAltitudeDeg };
  return listSquareCells({ column: column - 1, row: row - 1 }, 3).every((cell) => {
    const skyline = readSkylineCell(eclipse.id, cell);
    return skyline !== null && classifySkylineView(skyline.altitudeDeg, sunRange) === 'clear';
  });
}

const inhabitedLand = rasteriseRings(
  readLand().filter((ring) => computeRingAreaKm2(ring) >= MIN_ISLAND_AREA_KM2),
  SKYLINE_BOUNDS,
);
const rastersByTerritoryKey: Record<string, CellRaster> = {};

for (const origin of listSquareOrigins(SKYLINE_BOUNDS, BLOCK_SIZE)) {
  const landCells = listSquareCells(origin, BLOCK_SIZE).filter(
    (cell) => inhabitedLand.getValue(cell) && readSkylineCell(eclipse.id, cell)?.isLand,
  );
  const block = landCells.length > 0 && evaluateBlock(origin);
  if (!block) continue;
  for (const cell of landCells) {
    if (!isClearWithNeighbours(cell, block.lowestSunAltitudeDeg)) continue;
    (rastersByTerritoryKey[block.territoryKey] ??= new CellRaster(SKYLINE_BOUNDS)).setValue(cell, 1);
  }
}

writeGeneratedDirectory(
  'openViews',
  Object.fromEntries(
    Object.entries(rastersByTerritoryKey).map(([territoryKey, raster]) => [
      territoryKey,
      Object.fromEntries(
        listTiles(raster).map(({ origin, bytes }) => [getCellKey(origin), deflateTile(bytes)]),
      ),
    ]),
  ),
);
