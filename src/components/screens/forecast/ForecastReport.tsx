import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SKY_CONDITION_ICONS } from '@/components/forecast/skyConditionIcons';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { formatFailure, formatSnapshotAge, getNamedPeak } from '@/services/forecast/forecastLabels';
import type { ReadyForecast } from '@/services/forecast/forecastState';
import type { Action } from '@/services/stores/toastStore';
import type { Circumstances } from '@/services/verdict/types';

import { ClearerTowns } from './ClearerTowns';
import { CloudLayerTable } from './CloudLayerTable';
import { SourceNote } from './SourceNote';
import { TotalCloudChart } from './TotalCloudChart';

interface HeadlineProps {
  forecast: ReadyForecast;
  circumstances: Circumstances;
}

interface ForecastReportProps extends HeadlineProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  /** Absent while the request limit forbids a retry. */
  retryAction?: Action;
}

function ForecastHeadline({ forecast, circumstances }: HeadlineProps): ReactElement {
  const format = useFormatter();
  const { condition, peakHour } = forecast.summary;
  const { kind } = getNamedPeak(forecast.visible, circumstances.centralPhase);
  const time = format.formatShortTime(peakHour.timeMs, circumstances.utcOffsetMinutes);
  const peak = format.t(`forecast.peakName.${kind}`);
  return (
    <View>
      <View style={styles.headline}>
        <AppText variant="display" role="heading" style={styles.condition}>
          {format.t(`forecast.condition.${condition}`)}
        </AppText>
        <Icon {...SKY_CONDITION_ICONS[condition]} size={44} />
      </View>
      <AppText color="textSecondary">
        {peakHour.totalPercent === null
          ? format.t('forecast.peakCloudMissing', { time })
          : format.t('forecast.peakCloud', {
              percent: format.formatPercent(peakHour.totalPercent, 0),
              peak,
            })}
      </AppText>
    </View>
  );
}

export function ForecastReport({
  forecast,
  circumstances,
  eclipse,
  location,
  retryAction,
}: ForecastReportProps): ReactElement {
  const format = useFormatter();
  const { summary, failure } = forecast;
  const age = formatSnapshotAge(format, summary.ageMs);
  const hasNotice = failure !== null || summary.isStale;
  return (
    <>
      <ForecastHeadline forecast={forecast} circumstances={circumstances} />
      {hasNotice && (
        <Notice
          icon={summary.isStale ? 'time-outline' : 'cloud-offline-outline'}
          color={summary.isStale ? 'accent' : undefined}
          title={format.t(summary.isStale ? 'forecast.stale' : 'forecast.lastForecast')}
          message={failure ? `${age}. ${formatFailure(format, failure)}` : `${age}.`}
          action={retryAction}
        />
      )}
      <TotalCloudChart forecast={forecast} circumstances={circumstances} />
      {eclipse.type !== 'partial' && (
        <ClearerTowns eclipse={eclipse} location={location} forecast={forecast} />
      )}
      <CloudLayerTable summary={summary} utcOffsetMinutes={circumstances.utcOffsetMinutes} />
      <SourceNote location={location} age={hasNotice ? undefined : age} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  condition: { flex: 1, fontSize: 38, lineHeight: 48 },
});
