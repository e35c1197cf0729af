import type { ReactElement } from 'react';

import { ContactSafetyPanel } from '@/components/guide/ContactSafetyPanel';
import { Countdown, StatusHeadline } from '@/components/guide/GuideHeadline';
import { GuideLayout } from '@/components/guide/GuideLayout';
import { GuideNotice } from '@/components/guide/GuideNotice';
import { InstructionCard } from '@/components/guide/InstructionCard';
import { MilestoneList } from '@/components/guide/MilestoneList';
import { PresencePrompt } from '@/components/guide/PresencePrompt';
import { RehearsalRow } from '@/components/guide/RehearsalRow';
import { VoiceTestRow } from '@/components/guide/VoiceTestRow';
import { Button } from '@/components/ui/Button';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { useKeepScreenAwake } from '@/hooks/useKeepScreenAwake';
import { useLiveGuide } from '@/hooks/useLiveGuide';
import { useLocationTitle } from '@/hooks/useLocationTitle';
import { useGuideTarget, useUnfilteredTarget } from '@/hooks/useVoiceStore';
import type { PositionFix } from '@/services/adapters/locationProvider';
import { formatCountdown } from '@/services/guide/guideLabels';
import { getSkyTimeMs, isEclipseDay } from '@/services/guide/guideSchedule';
import { isLivePhase, needsPresencePrompt } from '@/services/guide/guideState';
import { getCircumstances } from '@/services/verdict/circumstances';
import type { VisibleEclipse } from '@/services/verdict/types';

interface LiveGuideViewProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  visible: VisibleEclipse;
  onUseFix(fix: PositionFix): void;
  onClose(): void;
}

export function LiveGuideView(props: LiveGuideViewProps): ReactElement {
  const { eclipse, location, visible, onUseFix, onClose } = props;
  const format = useFormatter();
  const { t } = format;
  const circumstances = getCircumstances(eclipse, location);
  const guide = useLiveGuide(eclipse, location);
  const { state } = guide;
  const { phase, safetySheetMilestone } = state;
  useGuideTarget({ eclipse, location });
  useUnfilteredTarget({ eclipse, location }, state.instruction.viewing === 'unfiltered');
  useKeepScreenAwake(isEclipseDay(circumstances, state.nowMs));

  const countdown = formatCountdown(format, state);
  const endTime = format.formatTime(visible.interval.endMs, circumstances.utcOffsetMinutes);
  return (
    <GuideLayout
      title={useLocationTitle(location)}
      subtitle={
        isLivePhase(phase)
          ? t(`guide.subtitle.${state.presence.status}`)
          : `${t('guide.title')} · ${format.formatEclipseDate(eclipse.id)}`
      }
      sky={{ eclipse, location, timeMs: getSkyTimeMs(visible, state.nowMs) }}
      headline={
        countdown ? (
          <Countdown {...countdown} />
        ) : (
          <StatusHeadline
            title={t(`guide.phase.${phase}`)}
            label={t(phase === 'sunset' ? 'guide.setAt' : 'guide.endedAt', { time: endTime })}
          />
        )
      }
      instruction={<InstructionCard state={state} />}
      prompt={
        needsPresencePrompt(state) && (
          <PresencePrompt guide={guide} location={location} onUseFix={onUseFix} />
        )
      }
      areDetailsCompact={!countdown}
      sheet={
        safetySheetMilestone && (
          <ContactSafetyPanel
            key={safetySheetMilestone.kind}
            milestone={safetySheetMilestone}
            isAnnular={circumstances.verdict === 'annular'}
          />
        )
      }
    >
      <GuideNotice guide={guide} circumstances={circumstances} />
      {phase === 'early' && <RehearsalRow eclipse={eclipse} location={location} />}
      {phase === 'before' && <VoiceTestRow />}
      <MilestoneList eclipse={eclipse} location={location} milestones={state.upcomingMilestones} />
      {countdown && phase !== 'before' && <VoiceTestRow />}
      {!countdown && <Button label={t('common.done')} variant="secondary" onPress={onClose} />}
    </GuideLayout>
  );
}
