import { type ReactElement, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useUserData } from '@/hooks/useUserData';
import { useVoiceStore } from '@/hooks/useVoiceStore';

/** Speaks even while the guide is muted, and never interrupts a cue. */
export function VoiceTestRow(): ReactElement {
  const { t, language } = useFormatter();
  const { speechSynthesizer, haptics } = useServices();
  const voiceStore = useVoiceStore();
  const isVoiceEnabled = useUserData((state) => state.settings.isVoiceEnabled);
  const [status, setStatus] = useState<'idle' | 'speaking' | 'failed'>('idle');

  async function testVoice(): Promise<void> {
    if (status === 'speaking') return;
    setStatus('speaking');
    haptics.playConfirmation();
    const outcome = await speechSynthesizer.speakText(t('guide.speech.test'), language);
    if (outcome === 'finished') voiceStore.setState({ hasSpeechFailed: false });
    setStatus(outcome === 'failed' ? 'failed' : 'idle');
  }

  const hint = t(isVoiceEnabled ? 'guide.voice.testHint' : 'guide.voice.mutedHint');
  return (
    <Card>
      <ListRow
        title={t('guide.voice.test')}
        subtitle={status === 'failed' ? t('guide.voice.failed') : hint}
        leading={
          <Icon
            name={status === 'speaking' ? 'volume-high' : 'volume-medium-outline'}
            color={status === 'failed' ? 'danger' : 'accent'}
          />
        }
        onPress={testVoice}
      />
    </Card>
  );
}
