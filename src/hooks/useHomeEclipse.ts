import { useState } from 'react';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { getUpcomingEclipses, selectEclipse } from '@/services/verdict/eclipseSchedule';
import { MS_PER_MINUTE } from '@/utils/time';

import { useCurrentTimeMs } from './useCurrentTimeMs';

export interface HomeEclipse {
  nowMs: number;
  upcomingEclipses: Eclipse[];
  /** The user's choice from the strip, until that eclipse passes. The default is no choice. */
  chosenEclipseId: string | undefined;
  eclipse: Eclipse;
  chooseEclipse(eclipse: Eclipse): void;
}

/** The eclipse that Home shows. It moves on by itself as the clock advances. */
export function useHomeEclipse(primaryLocation: ObserverLocation | null): HomeEclipse {
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  const [lastChoice, setLastChoice] = useState<Eclipse | null>(null);
  const upcomingEclipses = getUpcomingEclipses(nowMs);
  const chosenEclipse = upcomingEclipses.find((eclipse) => eclipse === lastChoice);
  const nextEclipse = selectEclipse(undefined, primaryLocation, nowMs);
  return {
    nowMs,
    upcomingEclipses,
    chosenEclipseId: chosenEclipse?.id,
    eclipse: chosenEclipse ?? nextEclipse,
    chooseEclipse: (eclipse) => setLastChoice(eclipse === nextEclipse ? null : eclipse),
  };
}
