import type { FormatterStore } from './formatterStore';
import type { StorageStore } from './storageStore';
import type { StoreContext } from './storeContext';
import type { ToastStore } from './toastStore';
import type { UserDataStore } from './userDataStore';

/** Shows a toast for each failed write, and retries failed reads and writes on each foreground event. */
export function monitorStorage(
  { services, addDisposer }: StoreContext,
  stores: {
    formatter: FormatterStore;
    storage: StorageStore;
    toast: ToastStore;
    userData: UserDataStore;
  },
): void {
  const { formatter, storage, toast, userData } = stores;
  let reportedErrorCount = 0;

  function reportWriteError(): void {
    const { writeErrorCount } = storage.getState();
    if (writeErrorCount === reportedErrorCount) return;
    reportedErrorCount = writeErrorCount;
    const { t } = formatter.getState();
    toast.showToast({
      message: t('places.storage.failedWrite.toast'),
      action: { label: t('common.retry'), onPress: () => void storage.records.retryFailedWrites() },
    });
  }

  function retryFailedOperations(): void {
    void storage.records.retryFailedWrites();
    void userData.getState().retryFailedReads();
  }

  addDisposer(storage.subscribe(reportWriteError));
  addDisposer(services.appLifecycle.subscribeToForeground(retryFailedOperations));
}
