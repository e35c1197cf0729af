import { useEffect, useEffectEvent, useState } from 'react';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { listMilestones, type Milestone } from '@/services/guide/milestones';
import {
  getRehearsalFrame,
  planRehearsal,
  REHEARSAL_DURATION_MS,
  REHEARSAL_VIBRATIONS,
  type RehearsalStepName,
} from '@/services/guide/rehearsal';
import { getUnfilteredInterval } from '@/services/safety/unfilteredInterval';
import { getCircumstances } from '@/services/verdict/circumstances';
import type { VisibleEclipse } from '@/services/verdict/types';
import { clamp } from '@/utils/math';
import { MS_PER_MINUTE } from '@/utils/time';

import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useFormatter } from './useFormatter';
import { useStores } from './useStores';

const FRAME_INTERVAL_MS = 200;

export interface Rehearsal {
  stepName: RehearsalStepName | 'ready' | 'finished';
  /** The simulated time. */
  eclipseTimeMs: number;
  /** Null unless the rehearsal is playing. */
  countdownMilestone: Milestone | null;
  /** From 0 to 1. */
  progress: number;
  isPlaying: boolean;
  /** Belongs to this rehearsal alone, and never mutes the live guide. */
  isMuted: boolean;
  toggleMute(): void;
  startRehearsal(): void;
  stopRehearsal(): void;
}

export function useRehearsal(
  eclipse: Eclipse,
  location: ObserverLocation,
  visible: VisibleEclipse,
): Rehearsal {
  const { services, voice } = useStores();
  const { clock, speechSynthesizer } = services;
  const { t } = useFormatter();
  const circumstances = getCircumstances(eclipse, location);
  const interval = getUnfilteredInterval(eclipse, location);
  const steps = planRehearsal(visible, circumstances.centralPhase, interval);
  const [startMs, setStartMs] = useState<number | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const [isMuted, setIsMuted] = useState(false);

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
    const vibration = REHEARSAL_VIBRATIONS[name];
    voice.deliverCue(text, { isInterrupting: true, vibration }, isMuted);
  });
  const playingStepName = frame?.stepName;
  useEffect(() => {
    if (playingStepName) announceStep(playingStepName);
  }, [playingStepName]);

  // Muting, stopping and leaving the screen each stop the speech in progress.
  const isSpeaking = frame !== null && !isMuted;
  useEffect(
    () => (isSpeaking ? () => speechSynthesizer.stopSpeech() : undefined),
    [speechSynthesizer, isSpeaking],
  );

  const eclipseTimeMs = frame?.eclipseTimeMs ?? visible.peak.timeMs;
  const nextMilestone = listMilestones(circumstances, interval).find(
    ({ kind, timeMs }) => timeMs > eclipseTimeMs && kind !== 'totalityEnd',
  );
  return {
    stepName: playingStepName ?? (isFinished ? 'finished' : 'ready'),
    eclipseTimeMs,
    countdownMilestone: frame && (nextMilestone ?? null),
    progress: isFinished ? 1 : clamp(elapsedMs / REHEARSAL_DURATION_MS, 0, 1),
    isPlaying: frame !== null,
    isMuted,
    toggleMute: () => setIsMuted(!isMuted),
    startRehearsal() {
      setIsFinished(false);
      setStartMs(clock.getTimeMs());
    },
    stopRehearsal: () => setStartMs(null),
  };
}
