import { useEffect } from 'react';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';

import { createSessionStoreHook } from './createSessionStoreHook';

export interface VoiceTarget {
  eclipse: Eclipse;
  location: ObserverLocation;
}

interface VoiceState {
  /** The target of the open guide. */
  guideTarget: VoiceTarget | null;
  /** The target for which a screen last said "glasses off", until "glasses on" has been spoken. */
  unfilteredTarget: VoiceTarget | null;
  /** Whether the speech engine failed on the latest utterance. */
  hasSpeechFailed: boolean;
}

export const useVoiceStore = createSessionStoreHook<VoiceState>({
  guideTarget: null,
  unfilteredTarget: null,
  hasSpeechFailed: false,
});

/** Makes the voice follow `location` while the caller is mounted. */
export function useGuideTarget({ eclipse, location }: VoiceTarget): void {
  const store = useVoiceStore();
  useEffect(() => {
    store.setState({ guideTarget: { eclipse, location } });
    return () => store.setState({ guideTarget: null });
  }, [store, eclipse, location]);
}

/** Once `isUnfiltered` is true, the voice follows `location` even after the caller unmounts. */
export function useUnfilteredTarget(
  { eclipse, location }: VoiceTarget,
  isUnfiltered: boolean,
): void {
  const store = useVoiceStore();
  useEffect(() => {
    if (isUnfiltered) store.setState({ unfilteredTarget: { eclipse, location } });
  }, [store, eclipse, location, isUnfiltered]);
}
