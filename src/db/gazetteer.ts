import FlatQueue from 'flatqueue';
import memoize from 'memoize';

import { computeDistanceKm, type GeoPoint, KM_PER_DEGREE, normalizeDegrees } from '@/utils/geodesy';
import { readColumn, readDictionaryColumn, readList } from '@/utils/packedColumn';
import type { PlaceName } from '@/utils/placeName';

import {
  CENTRAL_PATH_KIND_OFFSET,
  type GazetteerData,
  type GeoBounds,
  NAMES_PER_BLOCK,
  PLACE_KINDS,
  PLACE_UNITS_PER_DEGREE,
  type PlaceKind,
  type PlaceQuadtree,
  UNKNOWN_ELEVATION_M,
} from './gazetteerFormat';
import { formatMunicipalityCode } from './municipalities';
import {
  computeBoundsDistanceKm,
  getChildNodes,
  type QuadtreeNode,
  ROOT_NODE,
} from './placeQuadtree';

/** The fields of a place that are cheap to read. */
export interface PlaceRow extends GeoPoint {
  /** Valid for one build of the data only, so it must not be stored. */
  id: number;
  /** Three significant digits; 0 where it is unknown. */
  population: number;
  isDistrict: boolean;
}

export interface Place extends PlaceRow {
  kind: PlaceKind;
  name: PlaceName;
  /** The province in Spain, and the first-level division elsewhere. */
  regionName: PlaceName | null;
  countryCode: string;
  elevationM: number | null;
  timeZone: string;
  municipalityCode: string | null;
}

export interface NearestPlace {
  place: Place;
  distanceKm: number;
}

export const loadGazetteer = memoize((): GazetteerData =>
  require('../../data/generated/gazetteer.json'),
);

function readRow(data: GazetteerData, id: number): PlaceRow {
  return {
    id,
    latitude: readColumn(data.latitudes, id) / PLACE_UNITS_PER_DEGREE,
    longitude: readColumn(data.longitudes, id) / PLACE_UNITS_PER_DEGREE,
    population: readDictionaryColumn(data.populations, id),
    isDistrict: id >= data.firstDistrictId,
  };
}

export function getPlacePoint(id: number): GeoPoint {
  const { latitudes, longitudes } = loadGazetteer();
  return {
    latitude: readColumn(latitudes, id) / PLACE_UNITS_PER_DEGREE,
    longitude: readColumn(longitudes, id) / PLACE_UNITS_PER_DEGREE,
  };
}

export function getRegionId(placeId: number): number {
  return readColumn(loadGazetteer().regionIds, placeId);
}

export function getPlaceTimeZone(id: number): string {
  return loadGazetteer().regions[getRegionId(id)][1];
}

export function getPlaceKind(id: number): PlaceKind {
  return PLACE_KINDS[readColumn(loadGazetteer().kindCodes, id) % CENTRAL_PATH_KIND_OFFSET];
}

/** True where the central phase of any eclipse of the catalogue is visible. */
export function isInCentralPath(id: number): boolean {
  return readColumn(loadGazetteer().kindCodes, id) >= CENTRAL_PATH_KIND_OFFSET;
}

function decodeNameLine(nameLine: string): PlaceName {
  const [en, es, fr] = decodeURIComponent(nameLine).split('\t');
  return { en, es: es || en, ...(fr && { fr }) };
}

export function getPlaceName(id: number): PlaceName {
  const nameBlock = loadGazetteer().nameBlocks[Math.floor(id / NAMES_PER_BLOCK)];
  const lineIndex = id % NAMES_PER_BLOCK;
  return decodeNameLine(nameBlock.split('\n', lineIndex + 1)[lineIndex]);
}

export function getPlace(id: number): Place {
  const data = loadGazetteer();
  const [countryCode, timeZone, regionNameLine] = data.regions[readColumn(data.regionIds, id)];
  const elevationM = readColumn(data.elevationsM, id);
  const municipalityCode = readDictionaryColumn(data.municipalityCodes, id);
  const { latitude, longitude, population, isDistrict } = readRow(data, id);
  return {
    id,
    latitude,
    longitude,
    population,
    isDistrict,
    kind: getPlaceKind(id),
    name: getPlaceName(id),
    regionName: regionNameLine === null ? null : decodeNameLine(regionNameLine),
    countryCode,
    elevationM: elevationM === UNKNOWN_ELEVATION_M ? null : elevationM,
    timeZone,
    municipalityCode: municipalityCode === 0 ? null : formatMunicipalityCode(municipalityCode),
  };
}

/** Yields the places of `quadtree` within `maxDistanceKm` (great circle), nearest first. */
function* iterateNearbyRows(
  quadtree: PlaceQuadtree,
  point: GeoPoint,
  maxDistanceKm: number,
): Generator<{ row: PlaceRow; distanceKm: number }> {
  const data = loadGazetteer();
  const maxLatitudeDeltaDeg = maxDistanceKm / KM_PER_DEGREE;
  const queue = new FlatQueue<PlaceRow | QuadtreeNode>();
  queue.push(ROOT_NODE, 0);

  const expandNode = (node: QuadtreeNode): void => {
    for (const id of readList(quadtree.placeIds, node.nodeId)) {
      const latitude = readColumn(data.latitudes, id) / PLACE_UNITS_PER_DEGREE;
      if (Math.abs(latitude - point.latitude) > maxLatitudeDeltaDeg) continue;
      const row = readRow(data, id);
      queue.push(row, computeDistanceKm(point, row));
    }
    for (const child of getChildNodes(quadtree, node)) {
      queue.push(child, computeBoundsDistanceKm(point, child.bounds));
    }
  };

  for (;;) {
    const distanceKm = queue.peekValue() ?? Infinity;
    const entry = queue.pop();
    if (!entry || distanceKm > maxDistanceKm) return;
    if ('nodeId' in entry) expandNode(entry);
    else yield { row: entry, distanceKm };
  }
}

type RowPredicate = (row: PlaceRow, distanceKm: number) => boolean;

function findNearestMatch(
  quadtree: PlaceQuadtree,
  point: GeoPoint,
  maxDistanceKm: number,
  isMatch: RowPredicate,
): NearestPlace | null {
  for (const { row, distanceKm } of iterateNearbyRows(quadtree, point, maxDistanceKm)) {
    if (isMatch(row, distanceKm)) return { place: getPlace(row.id), distanceKm };
  }
  return null;
}

/**
 * Returns the nearest town or district within `maxDistanceKm` that satisfies `isMatch`. Places are
 * tested nearest first, and none is tested after the match.
 */
export function findNearestPlace(
  point: GeoPoint,
  maxDistanceKm: number,
  isMatch: RowPredicate = () => true,
): NearestPlace | null {
  return findNearestMatch(loadGazetteer().townQuadtree, point, maxDistanceKm, isMatch);
}

/** Returns the ids of the points of interest and airports within `maxDistanceKm`, nearest first. */
export function findNearbyPointsOfInterest(point: GeoPoint, maxDistanceKm: number): number[] {
  const rows = iterateNearbyRows(loadGazetteer().pointOfInterestQuadtree, point, maxDistanceKm);
  return Array.from(rows, ({ row }) => row.id);
}

/** Returns the elevation of the nearest place of any kind that has one, within `maxDistanceKm`. */
export function findNearestElevationM(point: GeoPoint, maxDistanceKm: number): number | null {
  const { townQuadtree, pointOfInterestQuadtree, elevationsM } = loadGazetteer();
  const hasElevation: RowPredicate = ({ id }) =>
    readColumn(elevationsM, id) !== UNKNOWN_ELEVATION_M;
  const town = findNearestMatch(townQuadtree, point, maxDistanceKm, hasElevation);
  const radiusKm = town?.distanceKm ?? maxDistanceKm;
  const nearest = findNearestMatch(pointOfInterestQuadtree, point, radiusKm, hasElevation) ?? town;
  return nearest?.place.elevationM ?? null;
}

/**
 * Yields up to `count` towns in the viewport, most populous first, without city districts.
 * A viewport across the antimeridian has `west` greater than `east`, or a longitude beyond ±180.
 */
export function* iterateLargestPlaces(viewport: GeoBounds, count: number): Generator<PlaceRow> {
  const data = loadGazetteer();
  const spanDeg = viewport.east - viewport.west;
  const widthDeg = spanDeg < 0 ? normalizeDegrees(spanDeg) : spanDeg;
  const intersectsViewport = ({ west, south, east, north }: GeoBounds): boolean =>
    south <= viewport.north &&
    north >= viewport.south &&
    (normalizeDegrees(west - viewport.west) <= widthDeg ||
      normalizeDegrees(viewport.west - west) <= east - west);
  const isInViewport = ({ latitude, longitude }: GeoPoint): boolean =>
    intersectsViewport({ west: longitude, south: latitude, east: longitude, north: latitude });

  // The queue pops its lowest value first, so populations are negated.
  const queue = new FlatQueue<PlaceRow | QuadtreeNode>();
  queue.push(ROOT_NODE, -Infinity);

  const expandNode = (node: QuadtreeNode): void => {
    const rows = readList(data.townQuadtree.placeIds, node.nodeId).map((id) => readRow(data, id));
    for (const row of rows) {
      if (!row.isDistrict && isInViewport(row)) queue.push(row, -row.population);
    }
    for (const child of getChildNodes(data.townQuadtree, node)) {
      if (intersectsViewport(child.bounds)) queue.push(child, -rows[rows.length - 1].population);
    }
  };

  let remainingCount = count;
  for (let entry = queue.pop(); entry && remainingCount > 0; entry = queue.pop()) {
    if ('nodeId' in entry) {
      expandNode(entry);
    } else {
      remainingCount -= 1;
      yield entry;
    }
  }
}

export function findLargestPlaces(viewport: GeoBounds, count: number): Place[] {
  return Array.from(iterateLargestPlaces(viewport, count), ({ id }) => getPlace(id));
}
