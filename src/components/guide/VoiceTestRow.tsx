import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useVoiceTest } from '@/hooks/useVoiceTest';

export function VoiceTestRow({ isMuted = false }: { isMuted?: boolean }): ReactElement {
  const { t } = useFormatter();
  const { status, testVoice } = useVoiceTest();
  const hint = t(isMuted ? 'guide.voice.mutedHint' : 'guide.voice.testHint');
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
