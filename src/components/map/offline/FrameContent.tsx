import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { FLOATING_CONTROLS_HEIGHT, type MapViewProps } from '@/services/map/mapView';
import { layOutFrameLabels } from '@/services/map/offline/frameLabels';
import {
  BACKDROP_MAGNIFICATION,
  buildBackdropFrame,
  buildMapFrame,
} from '@/services/map/offline/mapFrame';
import type { Viewport } from '@/services/map/offline/viewport';

import { MapDrawing } from './MapDrawing';
import { MapLabels } from './MapLabels';

interface FrameContentProps extends Pick<MapViewProps, 'layers' | 'markers' | 'utcOffsetMinutes'> {
  eclipseId: string;
  viewport: Viewport;
  topInset: number;
  bottomInset: number;
}

function Backdrop({
  eclipseId,
  viewport,
}: Pick<FrameContentProps, 'eclipseId' | 'viewport'>): ReactElement {
  const frame = buildBackdropFrame(eclipseId, viewport);
  const { width, height } = frame.viewport.size;
  return (
    <View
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

/** The map for one viewport, over a coarse backdrop that reaches far beyond it. */
export function FrameContent(props: FrameContentProps): ReactElement {
  const { eclipseId, viewport, utcOffsetMinutes } = props;
  const { durationContours, obscurationContours, timeMarks } = props.layers;
  const format = useFormatter();
  // A tap changes these three. Its pin and its card are drawn first, and the labels after them.
  const markers = useDeferredValue(props.markers);
  const topInset = useDeferredValue(props.topInset);
  const bottomInset = useDeferredValue(props.bottomInset);

  const frame = buildMapFrame(eclipseId, viewport, {
    durationContours,
    obscurationContours,
    timeMarks,
  });
  const labels = layOutFrameLabels(frame, {
    format,
    markers,
    insets: { top: topInset, bottom: bottomInset + FLOATING_CONTROLS_HEIGHT },
    coveredBoxes: [],
    timeMarkUtcOffsetMinutes: timeMarks ? utcOffsetMinutes : null,
    hasTowns: true,
  });

  return (
    <>
      <Backdrop eclipseId={eclipseId} viewport={viewport} />
      <MapDrawing frame={frame}>
        <MapLabels labels={labels} />
      </MapDrawing>
    </>
  );
}
