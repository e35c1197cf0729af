// The safe towns of each central eclipse and, for their countries, the landmass of every town and
// the neighbours by land.
import { type Eclipse, getEclipses } from '@/db/eclipses';
import { findLargestPlaces } from '@/db/gazetteer';
import { WORLD_BOUNDS } from '@/db/gazetteerFormat';
import { getLandmassRecordKey, type LandmassData, MAINLAND_ID } from '@/db/landmasses';
import type { SafeTownRow } from '@/db/safeTowns';

import { findLandmassId, listLandNeighbours } from './destinations/landmasses';
import { findSafeTownDurationS } from './destinations/safeTownRule';
import { writeGeneratedDirectory, writeGeneratedJson } from './generatedFiles';

const towns = findLargestPlaces(WORLD_BOUNDS, Infinity).sort((first, second) => first.id - second.id);

function listSafeTownRows(eclipse: Eclipse): SafeTownRow[] {
  return towns.flatMap((town): SafeTownRow[] => {
    const durationS = findSafeTownDurationS(eclipse, town);
    if (durationS === null) return [];
    const { id, latitude, longitude, countryCode } = town;
    const landmassId = findLandmassId(countryCode, town);
    return [[id, latitude, longitude, Number(durationS.toFixed(2)), countryCode, landmassId]];
  });
}

const rowsByEclipseId = Object.fromEntries(
  getEclipses()
    .filter(({ type }) => type !== 'partial')
    .map((eclipse) => [eclipse.id, listSafeTownRows(eclipse)]),
);
const countryCodes = new Set(
  Object.values(rowsByEclipseId).flatMap((rows) => rows.map(([, , , , countryCode]) => countryCode)),
);
const landmassRecords = towns
  .filter(({ countryCode }) => countryCodes.has(countryCode))
  .flatMap((town) => {
    const landmassId = findLandmassId(town.countryCode, town);
    return landmassId === MAINLAND_ID ? [] : `${getLandmassRecordKey(town.id)}${landmassId}`;
  });

const allCountryCodes = [...new Set(towns.map(({ countryCode }) => countryCode))].sort();
const landmasses: LandmassData = {
  townRecords: `;${landmassRecords.join(';')};`,
  neighboursByCountryCode: Object.fromEntries(
    [...countryCodes].sort().map((code) => [code, listLandNeighbours(code, allCountryCodes)]),
  ),
};

writeGeneratedDirectory('safeTowns', rowsByEclipseId);
writeGeneratedJson('landmasses.json', landmasses);
