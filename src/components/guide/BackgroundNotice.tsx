import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useDeliveryProblemAction } from '@/hooks/useDeliveryProblemAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveGuide, useNeedsForeground } from '@/hooks/useLiveGuide';
import { useServices } from '@/hooks/useServices';
import type { DeliveryProblem } from '@/services/alerts/deliveryProblem';
import type { Action } from '@/services/stores/toastStore';

interface KeepOpenNoticeProps {
  cause: string;
  advice: string;
  action?: Action;
}

function KeepOpenNotice({ cause, advice, action }: KeepOpenNoticeProps): ReactElement {
  const { t } = useFormatter();
  return (
    <Notice
      icon="phone-portrait-outline"
      color="danger"
      title={t('guide.background.title')}
      message={`${cause}. ${advice}`}
      action={action}
    />
  );
}

function ReminderProblemNotice({ problem }: { problem: DeliveryProblem }): ReactElement {
  const { t } = useFormatter();
  const action = useDeliveryProblemAction(problem);
  // A prompt or the system's settings would suspend the guide while it is the only warning.
  const isTotality = useLiveGuide(({ guide }) => guide?.state.phase === 'totality');
  return (
    <KeepOpenNotice
      cause={t(`alerts.problem.${problem}.title`)}
      advice={t(`alerts.problem.${problem}.message`)}
      action={isTotality ? undefined : action}
    />
  );
}

/** Says why the running guide needs the screen, where it does. */
export function BackgroundProblemNotice(): ReactElement | null {
  const { t } = useFormatter();
  const problem = useLiveGuide(({ backgroundProblem }) => backgroundProblem);
  const needsForeground = useNeedsForeground();

  if (problem === 'speechFailed') {
    const cause = t('guide.background.cause.speechFailed');
    return <KeepOpenNotice cause={cause} advice={t('guide.voice.vibrationHint')} />;
  }
  if (!problem || !needsForeground) return null;
  if (problem === 'muted' || problem === 'noBackgroundWatch') {
    const cause = t(`guide.background.cause.${problem}`);
    return <KeepOpenNotice cause={cause} advice={t('guide.background.message')} />;
  }
  return <ReminderProblemNotice problem={problem} />;
}

/** Says that the phone may be locked, where that is true. */
export function BackgroundReadyNotice(): ReactElement | null {
  const { t } = useFormatter();
  const { hasSilentSwitch } = useServices().alertScheduler;
  const isReady = useLiveGuide(
    ({ isRunning, backgroundProblem }) => isRunning && backgroundProblem === null,
  );
  if (!isReady) return null;
  const iPhoneSentences = [t('guide.background.videoMessage'), t('alerts.silentSwitch')];
  return (
    <Notice
      icon="lock-closed-outline"
      title={t('guide.background.readyTitle')}
      message={[
        t('guide.background.readyMessage'),
        ...(hasSilentSwitch ? iPhoneSentences : []),
      ].join(' ')}
    />
  );
}
