import { useFocusEffect } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { SAMPLE_INTERVAL_MS } from '@/services/adapters/headingProvider';
import { type CompassReading, computeNextReading } from '@/services/compass/compassFilter';
import {
  type CompassGuidance,
  computeNextGuidance,
  INITIAL_GUIDANCE,
} from '@/services/compass/compassGuidance';
import type { MagneticReference } from '@/services/compass/magneticReference';

import { useServices } from './useServices';

/** Longer than the sample interval, so that the animation is still running at a late sample. */
const SAMPLE_ANIMATION = { duration: 2 * SAMPLE_INTERVAL_MS, easing: Easing.linear };

/** A whole interval of this length without a sample is a timeout. */
const SAMPLE_TIMEOUT_MS = 2000;

export interface LiveCompass {
  /** For animations on the UI thread. The heading is continuous across north. */
  headingDeg: SharedValue<number>;
  tiltDeg: SharedValue<number>;
  /** For text. It notifies its subscribers only when a displayed value changes. */
  guidanceStore: StoreApi<CompassGuidance>;
}

/**
 * Runs the sensors while the calling screen has focus, and plays a tick on alignment with
 * `targetAzimuthDeg`. A sample never re-renders the caller.
 */
export function useLiveCompass(
  targetAzimuthDeg: number,
  reference: MagneticReference,
): LiveCompass {
  const { headingProvider, haptics } = useServices();
  const headingDeg = useSharedValue(0);
  const tiltDeg = useSharedValue(0);
  const [guidanceStore] = useState(() => createStore(() => INITIAL_GUIDANCE));
  const latestReading = useRef<CompassReading | null>(null);

  useFocusEffect(() => {
    let hasNewSample = false;
    const timer = setInterval(() => {
      if (!hasNewSample) guidanceStore.setState({ status: 'timedOut', isAligned: false });
      hasNewSample = false;
    }, SAMPLE_TIMEOUT_MS);

    const stopWatching = headingProvider.watchSamples((sample) => {
      hasNewSample = true;
      const reading = computeNextReading(latestReading.current, sample, reference);
      latestReading.current = reading;
      headingDeg.set(withTiming(reading.headingDeg, SAMPLE_ANIMATION));
      tiltDeg.set(withTiming(reading.tiltDeg, SAMPLE_ANIMATION));

      const previous = guidanceStore.getState();
      const guidance = computeNextGuidance(previous, reading, targetAzimuthDeg);
      if (guidance.isAligned && !previous.isAligned) haptics.playTick();
      if (!shallow(guidance, previous)) guidanceStore.setState(guidance);
    });

    return () => {
      clearInterval(timer);
      stopWatching();
    };
  });

  return { headingDeg, tiltDeg, guidanceStore };
}
