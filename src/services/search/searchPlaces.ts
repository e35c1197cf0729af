import { getPlace, type Place } from '@/db/gazetteer';
import { findExactRange, findLowestIds, findPrefixRange } from '@/db/prefixIndex';
import { createRegionFilter, loadSearchIndex } from '@/db/searchIndex';
import { expandAbbreviations, removeLinkingWords } from '@/utils/nameVariants';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

export const MAX_RESULT_COUNT = 20;

/** One reading of a query, normalised: a name, and regions or countries that the place is in. */
interface Reading {
  name: string;
  qualifiers: string[];
}

/** Spanish registers put these after the name: "Ejido, El", "Coruña (A)", "Escala, l'". */
const TRAILING_ARTICLE_PATTERN = /^(?:el|la|los|las|l|els|les|es|sa|ses|s|o|a|os|as)$/;

/** The most words of a region or country that is typed without a comma: "Santa Cruz de Tenerife". */
const MAX_QUALIFIER_WORD_COUNT = 4;

const POSTCODE_PATTERN = /\b\d{4,5}\b/g;

/** Place ids ascend in search order, so the lowest ids of a tier are its best matches. */
function findPlaceIds({ name, qualifiers }: Reading): number[] {
  const { names, areas, laterWords } = loadSearchIndex();
  const spellings = expandAbbreviations(name);
  const tiers = [
    { index: names, findRange: findExactRange },
    { index: areas, findRange: findExactRange },
    { index: names, findRange: findPrefixRange },
    { index: laterWords, findRange: findPrefixRange },
  ].map(({ index, findRange }) => ({
    index,
    ranges: spellings.map((key) => findRange(index, key)).filter(({ start, end }) => start < end),
  }));
  if (tiers.every(({ ranges }) => ranges.length === 0)) return [];

  const isInRegion = qualifiers.length > 0 ? createRegionFilter(qualifiers) : () => true;
  if (!isInRegion) return [];

  const placeIds: number[] = [];
  const isNewMatch = (id: number): boolean => isInRegion(id) && !placeIds.includes(id);
  for (const { index, ranges } of tiers) {
    const count = MAX_RESULT_COUNT - placeIds.length;
    const ids = new Set(ranges.flatMap((range) => findLowestIds(index, range, count, isNewMatch)));
    placeIds.push(...[...ids].sort((first, second) => first - second).slice(0, count));
  }
  return placeIds;
}

/** "tarifa cadiz" is a name, or else the name "tarifa" in the region "cadiz". */
function listUnpunctuatedReadings(text: string): Reading[] {
  const words = text.split(' ');
  const readings: Reading[] = [{ name: text, qualifiers: [] }];
  for (let count = 1; count <= MAX_QUALIFIER_WORD_COUNT && count < words.length; count++) {
    const qualifier = words.slice(-count).join(' ');
    readings.push({ name: words.slice(0, -count).join(' '), qualifiers: [qualifier] });
  }
  return readings;
}

/** Lists the readings of `text`, likeliest first. */
function listReadings(text: string): Reading[] {
  const [name, ...qualifiers] = text
    .split(/[,،()]/)
    .map(normalizeSearchText)
    .filter(Boolean);
  if (!name) return [];
  if (qualifiers.length === 0) return listUnpunctuatedReadings(name);

  const articleReadings = TRAILING_ARTICLE_PATTERN.test(qualifiers[0])
    ? [{ name: `${qualifiers[0]} ${name}`, qualifiers: qualifiers.slice(1) }]
    : [];
  return [
    ...articleReadings,
    { name, qualifiers },
    // The comma is part of the name: "Saus, Camallera i Llampaies".
    { name: [name, ...qualifiers].join(' '), qualifiers: [] },
    // The rest is a postcode or a county that the index lacks. Each result shows its own region.
    { name, qualifiers: [] },
  ];
}

/** For a name that matches nothing as typed: "11380 Tarifa", "Jerez de Frontera", "Torre Molinos". */
function listLenientReadings(text: string): Reading[] {
  const name = normalizeSearchText(text.replace(POSTCODE_PATTERN, ''));
  return [...new Set([name, removeLinkingWords(name), name.replaceAll(' ', '')])]
    .filter(Boolean)
    .map((lenientName) => ({ name: lenientName, qualifiers: [] }));
}

/**
 * Returns the best matches for a typed name: exact matches, then the largest towns of an island,
 * region or country of that name, then prefixes of a name, then prefixes of a later word. The name
 * may be followed by a region or country, and may be bilingual.
 */
export function searchPlaces(text: string): Place[] {
  const spellings = text.includes('/') ? [text, ...text.split('/', 2)] : [text];
  for (const reading of [...spellings.flatMap(listReadings), ...listLenientReadings(text)]) {
    const placeIds = findPlaceIds(reading);
    if (placeIds.length > 0) return placeIds.map(getPlace);
  }
  return [];
}
