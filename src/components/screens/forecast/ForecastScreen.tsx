import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getEclipse } from '@/db/eclipses';
import { useForecast } from '@/hooks/useForecast';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocationTitle } from '@/hooks/useLocationTitle';
import { getRetryAction } from '@/services/forecast/forecastLabels';
import { formatTitleWithDate } from '@/services/i18n/labels';
import type { ScreenProps } from '@/services/navigation/routes';
import { getCircumstances } from '@/services/verdict/circumstances';

import { ForecastFailure } from './ForecastFailure';
import { ForecastReport } from './ForecastReport';
import { ForecastSkeleton } from './ForecastSkeleton';
import { HistoryReport } from './HistoryReport';

function ForecastContent({ route, navigation }: ScreenProps<'Forecast'>): ReactElement {
  const { location, eclipseId } = route.params;
  const format = useFormatter();
  const { t } = format;
  const eclipse = getEclipse(eclipseId);
  const circumstances = getCircumstances(eclipse, location);
  const { state, retry } = useForecast(eclipse, location);
  const backAction = { label: t('forecast.backToPlace'), onPress: () => navigation.goBack() };

  switch (state.status) {
    case 'ready':
      return (
        <ForecastReport
          forecast={state}
          circumstances={circumstances}
          eclipse={eclipse}
          location={location}
          retryAction={getRetryAction(format, state.failure, retry)}
        />
      );
    case 'loading':
      return <ForecastSkeleton />;
    case 'failed':
      return (
        <ForecastFailure
          eclipse={eclipse}
          location={location}
          failure={state.failure}
          retry={retry}
          backAction={backAction}
        />
      );
    case 'notOpen':
      return <HistoryReport eclipse={eclipse} location={location} opensAtMs={state.opensAtMs} />;
    case 'past':
    case 'notVisible':
      return (
        <EmptyState
          icon={state.status === 'past' ? 'time-outline' : 'eye-off-outline'}
          title={t(`forecast.${state.status}.title`)}
          message={t(`forecast.${state.status}.message`)}
          action={backAction}
        />
      );
  }
}

export function ForecastScreen(props: ScreenProps<'Forecast'>): ReactElement {
  const { location, eclipseId } = props.route.params;
  const format = useFormatter();
  const subtitle = formatTitleWithDate(
    format,
    useLocationTitle(location),
    getEclipse(eclipseId),
    location,
  );
  return (
    <Screen header={<ScreenHeader title={format.t('forecast.title')} subtitle={subtitle} />}>
      <ForecastContent {...props} />
    </Screen>
  );
}
