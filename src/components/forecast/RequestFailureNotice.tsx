import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { formatFailure, getRetryAction, type Retry } from '@/services/forecast/forecastLabels';
import type { RequestFailure } from '@/services/forecast/requestLimit';

interface RequestFailureNoticeProps {
  title: string;
  /** Replaces the cause of `failure`, where `title` already states it. */
  message?: string;
  failure: RequestFailure;
  retry: Retry;
}

export function RequestFailureNotice({
  title,
  message,
  failure,
  retry,
}: RequestFailureNoticeProps): ReactElement {
  const format = useFormatter();
  return (
    <Notice
      icon="cloud-offline-outline"
      title={title}
      message={message ?? formatFailure(format, failure)}
      action={getRetryAction(format, failure, retry)}
    />
  );
}
