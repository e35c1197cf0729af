import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkerSymbol } from '@/components/map/MarkerSymbol';
import type { MapMarker } from '@/services/map/mapView';
import type { StaticFrame } from '@/services/map/offline/staticFrames';
import { getScreenPoint } from '@/services/map/offline/viewport';

import { MapDrawing } from './MapDrawing';
import { MapLabels } from './MapLabels';
import { MarkerDiscs } from './MarkerDiscs';

interface StaticMapProps extends StaticFrame {
  markers: MapMarker[];
}

/** A map that does not move. It fills its parent, which takes the touches and the label. */
export function StaticMap({ frame, labels, markers }: StaticMapProps): ReactElement {
  const pin = markers.find(({ kind }) => kind === 'pin');
  const pinPoint = pin && getScreenPoint(frame.viewport, pin.point);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.map]}>
      <MapDrawing frame={frame}>
        {labels.length > 0 && <MapLabels labels={labels} />}
        <MarkerDiscs markers={markers} viewport={frame.viewport} />
      </MapDrawing>
      {pinPoint && (
        <View style={{ position: 'absolute', left: pinPoint.x, top: pinPoint.y }}>
          <MarkerSymbol kind="pin" verdict={pin.verdict} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', pointerEvents: 'none' },
});
