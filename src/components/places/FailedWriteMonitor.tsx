import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../ui/Toast';

/** Shows each failed write over the current screen, and retries on every foreground event. */
export function FailedWriteMonitor(): null {
  const { t } = useTranslation();
  const { appLifecycle } = useServices();
  const store = useAppStore();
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
