import {
  computeDistanceKm,
  type GeoPoint,
  KM_PER_DEGREE,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
} from '@/utils/geodesy';
import { clamp } from '@/utils/math';
import { readColumn } from '@/utils/packedColumn';

import { type GeoBounds, type PlaceQuadtree, splitBounds, WORLD_BOUNDS } from './gazetteerFormat';

export interface QuadtreeNode {
  nodeId: number;
  bounds: GeoBounds;
}

export const ROOT_NODE: QuadtreeNode = { nodeId: 0, bounds: WORLD_BOUNDS };

export function getChildNodes(
  quadtree: PlaceQuadtree,
  { nodeId, bounds }: QuadtreeNode,
): QuadtreeNode[] {
  const firstChildId = readColumn(quadtree.firstChildIds, nodeId);
  if (firstChildId === 0) return [];
  return splitBounds(bounds).map((childBounds, index) => ({
    nodeId: firstChildId + index,
    bounds: childBounds,
  }));
}

/** The great-circle distance from `point` to the nearest point of the box. */
export function computeBoundsDistanceKm(point: GeoPoint, bounds: GeoBounds): number {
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
