import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useReconcileAlerts } from '@/hooks/useAlertStatus';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';
import { sendTestAlert, TEST_ALERT_DELAY_S } from '@/services/alerts/testAlert';

export function TestAlertRow(): ReactElement {
  const { alertScheduler, clock } = useServices();
  const format = useFormatter();
  const { t } = format;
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
