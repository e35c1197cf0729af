import { setAudioModeAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Language } from '../../utils/language';
import type { SpeechSynthesizer } from './speechSynthesizer';

const IOS_LANGUAGE_TAGS: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };

let stopCount = 0;

/** Android passes the value to `Locale(language)`, which does not parse a region. */
function getVoiceLanguage(language: Language): string {
  return Platform.OS === 'ios' ? IOS_LANGUAGE_TAGS[language] : language;
}

/**
 * iOS speaks through the app's audio session, and the silent switch mutes that session unless its
 * category is `playback`. If the mode cannot be set, the text is spoken in the current mode.
 */
async function enableSilentModePlayback(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(
    () => undefined,
  );
}

export const expoSpeechSynthesizer: SpeechSynthesizer = {
  async speakText(text, language) {
    const initialStopCount = stopCount;
    await enableSilentModePlayback();
    // The native queue did not hold this utterance yet, so `stop` could not remove it.
    if (stopCount !== initialStopCount) return 'stopped';

    return new Promise((resolve) =>
      speak(text, {
        language: getVoiceLanguage(language),
        useApplicationAudioSession: true,
        onDone: () => resolve('finished'),
        onStopped: () => resolve('stopped'),
        onError: () => resolve('failed'),
      }),
    );
  },
  stopSpeech() {
    stopCount += 1;
    void stop();
  },
};
