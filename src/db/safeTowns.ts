import memoize from 'memoize';

import rowLoaders from '../../data/generated/safeTowns';
import { findSortedRecord } from '@/utils/findSortedRecord';

export type SafeTownRow = [
  placeId: number,
  latitude: number,
  longitude: number,
  centralDurationS: number,
  countryCode: string,
  landmassId: number,
];

/** The largest landmass of every country has this id. Each island and exclave has its own. */
export const MAINLAND_ID = 0;

/**
 * `records` ascend, with a semicolon on both sides of each: `getLandmassRecordKey` of a town and
 * the id of its landmass. Towns on a mainland have no record.
 */
const loadLandmasses = memoize((): { records: string } =>
  require('../../data/generated/townLandmasses.json'),
);

export function getLandmassRecordKey(placeId: number): string {
  return String(placeId).padStart(6, '0');
}

export function getTownLandmassId(placeId: number): number {
  const record = findSortedRecord(loadLandmasses().records, ';', getLandmassRecordKey(placeId));
  return record === null ? MAINLAND_ID : Number(record);
}

/** The gazetteer's safe towns for one eclipse, selected at build time. */
export function getSafeTownRows(eclipseId: string): SafeTownRow[] {
  return (rowLoaders.get(eclipseId)?.() ?? []) as SafeTownRow[];
}
