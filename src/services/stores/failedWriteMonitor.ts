import type { FormatterStore } from './formatterStore';
import type { StorageStore } from './storageStore';
import type { StoreContext } from './storeContext';
import type { ToastStore } from './toastStore';

/** Shows a toast with a retry action for each failed write. */
export function monitorFailedWrites(
  { addDisposer }: StoreContext,
  stores: { formatter: FormatterStore; storage: StorageStore; toast: ToastStore },
): void {
  const { formatter, storage, toast } = stores;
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

  addDisposer(storage.subscribe(reportWriteError));
}
