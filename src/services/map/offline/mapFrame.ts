import { BASEMAP_LAYERS, MAX_BASEMAP_LEVEL } from '@/db/basemap';
import type { SkylineTile } from '@/db/skylineImages';
import type { MapLayerVisibility } from '@/services/map/mapView';
import { findSkylineTiles } from '@/services/map/skylineTiles';

import { type BasemapFrame, buildBasemapFrame } from './basemapFrame';
import { buildBandFrame, buildPathFrame, type PathFrame } from './pathFrame';
import type { Viewport } from './viewport';

/** Everything that one drawing holds, except its labels. */
export interface MapFrame {
  eclipseId: string;
  viewport: Viewport;
  basemap: BasemapFrame;
  path: PathFrame;
  skylineTiles: SkylineTile[];
}

/** The overscan of the interactive map. Android holds a bitmap of the whole drawing. */
export const INTERACTIVE_OVERSCAN = 64;
/** The backdrop is drawn at this fraction of the map's size, and then magnified. */
const BACKDROP_SIZE_RATIO = 0.6;
export const BACKDROP_MAGNIFICATION = 6;

const MAX_FRAME_VERTEX_COUNT = 16_500;
const MAX_BACKDROP_VERTEX_COUNT = 3500;

export function buildMapFrame(
  eclipseId: string,
  viewport: Viewport,
  layers: MapLayerVisibility,
  maxLevel = MAX_BASEMAP_LEVEL,
): MapFrame {
  const path = buildPathFrame(eclipseId, viewport, layers);
  const basemap = buildBasemapFrame(viewport, {
    shapes: [...BASEMAP_LAYERS, 'coast', 'lakeShores'],
    maxLevel,
    maxVertexCount: MAX_FRAME_VERTEX_COUNT - path.vertexCount,
  });
  const skylineTiles = layers.skyline ? findSkylineTiles(eclipseId, viewport) : [];
  return { eclipseId, viewport, basemap, path, skylineTiles };
}

/** Land, sea and the band far around a frame, visible when a gesture moves beyond its overscan. */
export function buildBackdropFrame(eclipseId: string, { camera, size }: Viewport): MapFrame {
  const viewport: Viewport = {
    camera: { ...camera, resolution: camera.resolution * BACKDROP_MAGNIFICATION },
    size: {
      width: Math.round(size.width * BACKDROP_SIZE_RATIO),
      height: Math.round(size.height * BACKDROP_SIZE_RATIO),
    },
    overscan: 0,
  };
  const path = buildBandFrame(eclipseId, viewport);
  const basemap = buildBasemapFrame(viewport, {
    shapes: ['sea'],
    maxLevel: MAX_BASEMAP_LEVEL,
    maxVertexCount: MAX_BACKDROP_VERTEX_COUNT - path.vertexCount,
  });
  return { eclipseId, viewport, basemap, path, skylineTiles: [] };
}

export function countFrameVertices({ basemap, path }: MapFrame): number {
  return basemap.vertexCount + path.vertexCount;
}
