import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { ACCURACY_CIRCLE_PAINT, getAccuracyCircleColor } from '@/components/map/mapStyle';
import { useTheme } from '@/hooks/useTheme';
import { convertMetresToWorld } from '@/services/map/camera';
import type { MapMarker } from '@/services/map/mapView';
import type { WorldCamera } from '@/services/map/offline/worldCamera';
import { applyOpacity } from '@/services/theme/colors';

interface AccuracyCircleProps {
  marker: MapMarker;
  accuracyM: number;
  liveCamera: SharedValue<WorldCamera>;
}

/** Centred on its parent's top left corner. It keeps its size on the ground during a pinch. */
export function AccuracyCircle({
  marker,
  accuracyM,
  liveCamera,
}: AccuracyCircleProps): ReactElement {
  const color = getAccuracyCircleColor(useTheme(), marker);
  const worldRadius = convertMetresToWorld(accuracyM, marker.point);
  const sizeStyle = useAnimatedStyle(() => {
    const radius = worldRadius / liveCamera.get().resolution;
    const diameter = 2 * radius;
    return { left: -radius, top: -radius, width: diameter, height: diameter, borderRadius: radius };
  });
  return (
    <Animated.View
      testID="map-accuracy-circle"
      style={[
        {
          position: 'absolute',
          backgroundColor: applyOpacity(color, ACCURACY_CIRCLE_PAINT.fillOpacity),
          borderColor: color,
          borderWidth: ACCURACY_CIRCLE_PAINT.outlineWidth,
        },
        sizeStyle,
      ]}
    />
  );
}
