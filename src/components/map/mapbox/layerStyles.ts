import type { FillLayerStyle, LineLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';

import type { FillStyle, LineStyle, MapStyle } from '@/components/map/mapStyle';

/** Mapbox draws text only in fonts that it hosts. These are the fonts of its own base styles. */
const LABEL_FONTS = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

const LINE_LABEL_SIZE = 13;
export const SMALL_LABEL_SIZE = 11;
const LABEL_SPACING = 320;
/** In ems from the line; negative is above it. */
const LABEL_OFFSETS = { above: -0.9, on: 0, below: 0.9 };

export type LineLabelPosition = keyof typeof LABEL_OFFSETS;

export function createFillStyle({ color, opacity }: FillStyle): FillLayerStyle {
  // Antialiasing draws an outline, which would show the cut at the antimeridian.
  return { fillColor: color, fillOpacity: opacity, fillAntialias: false };
}

export function createLineStyle({ color, opacity, width, dash }: LineStyle): LineLayerStyle {
  return {
    lineColor: color,
    lineOpacity: opacity,
    lineWidth: width,
    lineJoin: 'round',
    // Mapbox measures dashes in line widths.
    ...(dash && { lineDasharray: dash.map((length) => length / width) }),
  };
}

/** Draws each feature's `label` property. */
export function createLabelStyle(
  { labelHalo }: MapStyle,
  color: string,
  size: number,
): SymbolLayerStyle {
  return {
    textField: ['get', 'label'],
    textFont: LABEL_FONTS,
    textSize: size,
    textColor: color,
    textHaloColor: labelHalo.color,
    textHaloWidth: labelHalo.width,
  };
}

export function createLineLabelStyle(
  style: MapStyle,
  color: string,
  position: LineLabelPosition,
): SymbolLayerStyle {
  return {
    ...createLabelStyle(style, color, position === 'on' ? SMALL_LABEL_SIZE : LINE_LABEL_SIZE),
    symbolPlacement: 'line',
    symbolSpacing: LABEL_SPACING,
    textOffset: [0, LABEL_OFFSETS[position]],
  };
}

/** Hides a layer without unmounting it: a remounted layer would be drawn above all others. */
export function createVisibilityStyle(isVisible: boolean): { visibility: 'visible' | 'none' } {
  return { visibility: isVisible ? 'visible' : 'none' };
}
