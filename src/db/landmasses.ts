import memoize from 'memoize';

import { findSortedRecord } from '@/utils/findSortedRecord';

/** The part of one country that is on one landmass. */
export interface Territory {
  countryCode: string;
  landmassId: number;
}

/** The largest landmass of every country has this id. Each island and exclave has its own. */
export const MAINLAND_ID = 0;

/** Covers the countries that have a safe town. */
export interface LandmassData {
  /**
   * Ascending, with a semicolon on both sides of each record: `getLandmassRecordKey` of a town and
   * the id of its landmass. Towns on a mainland have no record.
   */
  townRecords: string;
  /** The countries whose mainland touches that of the key. */
  neighboursByCountryCode: Record<string, string[]>;
}

const loadLandmasses = memoize((): LandmassData => require('../../data/generated/landmasses.json'));

export function getLandmassRecordKey(placeId: number): string {
  return String(placeId).padStart(6, '0');
}

export function getTownLandmassId(placeId: number): number {
  const record = findSortedRecord(loadLandmasses().townRecords, ';', getLandmassRecordKey(placeId));
  return record === null ? MAINLAND_ID : Number(record);
}

export function getLandNeighbours(countryCode: string): string[] {
  return loadLandmasses().neighboursByCountryCode[countryCode] ?? [];
}
