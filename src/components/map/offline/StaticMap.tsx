import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapMarker } from '@/services/map/mapView';
import type { StaticFrame } from '@/services/map/offline/staticFrames';
import { getScreenPoint } from '@/services/map/offline/viewport';

import { MapDrawing } from './MapDrawing';
import { MapLabels } from './MapLabels';
import { MarkerDot } from './MarkerDot';

interface StaticMapProps extends StaticFrame {
  markers: MapMarker[];
  /** SVG elements between the map and its labels. */
  children?: ReactNode;
}

/** A map that does not move. It fills its parent, which takes the touches and the label. */
export function StaticMap({ frame, labels, markers, children }: StaticMapProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.map]}>
      <MapDrawing frame={frame}>
        {children}
        <MapLabels labels={labels} />
      </MapDrawing>
      {markers.map((marker) => {
        const { x, y } = getScreenPoint(frame.viewport, marker.point);
        return (
          <View key={marker.id} style={{ position: 'absolute', left: x, top: y }}>
            <MarkerDot marker={marker} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', pointerEvents: 'none' },
});
