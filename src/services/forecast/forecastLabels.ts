import type { Formatter } from '@/services/i18n/formatter';
import type { CentralPhase, VisibleEclipse } from '@/services/verdict/types';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/utils/time';

import type { RequestFailure } from './requestLimit';

/** Stands for a missing value, which is never shown as 0. */
export const MISSING_VALUE_MARK = '–';

interface NamedPeak {
  kind: CentralPhase['type'] | 'max' | 'sunrise' | 'sunset';
  timeMs: number;
}

/** The moment that the forecast is for: the start of the central phase, else the visible peak. */
export function getNamedPeak(
  { peak }: VisibleEclipse,
  centralPhase: CentralPhase | null,
): NamedPeak {
  if (centralPhase) return { kind: centralPhase.type, timeMs: centralPhase.startMs };
  const kind = peak.name === 'sunrise' || peak.name === 'sunset' ? peak.name : 'max';
  return { kind, timeMs: peak.timeMs };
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

/** "The weather service is not available. Next try in 30 min." */
export function formatFailure({ t }: Formatter, { reason, retryDelayMs }: RequestFailure): string {
  const cause = t(`forecast.failure.${reason}`);
  if (retryDelayMs === 0) return cause;
  return `${cause} ${t('forecast.nextTry', { count: Math.ceil(retryDelayMs / MS_PER_MINUTE) })}`;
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
