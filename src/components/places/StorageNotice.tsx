import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserData } from '@/hooks/useUserData';

export function FailedWriteNotice(): ReactElement | null {
  const { t } = useFormatter();
  const records = useUserData((state) => state.records);
  const hasFailedWrites = useUserData((state) => state.storageStatus.failedWriteCount > 0);
  if (!hasFailedWrites) return null;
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
  const records = useUserData((state) => state.records);
  const status = useUserData((state) => state.storageStatus);

  return (
    <>
      <FailedWriteNotice />
      {status.failedReadCount > 0 && (
        <Notice
          icon="alert-circle-outline"
          color="danger"
          title={t('places.storage.failedRead.title')}
          message={t('places.storage.failedRead.message')}
        />
      )}
      {status.damagedRecordCount > 0 && (
        <Notice
          icon="warning-outline"
          color="accent"
          title={t('places.storage.damaged.title', { count: status.damagedRecordCount })}
          message={t('places.storage.damaged.message')}
          action={{
            label: t('places.storage.damaged.acknowledge'),
            onPress: () => void records.archiveDamagedRecords(),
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
