import { formatDestinationRoute } from '@/services/i18n/destinationText';
import type { Formatter } from '@/services/i18n/formatter';
import { formatLocationTitle, preventLineBreaks } from '@/services/i18n/labels';
import type { Action } from '@/services/stores/toastStore';
import type { CentralPhase, PeakMoment, VisibleEclipse } from '@/services/verdict/types';
import { getPeakMoment } from '@/services/verdict/visibleEclipse';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/utils/time';

import type { PeakCloud } from './forecastState';
import type { HistorySummary } from './historySummary';
import type { TownCloud } from './nearbyTowns';
import type { RequestFailure } from './requestLimit';

/** Stands for a missing value, which is never shown as 0. */
export const MISSING_VALUE_MARK = '–';

interface NamedPeak {
  kind: CentralPhase['type'] | PeakMoment;
  timeMs: number;
}

/** The moment that the forecast is for: the start of the central phase, else the visible peak. */
export function getNamedPeak(
  visible: VisibleEclipse,
  centralPhase: CentralPhase | null,
): NamedPeak {
  if (centralPhase) return { kind: centralPhase.type, timeMs: centralPhase.startMs };
  return { kind: getPeakMoment(visible), timeMs: visible.peak.timeMs };
}

/** "Updated 12 min ago". */
export function formatSnapshotAge({ t }: Formatter, ageMs: number | null): string {
  if (ageMs === null) return t('forecast.age.unknown');
  const countUnits = (unitMs: number): { count: number } => ({ count: Math.floor(ageMs / unitMs) });
  if (ageMs < MS_PER_MINUTE) return t('forecast.age.now');
  if (ageMs < MS_PER_HOUR) return t('forecast.age.minutes', countUnits(MS_PER_MINUTE));
  if (ageMs < 2 * MS_PER_DAY) return t('forecast.age.hours', countUnits(MS_PER_HOUR));
  return t('forecast.age.days', { count: Math.round(ageMs / MS_PER_DAY) });
}

/** The age of the oldest of `forecasts`, of which there is at least one. */
export function formatOldestAge(format: Formatter, forecasts: PeakCloud[]): string {
  const agesMs = forecasts.map(({ ageMs }) => ageMs);
  return formatSnapshotAge(
    format,
    agesMs.every((ageMs) => ageMs !== null) ? Math.max(...agesMs) : null,
  );
}

/** "The weather service is busy. Next try in 30 min." */
export function formatFailure({ t }: Formatter, { reason, retryDelayMs }: RequestFailure): string {
  const cause = t(`forecast.failure.${reason}`);
  if (retryDelayMs === 0) return cause;
  return `${cause} ${t('forecast.nextTry', { count: Math.ceil(retryDelayMs / MS_PER_MINUTE) })}`;
}

export interface Retry {
  isFetching: boolean;
  sendRequest(): void;
}

/** Absent without a failure, and while the request limit forbids a retry. */
export function getRetryAction(
  { t }: Formatter,
  failure: RequestFailure | null,
  { isFetching, sendRequest }: Retry,
): Action | undefined {
  if (failure?.retryDelayMs !== 0) return undefined;
  return {
    label: t(isFetching ? 'forecast.retrying' : 'common.retry'),
    onPress() {
      if (!isFetching) sendRequest();
    },
  };
}

/** "Clear 7 days in 10". */
export function formatHistoryHeadline({ t }: Formatter, { clearPercent }: HistorySummary): string {
  const count = Math.round(clearPercent / 10);
  if (count === 0) return t('forecast.history.rarelyClear');
  return count === 10
    ? t('forecast.history.alwaysClear')
    : t('forecast.history.clearDays', { count });
}

/** "117 of 165 days at 11:00, from 28 July to 7 August, 2012 to 2026". */
export function formatHistoryPeriod(
  format: Formatter,
  history: HistorySummary,
  utcOffsetMinutes: number,
): string {
  const formatDay = (timeMs: number): string =>
    preventLineBreaks(format.formatDate(timeMs, utcOffsetMinutes, 'dayLong'));
  return format.t('forecast.history.period', {
    clearDayCount: history.clearDayCount,
    knownDayCount: history.knownDayCount,
    time: format.formatShortTime(history.eclipseHourMs, utcOffsetMinutes),
    firstDay: formatDay(history.firstDayMs),
    lastDay: formatDay(history.lastDayMs),
    firstYear: history.firstYear,
    lastYear: history.lastYear,
  });
}

/** "+23 high": the percentage points that high cloud adds to the low and middle cloud. */
export function formatHighCloudNote(format: Formatter, cloud: PeakCloud): string | null {
  const addedPercent = cloud.totalPercent - cloud.blockingPercent;
  if (addedPercent === 0) return null;
  return format.t('forecast.highCloudNote', { percent: format.formatNumber(addedPercent) });
}

/** "3 min 37 s · 41 km WSW". */
export function formatTownDetails(format: Formatter, town: TownCloud): string {
  const duration = preventLineBreaks(format.formatDuration(town.centralDurationS));
  return `${duration} · ${formatDestinationRoute(format, town)}`;
}

/** `town` is the result of `findClearerTown`. */
export function formatClearerTown(
  format: Formatter,
  town: TownCloud | null,
  ownCloud: PeakCloud,
): string {
  if (!town) return format.t('forecast.towns.noneClearer');
  return format.t('forecast.towns.clearer', {
    name: formatLocationTitle(format, town.location),
    percent: format.formatPercent(town.cloud.blockingPercent, 0),
    ownPercent: format.formatPercent(ownCloud.blockingPercent, 0),
  });
}

/** For screen readers: "Total cloud at 11:00: 14%". */
export function formatHourValue(
  format: Formatter,
  name: string,
  time: string,
  percent: number | null,
): string {
  const value =
    percent === null ? format.t('forecast.missingValue') : format.formatPercent(percent, 0);
  return format.t('forecast.hourValue', { name, time, value });
}
