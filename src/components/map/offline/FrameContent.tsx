import { type ReactElement, useDeferredValue } from 'react';
import { Path } from 'react-native-svg';

import { getMapStyle } from '@/components/map/mapStyle';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { type MapViewProps, SKYLINE_KEY_HEIGHT } from '@/services/map/mapView';
import { layOutFrameLabels } from '@/services/map/offline/frameLabels';
import { buildMapFrame, type MapFrame } from '@/services/map/offline/mapFrame';
import { clipTransientGeometry, formatPathData } from '@/services/map/offline/screenGeometry';
import type { Viewport } from '@/services/map/offline/viewport';

import { MapDrawing } from './MapDrawing';
import { MapLabels } from './MapLabels';
import { MarkerDiscs } from './MarkerDiscs';
import { getStrokeProps } from './svgPaint';

interface Annotations extends Pick<MapViewProps, 'markers' | 'sunLine'> {
  /** Null hides the time marks. */
  timeMarkUtcOffsetMinutes: number | null;
  insets: MapViewProps['coveredInsets'];
}

interface FrameContentProps extends Pick<MapViewProps, 'layers'> {
  eclipseId: string;
  viewport: Viewport;
  annotations: Annotations;
}

function FrameAnnotations(props: { frame: MapFrame; annotations: Annotations }): ReactElement {
  const { frame, annotations } = props;
  const format = useFormatter();
  const style = getMapStyle(useTheme());
  const sunLine = annotations.sunLine && {
    texts: [annotations.sunLine.label, annotations.sunLine.shortLabel],
    lines: clipTransientGeometry(annotations.sunLine.geometry, frame.viewport),
  };
  const { top, bottom } = annotations.insets;
  const keyHeight = frame.skylineTiles.length > 0 ? SKYLINE_KEY_HEIGHT : 0;
  const labels = layOutFrameLabels(frame, {
    ...annotations,
    insets: { top, bottom: bottom + keyHeight },
    format,
    sunLine: sunLine ?? undefined,
    coveredBoxes: [],
    hasTowns: true,
  });
  return (
    <>
      {sunLine && <Path d={formatPathData(sunLine.lines)} {...getStrokeProps(style.sunLine)} />}
      <MapLabels labels={labels} />
      <MarkerDiscs markers={annotations.markers} viewport={frame.viewport} />
    </>
  );
}

/** The map for one viewport. */
export function FrameContent(props: FrameContentProps): ReactElement {
  const frame = buildMapFrame(props.eclipseId, props.viewport, props.layers);
  // After a tap, the pin and its card are committed before the labels are laid out again.
  const annotations = useDeferredValue(props.annotations);
  return (
    <MapDrawing frame={frame}>
      <FrameAnnotations frame={frame} annotations={annotations} />
    </MapDrawing>
  );
}
