import { find as findTimeZones } from 'geo-tz/all';
import moment from 'moment-timezone';
import { z } from 'zod';

import { type GeoNamesRow, readAdmin1Names } from '../geoNames';
import { readSourceCsv } from '../readSourceCsv';
import type { LocalizedText } from '@/utils/language';

import { PATH_COUNTRY_CODES } from './mergeExtracts';
import {
  DISTRICT_FEATURE_CODE,
  MIN_POPULATION,
  type SourcePlace,
  type SourceRegion,
} from './sourcePlace';

/** National and regional capitals, for many of which GeoNames has no population. */
const CAPITAL_FEATURE_CODES = ['PPLC', 'PPLA'];

/** An English generic term would read oddly in Spanish: "Sfax Governorate" becomes "Sfax". */
const GENERIC_SUFFIX_PATTERN =
  / (?:County|Department|District|Division|Governorate|Municipality|Parish|Prefecture|Province|Region|State)$/;
const GENERIC_NAME_PATTERN =
  /^(?:North|South|East|West|Central|Capital|Coast|Federal|Free|National|Upper)/;

const exonymSchema = z.object({
  kind: z.enum(['place', 'region']),
  country_code: z.string(),
  geonames_name: z.string(),
  name_en: z.string(),
  name_es: z.string(),
});
const exonyms = readSourceCsv('exonyms.csv', exonymSchema);

/** Maps the first of `items` that each exonym of `kind` names to that exonym. */
function matchExonyms<Item extends { countryCode: string; name: string }>(
  kind: 'place' | 'region',
  items: Item[],
): Map<Item, LocalizedText> {
  const unmatchedNames: string[] = [];
  const nameByItem = new Map<Item, LocalizedText>();
  for (const exonym of exonyms.filter((row) => row.kind === kind)) {
    const item = items.find(
      ({ countryCode, name }) =>
        countryCode === exonym.country_code && name === exonym.geonames_name,
    );
    if (item) nameByItem.set(item, { en: exonym.name_en, es: exonym.name_es });
    else unmatchedNames.push(exonym.geonames_name);
  }
  if (unmatchedNames.length > 0) {
    throw new Error(`exonyms.csv: no ${kind} has the geonames_name ${unmatchedNames.join(', ')}`);
  }
  return nameByItem;
}

/** Returns the first-level divisions, keyed by `countryCode.admin1Code`. */
function buildRegions(): Map<string, SourceRegion> {
  const divisions = [...readAdmin1Names()].map(([key, fullName]) => ({
    key,
    fullName,
    countryCode: key.slice(0, 2),
    name: GENERIC_NAME_PATTERN.test(fullName)
      ? fullName
      : fullName.replace(GENERIC_SUFFIX_PATTERN, ''),
  }));
  const exonymByDivision = matchExonyms('region', divisions);
  return new Map(
    divisions.map((division) => {
      const { key, fullName, countryCode, name } = division;
      // The codes of US states are the postal abbreviations that people type: "Paris, TX".
      const alternateNames = countryCode === 'US' ? [key.slice('US.'.length)] : [fullName];
      return [
        key,
        { name: exonymByDivision.get(division) ?? { en: name, es: name }, alternateNames },
      ];
    }),
  );
}

/** Prefers the zone boundaries, which are newer than GeoNames, within the row's own country. */
function chooseTimeZone(row: GeoNamesRow): string {
  const boundaryZones = findTimeZones(row.latitude, row.longitude);
  if (row.timeZone && boundaryZones.includes(row.timeZone)) return row.timeZone;
  const countryZones = moment.tz.zonesForCountry(row.countryCode) ?? [];
  const domesticZone = boundaryZones.find((timeZone) => countryZones.includes(timeZone));
  const timeZone = domesticZone ?? row.timeZone ?? countryZones[0];
  if (!moment.tz.zone(timeZone)) throw new Error(`${row.name} has the unknown zone "${timeZone}"`);
  return timeZone;
}

function isIncluded({ population, featureCode, countryCode }: GeoNamesRow): boolean {
  return (
    (population ?? 0) >= MIN_POPULATION ||
    CAPITAL_FEATURE_CODES.includes(featureCode ?? '') ||
    PATH_COUNTRY_CODES.includes(countryCode)
  );
}

/** Converts the rows outside Spain that belong in the gazetteer. */
export function buildWorldPlaces(rows: GeoNamesRow[]): SourcePlace[] {
  const includedRows = rows
    .filter(isIncluded)
    .sort((first, second) => (second.population ?? 0) - (first.population ?? 0));
  const exonymByRow = matchExonyms('place', includedRows);
  const regionByKey = buildRegions();
  return includedRows.map((row) => ({
    name: exonymByRow.get(row) ?? { en: row.name, es: row.name },
    alternateNames: [row.name, ...row.alternateNames],
    region: regionByKey.get(`${row.countryCode}.${row.admin1Code}`) ?? null,
    countryCode: row.countryCode,
    latitude: row.latitude,
    longitude: row.longitude,
    elevationM: row.elevationM,
    population: row.population ?? 0,
    timeZone: chooseTimeZone(row),
    municipalityCode: null,
    isDistrict: row.featureCode === DISTRICT_FEATURE_CODE,
  }));
}
