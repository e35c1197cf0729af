// For each grid cell on a path of totality, the highest gazetteer place near any point of the cell.
import { type Eclipse, getEclipses } from '@/db/eclipses';
import { findNearestPlace, getPlace } from '@/db/gazetteer';
import {
  getHighestPlaceCellKey,
  HIGHEST_PLACE_CELL_DEG,
  HIGHEST_PLACE_RADIUS_KM,
  HIGHEST_PLACE_SEPARATOR,
  HIGHEST_PLACE_UNIT_M,
} from '@/db/highestPlaces';
import { solveMaximum } from '@/services/eclipse/contacts';
import { computeGeocentricPosition } from '@/services/eclipse/geocentricPosition';
import { getCentralType } from '@/services/eclipse/localShadow';
import { computeUmbralDepthKm } from '@/services/eclipse/lunarLimb';
import { computeSunPosition } from '@/services/eclipse/sunPosition';
import { type GeoPoint, KM_PER_DEGREE } from '@/utils/geodesy';

import { writeGeneratedJson } from './generatedFiles';

/** Half the diagonal of a cell on the equator. */
const CELL_RADIUS_KM = (HIGHEST_PLACE_CELL_DEG * KM_PER_DEGREE) / Math.SQRT2;
const MAX_ELEVATION_KM = 9;
const MIN_SUN_ALTITUDE_DEG = -3;

const totalEclipses = getEclipses().filter(({ type }) => type === 'total' || type === 'hybrid');

function isCellOnPath({ besselianElements }: Eclipse, centre: GeoPoint): boolean {
  const position = computeGeocentricPosition({ ...centre, elevationM: 0 });
  const maximum = solveMaximum(besselianElements, position);
  return (
    getCentralType(maximum) === 'total' &&
    computeUmbralDepthKm(maximum) > -(CELL_RADIUS_KM + MAX_ELEVATION_KM) &&
    computeSunPosition(maximum).altitudeDeg > MIN_SUN_ALTITUDE_DEG
  );
}

function listElevationsM(centre: GeoPoint): number[] {
  const elevationsM: number[] = [];
  // A predicate that never matches visits every place within the radius.
  findNearestPlace(centre, HIGHEST_PLACE_RADIUS_KM + CELL_RADIUS_KM, ({ id }) => {
    const { elevationM } = getPlace(id);
    if (elevationM !== null) elevationsM.push(elevationM);
    return false;
  });
  return elevationsM;
}

const records: string[] = [];
const halfCellDeg = HIGHEST_PLACE_CELL_DEG / 2;
for (let latitude = halfCellDeg - 90; latitude < 90; latitude += HIGHEST_PLACE_CELL_DEG) {
  for (let longitude = halfCellDeg - 180; longitude < 180; longitude += HIGHEST_PLACE_CELL_DEG) {
    const centre = { latitude, longitude };
    if (!totalEclipses.some((eclipse) => isCellOnPath(eclipse, centre))) continue;
    const elevationsM = listElevationsM(centre);
    if (elevationsM.length === 0) continue;
    const highestM = Math.max(0, ...elevationsM);
    records.push(`${getHighestPlaceCellKey(centre)}${Math.ceil(highestM / HIGHEST_PLACE_UNIT_M)}`);
  }
}

writeGeneratedJson('highestPlaces.json', ['', ...records.sort(), ''].join(HIGHEST_PLACE_SEPARATOR));
