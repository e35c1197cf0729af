import { createStore } from 'zustand';

import type { SpeechOutcome } from '@/services/adapters/speechSynthesizer';
import type { CueDelivery } from '@/services/guide/cuePlanner';

import type { FormatterStore } from './formatterStore';
import type { ReadableStore, StoreContext } from './storeContext';

interface VoiceState {
  /** Whether the speech engine failed on the latest utterance. */
  hasSpeechFailed: boolean;
}

/** The speech and vibration of the live guide, the rehearsal and the voice test. */
export interface VoiceStore extends ReadableStore<VoiceState> {
  /** Queues `text` behind any current speech. */
  speakText(text: string): Promise<SpeechOutcome>;
  /** Vibrates and speaks. While `isMuted`, the text goes to the screen reader instead. */
  deliverCue(text: string, delivery: CueDelivery, isMuted: boolean): void;
}

export function createVoiceStore(
  { services }: StoreContext,
  formatter: FormatterStore,
): VoiceStore {
  const { haptics, speechSynthesizer } = services;
  const { getState, setState, subscribe } = createStore(() => ({ hasSpeechFailed: false }));

  async function speakText(text: string): Promise<SpeechOutcome> {
    const outcome = await speechSynthesizer.speakText(text, formatter.getState().language);
    const hasSpeechFailed = outcome === 'failed';
    if (outcome !== 'stopped' && hasSpeechFailed !== getState().hasSpeechFailed) {
      setState({ hasSpeechFailed });
    }
    return outcome;
  }

  return {
    getState,
    subscribe,
    speakText,
    deliverCue(text, { isInterrupting, vibration }, isMuted) {
      if (vibration) haptics.playVibration(vibration);
      if (isInterrupting) speechSynthesizer.stopSpeech();
      if (isMuted) speechSynthesizer.announceText(text);
      else void speakText(text);
    },
  };
}
