import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useDeliveryProblemAction } from '@/hooks/useDeliveryProblemAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveGuide, useNeedsForeground } from '@/hooks/useLiveGuide';
import { useServices } from '@/hooks/useServices';
import type { DeliveryProblem } from '@/services/alerts/deliveryProblem';
import type { Action } from '@/services/stores/toastStore';

function KeepOpenNotice({ cause, action }: { cause: string; action?: Action }): ReactElement {
  const { t } = useFormatter();
  return (
    <Notice
      icon="phone-portrait-outline"
      color="danger"
      title={t('guide.background.title')}
      message={t('guide.background.message', { cause })}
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
    return (
      <Notice
        icon="volume-mute-outline"
        color="danger"
        title={t('guide.background.title')}
        message={t('guide.voice.failedMessage')}
      />
    );
  }
  if (!problem || !needsForeground) return null;
  if (problem === 'muted' || problem === 'noBackgroundWatch') {
    return <KeepOpenNotice cause={t(`guide.background.cause.${problem}`)} />;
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
