// Divides each country into the groups of polygons between which one can travel by land.
import { geoArea, geoContains } from 'd3-geo';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import memoize from 'memoize';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { computeBounds, intersectsBounds, listPolygons } from '../buildPolygonIndex';
import { readPackageJson } from '../geoNames';
import type { GeoBounds } from '@/db/gazetteerFormat';
import { MAINLAND_ID } from '@/db/landmasses';
import { computeBearingDeg, computeDestination, computeDistanceKm, type GeoPoint, KM_PER_DEGREE } from '@/utils/geodesy';


/** Polygons with vertices this close are assumed to have a bridge between them. */
const MAX_BRIDGE_KM = 3;

/** The outlines are generalised, so a coastal town can be this far outside its polygon. */
const MAX_COAST_ERROR_KM = 6;

const VERTEX_SPACING_KM = 3;

/** Covers `MAX_COAST_ERROR_KM` up to 70° of latitude. */
const BOUNDS_MARGIN_DEG = 0.16;

interface CountryPart {
  polygon: Polygon;
  vertices: GeoPoint[];
  paddedBounds: GeoBounds;
  landmassId: number;
}

const atlas = readPackageJson<Topology<{ countries: GeometryCollection }>>(
  'world-atlas/countries-10m.json',
);
const countryFeatures = feature(atlas, atlas.objects.countries).features;

/** The largest first. */
function readPolygons(countryCode: string): Polygon[] {
  // CLDR maps an ISO 3166-1 numeric code to its alpha-2 code.
  return countryFeatures
    .filter(({ id }) => id !== undefined && new Intl.Locale(`und-${id}`).region === countryCode)
    .flatMap(({ geometry }) => listPolygons(geometry as Polygon | MultiPolygon))
    .map((coordinates): Polygon => ({ type: 'Polygon', coordinates }))
    .map((polygon) => ({ polygon, area: geoArea(polygon) }))
    .sort((first, second) => second.area - first.area)
    .map(({ polygon }) => polygon);
}

/** Adds vertices along the edges, so that the distance to a vertex approximates that to the coast. */
function densifyRing(ring: Position[]): GeoPoint[] {
  const points = ring.map(([longitude, latitude]) => ({ latitude, longitude }));
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const bearingDeg = computeBearingDeg(start, end);
    const length = Math.ceil(computeDistanceKm(start, end) / VERTEX_SPACING_KM);
    return Array.from({ length }, (_, step) =>
      computeDestination(start, bearingDeg, step * VERTEX_SPACING_KM),
    );
  });
}

function createPart(polygon: Polygon, landmassId: number): CountryPart {
  const [outline] = polygon.coordinates;
  const { west, south, east, north } = computeBounds(outline);
  return {
    polygon,
    vertices: densifyRing(outline),
    paddedBounds: {
      west: west - BOUNDS_MARGIN_DEG,
      south: south - BOUNDS_MARGIN_DEG,
      east: east + BOUNDS_MARGIN_DEG,
      north: north + BOUNDS_MARGIN_DEG,
    },
    landmassId,
  };
}

function isNearPart({ paddedBounds }: CountryPart, { latitude, longitude }: GeoPoint): boolean {
  const bounds = { west: longitude, south: latitude, east: longitude, north: latitude };
  return intersectsBounds(paddedBounds, bounds);
}

/** Infinity if no vertex is within `MAX_COAST_ERROR_KM` in latitude. */
function computeVertexDistanceKm(vertices: GeoPoint[], point: GeoPoint): number {
  return vertices
    .filter(({ latitude }) => Math.abs(latitude - point.latitude) * KM_PER_DEGREE < MAX_COAST_ERROR_KM)
    .reduce((nearestKm, vertex) => Math.min(nearestKm, computeDistanceKm(point, vertex)), Infinity);
}

function hasBridge(first: CountryPart, second: CountryPart): boolean {
  if (!intersectsBounds(first.paddedBounds, second.paddedBounds)) return false;
  const nearVertices = first.vertices.filter((vertex) => isNearPart(second, vertex));
  return second.vertices.some(
    (vertex) => computeVertexDistanceKm(nearVertices, vertex) <= MAX_BRIDGE_KM,
  );
}

/** The id of a landmass is the index of its largest polygon, which makes the mainland's 0. */
const getCountryParts = memoize((countryCode: string): CountryPart[] => {
  const parts = readPolygons(countryCode).map(createPart);
  parts.forEach((first, index) => {
    for (const second of parts.slice(index + 1)) {
      if (first.landmassId === second.landmassId || !hasBridge(first, second)) continue;
      const keptId = Math.min(first.landmassId, second.landmassId);
      const replacedId = Math.max(first.landmassId, second.landmassId);
      for (const part of parts) if (part.landmassId === replacedId) part.landmassId = keptId;
    }
  });
  return parts;
});

/** Neighbours share the vertices of their border exactly. */
const getMainlandVertexKeys = memoize(
  (countryCode: string): Set<string> =>
    new Set(readPolygons(countryCode).at(0)?.coordinates.flat().map(String)),
);

/** An island that Natural Earth omits counts as the mainland. */
export function findLandmassId(countryCode: string, point: GeoPoint): number {
  const parts = getCountryParts(countryCode).filter((part) => isNearPart(part, point));
  if (parts.every(({ landmassId }) => landmassId === MAINLAND_ID)) return MAINLAND_ID;

  const containingPart = parts.find(({ polygon }) =>
    geoContains(polygon, [point.longitude, point.latitude]),
  );
  if (containingPart) return containingPart.landmassId;
  const distancesKm = parts.map(({ vertices }) => computeVertexDistanceKm(vertices, point));
  const nearestKm = Math.min(...distancesKm);
  return nearestKm <= MAX_COAST_ERROR_KM
    ? parts[distancesKm.indexOf(nearestKm)].landmassId
    : MAINLAND_ID;
}

/** The countries among `otherCountryCodes` whose mainland touches that of `countryCode`. */
export function listLandNeighbours(countryCode: string, otherCountryCodes: string[]): string[] {
  const vertexKeys = getMainlandVertexKeys(countryCode);
  return otherCountryCodes.filter(
    (otherCode) =>
      otherCode !== countryCode &&
      [...getMainlandVertexKeys(otherCode)].some((key) => vertexKeys.has(key)),
  );
}
