import type { Eclipse } from '@/db/eclipses';
import type { MapMarker } from '@/services/map/mapView';
import type { LabelKind } from '@/services/map/offline/labelLayout';
import { darkTheme, lightTheme, type Theme, VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import { clamp } from '@/utils/math';

export interface FillStyle {
  color: string;
  opacity: number;
}

/** Lengths are in points. */
export interface LineStyle extends FillStyle {
  width: number;
  dash?: [length: number, gap: number];
}

export interface MarkerStyle {
  color: string;
  radius: number;
  outlineColor: string;
  outlineWidth: number;
  /** 0 for a marker without a halo. */
  haloRadius: number;
  haloOpacity: number;
}

type LineLayer =
  | 'coast'
  | 'lakeShore'
  | 'border'
  | 'disputedBorder'
  | 'river'
  | 'majorRoad'
  | 'minorRoad'
  | 'bandOutline'
  | 'limit'
  | 'centreLine'
  | 'durationContour'
  | 'obscurationContour'
  | 'partialEclipseContour'
  | 'umbraOutline'
  | 'penumbraOutline';

type FillLayer = 'urbanArea' | 'band' | 'limitStrip' | 'umbra' | 'penumbra';

/** The paint of every map layer in one theme, shared by both renderers. */
export interface MapStyle extends Record<LineLayer, LineStyle>, Record<FillLayer, FillStyle> {
  sea: string;
  land: string;
  landUnderBand: string;
  timeMark: { color: string; radius: number };
  labelColors: Record<LabelKind, string>;
  labelHalo: LineStyle;
}

function createMapStyle({ isDark, colors }: Theme): MapStyle {
  const pickColor = (darkColor: string, lightColor: string): string =>
    isDark ? darkColor : lightColor;
  const createLine = (
    color: string,
    width: number,
    opacity = 1,
    dash?: LineStyle['dash'],
  ): LineStyle => ({ color, width, opacity, dash });
  // Translucent lines suit the land both inside the band and outside it.
  const coastColor = pickColor('#AEB8E4', '#5C5B52');
  const borderColor = pickColor('#B9C1E6', '#5E5873');
  const roadColor = pickColor('#AEB8E4', '#7D6A3C');

  return {
    sea: colors.mapSea,
    land: colors.mapLand,
    urbanArea: { color: pickColor('#8E9BD0', '#8A7B55'), opacity: isDark ? 0.11 : 0.13 },
    coast: createLine(coastColor, 0.8, isDark ? 0.5 : 0.45),
    lakeShore: createLine(coastColor, 0.5, 0.25),
    border: createLine(borderColor, 0.8, isDark ? 0.4 : 0.5),
    disputedBorder: createLine(borderColor, 0.8, isDark ? 0.4 : 0.5, [3, 3]),
    river: createLine(pickColor('#3D6BB3', '#8DB6E0'), 0.9, isDark ? 0.55 : 0.8),
    majorRoad: createLine(roadColor, 1, isDark ? 0.2 : 0.3),
    minorRoad: createLine(roadColor, 0.7, isDark ? 0.12 : 0.2),

    /** More saturated than `mapPath`, which would turn grey over the blue of the map. */
    band: { color: pickColor('#FFA21F', '#FFBE55'), opacity: isDark ? 0.17 : 0.44 },
    /** Replaces `land` under the band, so that land and sea stay distinct there. */
    landUnderBand: pickColor('#353139', '#FFFFFF'),
    /** Closes the band at its sunrise and sunset ends. */
    bandOutline: createLine(colors.mapPath, 0.8, 0.6),
    limit: createLine(colors.mapPath, 2),
    centreLine: createLine(colors.textPrimary, 1.4, 0.9, [6, 5]),
    limitStrip: { color: colors.verdictLimit, opacity: isDark ? 0.2 : 0.15 },
    durationContour: createLine(colors.mapPath, 0.8, isDark ? 0.38 : 0.5),
    obscurationContour: createLine(colors.verdictPartial, 0.9, 0.55, [2, 3]),
    partialEclipseContour: createLine(colors.verdictPartial, 1.1, 0.7),
    timeMark: { color: colors.textPrimary, radius: 3 },
    /** Drawn over the labels, which a higher opacity would make illegible. */
    umbra: { color: colors.moon, opacity: 0.3 },
    umbraOutline: createLine(pickColor(colors.textPrimary, colors.moon), 1.25),
    penumbra: { color: colors.moon, opacity: isDark ? 0.22 : 0.12 },
    penumbraOutline: createLine(colors.textSecondary, 1, 0.6),

    labelColors: {
      limit: colors.accent,
      centreLine: colors.textPrimary,
      limitStrip: colors.verdictLimit,
      durationContour: colors.accent,
      obscurationContour: colors.verdictPartial,
      timeMark: colors.textPrimary,
      marker: colors.textPrimary,
      city: colors.textPrimary,
      town: pickColor('#CFD2DE', '#3B4159'),
    },
    labelHalo: { color: pickColor('#0E1222', '#FDFAF2'), opacity: 0.8, width: 1.75 },
  };
}

const DARK_STYLE = createMapStyle(darkTheme);
const LIGHT_STYLE = createMapStyle(lightTheme);

export function getMapStyle({ isDark }: Theme): MapStyle {
  return isDark ? DARK_STYLE : LIGHT_STYLE;
}

/** Without a band, the obscuration contours are the subject of the map and are drawn solid. */
export function getEclipseMapStyle(theme: Theme, { type }: Eclipse): MapStyle {
  const style = getMapStyle(theme);
  return type === 'partial' ? { ...style, obscurationContour: style.partialEclipseContour } : style;
}

/** The limits thin out on a world view, where the band is only a few points wide. */
export function getLimitWidth(zoom: number): number {
  return clamp(0.6 + zoom * 0.3, 0.8, DARK_STYLE.limit.width);
}

/** Roads and rivers widen from regional zoom to town zoom. */
export function getRoadWidthFactor(zoom: number): number {
  return clamp(1 + (zoom - 6) * 0.3, 0.7, 2.4);
}

const USER_POSITION_COLOR = '#2F80ED';

const MARKER_SIZES = {
  pin: { radius: 7, outlineWidth: 2.5, haloRadius: 17 },
  user: { radius: 5.5, outlineWidth: 2.5, haloRadius: 14 },
  savedPlace: { radius: 4.5, outlineWidth: 2, haloRadius: 0 },
  safeTown: { radius: 4.5, outlineWidth: 2, haloRadius: 0 },
};

/** The outline lies outside `radius`. */
export function getMarkerStyle(
  { colors }: Theme,
  { kind, verdict }: Pick<MapMarker, 'kind' | 'verdict'>,
): MarkerStyle {
  const verdictColor = verdict ? colors[VERDICT_COLOR_TOKENS[verdict]] : colors.accent;
  return {
    ...MARKER_SIZES[kind],
    color: kind === 'user' ? USER_POSITION_COLOR : verdictColor,
    outlineColor: '#FFFFFF',
    haloOpacity: 0.25,
  };
}
