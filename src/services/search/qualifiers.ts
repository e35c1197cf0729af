// A qualifier is a country, region, island or nearby town that the query names beside the place.
import { getPlace, getPlacePoint, getRegionId, type Place } from '@/db/gazetteer';
import { findLowestEntries, findRanges, listIds } from '@/db/prefixIndex';
import { loadSearchIndex } from '@/db/searchIndex';
import { computeDistanceKm, type GeoPoint, KM_PER_DEGREE } from '@/utils/geodesy';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import type { PlaceFilter } from './nameMatches';

/** "Santa Cruz de Tenerife". */
export const MAX_QUALIFIER_WORD_COUNT = 4;

/** Bolonia is 17 km from the centre of its town, Tarifa. */
const TOWN_RADIUS_KM = 25;
const MAX_NAMESAKE_COUNT = 5;

/** Returns a filter for the places in the areas that `phrase` names or begins to name, or null. */
export function findAreaFilter(phrase: string, rangeType: 'exact' | 'prefix'): PlaceFilter | null {
  const { areaRegions } = loadSearchIndex();
  const { exact, prefix } = findRanges(areaRegions, phrase);
  const range = rangeType === 'prefix' && exact.start === exact.end ? prefix : exact;
  if (range.start === range.end) return null;
  const regionIds = new Set(listIds(areaRegions, range));
  return (placeId) => regionIds.has(getRegionId(placeId));
}

function isNearTown(point: GeoPoint, town: GeoPoint): boolean {
  return (
    Math.abs(point.latitude - town.latitude) * KM_PER_DEGREE <= TOWN_RADIUS_KM &&
    computeDistanceKm(point, town) <= TOWN_RADIUS_KM
  );
}

function findTowns(phrase: string): Place[] {
  const { names } = loadSearchIndex().towns;
  const range = findRanges(names, phrase).exact;
  return findLowestEntries(names, range, MAX_NAMESAKE_COUNT, () => true).map(({ id }) =>
    getPlace(id),
  );
}

/** Looks the region up by name, because coasts and islands divide it into several region ids. */
function findNamesakeRegionFilter({ name, regionName }: Place): PlaceFilter | null {
  const townKey = normalizeSearchText(name.en);
  const isNamesake = regionName && normalizeSearchText(regionName.en) === townKey;
  return isNamesake ? findAreaFilter(townKey, 'exact') : null;
}

/** Every name of a town, in any language, also stands for the region that is named after it. */
function createTownFilter(towns: Place[]): PlaceFilter {
  const regionFilters = towns.flatMap((town) => findNamesakeRegionFilter(town) ?? []);
  return (placeId) => {
    const point = getPlacePoint(placeId);
    return (
      towns.some((town) => isNearTown(point, town)) ||
      regionFilters.some((filter) => filter(placeId))
    );
  };
}

/**
 * Returns a filter for the places that `phrase` can qualify, or null if it names nothing.
 * With `prefix`, the name of an area may be incomplete.
 */
export function findQualifierFilter(
  phrase: string,
  rangeType: 'exact' | 'prefix',
): PlaceFilter | null {
  const areaFilter = findAreaFilter(phrase, rangeType);
  const towns = findTowns(phrase);
  if (towns.length === 0) return areaFilter;
  const townFilter = createTownFilter(towns);
  if (!areaFilter) return townFilter;
  // "León, León" names the province, so the other towns called León do not qualify themselves.
  return (placeId) =>
    areaFilter(placeId) || (townFilter(placeId) && !towns.some(({ id }) => id === placeId));
}
