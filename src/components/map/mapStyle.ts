import type { Eclipse } from '@/db/eclipses';
import type { MapMarker } from '@/services/map/mapView';
import type { LabelKind } from '@/services/map/offline/labelLayout';
import { darkTheme, lightTheme, type Theme, VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import { getMapColors } from '@/services/theme/mapColors';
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

/** The outline lies inside `radius`. */
export interface MarkerStyle {
  color: string;
  radius: number;
  outlineColor: string;
  outlineWidth: number;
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
  | 'sunLine'
  | 'umbraOutline'
  | 'penumbraOutline';

type FillLayer = 'urbanArea' | 'bandCore' | 'limitStrip' | 'umbra' | 'penumbra';

/** The paint of every map layer in one theme, shared by both renderers. */
export interface MapStyle extends Record<LineLayer, LineStyle>, Record<FillLayer, FillStyle> {
  sea: string;
  land: string;
  bandLand: string;
  bandSea: string;
  timeMark: { color: string; radius: number };
  labelColors: Record<LabelKind, string>;
  labelHalo: LineStyle;
}

function createLine(
  color: string,
  width: number,
  opacity = 1,
  dash?: LineStyle['dash'],
): LineStyle {
  return { color, width, opacity, dash };
}

/** The basemap's lines are translucent, so that they show on lit and unlit land alike. */
function createMapStyle(theme: Theme): MapStyle {
  const { isDark, colors } = theme;
  const mapColors = getMapColors(theme);
  return {
    sea: colors.mapSea,
    land: colors.mapLand,
    urbanArea: { color: mapColors.urbanArea, opacity: isDark ? 0.08 : 0.1 },
    coast: createLine(mapColors.coast, 0.7, isDark ? 0.4 : 0.45),
    lakeShore: createLine(mapColors.coast, 0.5, 0.25),
    border: createLine(mapColors.border, 0.9, 0.45),
    disputedBorder: createLine(mapColors.border, 0.9, 0.45, [3, 3]),
    river: createLine(mapColors.river, 1.3, 0.85),
    majorRoad: createLine(mapColors.road, 0.9, isDark ? 0.2 : 0.3),
    minorRoad: createLine(mapColors.road, 0.6, isDark ? 0.12 : 0.2),

    bandLand: mapColors.bandLand,
    bandSea: mapColors.bandSea,
    /** The paint of each of the nested strips. */
    bandCore: { color: mapColors.bandCore, opacity: 0.11 },
    /** Closes the band at its sunrise and sunset ends. */
    bandOutline: createLine(colors.mapPath, 0.8, 0.6),
    limit: createLine(colors.mapPath, 2),
    centreLine: createLine(colors.textPrimary, 1.4, 0.9, [6, 5]),
    limitStrip: { color: colors.verdictLimit, opacity: isDark ? 0.3 : 0.2 },
    durationContour: createLine(colors.textPrimary, 0.7, 0.28),
    obscurationContour: createLine(colors.verdictPartial, 0.9, 0.5, [2, 3]),
    partialEclipseContour: createLine(colors.verdictPartial, 1.1, 0.7),
    sunLine: createLine(colors.textPrimary, 1.8, 1, [2, 3.5]),
    timeMark: { color: colors.textPrimary, radius: 3 },
    /** Drawn over the labels, which a higher opacity would make illegible. */
    umbra: { color: colors.moon, opacity: isDark ? 0.4 : 0.3 },
    umbraOutline: createLine(isDark ? colors.textPrimary : colors.moon, 1.25),
    penumbra: { color: colors.moon, opacity: isDark ? 0.22 : 0.12 },
    penumbraOutline: createLine(colors.textSecondary, 1, 0.6),

    labelColors: {
      limit: colors.accent,
      centreLine: colors.textPrimary,
      limitStrip: colors.verdictLimit,
      durationContour: colors.textPrimary,
      obscurationContour: colors.verdictPartial,
      timeMark: colors.textPrimary,
      sunLine: colors.textPrimary,
      marker: colors.textPrimary,
      city: colors.textPrimary,
      town: mapColors.townLabel,
    },
    labelHalo: { color: mapColors.labelHalo, opacity: 0.88, width: 1.6 },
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

export const ACCURACY_CIRCLE_PAINT = { fillOpacity: 0.22, outlineWidth: 1.5 };

/** Verdict colours are framed in `markerInk` in both themes, so they are those of the dark theme. */
export function getMarkerStyle(
  theme: Theme,
  { kind, verdict = 'total' }: Pick<MapMarker, 'kind' | 'verdict'>,
): MarkerStyle {
  const { markerOutline, markerInk, labelHalo, position, lastKnownPosition } = getMapColors(theme);
  const verdictColor = darkTheme.colors[VERDICT_COLOR_TOKENS[verdict]];
  const outline = { outlineColor: markerOutline, outlineWidth: 2.5 };
  switch (kind) {
    case 'pin':
      return { ...outline, color: verdictColor, radius: 13 };
    case 'savedPlace':
      return { color: verdictColor, radius: 7.5, outlineColor: markerInk, outlineWidth: 2 };
    case 'destination':
      return {
        color: labelHalo,
        radius: 7.5,
        outlineColor: theme.colors.textPrimary,
        outlineWidth: 3,
      };
    case 'position':
      return { ...outline, color: position, radius: 8 };
    case 'lastKnownPosition':
      return { ...outline, color: lastKnownPosition, radius: 7 };
  }
}

export function getAccuracyCircleColor(theme: Theme, { kind }: MapMarker): string {
  return kind === 'pin' ? theme.colors.textPrimary : getMarkerStyle(theme, { kind }).color;
}
