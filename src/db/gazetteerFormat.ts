import type { DictionaryColumn, PackedColumn, PackedLists } from '@/utils/packedColumn';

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
  'village',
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
export type RegionRecord = [countryCode: string, timeZone: string, nameLine: string | null];

/**
 * The gazetteer, column by column. A place's id is its index, and ids follow the search order: the
 * towns by weighted population, the points of interest (airports last), then the city districts.
 */
export interface GazetteerData {
  firstDistrictId: number;
  /**
   * Blocks of `NAMES_PER_BLOCK` name lines. A line holds the English, Spanish and French names,
   * separated by tabs; one that equals the English name is empty. Non-ASCII characters are
   * percent-encoded, which halves the size on Hermes.
   */
  nameBlocks: string[];
  /** The index in `PLACE_KINDS`, plus `CENTRAL_PATH_KIND_OFFSET` inside a central path. */
  kindCodes: PackedColumn;
  latitudes: PackedColumn;
  longitudes: PackedColumn;
  /** Rounded down to three significant digits. */
  populations: DictionaryColumn;
  elevationsM: PackedColumn;
  regionIds: PackedColumn;
  /** INE codes as numbers; 0 outside Spain. */
  municipalityCodes: DictionaryColumn;
  regions: RegionRecord[];
  /** The towns and the districts. */
  townQuadtree: PlaceQuadtree;
  pointOfInterestQuadtree: PlaceQuadtree;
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

export const CENTRAL_PATH_KIND_OFFSET = PLACE_KINDS.length;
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
