import type { AlertScheduler } from '@/services/adapters/alertScheduler';
import type { Clock } from '@/services/adapters/clock';
import type { Formatter } from '@/services/i18n/formatter';
import { MS_PER_SECOND } from '@/utils/time';

import { ensureNotificationPermission } from './notificationPermission';

/** Long enough to lock the phone. */
export const TEST_ALERT_DELAY_S = 5;

export async function sendTestAlert(
  scheduler: AlertScheduler,
  clock: Clock,
  format: Formatter,
): Promise<'sent' | 'denied' | 'failed'> {
  try {
    if ((await ensureNotificationPermission(scheduler)) !== 'granted') return 'denied';
    await scheduler.scheduleAlert({
      id: 'test',
      kind: 'test',
      fireAtMs: clock.getTimeMs() + TEST_ALERT_DELAY_S * MS_PER_SECOND,
      title: format.t('alerts.notification.test.title'),
      body: format.t('alerts.notification.test.body'),
      target: null,
    });
    return 'sent';
  } catch {
    return 'failed';
  }
}
