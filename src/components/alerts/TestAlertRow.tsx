import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReconcileAlerts } from '../../hooks/useAlertStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { sendTestAlert, TEST_ALERT_DELAY_S } from '../../services/alerts/testAlert';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useShowToast } from '../ui/Toast';
import { useSystemSettingsAction } from './useSystemSettingsAction';

export function TestAlertRow(): ReactElement {
  const { t } = useTranslation();
  const { alertScheduler, clock } = useServices();
  const format = useFormatter();
  const showToast = useShowToast();
  const reconcileAlerts = useReconcileAlerts();
  const settingsAction = useSystemSettingsAction('notifications');

  async function sendAlert(): Promise<void> {
    const result = await sendTestAlert(alertScheduler, clock, format);
    showToast({
      message: t(`alerts.test.${result}`, { seconds: TEST_ALERT_DELAY_S }),
      action: result === 'denied' ? settingsAction : undefined,
    });
    // The test may have obtained the permission that other alerts were waiting for.
    await reconcileAlerts();
  }

  return (
    <ListRow
      title={t('alerts.test.send')}
      titleColor="accent"
      leading={<Icon name="volume-medium-outline" color="accent" />}
      onPress={sendAlert}
    />
  );
}
