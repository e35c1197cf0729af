import { setAudioModeAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Language } from '@/utils/language';
import { MS_PER_SECOND } from '@/utils/time';

import type { SpeechOutcome, SpeechSynthesizer } from './speechSynthesizer';

const IOS_LANGUAGE_TAGS: Record<Language, string> = { en: 'en-GB', es: 'es-ES', fr: 'fr-FR' };

/** Longer than two queued cues. A stalled engine or a rejected native call reports nothing. */
const SPEECH_TIMEOUT_MS = 30 * MS_PER_SECOND;

/** iOS reports a stop for the current utterance only, so `stopSpeech` settles all of them. */
const pendingSettlers = new Set<(outcome: SpeechOutcome) => void>();

/** Android passes the value to `Locale(language)`, which does not parse a region. */
function getVoiceLanguage(language: Language): string {
  return Platform.OS === 'ios' ? IOS_LANGUAGE_TAGS[language] : language;
}

/**
 * iOS speaks through the app's audio session, which the silent switch and the background mute unless
 * its category is `playback`. Expo runs this call and `speak` in order on one native queue, so it is
 * not awaited. On Android it is not needed, and would force the speakerphone on.
 */
function configureAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  }).catch(() => undefined);
}

export const expoSpeechSynthesizer: SpeechSynthesizer = {
  speakText: (text, language) =>
    new Promise((resolve) => {
      const timer = setTimeout(() => settleUtterance('failed'), SPEECH_TIMEOUT_MS);
      function settleUtterance(outcome: SpeechOutcome): void {
        clearTimeout(timer);
        pendingSettlers.delete(settleUtterance);
        resolve(outcome);
      }
      pendingSettlers.add(settleUtterance);
      configureAudioSession();
      speak(text, {
        language: getVoiceLanguage(language),
        useApplicationAudioSession: true,
        onDone: () => settleUtterance('finished'),
        onStopped: () => settleUtterance('stopped'),
        onError: () => settleUtterance('failed'),
      });
    }),
  stopSpeech() {
    pendingSettlers.forEach((settleUtterance) => settleUtterance('stopped'));
    stop().catch(() => undefined);
  },
  announceText: (text) => AccessibilityInfo.announceForAccessibility(text),
};
