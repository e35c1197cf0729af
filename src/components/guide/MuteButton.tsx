import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../../hooks/useAppState';
import { IconButton } from '../ui/IconButton';

export function MuteButton(): ReactElement {
  const { t } = useTranslation();
  const isVoiceEnabled = useAppState((state) => state.settings.isVoiceEnabled);
  const updateSettings = useAppState((state) => state.updateSettings);
  return (
    <IconButton
      icon={isVoiceEnabled ? 'volume-high' : 'volume-mute'}
      color={isVoiceEnabled ? 'textPrimary' : 'danger'}
      label={t(isVoiceEnabled ? 'guide.voice.mute' : 'guide.voice.unmute')}
      onPress={() => updateSettings({ isVoiceEnabled: !isVoiceEnabled })}
    />
  );
}
