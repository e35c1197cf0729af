import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  makeMutable,
  type SharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapSize } from '@/services/map/mapView';
import { unprojectPoint } from '@/services/map/mercator';
import {
  convertScreenToWorld,
  panCamera,
  type ScreenPoint,
  type WorldCamera,
  zoomCamera,
} from '@/services/map/offline/worldCamera';
import type { GeoPoint } from '@/utils/geodesy';

/** A finger that moves less than this is tapping or holding, in points. */
const TOUCH_SLOP = 8;
/** The double-tap timeout of Android, which delays a tap. `onTapStart` is called without that delay. */
const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_MAX_DISTANCE = 40;
const DOUBLE_TAP_SCALE = 2;
const DOUBLE_TAP_DURATION_MS = 260;
const LONG_PRESS_DURATION_MS = 450;
const INERTIA_DURATION_MS = 700;
/** A cubic ease-out starts at three times its mean speed, which matches the finger's. */
const INERTIA_TRAVEL_S = INERTIA_DURATION_MS / 3000;
/** In points per second. */
const MIN_INERTIA_SPEED = 120;

export interface MapGestureHandlers {
  onSettle(camera: WorldCamera): void;
  onPress(point: GeoPoint): void;
  onLongPress(point: GeoPoint): void;
  /** Called as soon as the pointer of a tap is released. */
  onTapStart(point: ScreenPoint): void;
}

/** Pan with inertia, pinch, double-tap, tap and long-press, all handled on the UI thread. */
function createMapGestures(
  liveCamera: SharedValue<WorldCamera>,
  hasPinched: SharedValue<boolean>,
  size: MapSize,
  { onSettle, onPress, onLongPress, onTapStart }: MapGestureHandlers,
): ComposedGesture {
  const animateDeceleration = (target: WorldCamera, durationMs: number): void => {
    'worklet';
    const timing = { duration: durationMs, easing: Easing.out(Easing.cubic) };
    liveCamera.set(
      withTiming({ ...target }, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(onSettle, target);
      }),
    );
  };
  const getGeoPoint = ({ x, y }: ScreenPoint): GeoPoint => {
    'worklet';
    return unprojectPoint(convertScreenToWorld(liveCamera.get(), size, { x, y }));
  };

  const pan = Gesture.Pan()
    .withTestId('mapPan')
    .averageTouches(true)
    .minDistance(TOUCH_SLOP)
    .onBegin(() => {
      cancelAnimation(liveCamera);
      hasPinched.set(false);
    })
    .onChange(({ changeX, changeY }) => {
      liveCamera.set(panCamera(liveCamera.get(), size, { x: changeX, y: changeY }));
    })
    .onFinalize(({ velocityX, velocityY }, isCompleted) => {
      const isFling = Math.hypot(velocityX, velocityY) >= MIN_INERTIA_SPEED;
      if (isCompleted && isFling && !hasPinched.get()) {
        const offset = { x: velocityX * INERTIA_TRAVEL_S, y: velocityY * INERTIA_TRAVEL_S };
        animateDeceleration(panCamera(liveCamera.get(), size, offset), INERTIA_DURATION_MS);
      } else {
        scheduleOnRN(onSettle, liveCamera.get());
      }
    });

  const pinch = Gesture.Pinch()
    .withTestId('mapPinch')
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers < 2) return;
      hasPinched.set(true);
      liveCamera.set(zoomCamera(liveCamera.get(), size, { x: focalX, y: focalY }, scaleChange));
    })
    .onEnd(() => scheduleOnRN(onSettle, liveCamera.get()));

  const doubleTap = Gesture.Tap()
    .withTestId('mapDoubleTap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_TIMEOUT_MS)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => {
      const target = zoomCamera(liveCamera.get(), size, { x, y }, DOUBLE_TAP_SCALE);
      animateDeceleration(target, DOUBLE_TAP_DURATION_MS);
    });

  const tap = Gesture.Tap()
    .withTestId('mapTap')
    .maxDistance(TOUCH_SLOP)
    .onTouchesUp(({ changedTouches: [{ x, y }] }) => scheduleOnRN(onTapStart, { x, y }))
    .onStart((event) => scheduleOnRN(onPress, getGeoPoint(event)));

  const longPress = Gesture.LongPress()
    .withTestId('mapLongPress')
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(TOUCH_SLOP)
    .onStart((event) => scheduleOnRN(onLongPress, getGeoPoint(event)));

  return Gesture.Race(
    Gesture.Simultaneous(pan, pinch),
    longPress,
    Gesture.Exclusive(doubleTap, tap),
  );
}

/** The result keeps its identity, so a render of the map does not update the native handlers. */
export function useMapGestures(
  liveCamera: SharedValue<WorldCamera>,
  size: MapSize,
  handlers: MapGestureHandlers,
): ComposedGesture {
  // React Compiler does not memoise a call that receives the result of `useSharedValue`.
  const [hasPinched] = useState(() => makeMutable(false));
  return createMapGestures(liveCamera, hasPinched, size, handlers);
}
