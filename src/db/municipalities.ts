import memoize from 'memoize';

import { findSortedRecord } from '@/utils/findSortedRecord';
import type { GeoPoint } from '@/utils/geodesy';

import { findNearbyPolygons, type PolygonIndex } from './polygonIndex';

export interface MunicipalityMatch {
  /** Five-digit INE code. */
  code: string;
  /** Distance to the municipality's polygon; 0 inside it. */
  distanceKm: number;
}

/** The label of each polygon is its INE code as a number. */
const loadMunicipalityPolygons = memoize((): PolygonIndex =>
  require('../../data/generated/municipalityPolygons.json'),
);

/** `records` ascend, with a line break on both sides of each: a code, a space and a name. */
const loadMunicipalityNames = memoize((): { records: string } =>
  require('../../data/generated/municipalityNames.json'),
);

export function formatMunicipalityCode(numericCode: number): string {
  return String(numericCode).padStart(5, '0');
}

/** Returns the Spanish municipalities within `maxDistanceKm` (at most 3), nearest first. */
export function findNearbyMunicipalities(
  point: GeoPoint,
  maxDistanceKm: number,
): MunicipalityMatch[] {
  return findNearbyPolygons(loadMunicipalityPolygons(), point, maxDistanceKm).map(
    ({ label, distanceKm }) => ({
      code: formatMunicipalityCode(label),
      distanceKm,
    }),
  );
}

/** Returns the official name, which has both forms where it is bilingual: "Alacant/Alicante". */
export function getMunicipalityName(municipalityCode: string): string {
  const name = findSortedRecord(loadMunicipalityNames().records, '\n', `${municipalityCode} `);
  if (name === null) throw new Error(`Unknown municipalityCode "${municipalityCode}"`);
  return name;
}
