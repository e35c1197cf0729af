import type { Place } from '@/db/gazetteer';
import { getAlternateSpellings } from '@/db/searchIndex';
import type { Language } from '@/utils/language';
import { capitalizeKey } from '@/utils/nameVariants';
import { normalizeSearchText } from '@/utils/normalizeSearchText';
import { getLocalizedName } from '@/utils/placeName';

import type { PlaceMatch } from './searchPlaces';

/** Returns the name by which `place` was found, or null if its name in `language` explains the match. */
export function findMatchedName(
  place: Place,
  { nameQuery, alternateKey, isLaterWord }: PlaceMatch,
  language: Language,
): string | null {
  const title = getLocalizedName(place.name, language);
  if (alternateKey === null && title === place.name.en) return null;

  const containsQuery = (name: string): boolean =>
    ` ${normalizeSearchText(name)}`.includes(` ${nameQuery}`);
  if (containsQuery(title)) return null;
  const translation = Object.values(place.name).find(containsQuery);
  if (translation || alternateKey === null) return translation ?? null;

  const spelling = getAlternateSpellings(place.id).find((name) => {
    const key = normalizeSearchText(name);
    return isLaterWord ? key.endsWith(` ${alternateKey}`) : key === alternateKey;
  });
  return spelling ?? capitalizeKey(alternateKey);
}
