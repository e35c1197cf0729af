import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { MapMarker } from '@/services/map/mapView';
import { applyOpacity } from '@/services/theme/colors';
import { getMapColors } from '@/services/theme/mapColors';

import { getMarkerStyle } from './mapStyle';

const PIN_CENTRE_RADIUS = 5;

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

/** Marks its parent's top left corner: a pin with its tip, any other marker with its centre. */
export function MarkerSymbol({ kind, verdict }: Pick<MapMarker, 'kind' | 'verdict'>): ReactElement {
  const theme = useTheme();
  const { markerInk } = getMapColors(theme);
  const { color, radius, outlineColor, outlineWidth } = getMarkerStyle(theme, { kind, verdict });
  const outline: ViewStyle = {
    borderColor: outlineColor,
    borderWidth: outlineWidth,
    boxShadow: `0 0 3px ${applyOpacity(markerInk, 0.6)}`,
  };
  if (kind !== 'pin') return <View style={{ ...getDiscStyle(radius, color), ...outline }} />;

  const diameter = 2 * PIN_CENTRE_RADIUS;
  return (
    <View
      style={{
        ...getDiscStyle(radius, markerInk),
        ...outline,
        // The square corner is the tip, and points down after the rotation.
        borderBottomRightRadius: 0,
        transform: [{ translateY: -radius * Math.SQRT2 }, { rotate: '45deg' }],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <View
        style={{
          width: diameter,
          height: diameter,
          borderRadius: diameter,
          backgroundColor: color,
        }}
      />
    </View>
  );
}
