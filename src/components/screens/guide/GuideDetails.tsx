import type { ReactElement } from 'react';

import { ChecklistRow } from '@/components/checklist/ChecklistRow';
import {
  BackgroundProblemNotice,
  BackgroundReadyNotice,
} from '@/components/guide/BackgroundNotice';
import {
  ClockNotice,
  ObservationNotice,
  PositionNotice,
  SiteNotices,
} from '@/components/guide/GuideNotices';
import { MilestoneList } from '@/components/guide/MilestoneList';
import { NextEclipseRow } from '@/components/guide/NextEclipseRow';
import { RehearsalRow } from '@/components/guide/RehearsalRow';
import { VoiceTestRow } from '@/components/guide/VoiceTestRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveGuide } from '@/hooks/useLiveGuide';
import { useStores } from '@/hooks/useStores';
import { getGuideInterval, isRehearsalAvailable } from '@/services/guide/guideSchedule';
import type { GuideSite } from '@/services/guide/guideSite';
import { type GuidePhase, isFinalPhase } from '@/services/guide/guideState';
import type { VisibleEclipse } from '@/services/verdict/types';
import { MS_PER_MINUTE } from '@/utils/time';

interface GuideDetailsProps {
  site: GuideSite;
  visible: VisibleEclipse;
  phase: GuidePhase;
  isMuted: boolean;
}

/** What scrolls below the instruction, the most urgent first. */
export function GuideDetails({ site, visible, phase, isMuted }: GuideDetailsProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { liveGuide } = useStores();
  const navigation = useAppNavigation();
  const isRunning = useLiveGuide((snapshot) => snapshot.isRunning);
  const canRehearse = isRehearsalAvailable(useCurrentTimeMs(MS_PER_MINUTE));

  if (isFinalPhase(phase)) {
    return (
      <>
        <NextEclipseRow site={site} />
        <Button label={t('common.done')} variant="secondary" onPress={() => navigation.goBack()} />
      </>
    );
  }
  const startTime = format.formatShortTime(
    getGuideInterval(visible).startMs,
    site.conditions.circumstances.utcOffsetMinutes,
  );
  return (
    <>
      <ClockNotice />
      {phase === 'early' ? (
        <Notice
          icon="time-outline"
          title={t('guide.early.title', { time: startTime })}
          message={t('guide.early.message')}
        />
      ) : (
        <BackgroundProblemNotice />
      )}
      <PositionNotice site={site} />
      <SiteNotices site={site} />
      <ObservationNotice site={site} />
      {(phase === 'early' || phase === 'before') && (
        <ChecklistRow eclipse={site.eclipse} location={site.location} />
      )}
      {phase === 'before' && <BackgroundReadyNotice />}
      <MilestoneList site={site} />
      {phase !== 'before' && <BackgroundReadyNotice />}
      {phase === 'early' && canRehearse && (
        <Card>
          <RehearsalRow eclipse={site.eclipse} location={site.location} />
        </Card>
      )}
      <VoiceTestRow isMuted={isMuted} />
      {isRunning && (
        <Button
          label={t('guide.session.stop')}
          icon="stop"
          variant="secondary"
          onPress={liveGuide.stopGuide}
        />
      )}
    </>
  );
}
