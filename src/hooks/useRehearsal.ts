import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { computeGuideState, type GuideState } from '@/services/guide/guideState';
import {
  getRehearsalFrame,
  planRehearsal,
  REHEARSAL_DURATION_MS,
  REHEARSAL_VIBRATIONS,
  type RehearsalStepName,
} from '@/services/guide/rehearsal';
import { computeViewingConditions } from '@/services/safety/filterInstruction';
import type { VisibleEclipse } from '@/services/verdict/types';
import { clamp } from '@/utils/math';
import { MS_PER_MINUTE } from '@/utils/time';

import { useAnnouncer } from './useAnnouncer';
import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

const FRAME_INTERVAL_MS = 200;

export interface Rehearsal {
  stepName: RehearsalStepName | 'ready' | 'finished';
  /** The state at the simulated time. Its instruction is always "glasses on". */
  state: GuideState;
  /** From 0 to 1. */
  progress: number;
  isPlaying: boolean;
  startRehearsal(): void;
  stopRehearsal(): void;
}

export function useRehearsal(
  eclipse: Eclipse,
  location: ObserverLocation,
  visible: VisibleEclipse,
): Rehearsal {
  const { clock, speechSynthesizer } = useServices();
  const { t } = useFormatter();
  const announceText = useAnnouncer();
  const conditions = useMemo(
    () => computeViewingConditions(eclipse, location),
    [eclipse, location],
  );
  const steps = useMemo(() => planRehearsal(conditions, visible), [conditions, visible]);
  const [startMs, setStartMs] = useState<number | null>(null);
  const [isFinished, setIsFinished] = useState(false);

  const nowMs = useCurrentTimeMs(startMs === null ? MS_PER_MINUTE : FRAME_INTERVAL_MS);
  const elapsedMs = startMs === null ? 0 : nowMs - startMs;
  const frame = startMs === null ? null : getRehearsalFrame(steps, elapsedMs);
  if (startMs !== null && !frame) {
    setStartMs(null);
    setIsFinished(true);
  }

  const announceStep = useEffectEvent((name: RehearsalStepName) => {
    const text =
      name === 'intro'
        ? t('guide.rehearsal.spokenIntro')
        : t('guide.rehearsal.spokenStep', { step: t(`guide.rehearsal.step.${name}`) });
    announceText(text, { isInterrupting: true, vibration: REHEARSAL_VIBRATIONS[name] });
  });
  const playingStepName = frame?.stepName;
  useEffect(() => {
    if (playingStepName) announceStep(playingStepName);
  }, [playingStepName]);

  return {
    stepName: playingStepName ?? (isFinished ? 'finished' : 'ready'),
    state: computeGuideState({
      conditions,
      presence: { status: 'positionFix' },
      nowMs: frame?.eclipseTimeMs ?? visible.peak.timeMs,
      isGuideReady: false,
    }),
    progress: isFinished ? 1 : clamp(elapsedMs / REHEARSAL_DURATION_MS, 0, 1),
    isPlaying: frame !== null,
    startRehearsal() {
      setIsFinished(false);
      setStartMs(clock.getTimeMs());
    },
    stopRehearsal() {
      speechSynthesizer.stopSpeech();
      setStartMs(null);
    },
  };
}
