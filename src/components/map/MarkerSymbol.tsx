import memoize from 'memoize';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { MapMarker } from '@/services/map/mapView';
import { applyOpacity, type Theme } from '@/services/theme/colors';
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

type MarkerLook = Pick<MapMarker, 'kind' | 'verdict'>;

/** Markers of one kind and verdict share their styles, however many a map has. */
const getSymbolStyles = memoize(
  (theme: Theme, look: MarkerLook) => {
    const { markerInk } = getMapColors(theme);
    const { color, radius, outlineColor, outlineWidth } = getMarkerStyle(theme, look);
    const outline: ViewStyle = {
      borderColor: outlineColor,
      borderWidth: outlineWidth,
      boxShadow: `0 0 3px ${applyOpacity(markerInk, 0.6)}`,
    };
    const diameter = 2 * PIN_CENTRE_RADIUS;
    return StyleSheet.create({
      disc: { ...getDiscStyle(radius, color), ...outline },
      pin: {
        ...getDiscStyle(radius, markerInk),
        ...outline,
        // The square corner is the tip, and points down after the rotation.
        borderBottomRightRadius: 0,
        transform: [{ translateY: -radius * Math.SQRT2 }, { rotate: '45deg' }],
        alignItems: 'center',
        justifyContent: 'center',
      },
      pinCentre: {
        width: diameter,
        height: diameter,
        borderRadius: diameter,
        backgroundColor: color,
      },
    });
  },
  { cacheKey: ([{ isDark }, { kind, verdict }]) => `${isDark} ${kind} ${verdict}` },
);

/** Marks its parent's top left corner: a pin with its tip, any other marker with its centre. */
export function MarkerSymbol({ kind, verdict }: MarkerLook): ReactElement {
  const styles = getSymbolStyles(useTheme(), { kind, verdict });
  if (kind !== 'pin') return <View style={styles.disc} />;
  return (
    <View style={styles.pin}>
      <View style={styles.pinCentre} />
    </View>
  );
}
