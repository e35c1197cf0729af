import type { GeoPoint } from '@/utils/geodesy';
import type { LocalizedText } from '@/utils/language';

/** A gazetteer row before it is packed. */
export interface SourcePlace extends GeoPoint {
  name: LocalizedText;
  /** Searchable, and never shown. */
  alternateNames: string[];
  region: SourceRegion | null;
  countryCode: string;
  elevationM: number | null;
  population: number;
  timeZone: string;
  municipalityCode: string | null;
  isDistrict: boolean;
}

export interface SourceRegion {
  name: LocalizedText;
  alternateNames: string[];
}

export const MIN_POPULATION = 1000;
export const DISTRICT_FEATURE_CODE = 'PPLX';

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
