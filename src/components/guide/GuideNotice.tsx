import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import type { LiveGuide } from '@/hooks/useLiveGuide';
import { useVoiceStore } from '@/hooks/useVoiceStore';
import { getGuideInterval } from '@/services/guide/guideSchedule';
import { isLivePhase } from '@/services/guide/guideState';
import type { Circumstances } from '@/services/verdict/types';

interface GuideNoticeProps {
  guide: LiveGuide;
  circumstances: Circumstances;
}

/** The one thing that the user should know beyond the instruction, if there is any. */
export function GuideNotice({ guide, circumstances }: GuideNoticeProps): ReactElement | null {
  const format = useFormatter();
  const { t } = format;
  const { visible, mismatch, utcOffsetMinutes } = circumstances;
  const { phase, instruction } = guide.state;
  const hasSpeechFailed = useStore(useVoiceStore(), (state) => state.hasSpeechFailed);

  if (phase === 'early' && visible) {
    const { startMs } = getGuideInterval(visible);
    return (
      <Notice
        icon="time-outline"
        title={t('guide.early.title', { time: format.formatShortTime(startMs, utcOffsetMinutes) })}
        message={t('guide.early.message', {
          date: format.formatDate(startMs, utcOffsetMinutes, 'dayLong'),
        })}
      />
    );
  }
  if (hasSpeechFailed && isLivePhase(phase)) {
    return (
      <Notice
        icon="volume-mute-outline"
        color="danger"
        title={t('guide.voice.failedTitle')}
        message={t('guide.voice.failedMessage')}
      />
    );
  }
  if (guide.isReminderMissing) {
    // A prompt or the system's settings would suspend the guide while it is the only warning.
    const action =
      phase === 'totality'
        ? undefined
        : { label: t('guide.reminder.allow'), onPress: guide.requestReminderAccess };
    return (
      <Notice
        icon="notifications-off-outline"
        color="danger"
        title={t('guide.reminder.title')}
        message={t('guide.reminder.message')}
        action={action}
      />
    );
  }

  const { reason } = instruction;
  const topic = reason === 'limit' || reason === 'nearLimit' ? reason : mismatch;
  if (!topic || !isLivePhase(phase)) return null;
  return (
    <Notice
      icon="information-circle-outline"
      color="verdictLimit"
      title={t(`guide.explanation.${topic}.title`)}
      message={t(`guide.explanation.${topic}.message`)}
    />
  );
}
