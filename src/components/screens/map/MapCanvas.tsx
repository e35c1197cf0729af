import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineMapView } from '@/components/map/OfflineMapView';
import { useFormatter } from '@/hooks/useFormatter';
import { usePositionMarker } from '@/hooks/useMapPosition';
import type { MapRenderer } from '@/hooks/useMapRenderer';
import { useServices } from '@/hooks/useServices';
import { buildMarkers, type MarkerSources } from '@/services/map/mapContent';
import type { MapViewProps } from '@/services/map/mapView';
import { buildSunLine } from '@/services/map/sunLine';
import { getLocationSummary } from '@/services/verdict/locationSummary';

type DerivedProp = 'markers' | 'positionMarker' | 'sunLine' | 'onLoad' | 'onError';

interface MapCanvasProps {
  map: Omit<MapViewProps, DerivedProp>;
  markerSources: MarkerSources;
  renderer: MapRenderer;
}

function ignoreCameraChange(): void {}

/** The two renderers. The online one loads behind the offline one, which it then replaces. */
export function MapCanvas({ map, markerSources, renderer }: MapCanvasProps): ReactElement {
  const format = useFormatter();
  const { OnlineMapView } = useServices();
  const positionMarker = usePositionMarker();
  const { eclipse, onCameraChange, onCameraMove } = map;
  const { pin } = markerSources;
  const markers = buildMarkers(format, eclipse, markerSources);
  const sunLine = pin && buildSunLine(format, getLocationSummary(eclipse, pin));
  const mapProps = { ...map, markers, positionMarker, sunLine };
  const isOnline = renderer.status === 'online';

  return (
    <>
      {OnlineMapView && renderer.status !== 'offline' && (
        <View aria-hidden={!isOnline} style={[StyleSheet.absoluteFill, !isOnline && styles.inert]}>
          <OnlineMapView
            {...mapProps}
            // While it is hidden, it follows the camera and must not move it.
            onCameraChange={isOnline ? onCameraChange : ignoreCameraChange}
            onCameraMove={isOnline ? onCameraMove : undefined}
            onLoad={renderer.handleLoad}
            onError={renderer.handleError}
          />
        </View>
      )}
      {!isOnline && <OfflineMapView {...mapProps} />}
    </>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
