import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { CueDelivery } from '@/services/guide/cuePlanner';

import { useFormatter } from './useFormatter';
import { useServices } from './useServices';
import { useUserData } from './useUserData';
import { useVoiceStore } from './useVoiceStore';

/**
 * Returns a function that vibrates and speaks. While the voice is muted the text goes to the screen
 * reader instead. Muting and unmounting both stop the speech in progress.
 */
export function useAnnouncer(): (text: string, delivery: CueDelivery) => void {
  const { speechSynthesizer, haptics } = useServices();
  const voiceStore = useVoiceStore();
  const { language } = useFormatter();
  const isVoiceEnabled = useUserData((state) => state.settings.isVoiceEnabled);

  useEffect(
    () => (isVoiceEnabled ? () => speechSynthesizer.stopSpeech() : undefined),
    [speechSynthesizer, isVoiceEnabled],
  );

  return useCallback(
    async (text, { isInterrupting, vibration }) => {
      if (vibration) haptics.playVibration(vibration);
      if (isInterrupting) speechSynthesizer.stopSpeech();
      if (!isVoiceEnabled) return AccessibilityInfo.announceForAccessibility(text);
      const outcome = await speechSynthesizer.speakText(text, language);
      if (outcome !== 'stopped') voiceStore.setState({ hasSpeechFailed: outcome === 'failed' });
    },
    [speechSynthesizer, haptics, voiceStore, language, isVoiceEnabled],
  );
}
