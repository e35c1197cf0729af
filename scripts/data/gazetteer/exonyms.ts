import { z } from 'zod';

import { readSourceCsv } from '../readSourceCsv';
import type { PlaceName } from '@/utils/placeName';

const exonymSchema = z.object({
  kind: z.enum(['place', 'region']),
  country_code: z.string(),
  geonames_name: z.string(),
  name_en: z.string(),
  name_es: z.string(),
  name_fr: z.string(),
});
const exonyms = readSourceCsv('exonyms.csv', exonymSchema);

/** Maps the first of `items` that each exonym of `kind` and of their countries names to it. */
export function matchExonyms<Item extends { countryCode: string; name: string }>(
  kind: 'place' | 'region',
  items: Item[],
): Map<Item, PlaceName> {
  const unmatchedNames: string[] = [];
  const nameByItem = new Map<Item, PlaceName>();
  const countryCodes = new Set(items.map(({ countryCode }) => countryCode));
  for (const exonym of exonyms) {
    if (exonym.kind !== kind || !countryCodes.has(exonym.country_code)) continue;
    const item = items.find(
      ({ countryCode, name }) =>
        countryCode === exonym.country_code && name === exonym.geonames_name,
    );
    if (item) nameByItem.set(item, { en: exonym.name_en, es: exonym.name_es, fr: exonym.name_fr });
    else unmatchedNames.push(exonym.geonames_name);
  }
  if (unmatchedNames.length > 0) {
    throw new Error(`exonyms.csv: no ${kind} has the geonames_name ${unmatchedNames.join(', ')}`);
  }
  return nameByItem;
}

