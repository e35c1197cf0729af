import { APOSTROPHES, normalizeSearchText } from '@/utils/normalizeSearchText';

export const LATIN_KEY_PATTERN = /^[a-z\d ]+$/;
export const ARABIC_KEY_PATTERN = /^[\u0621-\u064A ]+$/;

/** "L'Escala" gives "lescala" and "l escala", so that it matches with or without the apostrophe. */
export function listKeys(names: string[]): string[] {
  const spellings = names.flatMap((name) => [name, name.replace(APOSTROPHES, ' ')]);
  return [...new Set(spellings.map(normalizeSearchText))].filter(Boolean);
}

/** "jerez de la frontera" gives "de la frontera", "la frontera" and "frontera". */
export function listWordSuffixes(key: string): string[] {
  return [...key.matchAll(/ /g)].map(({ index }) => key.slice(index + 1));
}
