import type { ReactElement } from 'react';

import { ContactSafetyPanel } from '@/components/guide/ContactSafetyPanel';
import { Countdown, StatusHeadline } from '@/components/guide/GuideHeadline';
import { GuideLayout } from '@/components/guide/GuideLayout';
import { InstructionCard } from '@/components/guide/InstructionCard';
import { MuteButton } from '@/components/guide/MuteButton';
import { PresencePrompt } from '@/components/guide/PresencePrompt';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/useFormatter';
import {
  useGuideCountdown,
  useGuideTitle,
  useLiveGuide,
  useNeedsPosition,
} from '@/hooks/useLiveGuide';
import { useStores } from '@/hooks/useStores';
import { useUserData } from '@/hooks/useUserData';
import { getSkyTimeMs } from '@/services/guide/guideSchedule';
import type { GuideSite } from '@/services/guide/guideSite';
import { isFinalPhase, isLivePhase } from '@/services/guide/guideState';
import { formatTitleWithDate } from '@/services/i18n/labels';
import type { VisibleEclipse } from '@/services/verdict/types';

import { GuideDetails } from './GuideDetails';

/** The only part of the screen that renders on every tick. */
function LiveCountdown(): ReactElement | null {
  const countdown = useGuideCountdown();
  return countdown && <Countdown {...countdown} />;
}

function LiveMuteButton({ isMuted }: { isMuted: boolean }): ReactElement {
  const { services, userData } = useStores();
  function toggleMute(): void {
    services.speechSynthesizer.stopSpeech();
    userData.getState().updateSettings({ isVoiceEnabled: isMuted });
  }
  return <MuteButton isMuted={isMuted} onPress={toggleMute} />;
}

interface LiveGuideViewProps {
  site: GuideSite;
  visible: VisibleEclipse;
}

export function LiveGuideView({ site, visible }: LiveGuideViewProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { liveGuide } = useStores();
  const { eclipse, location } = site;
  const { circumstances, source } = site.conditions;
  const phase = useLiveGuide(({ guide }) => guide?.state.phase ?? 'early');
  const skyTimeMs = useLiveGuide(({ guide }) =>
    getSkyTimeMs(circumstances, guide?.state.nowMs ?? 0),
  );
  const safetyMilestoneKind = useLiveGuide(({ guide }) => guide?.state.safetyMilestone?.kind);
  const isRunning = useLiveGuide((snapshot) => snapshot.isRunning);
  const isMuted = useUserData(({ settings }) => !settings.isVoiceEnabled);
  const needsPosition = useNeedsPosition();
  const isLive = isLivePhase(phase);

  const endTime = format.formatTime(visible.interval.endMs, circumstances.utcOffsetMinutes);
  const startButton = (
    <Button label={t('guide.session.start')} icon="play" onPress={liveGuide.startGuide} />
  );
  return (
    <GuideLayout
      title={useGuideTitle(site)}
      subtitle={
        isLive
          ? t(`guide.subtitle.${source}`)
          : formatTitleWithDate(format, t('guide.title'), eclipse, location)
      }
      muteButton={isRunning && <LiveMuteButton isMuted={isMuted} />}
      sky={{ eclipse, location, timeMs: skyTimeMs }}
      headline={
        isFinalPhase(phase) ? (
          <StatusHeadline
            title={t(`guide.phase.${phase}`)}
            label={t(phase === 'sunset' ? 'guide.setAt' : 'guide.endedAt', { time: endTime })}
          />
        ) : (
          <LiveCountdown />
        )
      }
      instruction={<InstructionCard />}
      prompt={isLive && (isRunning ? needsPosition && <PresencePrompt /> : startButton)}
      areDetailsCompact={isFinalPhase(phase)}
      overlay={
        safetyMilestoneKind && (
          <ContactSafetyPanel
            key={safetyMilestoneKind}
            milestoneKind={safetyMilestoneKind}
            isAnnular={circumstances.verdict === 'annular'}
          />
        )
      }
    >
      <GuideDetails site={site} visible={visible} phase={phase} isMuted={isMuted} />
    </GuideLayout>
  );
}
