import type { BoundingBox } from 'lineclip';

import type { Eclipse } from '@/db/eclipses';
import type { Formatter } from '@/services/i18n/formatter';
import { MAX_PREVIEW_LEVEL } from '@/services/map/mapData';
import type { MapCamera, MapMarker, MapSize } from '@/services/map/mapView';

import { layOutFrameLabels } from './frameLabels';
import type { MapLabel } from './labelLayout';
import { buildMapFrame, type MapFrame } from './mapFrame';
import type { Viewport } from './viewport';
import { constrainCamera, projectCamera } from './worldCamera';

export interface StaticFrame {
  frame: MapFrame;
  labels: MapLabel[];
}

export interface StaticFrameOptions {
  eclipse: Eclipse;
  camera: MapCamera;
  size: MapSize;
  format: Formatter;
  markers: MapMarker[];
  coveredBoxes: BoundingBox[];
}

/** Keeps labels out of the rounded corners of a card. */
const CARD_INSETS = { top: 4, bottom: 4, left: 8, right: 8 };

function createViewport({ camera, size }: StaticFrameOptions): Viewport {
  return { camera: constrainCamera(projectCamera(camera), size), size, overscan: 0 };
}

/** Home's picture. It loads neither the gazetteer nor the finest level of the basemap. */
export function buildPathPreviewFrame(options: StaticFrameOptions): StaticFrame {
  const isPartial = options.eclipse.type === 'partial';
  const frame = buildMapFrame(
    options.eclipse.id,
    createViewport(options),
    { durationContours: false, obscurationContours: isPartial, timeMarks: false, skyline: false },
    MAX_PREVIEW_LEVEL,
  );
  const labelOptions = {
    ...options,
    insets: CARD_INSETS,
    timeMarkUtcOffsetMinutes: null,
    hasTowns: false,
  };
  return { frame, labels: isPartial ? layOutFrameLabels(frame, labelOptions) : [] };
}

/** Place Detail's picture, with towns and the names of lines. */
export function buildLocationMapFrame(options: StaticFrameOptions): StaticFrame {
  const frame = buildMapFrame(options.eclipse.id, createViewport(options), {
    durationContours: true,
    obscurationContours: true,
    timeMarks: false,
    skyline: true,
  });
  const labels = layOutFrameLabels(frame, {
    ...options,
    insets: CARD_INSETS,
    timeMarkUtcOffsetMinutes: null,
    hasTowns: true,
  });
  return { frame, labels };
}
