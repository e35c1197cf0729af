import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Clock } from '@/services/adapters/clock';
import type { PositionRecord } from '@/services/safety/presence';

import { type PositionStore, usePositionStore } from './usePositionStore';
import { useServices } from './useServices';

/** The inputs that change with time. They are read together, so that none is older than another. */
export interface GuideReading {
  nowMs: number;
  positionRecord: PositionRecord;
  /**
   * The system shows the last frame again on resume, before any code runs. That frame must not say
   * "glasses off", so the instruction changes when the app leaves the foreground.
   */
  isForeground: boolean;
  resumeCount: number;
}

function takeReading(clock: Clock, store: PositionStore, resumeCount: number): GuideReading {
  return {
    nowMs: clock.getTimeMs(),
    positionRecord: store.getState(),
    isForeground: AppState.currentState !== 'background' && AppState.currentState !== 'inactive',
    resumeCount,
  };
}

/** Takes a new reading on each position or app state change, and when the caller asks for one. */
export function useGuideReading(): [reading: GuideReading, refreshReading: () => void] {
  const { clock, appLifecycle } = useServices();
  const store = usePositionStore();
  const [reading, setReading] = useState(() => takeReading(clock, store, 0));

  const refreshReading = useCallback(
    () => setReading(({ resumeCount }) => takeReading(clock, store, resumeCount)),
    [clock, store],
  );

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', refreshReading);
    const unsubscribeFromStore = store.subscribe(refreshReading);
    const unsubscribeFromForeground = appLifecycle.subscribeToForeground(() =>
      setReading(({ resumeCount }) => takeReading(clock, store, resumeCount + 1)),
    );
    return () => {
      appStateSubscription.remove();
      unsubscribeFromStore();
      unsubscribeFromForeground();
    };
  }, [appLifecycle, clock, store, refreshReading]);

  return [reading, refreshReading];
}
