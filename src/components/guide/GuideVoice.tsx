import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useGuideCues } from '@/hooks/useGuideCues';
import { getLiveGuideKey, useLiveGuide } from '@/hooks/useLiveGuide';
import { useVoiceStore, type VoiceTarget } from '@/hooks/useVoiceStore';
import { MS_PER_SECOND } from '@/utils/time';

/** Longer than the "glasses on" utterance, which unmounting would stop. */
const RELEASE_DELAY_MS = 5 * MS_PER_SECOND;

function TargetVoice({ eclipse, location }: VoiceTarget): null {
  const store = useVoiceStore();
  const guide = useLiveGuide(eclipse, location);
  useGuideCues(guide);

  const hasUnfilteredTarget = useStore(store, (state) => state.unfilteredTarget !== null);
  const isReleaseDue = hasUnfilteredTarget && guide.state.intervalStage === 'outside';
  useEffect(() => {
    if (!isReleaseDue) return;
    const timer = setTimeout(() => store.setState({ unfilteredTarget: null }), RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [store, isReleaseDue]);
  return null;
}

/**
 * The app's single source of live cues. It is mounted outside the screens, so that a user who was
 * told "glasses off" hears "glasses on" whichever screen is open by then.
 */
export function GuideVoice(): ReactElement | null {
  const target = useStore(useVoiceStore(), (state) => state.unfilteredTarget ?? state.guideTarget);
  return (
    target && <TargetVoice key={getLiveGuideKey(target.eclipse, target.location)} {...target} />
  );
}
