import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import type { SystemSettingsPage } from '../../services/alerts/alertScheduler';
import type { Action } from '../ui/Notice';
import { useShowToast } from '../ui/Toast';

export function useSystemSettingsAction(page: SystemSettingsPage): Action {
  const { t } = useTranslation();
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
