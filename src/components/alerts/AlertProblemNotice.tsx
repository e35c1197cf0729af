import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useAlertStatus } from '@/hooks/useAlertStatus';
import { useFormatter } from '@/hooks/useFormatter';
import { useStores } from '@/hooks/useStores';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';
import { type AlertProblem, listAlertProblems } from '@/services/alerts/alertStatus';
import type { Action } from '@/services/stores/toastStore';

const MAX_NAMED_PLACE_COUNT = 5;

type ActionableProblemType = Exclude<AlertProblem['type'], 'overLimit'>;

const PROBLEM_ICONS: Record<ActionableProblemType, IconName> = {
  denied: 'notifications-off-outline',
  undetermined: 'notifications-outline',
  inexact: 'alarm-outline',
  failed: 'alert-circle-outline',
};

function ActionableNotice({ type }: { type: ActionableProblemType }): ReactElement {
  const { t } = useFormatter();
  const { alerts } = useStores();
  const actions: Record<ActionableProblemType, Action> = {
    denied: useSystemSettingsAction('notifications'),
    undetermined: {
      label: t('alerts.problem.undetermined.action'),
      onPress: alerts.requestPermission,
    },
    inexact: useSystemSettingsAction('exactAlarms'),
    failed: { label: t('common.retry'), onPress: alerts.reconcile },
  };
  return (
    <Notice
      icon={PROBLEM_ICONS[type]}
      color={type === 'failed' ? 'danger' : 'accent'}
      title={t(`alerts.problem.${type}.title`)}
      message={t(`alerts.problem.${type}.message`)}
      action={actions[type]}
    />
  );
}

function OverLimitNotice({ placeLabels }: { placeLabels: string[] }): ReactElement {
  const { t } = useFormatter();
  const namedPlaces = placeLabels.slice(0, MAX_NAMED_PLACE_COUNT).join(', ');
  const unnamedCount = placeLabels.length - MAX_NAMED_PLACE_COUNT;
  const places =
    unnamedCount > 0
      ? t('alerts.problem.overLimit.more', { places: namedPlaces, count: unnamedCount })
      : namedPlaces;
  return (
    <Notice
      icon="notifications-off-outline"
      title={t('alerts.problem.overLimit.title', { count: placeLabels.length })}
      message={t('alerts.problem.overLimit.message', { places })}
    />
  );
}

/** One notice for each reason why an alert may not arrive. Renders nothing without a problem. */
export function AlertProblemNotice(): ReactElement[] {
  const status = useAlertStatus();
  return (status ? listAlertProblems(status) : []).map((problem) =>
    problem.type === 'overLimit' ? (
      <OverLimitNotice key={problem.type} placeLabels={problem.placeLabels} />
    ) : (
      <ActionableNotice key={problem.type} type={problem.type} />
    ),
  );
}
