import type { SpeechSynthesizer } from '@/services/adapters/speechSynthesizer';
import type { Language } from '@/utils/language';

export interface Utterance {
  text: string;
  language: Language;
  /** Whether `stopSpeech` was called since the previous utterance. */
  isInterrupting: boolean;
}

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  /** Oldest first. */
  utterances: Utterance[];
  /** The texts for the screen reader, oldest first. */
  announcements: string[];
}

export function createFakeSpeechSynthesizer(): FakeSpeechSynthesizer {
  const utterances: Utterance[] = [];
  const announcements: string[] = [];
  let isInterrupting = false;
  return {
    utterances,
    announcements,
    announceText: (text) => void announcements.push(text),
    async speakText(text, language) {
      utterances.push({ text, language, isInterrupting });
      isInterrupting = false;
      return 'finished';
    },
    stopSpeech() {
      isInterrupting = true;
    },
  };
}
