import { useEffect, useState } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { INTERACTIVE_OVERSCAN } from '@/services/map/offline/mapFrame';
import {
  computeViewTransform,
  isSameCamera,
  type WorldCamera,
} from '@/services/map/offline/worldCamera';

/** A moving camera gets a new frame once it has shifted or scaled the last one by this much. */
const MAX_SHIFT = INTERACTIVE_OVERSCAN * 0.75;
const MAX_SCALE = 1.5;
const MIN_SCALE = 0.85;

export interface QueuedFrame {
  id: number;
  camera: WorldCamera;
}

export interface FrameQueue {
  /** Oldest first. All but the last are removed once a later frame is opaque. */
  frames: QueuedFrame[];
  requestFrame(camera: WorldCamera): void;
  handleFrameShown(frameId: number): void;
}

function isFrameStale(drawnCamera: WorldCamera, camera: WorldCamera): boolean {
  'worklet';
  const { translateX, translateY, scale } = computeViewTransform(drawnCamera, camera);
  const shift = Math.max(Math.abs(translateX), Math.abs(translateY));
  return shift > MAX_SHIFT || scale > MAX_SCALE || scale < MIN_SCALE;
}

/** Decides when to draw. During motion at most one frame is pending. */
export function useFrameQueue(
  liveCamera: SharedValue<WorldCamera>,
  initialCamera: WorldCamera,
): FrameQueue {
  const [frames, setFrames] = useState<QueuedFrame[]>([{ id: 0, camera: initialCamera }]);
  /** The camera of the frame in view, or null while a newer frame is pending. */
  const shownCamera = useSharedValue<WorldCamera | null>(initialCamera);

  const requestFrame = (camera: WorldCamera): void => {
    setFrames((previous) => {
      const last = previous[previous.length - 1];
      return isSameCamera(last.camera, camera)
        ? previous
        : [...previous, { id: last.id + 1, camera }];
    });
  };

  const handleFrameShown = (frameId: number): void => {
    setFrames((previous) => previous.filter(({ id }) => id >= frameId));
  };

  useEffect(() => {
    shownCamera.set(frames.length === 1 ? frames[0].camera : null);
  }, [frames, shownCamera]);

  useAnimatedReaction(
    () => {
      const drawnCamera = shownCamera.get();
      return drawnCamera !== null && isFrameStale(drawnCamera, liveCamera.get());
    },
    (isStale) => {
      if (!isStale) return;
      shownCamera.set(null);
      scheduleOnRN(requestFrame, liveCamera.get());
    },
  );

  return { frames, requestFrame, handleFrameShown };
}
