import { useEffect, useRef } from 'react';

import { CUE_DELIVERIES, planCue } from '@/services/guide/cuePlanner';
import { formatCueSpeech } from '@/services/guide/cueSpeech';
import { isLivePhase } from '@/services/guide/guideState';

import { useAnnouncer } from './useAnnouncer';
import { useFormatter } from './useFormatter';
import type { LiveGuide } from './useLiveGuide';
import { useServices } from './useServices';

/** Speaks and vibrates for each change of state while the caller is mounted. */
export function useGuideCues({ state, resumeCount, isReminderMissing }: LiveGuide): void {
  const format = useFormatter();
  const { screenWakeLock } = useServices();
  const announceText = useAnnouncer();
  const previousRef = useRef<Pick<LiveGuide, 'state' | 'resumeCount'> | null>(null);

  // A sleeping phone gives no cues, so the display stays on under other screens too.
  const isLive = isLivePhase(state.phase);
  useEffect(() => (isLive ? screenWakeLock.acquireLock() : undefined), [screenWakeLock, isLive]);

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { state, resumeCount };
    const hasResumed = resumeCount !== previous?.resumeCount;
    const cue = planCue(previous?.state ?? null, state, { hasResumed, isReminderMissing });
    if (!cue) return;
    announceText(formatCueSpeech(format, cue, state, isReminderMissing), CUE_DELIVERIES[cue.kind]);
  }, [state, resumeCount, isReminderMissing, format, announceText]);
}
