import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useStorageStatus } from '@/hooks/useStorageStatus';
import { useStores } from '@/hooks/useStores';
import { useUserData } from '@/hooks/useUserData';

export function FailedWriteNotice(): ReactElement | null {
  const { t } = useFormatter();
  const { records } = useStores().storage;
  const { failedWriteCount } = useStorageStatus();
  if (failedWriteCount === 0) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      color="danger"
      title={t('places.storage.failedWrite.title')}
      message={t('places.storage.failedWrite.message')}
      action={{ label: t('common.retry'), onPress: () => void records.retryFailedWrites() }}
    />
  );
}

/** One notice for each kind of storage fault, and nothing while there is none. */
export function StorageNotice(): ReactElement {
  const { t } = useFormatter();
  const { records } = useStores().storage;
  const retryFailedReads = useUserData((state) => state.retryFailedReads);
  const status = useStorageStatus();

  return (
    <>
      <FailedWriteNotice />
      {status.failedReadCount > 0 && (
        <Notice
          icon="alert-circle-outline"
          color="danger"
          title={t('places.storage.failedRead.title')}
          message={t('places.storage.failedRead.message')}
          action={{ label: t('common.retry'), onPress: retryFailedReads }}
        />
      )}
      {status.corruptRecordCount > 0 && (
        <Notice
          icon="warning-outline"
          color="accent"
          title={t('places.storage.corrupt.title', { count: status.corruptRecordCount })}
          message={t('places.storage.corrupt.message')}
          action={{
            label: t('places.storage.corrupt.acknowledge'),
            onPress: () => void records.archiveCorruptRecords(),
          }}
        />
      )}
      {status.newerRecordCount > 0 && (
        <Notice
          icon="arrow-up-circle-outline"
          title={t('places.storage.newerVersion.title')}
          message={t('places.storage.newerVersion.message')}
        />
      )}
    </>
  );
}
