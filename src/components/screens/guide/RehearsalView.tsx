import type { ReactElement } from 'react';

import { Countdown, StatusHeadline } from '@/components/guide/GuideHeadline';
import { GuideLayout } from '@/components/guide/GuideLayout';
import { MuteButton } from '@/components/guide/MuteButton';
import { RehearsalCard } from '@/components/guide/RehearsalCard';
import { VoiceTestRow } from '@/components/guide/VoiceTestRow';
import { Button } from '@/components/ui/Button';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { useKeepScreenAwake } from '@/hooks/useKeepScreenAwake';
import { useLocationTitle } from '@/hooks/useLocationTitle';
import { useRehearsal } from '@/hooks/useRehearsal';
import { formatCountdown } from '@/services/guide/guideLabels';
import type { VisibleEclipse } from '@/services/verdict/types';

interface RehearsalViewProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  visible: VisibleEclipse;
}

export function RehearsalView({ eclipse, location, visible }: RehearsalViewProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const rehearsal = useRehearsal(eclipse, location, visible);
  const { countdownMilestone, eclipseTimeMs, isPlaying } = rehearsal;
  useKeepScreenAwake(isPlaying);

  const countdown =
    countdownMilestone && formatCountdown(format, countdownMilestone, eclipseTimeMs);
  const idleStatus = rehearsal.stepName === 'ready' ? 'ready' : 'finished';
  return (
    <GuideLayout
      title={t('guide.rehearsal.title')}
      subtitle={t('guide.rehearsal.subtitle', { place: useLocationTitle(location) })}
      muteButton={<MuteButton isMuted={rehearsal.isMuted} onPress={rehearsal.toggleMute} />}
      sky={{ eclipse, location, timeMs: eclipseTimeMs }}
      headline={
        countdown ? (
          <Countdown {...countdown} />
        ) : (
          <StatusHeadline
            label={t(`guide.rehearsal.${idleStatus}Label`)}
            title={t(`guide.rehearsal.${idleStatus}Title`)}
          />
        )
      }
      instruction={<RehearsalCard rehearsal={rehearsal} />}
      areDetailsCompact
    >
      {isPlaying ? (
        <Button
          label={t('guide.rehearsal.stop')}
          icon="stop"
          variant="secondary"
          onPress={rehearsal.stopRehearsal}
        />
      ) : (
        <Button
          label={t(idleStatus === 'ready' ? 'guide.rehearsal.start' : 'guide.rehearsal.restart')}
          icon="play"
          onPress={rehearsal.startRehearsal}
        />
      )}
      <VoiceTestRow isMuted={rehearsal.isMuted} />
    </GuideLayout>
  );
}
