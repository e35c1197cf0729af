import { getPlace, type Place } from '@/db/gazetteer';
import { findExactRange, findLowestIds, findPrefixRange } from '@/db/prefixIndex';
import { createRegionFilter, loadSearchIndex } from '@/db/searchIndex';
import { expandAbbreviations, removeLinkingWords } from '@/utils/nameVariants';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

export const MAX_RESULT_COUNT = 20;

/** One interpretation of a query, normalised: a name, and regions or countries that the place is in. */
interface Interpretation {
  name: string;
  qualifiers: string[];
}

/** Spanish registers put these after the name: "Ejido, El", "Coruña (A)", "Escala, l'". */
const TRAILING_ARTICLE_PATTERN = /^(?:el|la|los|las|l|els|les|es|sa|ses|s|o|a|os|as)$/;

/** The most words of a region or country that is typed without a comma: "Santa Cruz de Tenerife". */
const MAX_QUALIFIER_WORD_COUNT = 4;

const POSTCODE_PATTERN = /\b\d{4,5}\b/g;

/** Place ids ascend in search order, so the lowest ids of a tier are its best matches. */
function findPlaceIds({ name, qualifiers }: Interpretation): number[] {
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
function listUnpunctuatedInterpretations(text: string): Interpretation[] {
  const words = text.split(' ');
  const interpretations: Interpretation[] = [{ name: text, qualifiers: [] }];
  for (let count = 1; count <= MAX_QUALIFIER_WORD_COUNT && count < words.length; count++) {
    const qualifier = words.slice(-count).join(' ');
    interpretations.push({ name: words.slice(0, -count).join(' '), qualifiers: [qualifier] });
  }
  return interpretations;
}

/** Lists the interpretations of `text`, likeliest first. */
function listInterpretations(text: string): Interpretation[] {
  const [name, ...qualifiers] = text
    .split(/[,،()]/)
    .map(normalizeSearchText)
    .filter(Boolean);
  if (!name) return [];
  if (qualifiers.length === 0) return listUnpunctuatedInterpretations(name);

  const articleInterpretations = TRAILING_ARTICLE_PATTERN.test(qualifiers[0])
    ? [{ name: `${qualifiers[0]} ${name}`, qualifiers: qualifiers.slice(1) }]
    : [];
  return [
    ...articleInterpretations,
    { name, qualifiers },
    // The comma is part of the name: "Saus, Camallera i Llampaies".
    { name: [name, ...qualifiers].join(' '), qualifiers: [] },
    // The rest is a postcode or a county that the index lacks. Each result shows its own region.
    { name, qualifiers: [] },
  ];
}

/** For a name that matches nothing as typed: "11380 Tarifa", "Jerez de Frontera", "Torre Molinos". */
function listLenientInterpretations(text: string): Interpretation[] {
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
  for (const interpretation of [
    ...spellings.flatMap(listInterpretations),
    ...listLenientInterpretations(text),
  ]) {
    const placeIds = findPlaceIds(interpretation);
    if (placeIds.length > 0) return placeIds.map(getPlace);
  }
  return [];
}
