import type { ReactElement } from 'react';

import type { FakeAlertScheduler } from '../standIns/fakeAlertScheduler';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { Formatter } from '@/services/i18n/formatter';
import { MS_PER_SECOND } from '@/utils/time';

const format = new Formatter('en', true);

/** The notifications that the simulated phone holds, read again each second. */
export function ScheduledAlertList({ scheduler }: { scheduler: FakeAlertScheduler }): ReactElement {
  const nowMs = useCurrentTimeMs(MS_PER_SECOND);
  const alerts = scheduler.getScheduledAlerts().filter(({ fireAtMs }) => fireAtMs > nowMs);
  if (alerts.length === 0) return <AppText color="textSecondary">None.</AppText>;
  return (
    <ListCard>
      {alerts.map(({ id, title, fireAtMs }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={`${format.formatDate(fireAtMs, 0, 'short')}, ${format.formatTime(fireAtMs, 0)} UTC`}
        />
      ))}
    </ListCard>
  );
}
