import type { GeoNamesRow } from '../geoNames';
import { computeDistanceKm } from '@/utils/geodesy';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { DISTRICT_FEATURE_CODE, groupByKeys } from './sourcePlace';

/** The countries on the path of 2027-08-02, apart from Gibraltar, which is a single town. */
export const PATH_COUNTRY_CODES = ['ES', 'MA', 'DZ', 'TN', 'LY', 'EG', 'SD', 'SA', 'YE', 'SO'];

/** Two rows are one town if they are this close and share a name, or closer still without. */
const SAME_NAME_RADIUS_KM = 10;
const SAME_POSITION_RADIUS_KM = 1;

/** The newer extract has no feature codes, so a row this close to a city counts as a district. */
const CITY_RADIUS_KM = 5;
const MIN_CITY_POPULATION = 200_000;

function getNameKey({ countryCode }: GeoNamesRow, name: string): string {
  return `${countryCode} ${normalizeSearchText(name)}`;
}

function isDuplicate(recentRow: GeoNamesRow, row: GeoNamesRow): boolean {
  const distanceKm = computeDistanceKm(recentRow, row);
  if (distanceKm > SAME_NAME_RADIUS_KM) return false;
  return (
    distanceKm <= SAME_POSITION_RADIUS_KM ||
    [row.name, ...row.alternateNames].some(
      (name) => getNameKey(row, name) === getNameKey(recentRow, recentRow.name),
    )
  );
}

function listAddedRows(rows: GeoNamesRow[], recentRows: GeoNamesRow[]): GeoNamesRow[] {
  const cities = rows.filter((row) => (row.population ?? 0) >= MIN_CITY_POPULATION);
  return recentRows
    .filter((recentRow) => !rows.some((row) => isDuplicate(recentRow, row)))
    .map((recentRow) =>
      cities.some((city) => computeDistanceKm(city, recentRow) <= CITY_RADIUS_KM)
        ? { ...recentRow, featureCode: DISTRICT_FEATURE_CODE }
        : recentRow,
    );
}

/**
 * Returns `rows` with the region codes of the newer extract, to which the region names belong,
 * followed by the towns of `PATH_COUNTRY_CODES` that only the newer extract has.
 */
export function mergeExtracts(rows: GeoNamesRow[], recentRows: GeoNamesRow[]): GeoNamesRow[] {
  const recentRowsByName = groupByKeys(recentRows, (row) => [getNameKey(row, row.name)]);
  const updatedRows = rows.map((row) => {
    const recentRow = recentRowsByName
      .get(getNameKey(row, row.name))
      ?.find((namesake) => computeDistanceKm(namesake, row) <= SAME_POSITION_RADIUS_KM);
    return recentRow ? { ...row, admin1Code: recentRow.admin1Code } : row;
  });
  const addedRows = PATH_COUNTRY_CODES.flatMap((countryCode) => {
    const isInCountry = (row: GeoNamesRow): boolean => row.countryCode === countryCode;
    return listAddedRows(rows.filter(isInCountry), recentRows.filter(isInCountry));
  });
  return [...updatedRows, ...addedRows];
}
