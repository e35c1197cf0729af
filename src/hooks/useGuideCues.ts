import { useEffect, useRef } from 'react';

import { CUE_DELIVERIES, planCue } from '../services/guide/cuePlanner';
import { formatCueSpeech } from '../services/guide/cueSpeech';
import { useAnnouncer } from './useAnnouncer';
import { useFormatter } from './useFormatter';
import type { LiveGuide } from './useLiveGuide';

/** Speaks and vibrates for each change of state while the caller is mounted, focused or not. */
export function useGuideCues({ state, resumeCount, isReminderMissing }: LiveGuide): void {
  const format = useFormatter();
  const announceText = useAnnouncer();
  const previousRef = useRef<Pick<LiveGuide, 'state' | 'resumeCount'> | null>(null);

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { state, resumeCount };
    const cue = planCue(previous?.state ?? null, state, resumeCount !== previous?.resumeCount);
    if (!cue) return;
    announceText(formatCueSpeech(format, cue, state, isReminderMissing), CUE_DELIVERIES[cue.kind]);
  }, [state, resumeCount, isReminderMissing, format, announceText]);
}
