import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useShowToast } from '@/hooks/useShowToast';
import { useStores } from '@/hooks/useStores';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';
import { TEST_ALERT_DELAY_S } from '@/services/alerts/testAlert';

export function TestAlertRow(): ReactElement {
  const { t } = useFormatter();
  const { alerts } = useStores();
  const showToast = useShowToast();
  const settingsAction = useSystemSettingsAction('notifications');

  async function sendAlert(): Promise<void> {
    const result = await alerts.sendTestAlert();
    showToast({
      message: t(`alerts.test.${result}`, { seconds: TEST_ALERT_DELAY_S }),
      action: result === 'denied' ? settingsAction : undefined,
    });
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
