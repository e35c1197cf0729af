import type { PackedColumn, PackedLists } from '@/utils/packedColumn';

/** A longitude and latitude box in degrees. */
export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const PLACE_KINDS = [
  'city',
  'town',
  'district',
  'locality',
  'beach',
  'cape',
  'summit',
  'viewpoint',
  'landmark',
  'airport',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

/** What the places of one administrative region and time zone share. */
export type RegionRecord = [
  countryCode: string,
  timeZone: string,
  englishName: string | null,
  spanishName: string | null,
];

/**
 * The gazetteer, column by column. A place's id is its index, and ids follow the search order:
 * the towns by weighted population, then the city districts.
 */
export interface GazetteerData {
  firstDistrictId: number;
  /**
   * Blocks of `NAMES_PER_BLOCK` lines, each an English name and, if it differs, a tab and the
   * Spanish name. Non-ASCII characters are percent-encoded, which halves the size on Hermes.
   */
  nameBlocks: string[];
  latitudes: PackedColumn;
  longitudes: PackedColumn;
  populations: PackedColumn;
  elevationsM: PackedColumn;
  regionIds: PackedColumn;
  /** INE codes as numbers; 0 outside Spain. */
  municipalityCodes: PackedColumn;
  regions: RegionRecord[];
  quadtree: PlaceQuadtree;
}

/**
 * A priority quadtree: each node holds the most populous places of its box that no ancestor holds,
 * in descending order, with districts last. Node 0 covers `WORLD_BOUNDS`.
 */
export interface PlaceQuadtree {
  placeIds: PackedLists;
  /** The id of the first of four consecutive children, in `splitBounds` order; 0 for a leaf. */
  firstChildIds: PackedColumn;
}

export const NAMES_PER_BLOCK = 32;
export const PLACE_UNITS_PER_DEGREE = 100_000;
export const UNKNOWN_ELEVATION_M = -1000;
export const WORLD_BOUNDS: GeoBounds = { west: -180, south: -90, east: 180, north: 90 };

export function splitBounds({ west, south, east, north }: GeoBounds): GeoBounds[] {
  const longitude = (west + east) / 2;
  const latitude = (south + north) / 2;
  return [
    { west, south, east: longitude, north: latitude },
    { west: longitude, south, east, north: latitude },
    { west, south: latitude, east: longitude, north },
    { west: longitude, south: latitude, east, north },
  ];
}
