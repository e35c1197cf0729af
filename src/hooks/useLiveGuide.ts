import { useEffect, useMemo } from 'react';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import {
  computeGuideState,
  getGuidePhase,
  getNextTickMs,
  type GuideState,
  isLivePhase,
  TICK_INTERVAL_MS,
} from '@/services/guide/guideState';
import {
  computeViewingConditions,
  selectUnfilteredInterval,
} from '@/services/safety/filterInstruction';
import { addConfirmation, decidePresence } from '@/services/safety/presence';
import { clamp } from '@/utils/math';

import { useFilterReminder } from './useFilterReminder';
import { useGuideReading } from './useGuideReading';
import { useFixRecorder, usePositionStore } from './usePositionStore';
import { useServices } from './useServices';

export interface LiveGuide {
  state: GuideState;
  resumeCount: number;
  /** An unfiltered interval lies ahead and no notification will announce its end on time. */
  isReminderMissing: boolean;
  requestReminderAccess(): Promise<void>;
  /** "I am here". It has no effect while a recent fix excludes the location. */
  confirmPresence(): void;
}

/** The React key for a caller of `useLiveGuide`, so that no state carries over to another location. */
export function getLiveGuideKey(eclipse: Eclipse, location: ObserverLocation): string {
  return `${eclipse.id} ${location.latitude} ${location.longitude}`;
}

/** The live state of `eclipse` at `location`. */
export function useLiveGuide(eclipse: Eclipse, location: ObserverLocation): LiveGuide {
  const { clock } = useServices();
  const positionStore = usePositionStore();
  const conditions = useMemo(
    () => computeViewingConditions(eclipse, location),
    [eclipse, location],
  );
  const [reading, refreshReading] = useGuideReading();
  const { nowMs, resumeCount } = reading;

  const isLive = isLivePhase(getGuidePhase(conditions.circumstances, nowMs));
  useFixRecorder(isLive);
  const presence = useMemo(
    () => decidePresence(reading.positionRecord, location, reading.nowMs),
    [reading, location],
  );

  const interval = selectUnfilteredInterval(conditions, presence);
  const remainingInterval = isLive && interval && nowMs < interval.endMs ? interval : null;
  const reminder = useFilterReminder(eclipse.id, location, remainingInterval, resumeCount);

  const isGuideReady = reading.isForeground && reminder.status !== 'pending';
  const state = useMemo(
    () => computeGuideState({ conditions, presence, nowMs, isGuideReady }),
    [conditions, presence, nowMs, isGuideReady],
  );

  useEffect(() => {
    const delayMs = clamp(getNextTickMs(state) - clock.getTimeMs(), 0, TICK_INTERVAL_MS);
    const timer = setTimeout(refreshReading, delayMs);
    return () => clearTimeout(timer);
  }, [state, clock, refreshReading]);

  return {
    state,
    resumeCount,
    isReminderMissing: remainingInterval !== null && reminder.status === 'missing',
    requestReminderAccess: reminder.requestAccess,
    confirmPresence: () =>
      positionStore.setState((record) => addConfirmation(record, location, clock.getTimeMs())),
  };
}
