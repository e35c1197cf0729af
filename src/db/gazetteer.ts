import FlatQueue from 'flatqueue';
import memoize from 'memoize';

import {
  computeDistanceKm,
  type GeoPoint,
  KM_PER_DEGREE,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
} from '@/utils/geodesy';
import { clamp } from '@/utils/math';
import { readColumn, readList } from '@/utils/packedColumn';
import type { PlaceName } from '@/utils/placeName';

import {
  type GazetteerData,
  type GeoBounds,
  NAMES_PER_BLOCK,
  PLACE_UNITS_PER_DEGREE,
  type PlaceKind,
  splitBounds,
  UNKNOWN_ELEVATION_M,
  WORLD_BOUNDS,
} from './gazetteerFormat';
import { formatMunicipalityCode } from './municipalities';

/** The fields of a place that are cheap to read. */
export interface PlaceRow extends GeoPoint {
  /** Valid for one build of the data only, so it must not be stored. */
  id: number;
  /** 0 where it is unknown. */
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

interface QuadtreeNode {
  nodeId: number;
  bounds: GeoBounds;
}

const ROOT_NODE: QuadtreeNode = { nodeId: 0, bounds: WORLD_BOUNDS };

export const loadGazetteer = memoize((): GazetteerData =>
  require('../../data/generated/gazetteer.json'),
);

function readRow(data: GazetteerData, id: number): PlaceRow {
  return {
    id,
    latitude: readColumn(data.latitudes, id) / PLACE_UNITS_PER_DEGREE,
    longitude: readColumn(data.longitudes, id) / PLACE_UNITS_PER_DEGREE,
    population: readColumn(data.populations, id),
    isDistrict: id >= data.firstDistrictId,
  };
}

export function getPlace(id: number): Place {
  const data = loadGazetteer();
  const nameBlock = data.nameBlocks[Math.floor(id / NAMES_PER_BLOCK)];
  const nameLine = decodeURIComponent(nameBlock.split('\n')[id % NAMES_PER_BLOCK]);
  const [englishName, spanishName = englishName] = nameLine.split('\t');
  const [countryCode, timeZone, englishRegionName, spanishRegionName] =
    data.regions[readColumn(data.regionIds, id)];
  const elevationM = readColumn(data.elevationsM, id);
  const municipalityCode = readColumn(data.municipalityCodes, id);
  return {
    ...readRow(data, id),
    kind: id >= data.firstDistrictId ? 'district' : 'town',
    name: { en: englishName, es: spanishName },
    regionName: englishRegionName
      ? { en: englishRegionName, es: spanishRegionName ?? englishRegionName }
      : null,
    countryCode,
    elevationM: elevationM === UNKNOWN_ELEVATION_M ? null : elevationM,
    timeZone,
    municipalityCode: municipalityCode === 0 ? null : formatMunicipalityCode(municipalityCode),
  };
}

function getChildNodes(data: GazetteerData, { nodeId, bounds }: QuadtreeNode): QuadtreeNode[] {
  const firstChildId = readColumn(data.quadtree.firstChildIds, nodeId);
  if (firstChildId === 0) return [];
  return splitBounds(bounds).map((childBounds, index) => ({
    nodeId: firstChildId + index,
    bounds: childBounds,
  }));
}

/** The great-circle distance from `point` to the nearest point of the box. */
function computeBoundsDistanceKm(point: GeoPoint, bounds: GeoBounds): number {
  const { latitude, longitude } = point;
  const { west, south, east, north } = bounds;
  if (longitude >= west && longitude <= east) {
    return Math.abs(latitude - clamp(latitude, south, north)) * KM_PER_DEGREE;
  }
  const gapDeg = Math.min(normalizeDegrees(west - longitude), normalizeDegrees(longitude - east));
  // From 90° on, the nearest point of a meridian is a pole, and that of its segment is an end.
  if (gapDeg >= 90) {
    return Math.min(
      computeDistanceKm(point, { latitude: south, longitude: longitude + gapDeg }),
      computeDistanceKm(point, { latitude: north, longitude: longitude + gapDeg }),
    );
  }
  const nearestLatitude =
    Math.atan(Math.tan(latitude * RADIANS_PER_DEGREE) / Math.cos(gapDeg * RADIANS_PER_DEGREE)) /
    RADIANS_PER_DEGREE;
  return computeDistanceKm(point, {
    latitude: clamp(nearestLatitude, south, north),
    longitude: longitude + gapDeg,
  });
}

/**
 * Returns the nearest place within `maxDistanceKm` that satisfies `isMatch`, by great-circle
 * distance. Places are tested nearest first, and none is tested after the match.
 */
export function findNearestPlace(
  point: GeoPoint,
  maxDistanceKm: number,
  isMatch: (row: PlaceRow, distanceKm: number) => boolean = () => true,
): NearestPlace | null {
  const data = loadGazetteer();
  const maxLatitudeDeltaDeg = maxDistanceKm / KM_PER_DEGREE;
  const queue = new FlatQueue<PlaceRow | QuadtreeNode>();
  queue.push(ROOT_NODE, 0);

  const expandNode = (node: QuadtreeNode): void => {
    for (const id of readList(data.quadtree.placeIds, node.nodeId)) {
      const latitude = readColumn(data.latitudes, id) / PLACE_UNITS_PER_DEGREE;
      if (Math.abs(latitude - point.latitude) > maxLatitudeDeltaDeg) continue;
      const row = readRow(data, id);
      queue.push(row, computeDistanceKm(point, row));
    }
    for (const child of getChildNodes(data, node)) {
      queue.push(child, computeBoundsDistanceKm(point, child.bounds));
    }
  };

  for (;;) {
    const distanceKm = queue.peekValue() ?? Infinity;
    const entry = queue.pop();
    if (!entry || distanceKm > maxDistanceKm) return null;
    if ('nodeId' in entry) expandNode(entry);
    else if (isMatch(entry, distanceKm)) return { place: getPlace(entry.id), distanceKm };
  }
}

/**
 * Returns up to `count` places in the viewport, most populous first, without city districts.
 * A viewport across the antimeridian has `west` greater than `east`, or a longitude beyond ±180.
 */
export function findLargestPlaces(viewport: GeoBounds, count: number): Place[] {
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
    const rows = readList(data.quadtree.placeIds, node.nodeId).map((id) => readRow(data, id));
    for (const row of rows) {
      if (!row.isDistrict && isInViewport(row)) queue.push(row, -row.population);
    }
    for (const child of getChildNodes(data, node)) {
      if (intersectsViewport(child.bounds)) queue.push(child, -rows[rows.length - 1].population);
    }
  };

  const places: Place[] = [];
  for (let entry = queue.pop(); entry && places.length < count; entry = queue.pop()) {
    if ('nodeId' in entry) expandNode(entry);
    else places.push(getPlace(entry.id));
  }
  return places;
}
