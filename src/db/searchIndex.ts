import memoize from 'memoize';

import { readColumn } from '@/utils/packedColumn';

import { loadGazetteer } from './gazetteer';
import type { PrefixIndex } from './prefixIndex';

export interface SearchIndex {
  /** Every normalised name, with the id of its place. */
  names: PrefixIndex;
  /** The same names from their second word on, from their third word on, and so forth. */
  laterWords: PrefixIndex;
  /** The names of countries, regions and islands, each with the ids of its largest towns. */
  areas: PrefixIndex;
  /** Per gazetteer region: the normalised names of the region and its country, each after a space. */
  regionTerms: string[];
}

export const loadSearchIndex = memoize((): SearchIndex =>
  require('../../data/generated/searchIndex.json'),
);

/**
 * Returns a test of whether each of the normalised `qualifiers` begins a word in the names of a
 * place's region or country. Returns null if that holds for no region.
 */
export function createRegionFilter(qualifiers: string[]): ((placeId: number) => boolean) | null {
  const wordPrefixes = qualifiers.map((qualifier) => ` ${qualifier}`);
  const matchByRegionId = loadSearchIndex().regionTerms.map((terms) =>
    wordPrefixes.every((wordPrefix) => terms.includes(wordPrefix)),
  );
  if (!matchByRegionId.includes(true)) return null;
  const { regionIds } = loadGazetteer();
  return (placeId) => matchByRegionId[readColumn(regionIds, placeId)];
}
