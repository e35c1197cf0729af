import type { SystemSettingsPage } from '@/services/adapters/alertScheduler';
import type { Action } from '@/services/stores/toastStore';

import { useFormatter } from './useFormatter';
import { useServices } from './useServices';
import { useShowToast } from './useShowToast';

export function useSystemSettingsAction(page: SystemSettingsPage): Action {
  const { t } = useFormatter();
  const { alertScheduler } = useServices();
  const showToast = useShowToast();
  return {
    label: t('common.openSettings'),
    onPress: () =>
      alertScheduler
        .openSystemSettings(page)
        .catch(() => showToast({ message: t('alerts.problem.settingsUnavailable') })),
  };
}
