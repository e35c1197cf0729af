import { type ReactElement, useSyncExternalStore } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { getMapStyle } from '@/components/map/mapStyle';
import { useTheme } from '@/hooks/useTheme';
import type { MapViewProps } from '@/services/map/mapView';
import type { Viewport } from '@/services/map/offline/viewport';
import type { WorldCamera } from '@/services/map/offline/worldCamera';

import { FrameLayer } from './FrameLayer';
import { ShadowShape } from './ShadowShape';

interface ShadowLayerProps extends Pick<MapViewProps, 'shadowStore'> {
  viewport: Viewport;
  liveCamera: SharedValue<WorldCamera>;
}

function Shadows({ shadowStore, viewport }: Omit<ShadowLayerProps, 'liveCamera'>): ReactElement {
  const style = getMapStyle(useTheme());
  const shadow = useSyncExternalStore(shadowStore.subscribe, shadowStore.getState);
  return (
    <>
      {(['penumbra', 'umbra'] as const).map(
        (kind) =>
          shadow?.[kind] && (
            <ShadowShape
              key={kind}
              geometry={shadow[kind]}
              viewport={viewport}
              fill={style[kind]}
              outline={style[`${kind}Outline`]}
            />
          ),
      )}
    </>
  );
}

/** A frame of the playback renders `Shadows` and nothing above it. */
export function ShadowLayer(props: ShadowLayerProps): ReactElement | null {
  const { shadowStore, viewport, liveCamera } = props;
  const hasShadow = useSyncExternalStore(
    shadowStore.subscribe,
    () => shadowStore.getState() !== null,
  );
  if (!hasShadow) return null;
  return (
    <FrameLayer drawnCamera={viewport.camera} liveCamera={liveCamera}>
      <Shadows shadowStore={shadowStore} viewport={viewport} />
    </FrameLayer>
  );
}
