import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserData } from '@/hooks/useUserData';

export function MuteButton(): ReactElement {
  const { t } = useFormatter();
  const isVoiceEnabled = useUserData((state) => state.settings.isVoiceEnabled);
  const updateSettings = useUserData((state) => state.updateSettings);
  return (
    <IconButton
      icon={isVoiceEnabled ? 'volume-high' : 'volume-mute'}
      color={isVoiceEnabled ? 'textPrimary' : 'danger'}
      label={t(isVoiceEnabled ? 'guide.voice.mute' : 'guide.voice.unmute')}
      onPress={() => updateSettings({ isVoiceEnabled: !isVoiceEnabled })}
    />
  );
}
