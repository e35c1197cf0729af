import { getBandCores } from '@/db/bandCores';
import {
  getEclipsePath,
  getPathFeatures,
  type PathFeature,
  type PathFeatureProperties,
} from '@/db/eclipsePaths';
import type { MapLayerVisibility } from '@/services/map/mapView';
import { MIN_ZOOM_BY_LAYER } from '@/services/map/zoomThresholds';

import {
  clipLines,
  clipOutline,
  clipRings,
  countVertices,
  formatPathData,
  prepareGeometry,
  type ScreenLine,
} from './screenGeometry';
import type { Viewport } from './viewport';
import { getGroundZoom, getZoom, type WorldCamera } from './worldCamera';

export type PathShape =
  | 'band'
  | 'bandOutline'
  | 'limitStrip'
  | 'obscurationContour'
  | 'durationContour'
  | 'limit'
  | 'centreLine';

/** The part of one feature that is in view. */
export interface VisibleFeature {
  shape: PathShape;
  properties: PathFeatureProperties;
  lines: ScreenLine[];
}

export interface PathFrame {
  features: VisibleFeature[];
  /** SVG path data in points; a shape with nothing in view is absent. */
  pathData: Partial<Record<PathShape, string>>;
  /** The path data of each strip of the band's gradient; null where the band is too narrow. */
  corePathData: string[] | null;
  vertexCount: number;
}

function selectShape(
  { kind }: PathFeatureProperties,
  camera: WorldCamera,
  layers: MapLayerVisibility,
): PathShape | null {
  switch (kind) {
    case 'pathPolygon':
      return 'band';
    case 'northLimit':
    case 'southLimit':
      return 'limit';
    case 'centreLine':
      return getGroundZoom(camera) >= MIN_ZOOM_BY_LAYER[kind] ? kind : null;
    case 'limitStrip':
      return getZoom(camera) >= MIN_ZOOM_BY_LAYER[kind] ? kind : null;
    case 'durationContour':
      return layers.durationContours && getZoom(camera) >= MIN_ZOOM_BY_LAYER[kind] ? kind : null;
    case 'obscurationContour':
      return layers.obscurationContours ? kind : null;
    case 'timeMark':
      return null;
  }
}

function clipFeature({ geometry }: PathFeature, viewport: Viewport): ScreenLine[] {
  if (geometry.type === 'Point') return [];
  return geometry.type === 'MultiPolygon'
    ? clipRings(geometry, viewport)
    : clipLines(geometry, viewport);
}

function assembleFrame(features: VisibleFeature[], cores: ScreenLine[][] | null): PathFrame {
  const frame: PathFrame = {
    features,
    pathData: {},
    corePathData: cores && cores.filter((rings) => rings.length > 0).map(formatPathData),
    vertexCount: countVertices(cores?.flat() ?? []),
  };
  for (const { shape, lines } of features) {
    if (lines.length === 0) continue;
    frame.pathData[shape] = (frame.pathData[shape] ?? '') + formatPathData(lines);
    // The band is both a fill and a clip path.
    frame.vertexCount += countVertices(lines) * (shape === 'band' ? 2 : 1);
  }
  return frame;
}

/** Loads and projects the geometry of an eclipse, so that its first frame does neither. */
export function preparePathGeometry(eclipseId: string): void {
  for (const { geometry } of getEclipsePath(eclipseId).features) {
    if (geometry.type !== 'Point') prepareGeometry(geometry);
  }
  getBandCores(eclipseId).forEach(prepareGeometry);
}

/** The band and the lines of an eclipse that are in view. Time marks are drawn as labels. */
export function buildPathFrame(
  eclipseId: string,
  viewport: Viewport,
  layers: MapLayerVisibility,
): PathFrame {
  const path = getEclipsePath(eclipseId);
  const features: VisibleFeature[] = [];
  for (const feature of path.features) {
    const { properties } = feature;
    const shape = selectShape(properties, viewport.camera, layers);
    if (shape) features.push({ shape, properties, lines: clipFeature(feature, viewport) });
  }
  for (const { properties, geometry } of getPathFeatures(path, 'pathPolygon')) {
    features.push({ shape: 'bandOutline', properties, lines: clipOutline(geometry, viewport) });
  }
  const hasCores = getGroundZoom(viewport.camera) >= MIN_ZOOM_BY_LAYER.bandCore;
  return assembleFrame(
    features,
    hasCores ? getBandCores(eclipseId).map((core) => clipRings(core, viewport)) : null,
  );
}

/** The band alone, without its gradient. */
export function buildBandFrame(eclipseId: string, viewport: Viewport): PathFrame {
  return assembleFrame(
    getPathFeatures(getEclipsePath(eclipseId), 'pathPolygon').map(({ properties, geometry }) => ({
      shape: 'band',
      properties,
      lines: clipRings(geometry, viewport),
    })),
    [],
  );
}
