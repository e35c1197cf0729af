import type { Alert } from '@/services/adapters/alertScheduler';
import type { Formatter } from '@/services/i18n/formatter';
import { MS_PER_SECOND } from '@/utils/time';

/** Long enough to lock the phone. */
export const TEST_ALERT_DELAY_S = 5;

export function createTestAlert({ t }: Formatter, nowMs: number): Alert {
  return {
    id: 'test',
    kind: 'test',
    fireAtMs: nowMs + TEST_ALERT_DELAY_S * MS_PER_SECOND,
    title: t('alerts.notification.test.title'),
    body: t('alerts.notification.test.body'),
    target: null,
  };
}
