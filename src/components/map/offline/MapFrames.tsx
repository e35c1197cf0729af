import type { ComponentProps, ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { FrameQueue, QueuedFrame } from '@/hooks/useFrameQueue';
import { FLOATING_CONTROLS_HEIGHT, type MapSize, type MapViewProps } from '@/services/map/mapView';
import { INTERACTIVE_OVERSCAN } from '@/services/map/offline/mapFrame';
import type { WorldCamera } from '@/services/map/offline/worldCamera';

import { Backdrop } from './Backdrop';
import { FrameContent } from './FrameContent';
import { FrameLayer } from './FrameLayer';
import { ShadowLayer } from './ShadowLayer';

/** The labels' bottom inset is a multiple of this, so a slightly taller card does not move them. */
const INSET_STEP = 48;

type DrawnProp =
  | 'eclipse'
  | 'size'
  | 'layers'
  | 'markers'
  | 'sunLine'
  | 'shadowStore'
  | 'coveredInsets'
  | 'utcOffsetMinutes';

interface MapFramesProps
  extends Pick<MapViewProps, DrawnProp>, Pick<FrameQueue, 'frames' | 'handleFrameShown'> {
  liveCamera: SharedValue<WorldCamera>;
}

interface FadingFrameProps extends Omit<ComponentProps<typeof FrameContent>, 'viewport'> {
  frame: QueuedFrame;
  size: MapSize;
  liveCamera: SharedValue<WorldCamera>;
  onShown(frameId: number): void;
}

/** The first frame has nothing under it, so it does not fade. */
function FadingFrame(props: FadingFrameProps): ReactElement {
  const { frame, size, liveCamera, onShown, eclipseId, layers, annotations } = props;
  const { id, camera } = frame;
  const viewport = { camera, size, overscan: INTERACTIVE_OVERSCAN };
  const handleFadeEnd = (): void => onShown(id);
  return (
    <FrameLayer
      drawnCamera={camera}
      liveCamera={liveCamera}
      onFadeEnd={id === 0 ? undefined : handleFadeEnd}
    >
      <FrameContent
        eclipseId={eclipseId}
        viewport={viewport}
        layers={layers}
        annotations={annotations}
      />
    </FrameLayer>
  );
}

/** From the bottom: the backdrop, which only a camera that has moved needs, the frames, the shadow. */
export function MapFrames(props: MapFramesProps): ReactElement {
  const { frames, liveCamera, handleFrameShown, utcOffsetMinutes } = props;
  const { eclipse, size, layers, markers, sunLine, shadowStore } = props;
  const { top, bottom: panelHeight } = props.coveredInsets;
  const bottom = Math.ceil(panelHeight / INSET_STEP) * INSET_STEP + FLOATING_CONTROLS_HEIGHT;
  const timeMarkUtcOffsetMinutes = layers.timeMarks ? utcOffsetMinutes : null;
  const annotations = { markers, sunLine, timeMarkUtcOffsetMinutes, insets: { top, bottom } };
  const { id: lastId, camera } = frames[frames.length - 1];
  const viewport = { camera, size, overscan: INTERACTIVE_OVERSCAN };

  return (
    <>
      {lastId > 0 && (
        // Android applies a view's opacity to each child, so the backdrop is in no fading layer.
        <FrameLayer key={`backdrop-${lastId}`} drawnCamera={camera} liveCamera={liveCamera}>
          <Backdrop eclipseId={eclipse.id} viewport={viewport} />
        </FrameLayer>
      )}
      {frames.map((frame) => (
        <FadingFrame
          key={frame.id}
          frame={frame}
          size={size}
          liveCamera={liveCamera}
          onShown={handleFrameShown}
          eclipseId={eclipse.id}
          layers={layers}
          annotations={annotations}
        />
      ))}
      <ShadowLayer
        key={`shadow-${lastId}`}
        shadowStore={shadowStore}
        viewport={viewport}
        liveCamera={liveCamera}
      />
    </>
  );
}
