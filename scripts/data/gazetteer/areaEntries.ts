import memoize from 'memoize';

import { getCldrCountryName } from '../cldrCountryName';
import { isLinkingWord } from '@/utils/nameVariants';

import { boundedAreas, listBoundedAreaNames } from './boundedAreas';
import type { SourceEntry } from './buildPrefixIndex';
import { PATH_COUNTRY_CODES } from './mergeExtracts';
import type { RegionTable } from './packGazetteer';
import { listKeys, listWordSuffixes } from './searchKeys';
import { groupByKeys, isTown, type SourcePlace } from './sourcePlace';

const TOWNS_PER_AREA = 10;

/** The regions of these countries lie on the paths of 2026 to 2028. */
const REGION_COUNTRY_CODES = [...PATH_COUNTRY_CODES, 'PT', 'IS'];

const COUNTRY_NAME_LANGUAGES = ['en', 'es', 'fr', 'ar'];

/** Visitors to these countries also name them in the languages of their neighbours. */
const VISITOR_LANGUAGES = ['ca', 'de', 'it', 'nl', 'pt'];

const OTHER_COUNTRY_NAMES: Record<string, string[]> = {
  AE: ['UAE', 'EAU'],
  GB: ['UK', 'Great Britain'],
  GI: ['UK', 'United Kingdom', 'Reino Unido'],
  NL: ['Holland', 'Holanda', 'Hollande'],
  SA: ['KSA', 'Arabia Saudita', 'السعودية'],
  TR: ['Turkey'],
  US: ['USA', 'EEUU', 'EE. UU.', 'United States of America'],
};

const listCountryKeys = memoize((countryCode: string): string[] => {
  const languages = REGION_COUNTRY_CODES.includes(countryCode)
    ? [...COUNTRY_NAME_LANGUAGES, ...VISITOR_LANGUAGES]
    : COUNTRY_NAME_LANGUAGES;
  return listKeys([
    ...languages.map((language) => getCldrCountryName(countryCode, language)),
    ...(OTHER_COUNTRY_NAMES[countryCode] ?? []),
  ]);
});

function listRegionKeys({ region }: SourcePlace): string[] {
  return region ? listKeys([...Object.values(region.name), ...region.alternateNames]) : [];
}

/** The names of the country and the island of a place, and of its region near the next paths. */
export function listNotableAreaKeys(place: SourcePlace): string[] {
  return [
    ...listCountryKeys(place.countryCode),
    ...(REGION_COUNTRY_CODES.includes(place.countryCode) ? listRegionKeys(place) : []),
    ...listKeys(listBoundedAreaNames(place)),
  ];
}

/**
 * Pairs the name of each country, region and island with its largest towns. A region that has the
 * name of one of its towns is omitted, since "Cádiz" means the city.
 */
export function listAreaTownEntries(places: SourcePlace[], nameKeysById: string[][]): SourceEntry[] {
  const boundedAreaKeys = listKeys(boundedAreas.flatMap(({ names }) => names));
  const townIds = [...places.keys()].filter((id) => isTown(places[id]));
  const townIdsByKey = groupByKeys(townIds, (id) => listNotableAreaKeys(places[id]));
  return [...townIdsByKey].flatMap(([key, ids]) => {
    const largestIds = ids.slice(0, TOWNS_PER_AREA);
    const isTownName = largestIds.some((id) => nameKeysById[id].includes(key));
    return isTownName && !boundedAreaKeys.includes(key) ? [] : largestIds.map((id) => ({ key, id }));
  });
}

/** The ends of a name count too ("Coruña"), as do the parts of "Tanger-Tetouan-Al Hoceima". */
function listPartialRegionKeys(place: SourcePlace): string[] {
  if (!place.region || !REGION_COUNTRY_CODES.includes(place.countryCode)) return [];
  const names = Object.values(place.region.name);
  return [
    ...listKeys(names.flatMap((name) => name.split('-'))),
    ...listKeys(names).flatMap(listWordSuffixes),
  ].filter((key) => !isLinkingWord(key));
}

/** Pairs each name and code of a country, region or island with the ids of its regions. */
export function listAreaRegionEntries({ samplePlaces }: RegionTable): SourceEntry[] {
  return samplePlaces.flatMap((place, id) => {
    const keys = new Set([
      ...listNotableAreaKeys(place),
      ...listRegionKeys(place),
      ...listPartialRegionKeys(place),
      place.countryCode.toLowerCase(),
    ]);
    return [...keys].map((key) => ({ key, id }));
  });
}
