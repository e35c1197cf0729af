import type { PlaceKind } from '@/db/gazetteerFormat';
import type { GeoPoint } from '@/utils/geodesy';
import type { PlaceName } from '@/utils/placeName';

/** A gazetteer row before it is packed. */
export interface SourcePlace extends GeoPoint {
  name: PlaceName;
  alternateNames: string[];
  region: SourceRegion | null;
  countryCode: string;
  elevationM: number | null;
  population: number;
  timeZone: string;
  municipalityCode: string | null;
  kind: PlaceKind;
  iataCode?: string;
}

export interface SourceRegion {
  name: PlaceName;
  alternateNames: string[];
}

export const MIN_POPULATION = 1000;
export const DISTRICT_FEATURE_CODE = 'PPLX';

const MIN_CITY_POPULATION = 50_000;
const MIN_TOWN_POPULATION = 2000;
const POPULATED_KINDS: PlaceKind[] = ['city', 'town', 'village', 'district'];

/** Ranks Cádiz and València above their larger namesakes abroad. */
const SPAIN_POPULATION_WEIGHT = 5;

export function getWeightedPopulation({ population, countryCode }: SourcePlace): number {
  return countryCode === 'ES' ? population * SPAIN_POPULATION_WEIGHT : population;
}

export function classifyByPopulation(population: number): PlaceKind {
  if (population >= MIN_CITY_POPULATION) return 'city';
  return population >= MIN_TOWN_POPULATION ? 'town' : 'village';
}

/** Airports count as points of interest. */
export function isPointOfInterest({ kind }: SourcePlace): boolean {
  return !POPULATED_KINDS.includes(kind);
}

export function isTown(place: SourcePlace): boolean {
  return place.kind !== 'district' && !isPointOfInterest(place);
}

/** Lists each item under each of its keys. */
export function groupByKeys<Item>(
  items: Item[],
  getKeys: (item: Item) => string[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(getKeys(item))) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}
