import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkerSymbol } from '@/components/map/MarkerSymbol';
import type { MapMarker } from '@/services/map/mapView';
import type { StaticFrame } from '@/services/map/offline/staticFrames';
import { getScreenPoint } from '@/services/map/offline/viewport';

import { MapDrawing } from './MapDrawing';
import { MapLabels } from './MapLabels';

interface StaticMapProps extends StaticFrame {
  markers: MapMarker[];
}

/** A map that does not move. It fills its parent, which takes the touches and the label. */
export function StaticMap({ frame, labels, markers }: StaticMapProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.map]}>
      <MapDrawing frame={frame}>{labels.length > 0 && <MapLabels labels={labels} />}</MapDrawing>
      {markers.map((marker) => {
        const { x, y } = getScreenPoint(frame.viewport, marker.point);
        return (
          <View key={marker.id} style={{ position: 'absolute', left: x, top: y }}>
            <MarkerSymbol kind={marker.kind} verdict={marker.verdict} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', pointerEvents: 'none' },
});
