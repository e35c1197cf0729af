import memoize from 'memoize';

import { findSortedRecord } from '@/utils/findSortedRecord';

import type { PrefixIndex } from './prefixIndex';

export interface NameIndex {
  /** Every normalised name, with the id of its place. */
  names: PrefixIndex;
  /** The names from their second word on, from their third word on, and so forth. */
  laterWords: PrefixIndex;
}

export interface SearchIndex {
  /** The towns and the districts. */
  towns: NameIndex;
  /** Indexed apart, so that those in a path are found however many towns match as well. */
  pointsOfInterest: NameIndex;
  /** IATA codes in lowercase. */
  airportCodes: PrefixIndex;
  /** The names of countries, regions and islands, each with the ids of its largest towns. */
  areaTowns: PrefixIndex;
  /** The names and codes of countries, regions and islands, each with all its region ids. */
  areaRegions: PrefixIndex;
  /**
   * The words and names that a misspelling can be corrected to, by first letter. Each string holds its
   * terms likeliest first, with a line break on both sides of each.
   */
  vocabulary: Record<string, string>;
  /** Sorted records of `formatRecordKey(placeId)` and that place's names, separated by tabs. */
  alternateSpellings: string;
}

export const loadSearchIndex = memoize((): SearchIndex =>
  require('../../data/generated/searchIndex.json'),
);

export function formatRecordKey(placeId: number): string {
  return placeId.toString(36).padStart(4, '0');
}

/** The alternate names of a place as they are written, where the index keys do not suffice. */
export function getAlternateSpellings(placeId: number): string[] {
  const records = loadSearchIndex().alternateSpellings;
  return findSortedRecord(records, '\n', formatRecordKey(placeId))?.split('\t') ?? [];
}
