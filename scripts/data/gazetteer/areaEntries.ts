import { z } from 'zod';

import { readSourceCsv } from '../readSourceCsv';
import { getCountryName } from '@/db/countries';
import { LANGUAGES } from '@/utils/language';

import { PATH_COUNTRY_CODES } from './mergeExtracts';
import { containsPlace } from './packGazetteer';
import { listKeys } from './searchKeys';
import { groupByKeys, type SourcePlace } from './sourcePlace';

const TOWNS_PER_AREA = 10;

/** The regions of these countries lie on the paths of 2026 to 2028. */
const REGION_COUNTRY_CODES = [...PATH_COUNTRY_CODES, 'PT', 'IS'];

const COUNTRY_ABBREVIATIONS: Record<string, string[]> = {
  AE: ['UAE', 'EAU'],
  GB: ['UK', 'Great Britain'],
  US: ['USA', 'EEUU', 'EE. UU.'],
};

const boundedAreaSchema = z.object({
  country_code: z.string(),
  names: z.string().transform((names) => names.split('|')),
  west: z.coerce.number(),
  south: z.coerce.number(),
  east: z.coerce.number(),
  north: z.coerce.number(),
});

/** Islands and coasts, which are not administrative regions. */
const boundedAreas = readSourceCsv('search_areas.csv', boundedAreaSchema);
const boundedAreaNames = new Set(boundedAreas.flatMap(({ names }) => names));

export function listRegionNames({ region }: SourcePlace): string[] {
  return region ? [region.name.en, region.name.es, ...region.alternateNames] : [];
}

export function listCountryNames({ countryCode }: SourcePlace): string[] {
  return [
    ...LANGUAGES.map((language) => getCountryName(countryCode, language)),
    ...(COUNTRY_ABBREVIATIONS[countryCode] ?? []),
  ];
}

function listAreaNames(place: SourcePlace): string[] {
  const regionNames = REGION_COUNTRY_CODES.includes(place.countryCode) ? listRegionNames(place) : [];
  return [
    ...listCountryNames(place),
    // A province lists its islands among its names, but each of its towns is on only one of them.
    ...regionNames.filter((name) => !boundedAreaNames.has(name)),
    ...boundedAreas
      .filter((area) => area.country_code === place.countryCode && containsPlace(area, place))
      .flatMap(({ names }) => names),
  ];
}

/**
 * Pairs the name of each country, region and island with its largest towns. A region that has the
 * name of one of its towns is omitted, since "Cádiz" means the city.
 */
export function listAreaEntries(
  places: SourcePlace[],
  nameKeysById: string[][],
): { key: string; id: number }[] {
  const boundedAreaKeys = listKeys([...boundedAreaNames]);
  const townIds = [...places.keys()].filter((id) => !places[id].isDistrict);
  const townIdsByKey = groupByKeys(townIds, (id) => listKeys(listAreaNames(places[id])));
  return [...townIdsByKey].flatMap(([key, ids]) => {
    const largestIds = ids.slice(0, TOWNS_PER_AREA);
    const isTownName = largestIds.some((id) => nameKeysById[id].includes(key));
    return isTownName && !boundedAreaKeys.includes(key) ? [] : largestIds.map((id) => ({ key, id }));
  });
}
