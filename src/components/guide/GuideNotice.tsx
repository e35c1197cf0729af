import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import type { LiveGuide } from '../../hooks/useLiveGuide';
import { getGuideInterval } from '../../services/guide/guideSchedule';
import { isLivePhase } from '../../services/guide/guideState';
import type { Circumstances } from '../../services/verdict/types';
import { Notice } from '../ui/Notice';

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
  if (guide.isReminderMissing) {
    return (
      <Notice
        icon="notifications-off-outline"
        color="danger"
        title={t('guide.reminder.title')}
        message={t('guide.reminder.message')}
        action={{ label: t('guide.reminder.allow'), onPress: guide.requestReminderAccess }}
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
