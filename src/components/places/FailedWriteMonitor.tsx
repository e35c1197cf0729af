import { useEffect } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useUserDataStore } from '@/hooks/useUserData';

/** Shows each failed write over the current screen, and retries on every foreground event. */
export function FailedWriteMonitor(): null {
  const { t } = useFormatter();
  const { appLifecycle } = useServices();
  const store = useUserDataStore();
  const showToast = useShowToast();

  useEffect(
    () =>
      store.subscribe(({ storageStatus, records }, previous) => {
        if (storageStatus.writeErrorCount === previous.storageStatus.writeErrorCount) return;
        showToast({
          message: t('places.storage.failedWrite.toast'),
          action: { label: t('common.retry'), onPress: () => void records.retryFailedWrites() },
        });
      }),
    [store, showToast, t],
  );

  useEffect(
    () =>
      appLifecycle.subscribeToForeground(() => void store.getState().records.retryFailedWrites()),
    [appLifecycle, store],
  );

  return null;
}
