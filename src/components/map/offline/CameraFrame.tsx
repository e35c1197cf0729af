import { type ReactElement } from 'react';

import { getMapStyle } from '@/components/map/mapStyle';
import { useTheme } from '@/hooks/useTheme';
import type { MapSize } from '@/services/map/camera';
import type { MapViewProps } from '@/services/map/mapView';
import { INTERACTIVE_OVERSCAN } from '@/services/map/offline/mapFrame';
import type { WorldCamera } from '@/services/map/offline/worldCamera';

import { FrameContent } from './FrameContent';
import { ShadowShape } from './ShadowShape';

interface CameraFrameProps {
  map: MapViewProps;
  camera: WorldCamera;
  size: MapSize;
}

/** What the map shows for one camera. A new shadow leaves the drawing under it untouched. */
export function CameraFrame({ map, camera, size }: CameraFrameProps): ReactElement {
  const style = getMapStyle(useTheme());
  const viewport = { camera, size, overscan: INTERACTIVE_OVERSCAN };
  return (
    <>
      <FrameContent
        eclipseId={map.eclipse.id}
        viewport={viewport}
        layers={map.layers}
        markers={map.markers}
        utcOffsetMinutes={map.utcOffsetMinutes}
        topInset={map.coveredInsets.top}
        bottomInset={map.coveredInsets.bottom}
      />
      {map.shadow?.penumbra && (
        <ShadowShape
          geometry={map.shadow.penumbra}
          viewport={viewport}
          fill={style.penumbra}
          outline={style.penumbraOutline}
        />
      )}
      {map.shadow?.umbra && (
        <ShadowShape
          geometry={map.shadow.umbra}
          viewport={viewport}
          fill={style.umbra}
          outline={style.umbraOutline}
        />
      )}
    </>
  );
}
