import { TEST_ALERT_DELAY_S } from '@/services/alerts/testAlert';
import type { Action } from '@/services/stores/toastStore';

import { useFormatter } from './useFormatter';
import { useStores } from './useStores';
import { useSystemSettingsAction } from './useSystemSettingsAction';

/** Schedules the test alert, and reports the outcome in a toast. */
export function useTestAlertAction(): Action {
  const { t } = useFormatter();
  const { alerts, toast } = useStores();
  const settingsAction = useSystemSettingsAction('notifications');

  async function sendAlert(): Promise<void> {
    const result = await alerts.sendTestAlert();
    toast.showToast({
      message: t(`alerts.test.${result}`, { seconds: TEST_ALERT_DELAY_S }),
      action: result === 'denied' ? settingsAction : undefined,
    });
  }

  return { label: t('alerts.test.send'), onPress: sendAlert };
}
