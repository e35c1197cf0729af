import polylabel from 'polylabel';
import { z } from 'zod';

import type { GeoNamesRow } from '../geoNames';
import { type Municipality, readMunicipalities } from '../readMunicipalities';
import { readSourceCsv } from '../readSourceCsv';
import { findNearbyMunicipalities } from '@/db/municipalities';
import { MAX_POLYGON_DISTANCE_KM } from '@/db/polygonIndex';
import type { GeoPoint } from '@/utils/geodesy';
import { removeLinkingWords } from '@/utils/nameVariants';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { matchExonyms } from './exonyms';
import {
  classifyByPopulation,
  DISTRICT_FEATURE_CODE,
  groupByKeys,
  MIN_POPULATION,
  type SourcePlace,
  type SourceRegion,
} from './sourcePlace';

/** A GeoNames row with the municipalities around it, nearest first. */
interface LocatedRow extends GeoNamesRow {
  nearbyCodes: string[];
}

const LEADING_ARTICLE_PATTERN = /^(?:(?:el|la|los|las|els|les|es|sa|ses|o|a|os|as) |[ls]['’])/i;
const SEAT_FEATURE_CODE = 'PPLA3';
const PROVINCE_CODE_LENGTH = 2;
const INTERIOR_POINT_PRECISION_DEG = 0.001;

/** GeoNames lists some parts of large cities as towns. Any other row this populous is a seat. */
const MIN_CITY_POPULATION = 60_000;

const TIME_ZONE_BY_PROVINCE_CODE: Record<string, string> = {
  35: 'Atlantic/Canary',
  38: 'Atlantic/Canary',
  51: 'Africa/Ceuta',
  52: 'Africa/Ceuta',
};

const provinceSchema = z.object({
  code: z.string(),
  name_en: z.string(),
  name_es: z.string(),
  name_fr: z.string(),
  other_names: z.string(),
});

const provinceByCode = new Map<string, SourceRegion>(
  readSourceCsv('spanish_provinces.csv', provinceSchema).map((row) => [
    row.code,
    { name: { en: row.name_en, es: row.name_es, fr: row.name_fr }, alternateNames: row.other_names.split('|') },
  ]),
);

function splitBilingualName(name: string): string[] {
  return name.split('/').map((form) => form.trim());
}

/** Keys under which spellings of one name meet: "Torre del Campo" and "Torredelcampo". */
function listMatchKeys(name: string): string[] {
  return splitBilingualName(name).flatMap((form) => {
    const key = normalizeSearchText(form.replace(LEADING_ARTICLE_PATTERN, ''));
    return [removeLinkingWords(key), key.replaceAll(' ', '')];
  });
}

function hasCommonKey(firstName: string, secondName: string): boolean {
  return listMatchKeys(firstName).some((key) => listMatchKeys(secondName).includes(key));
}

/** The leading words of one name are all of the other: "Vitoria" and "Vitoria-Gasteiz". */
function hasCommonStem(firstName: string, secondName: string): boolean {
  return listMatchKeys(firstName).some((firstKey) =>
    listMatchKeys(secondName).some(
      (secondKey) => firstKey.startsWith(`${secondKey} `) || secondKey.startsWith(`${firstKey} `),
    ),
  );
}

/**
 * Scores the evidence that `row` is the town that gives `municipality` its name; 0 means none.
 * GeoNames' own code is sometimes wrong, so it counts only together with the name.
 */
function scoreSeatCandidate(row: LocatedRow, { code, name }: Municipality): number {
  const hasCode = row.admin3Code === code;
  if (hasCommonKey(row.name, name)) return hasCode ? 6 : 4;
  if (row.alternateNames.some((alternateName) => hasCommonKey(alternateName, name))) {
    return hasCode ? 5 : 3;
  }
  const isInside = row.nearbyCodes[0] === code;
  return hasCommonStem(row.name, name) && isInside ? (hasCode ? 2 : 1) : 0;
}

/** Pairs municipalities with nearby rows, strongest evidence first, using each row at most once. */
function matchSeats(municipalities: Municipality[], rows: LocatedRow[]): Map<string, LocatedRow> {
  const rowsByCode = groupByKeys(rows, (row) => row.nearbyCodes);
  const candidates = municipalities
    .flatMap((municipality) =>
      (rowsByCode.get(municipality.code) ?? []).map((row) => ({
        code: municipality.code,
        row,
        score: scoreSeatCandidate(row, municipality),
      })),
    )
    .filter(({ score }) => score > 0)
    .sort(
      (first, second) =>
        second.score - first.score || (second.row.population ?? 0) - (first.row.population ?? 0),
    );
  const seatByCode = new Map<string, LocatedRow>();
  const matchedRows = new Set<LocatedRow>();
  for (const { code, row } of candidates) {
    if (seatByCode.has(code) || matchedRows.has(row)) continue;
    seatByCode.set(code, row);
    matchedRows.add(row);
  }
  return seatByCode;
}

/** Of a bilingual name, keeps the form that GeoNames uses, or both if it uses both or neither. */
function chooseDisplayName(officialName: string, geoNamesName: string): string {
  const forms = splitBilingualName(officialName).filter((form) => hasCommonKey(form, geoNamesName));
  return forms.length === 1 ? forms[0] : officialName;
}

function findInteriorPoint({ polygons }: Municipality): GeoPoint {
  const [[longitude, latitude]] = polygons
    .map((rings) => polylabel(rings as [number, number][][], INTERIOR_POINT_PRECISION_DEG))
    .sort((first, second) => second.distance - first.distance);
  return { latitude, longitude };
}

export function createSpanishPlace(name: string, code: string, point: GeoPoint): SourcePlace {
  const provinceCode = code.slice(0, PROVINCE_CODE_LENGTH);
  const region = provinceByCode.get(provinceCode);
  if (!region) throw new Error(`No province for the municipality code "${code}"`);
  return {
    name: { en: name, es: name },
    alternateNames: [],
    region,
    countryCode: 'ES',
    latitude: point.latitude,
    longitude: point.longitude,
    elevationM: null,
    population: 0,
    timeZone: TIME_ZONE_BY_PROVINCE_CODE[provinceCode] ?? 'Europe/Madrid',
    municipalityCode: code,
    kind: 'village',
  };
}

function convertRow(row: GeoNamesRow, name: string, code: string): SourcePlace {
  return {
    ...createSpanishPlace(name, code, row),
    alternateNames: [row.name, ...splitBilingualName(row.name), ...row.alternateNames],
    elevationM: row.elevationM,
    population: row.population ?? 0,
    kind: classifyByPopulation(row.population ?? 0),
  };
}

function createMunicipalityPlace(
  municipality: Municipality,
  seat: LocatedRow | undefined,
  towns: LocatedRow[],
): SourcePlace {
  const { code, name } = municipality;
  // Where the seat has another name (Infiesto in Piloña), the municipality takes its position.
  const mainTown =
    towns.find((row) => row.admin3Code === code && row.featureCode === SEAT_FEATURE_CODE) ??
    towns.find((row) => (row.population ?? 0) >= MIN_POPULATION);
  const place = seat
    ? convertRow(seat, chooseDisplayName(name, seat.name), code)
    : createSpanishPlace(name, code, mainTown ?? findInteriorPoint(municipality));
  const forms = splitBilingualName(name);
  const formsWithoutArticle = forms.map((form) => form.replace(LEADING_ARTICLE_PATTERN, ''));
  return {
    ...place,
    alternateNames: [name, ...forms, ...formsWithoutArticle, ...place.alternateNames],
  };
}

function createMinorPlace(row: LocatedRow): SourcePlace {
  const place = convertRow(row, row.name, row.nearbyCodes[0]);
  const isDistrict =
    row.featureCode === DISTRICT_FEATURE_CODE || place.population >= MIN_CITY_POPULATION;
  return isDistrict ? { ...place, kind: 'district' } : place;
}

/** A Spanish exonym names its municipality by the name that the app shows. */
function applyExonyms(places: SourcePlace[]): SourcePlace[] {
  const items = places.map((place) => ({ countryCode: 'ES', name: place.name.en, place }));
  const nameByItem = matchExonyms('place', items);
  return items.map((item) => ({ ...item.place, name: nameByItem.get(item) ?? item.place.name }));
}

/** GeoNames gives a few hamlets the population of a municipality of the same name and province. */
function isMisplacedSeat(row: LocatedRow, municipalities: Municipality[]): boolean {
  const provinceCode = row.nearbyCodes[0].slice(0, PROVINCE_CODE_LENGTH);
  return municipalities.some(({ code, name }) => name === row.name && code.startsWith(provinceCode));
}

/**
 * Returns one place per municipality, under its official name, and the other Spanish places.
 * Rows of the newer GeoNames extract, which have no population, serve only to locate seats.
 */
export function buildSpanishPlaces(rows: GeoNamesRow[]): SourcePlace[] {
  const municipalities = readMunicipalities();
  const locatedRows = rows.map((row) => ({
    ...row,
    nearbyCodes: findNearbyMunicipalities(row, MAX_POLYGON_DISTANCE_KM).map(({ code }) => code),
  }));
  const seatByCode = matchSeats(municipalities, locatedRows);
  const seats = new Set(seatByCode.values());
  const towns = locatedRows
    .filter((row) => !seats.has(row) && row.nearbyCodes.length > 0)
    .filter((row) => !isMisplacedSeat(row, municipalities))
    .sort((first, second) => (second.population ?? 0) - (first.population ?? 0));
  const townsByCode = groupByKeys(towns, (row) => [row.nearbyCodes[0]]);
  console.log(`  ${seats.size} of ${municipalities.length} municipalities match a GeoNames row`);

  const municipalityPlaces = municipalities.map((municipality) =>
    createMunicipalityPlace(
      municipality,
      seatByCode.get(municipality.code),
      townsByCode.get(municipality.code) ?? [],
    ),
  );
  return [
    ...applyExonyms(municipalityPlaces),
    ...towns.filter((row) => row.population !== null).map(createMinorPlace),
  ];
}
