import { useState } from 'react';

import { useFormatter } from './useFormatter';
import { useStores } from './useStores';

interface VoiceTest {
  status: 'idle' | 'speaking' | 'finished' | 'failed';
  /** Speaks even while the guide is muted, and never interrupts a cue. */
  testVoice(): Promise<void>;
}

export function useVoiceTest(): VoiceTest {
  const { t } = useFormatter();
  const { services, voice } = useStores();
  const [status, setStatus] = useState<VoiceTest['status']>('idle');

  async function testVoice(): Promise<void> {
    if (status === 'speaking') return;
    setStatus('speaking');
    services.haptics.playConfirmation();
    const outcome = await voice.speakText(t('guide.speech.test'));
    setStatus(outcome === 'stopped' ? 'idle' : outcome);
  }

  return { status, testVoice };
}
