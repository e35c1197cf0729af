import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useFormatter } from '@/hooks/useFormatter';

interface MuteButtonProps {
  isMuted: boolean;
  onPress(): void;
}

export function MuteButton({ isMuted, onPress }: MuteButtonProps): ReactElement {
  const { t } = useFormatter();
  return (
    <IconButton
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      color={isMuted ? 'danger' : 'textPrimary'}
      label={t(isMuted ? 'guide.voice.unmute' : 'guide.voice.mute')}
      onPress={onPress}
    />
  );
}
