import type { GeoBounds } from '@/db/gazetteerFormat';
import { SKYLINE_ECLIPSE_ID } from '@/db/skylineGrid';
import { loadSkylineImages, type SkylineTile } from '@/db/skylineImages';

import type { MapCamera, MapSize } from './mapView';
import { projectPoint } from './mercator';
import { getWorldWindows, isOverlapping, type Viewport } from './offline/viewport';
import { getZoom, projectCamera } from './offline/worldCamera';
import { MIN_ZOOM_BY_LAYER } from './zoomThresholds';

export function hasSkylineLayer(eclipseId: string): boolean {
  return eclipseId === SKYLINE_ECLIPSE_ID;
}

function isInView({ west, south, east, north }: GeoBounds, viewport: Viewport): boolean {
  const northWest = projectPoint({ latitude: north, longitude: west });
  const southEast = projectPoint({ latitude: south, longitude: east });
  return getWorldWindows(viewport).some(({ bounds }) =>
    isOverlapping([northWest.x, northWest.y, southEast.x, southEast.y], bounds),
  );
}

/** The tiles of the skyline layer that `viewport` shows, at the resolution for its zoom. */
export function findSkylineTiles(eclipseId: string, viewport: Viewport): SkylineTile[] {
  const zoom = getZoom(viewport.camera);
  if (!hasSkylineLayer(eclipseId) || zoom < MIN_ZOOM_BY_LAYER.skyline) return [];
  const { detail, overview } = loadSkylineImages().levels;
  const tiles = zoom >= MIN_ZOOM_BY_LAYER.skylineDetail ? detail : overview;
  return tiles.filter(({ bounds }) => isInView(bounds, viewport));
}

export function isSkylineInView(eclipseId: string, camera: MapCamera, size: MapSize): boolean {
  return (
    findSkylineTiles(eclipseId, { camera: projectCamera(camera), size, overscan: 0 }).length > 0
  );
}
