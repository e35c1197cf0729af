import type { ReactElement } from 'react';

import type { ScreenProps } from '@/components/navigation/screenProps';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getEclipse } from '@/db/eclipses';
import { useForecast } from '@/hooks/useForecast';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocationTitle } from '@/hooks/useLocationTitle';
import { formatFailure } from '@/services/forecast/forecastLabels';
import type { RequestFailure } from '@/services/forecast/requestLimit';
import { formatTitleWithDate } from '@/services/i18n/labels';
import type { Action } from '@/services/stores/toastStore';
import { getCircumstances } from '@/services/verdict/circumstances';

import { ForecastReport } from './ForecastReport';
import { ForecastSkeleton } from './ForecastSkeleton';

function ForecastContent({ route, navigation }: ScreenProps<'Forecast'>): ReactElement {
  const { location, eclipseId } = route.params;
  const format = useFormatter();
  const { t } = format;
  const eclipse = getEclipse(eclipseId);
  const circumstances = getCircumstances(eclipse, location);
  const { state, isFetching, retryRequest } = useForecast(eclipse, location);
  const backAction = { label: t('forecast.backToPlace'), onPress: () => navigation.goBack() };

  function getRetryAction(failure: RequestFailure | null): Action | undefined {
    if (failure?.retryDelayMs !== 0) return undefined;
    return { label: t(isFetching ? 'forecast.loading' : 'common.retry'), onPress: retryRequest };
  }

  switch (state.status) {
    case 'ready':
      return (
        <ForecastReport
          forecast={state}
          circumstances={circumstances}
          location={location}
          retryAction={getRetryAction(state.failure)}
        />
      );
    case 'loading':
      return <ForecastSkeleton />;
    case 'failed':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('forecast.needsConnection')}
          message={
            state.failure.reason === 'offline'
              ? t('forecast.worksOffline')
              : formatFailure(format, state.failure)
          }
          action={getRetryAction(state.failure) ?? backAction}
        />
      );
    case 'notOpen': {
      const date = format.formatDate(state.opensAtMs, circumstances.utcOffsetMinutes, 'short');
      return (
        <EmptyState
          icon="calendar-outline"
          title={t('forecast.notOpen.title', { date: date.replaceAll(' ', '\u00A0') })}
          message={t('forecast.notOpen.message')}
          action={{
            label: t('forecast.notOpen.action'),
            onPress: () => navigation.navigate('Compass', route.params),
          }}
        />
      );
    }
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
