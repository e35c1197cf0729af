import type { ReactElement } from 'react';

import { CloudHistoryCard } from '@/components/forecast/CloudHistoryCard';
import { RequestFailureNotice } from '@/components/forecast/RequestFailureNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useKnownCloudHistory } from '@/hooks/useCloudHistory';
import { useFormatter } from '@/hooks/useFormatter';
import { formatFailure, getRetryAction, type Retry } from '@/services/forecast/forecastLabels';
import type { RequestFailure } from '@/services/forecast/requestLimit';
import type { Action } from '@/services/stores/toastStore';
import { getCircumstances } from '@/services/verdict/circumstances';

import { SourceNote } from './SourceNote';

interface ForecastFailureProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  failure: RequestFailure;
  retry: Retry;
  backAction: Action;
}

/** No forecast has arrived. A history that the phone already holds is shown instead. */
export function ForecastFailure({
  eclipse,
  location,
  failure,
  retry,
  backAction,
}: ForecastFailureProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const history = useKnownCloudHistory(eclipse, location);
  const title = t('forecast.needsConnection');
  const message =
    failure.reason === 'offline' ? t('forecast.worksOffline') : formatFailure(format, failure);
  if (!history) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={title}
        message={message}
        action={getRetryAction(format, failure, retry) ?? backAction}
      />
    );
  }
  const { utcOffsetMinutes } = getCircumstances(eclipse, location);
  return (
    <>
      <RequestFailureNotice title={title} message={message} failure={failure} retry={retry} />
      <Section title={t('forecast.history.title')}>
        <CloudHistoryCard history={history} utcOffsetMinutes={utcOffsetMinutes} />
      </Section>
      <SourceNote location={location} />
    </>
  );
}
