import type { DeliveryProblem } from '@/services/alerts/deliveryProblem';
import type { Action } from '@/services/stores/toastStore';

import { useFormatter } from './useFormatter';
import { useStores } from './useStores';
import { useSystemSettingsAction } from './useSystemSettingsAction';

/** The button that resolves `problem`: a prompt, a retry or the right page of the system settings. */
export function useDeliveryProblemAction(problem: DeliveryProblem): Action {
  const { t } = useFormatter();
  const { alerts } = useStores();
  const notificationSettings = useSystemSettingsAction('notifications');
  const actions: Record<DeliveryProblem, Action> = {
    denied: notificationSettings,
    undetermined: {
      label: t('alerts.problem.undetermined.action'),
      onPress: alerts.requestPermission,
    },
    inexact: useSystemSettingsAction('exactAlarms'),
    soundOff: notificationSettings,
    silentChannel: notificationSettings,
    doNotDisturb: useSystemSettingsAction('doNotDisturb'),
    failed: { label: t('common.retry'), onPress: alerts.reconcileSchedule },
  };
  return actions[problem];
}
