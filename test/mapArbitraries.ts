import fc from 'fast-check';
import { createStore } from 'zustand';

import { getEclipsePath } from '@/db/eclipsePaths';
import { getEclipses } from '@/db/eclipses';
import { MAX_ZOOM, MIN_ZOOM } from '@/services/map/camera';
import type { MapShadow } from '@/services/map/mapView';
import { INTERACTIVE_OVERSCAN } from '@/services/map/offline/mapFrame';
import type { Viewport } from '@/services/map/offline/viewport';
import { constrainCamera, projectCamera } from '@/services/map/offline/worldCamera';
import type { GeoPoint } from '@/utils/geodesy';

import { createPointArbitrary, createUniformArbitrary } from './eclipseArbitraries';

/** A large phone, in points. */
export const PHONE_SIZE = { width: 430, height: 932 };
export const ALL_LAYERS = {
  durationContours: true,
  obscurationContours: true,
  timeMarks: true,
  skyline: true,
};

export interface MapViewSample {
  eclipseId: string;
  viewport: Viewport;
}

export function createViewport(centre: GeoPoint, zoom: number): Viewport {
  const camera = constrainCamera(projectCamera({ ...centre, zoom }), PHONE_SIZE);
  return { camera, size: PHONE_SIZE, overscan: INTERACTIVE_OVERSCAN };
}

export function createShadowStore(shadow: MapShadow | null = null) {
  return createStore<MapShadow | null>(() => shadow);
}

export const worldPointArbitrary = createPointArbitrary(-85, 85, -180, 179.999);

/** Spain and the Maghreb, where the basemap and the gazetteer are densest. */
const densePointArbitrary = createPointArbitrary(33, 44, -9, 12);

function createPathPointArbitrary(eclipseId: string): fc.Arbitrary<GeoPoint> {
  const positions = getEclipsePath(eclipseId).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiLineString' ? geometry.coordinates.flat() : [],
  );
  return fc
    .noBias(fc.nat(positions.length - 1))
    .map((index) => ({ latitude: positions[index][1], longitude: positions[index][0] }));
}

function createViewArbitrary(
  eclipseId: string,
  centreArbitrary: fc.Arbitrary<GeoPoint>,
): fc.Arbitrary<MapViewSample> {
  return fc
    .tuple(centreArbitrary, createUniformArbitrary(MIN_ZOOM, MAX_ZOOM))
    .map(([centre, zoom]) => ({ eclipseId, viewport: createViewport(centre, zoom) }));
}

/** Views at every zoom: a third on a path's lines, a third in Spain and a third anywhere. */
export const mapViewArbitrary = fc.oneof(
  fc.oneof(...getEclipses().map(({ id }) => createViewArbitrary(id, createPathPointArbitrary(id)))),
  fc.oneof(
    ...['2026-08-12', '2027-08-02', '2028-01-26'].map((id) =>
      createViewArbitrary(id, densePointArbitrary),
    ),
  ),
  fc.oneof(...getEclipses().map(({ id }) => createViewArbitrary(id, worldPointArbitrary))),
);
