import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineMapView } from '@/components/map/OfflineMapView';
import type { MapRenderer } from '@/hooks/useMapRenderer';
import { type Playback, usePlaybackTimeMs } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import type { MapViewProps } from '@/services/map/mapView';
import { computeMapShadow } from '@/services/map/playback';

interface MapCanvasProps extends Omit<MapViewProps, 'shadow' | 'onLoad' | 'onError'> {
  renderer: MapRenderer;
  playback: Playback;
}

function ignoreCameraChange(): void {}

/** The two renderers. The online one loads behind the offline one, which it then replaces. */
export function MapCanvas({ renderer, playback, ...mapProps }: MapCanvasProps): ReactElement {
  const { OnlineMapView } = useServices();
  const { eclipse, onCameraChange, onCameraMove } = mapProps;
  const timeMs = usePlaybackTimeMs(playback);
  const shadow = timeMs === null ? null : computeMapShadow(eclipse, timeMs);
  const isOnline = renderer.status === 'online';

  return (
    <>
      {renderer.status !== 'offline' && (
        <View aria-hidden={!isOnline} style={[StyleSheet.absoluteFill, !isOnline && styles.inert]}>
          <OnlineMapView
            {...mapProps}
            shadow={isOnline ? shadow : null}
            // While it is hidden, it follows the camera and must not move it.
            onCameraChange={isOnline ? onCameraChange : ignoreCameraChange}
            onCameraMove={isOnline ? onCameraMove : undefined}
            onLoad={renderer.handleLoad}
            onError={renderer.handleError}
          />
        </View>
      )}
      {!isOnline && (
        <View style={StyleSheet.absoluteFill}>
          <OfflineMapView {...mapProps} shadow={shadow} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
