import { APOSTROPHES, normalizeSearchText } from '@/utils/normalizeSearchText';

export const LATIN_KEY_PATTERN = /^[a-z\d ]+$/;

/** "L'Escala" gives "lescala" and "l escala", so that it matches with or without the apostrophe. */
export function listKeys(names: string[]): string[] {
  const spellings = names.flatMap((name) => [name, name.replace(APOSTROPHES, ' ')]);
  return [...new Set(spellings.map(normalizeSearchText))].filter(Boolean);
}
