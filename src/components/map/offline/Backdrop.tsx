import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BACKDROP_MAGNIFICATION, buildBackdropFrame } from '@/services/map/offline/mapFrame';
import type { Viewport } from '@/services/map/offline/viewport';

import { MapDrawing } from './MapDrawing';

interface BackdropProps {
  eclipseId: string;
  viewport: Viewport;
}

/** A coarse map that extends far beyond `viewport`. */
export function Backdrop({ eclipseId, viewport }: BackdropProps): ReactElement {
  const frame = buildBackdropFrame(eclipseId, viewport);
  const { width, height } = frame.viewport.size;
  return (
    <View
      testID="map-backdrop"
      style={{
        position: 'absolute',
        left: (viewport.size.width - width) / 2,
        top: (viewport.size.height - height) / 2,
        width,
        height,
        transform: [{ scale: BACKDROP_MAGNIFICATION }],
      }}
    >
      <MapDrawing frame={frame} />
    </View>
  );
}
