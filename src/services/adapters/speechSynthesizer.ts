import type { Language } from '@/utils/language';

export type SpeechOutcome = 'finished' | 'stopped' | 'failed';

export interface SpeechSynthesizer {
  /** Queues `text` behind any current speech. Never rejects. */
  speakText(text: string, language: Language): Promise<SpeechOutcome>;
  /** Cancels the current utterance and all queued ones. */
  stopSpeech(): void;
  /** Passes `text` to the screen reader, if one is on. */
  announceText(text: string): void;
}
