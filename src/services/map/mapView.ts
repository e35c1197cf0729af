import type { MultiLineString, MultiPolygon } from 'geojson';
import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand';

import type { Eclipse } from '@/db/eclipses';
import type { Verdict } from '@/services/verdict/types';
import type { GeoPoint } from '@/utils/geodesy';

/** A north-up Web Mercator view of its centre. The world is 512 × 2^zoom points wide. */
export interface MapCamera extends GeoPoint {
  zoom: number;
}

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

/** The layers that the user can switch off. The band, its limits and its centre line stay. */
export interface MapLayerVisibility {
  durationContours: boolean;
  obscurationContours: boolean;
  timeMarks: boolean;
  skyline: boolean;
}

export interface MapMarker {
  id: string;
  kind: 'pin' | 'savedPlace' | 'destination' | 'position' | 'lastKnownPosition';
  point: GeoPoint;
  label?: string;
  /** Colours the marker. */
  verdict?: Verdict;
  /** The radius of the circle around an approximate position. */
  accuracyM?: number;
}

/** The line on the ground from the pin towards the Sun at maximum. */
export interface MapSunLine {
  geometry: MultiLineString;
  label: string;
  /** For a line whose part in view is too short for `label`. */
  shortLabel: string;
}

/** The Moon's shadow on the ground at one instant of the playback. */
export interface MapShadow {
  umbra: MultiPolygon | null;
  penumbra: MultiPolygon | null;
}

/** The strip above `coveredInsets.bottom` that holds the scale bar, the buttons and the credits. */
export const FLOATING_CONTROLS_HEIGHT = 64;

/** The strip that holds the key of the skyline layer while that is in view. */
export const SKYLINE_KEY_HEIGHT = 40;

export interface MapViewProps {
  eclipse: Eclipse;
  /** The offset in which the time marks are labelled. */
  utcOffsetMinutes: number;
  layers: MapLayerVisibility;
  markers: MapMarker[];
  /** Separate from `markers` because it changes every second, and labels do not depend on it. */
  positionMarker: MapMarker | null;
  sunLine: MapSunLine | null;
  /** A store, so that a frame of the playback renders only the shadow's layer. */
  shadowStore: StoreApi<MapShadow | null>;
  size: MapSize;
  /** The map moves to each new object, unless it is one that `onCameraChange` reported. */
  camera: MapCamera;
  /** Points at the top and the bottom that controls cover; labels and credits avoid them. */
  coveredInsets: { top: number; bottom: number };
  /** Called when a gesture, including its inertia, has ended. */
  onCameraChange(camera: MapCamera): void;
  /** Called during a gesture or an animation, at least whenever the ground scale changes. */
  onCameraMove?(camera: MapCamera): void;
  onPress(point: GeoPoint): void;
  onLongPress(point: GeoPoint): void;
  /** Called by an online renderer once it has drawn its tiles. */
  onLoad?(): void;
  /** Called by an online renderer that fails to load. */
  onError?(): void;
}

/** A renderer. It fills its parent and reads the theme and the language from context. */
export type MapView = ComponentType<MapViewProps>;
