import type { ReactElement } from 'react';

import { RequestFailureNotice } from '@/components/forecast/RequestFailureNotice';
import { Button } from '@/components/ui/Button';
import type { CloudColumn } from '@/hooks/useComparison';
import { useFormatter } from '@/hooks/useFormatter';

/** Why cloud figures are missing, and the action that fetches them. */
export function CloudStatus({ cloudColumn }: { cloudColumn: CloudColumn }): ReactElement | null {
  const { t } = useFormatter();
  const { source, isIncomplete, failure, retry } = cloudColumn;
  if (failure) {
    return (
      <RequestFailureNotice
        title={t(source === 'history' ? 'forecast.history.failed' : 'forecast.notUpdated')}
        failure={failure}
        retry={retry}
      />
    );
  }
  if (source !== 'history' || !isIncomplete) return null;
  return (
    <Button
      icon="partly-sunny-outline"
      label={t('compare.addHistory')}
      isBusy={retry.isFetching}
      onPress={() => !retry.isFetching && retry.sendRequest()}
    />
  );
}
