import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { getMarkerStyle } from '@/components/map/mapStyle';
import { useTheme } from '@/hooks/useTheme';
import type { MapMarker } from '@/services/map/mapView';
import { applyOpacity } from '@/services/theme/colors';

/** A disc centred on its parent's top left corner. */
export function getDiscStyle(radius: number, color: string): ViewStyle {
  return {
    position: 'absolute',
    left: -radius,
    top: -radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    backgroundColor: color,
  };
}

/** A marker centred on its parent's top left corner. */
export function MarkerDot({ marker }: { marker: MapMarker }): ReactElement {
  const style = getMarkerStyle(useTheme(), marker);
  return (
    <>
      <View style={getDiscStyle(style.haloRadius, applyOpacity(style.color, style.haloOpacity))} />
      <View style={getDiscStyle(style.radius + style.outlineWidth, style.outlineColor)} />
      <View style={getDiscStyle(style.radius, style.color)} />
    </>
  );
}
