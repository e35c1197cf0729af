import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { CueDelivery } from '../services/guide/cuePlanner';
import { useAppState } from './useAppState';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

/**
 * Returns a function that vibrates and speaks. While the voice is muted the text goes to the screen
 * reader instead. Muting and unmounting both stop the speech in progress.
 */
export function useAnnouncer(): (text: string, delivery: CueDelivery) => void {
  const { speechSynthesizer, haptics } = useServices();
  const { language } = useFormatter();
  const isVoiceEnabled = useAppState((state) => state.settings.isVoiceEnabled);

  useEffect(
    () => (isVoiceEnabled ? () => speechSynthesizer.stopSpeech() : undefined),
    [speechSynthesizer, isVoiceEnabled],
  );

  return useCallback(
    (text, { isInterrupting, vibration }) => {
      if (isInterrupting) speechSynthesizer.stopSpeech();
      if (isVoiceEnabled) void speechSynthesizer.speakText(text, language);
      else AccessibilityInfo.announceForAccessibility(text);
      if (vibration) haptics.playVibration(vibration);
    },
    [speechSynthesizer, haptics, language, isVoiceEnabled],
  );
}
