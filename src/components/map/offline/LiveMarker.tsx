import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { MarkerSymbol } from '@/components/map/MarkerSymbol';
import type { MapMarker, MapSize } from '@/services/map/mapView';
import { projectPoint } from '@/services/map/mercator';
import { convertWorldToScreen, type WorldCamera } from '@/services/map/offline/worldCamera';

import { AccuracyCircle } from './AccuracyCircle';

interface LiveMarkerProps {
  marker: MapMarker;
  liveCamera: SharedValue<WorldCamera>;
  size: MapSize;
}

/** Follows the camera on the UI thread, keeps its size during a pinch and needs no new frame. */
export function LiveMarker({ marker, liveCamera, size }: LiveMarkerProps): ReactElement {
  const { x, y } = projectPoint(marker.point);
  const positionStyle = useAnimatedStyle(() => {
    const point = convertWorldToScreen(liveCamera.get(), size, { x, y });
    return { transform: [{ translateX: point.x }, { translateY: point.y }] };
  });
  return (
    <Animated.View testID={`map-marker-${marker.kind}`} style={[styles.anchor, positionStyle]}>
      {marker.accuracyM !== undefined && (
        <AccuracyCircle marker={marker} accuracyM={marker.accuracyM} liveCamera={liveCamera} />
      )}
      <MarkerSymbol kind={marker.kind} verdict={marker.verdict} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0, width: 1, height: 1 },
});
