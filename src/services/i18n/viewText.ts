import type { Skyline } from '@/services/skyline/computeSkyline';
import type { LocationSummary } from '@/services/verdict/locationSummary';
import type { VisibleEclipse } from '@/services/verdict/types';
import { MS_PER_MINUTE, SECONDS_PER_MINUTE } from '@/utils/time';

import type { Formatter } from './formatter';
import { preventLineBreaks } from './labels';

/** A lower altitude would read "0.0° high". */
export const MIN_STATED_ALTITUDE_DEG = 0.05;

/** What the terrain does, or may do, to the view. */
export interface ViewWarning {
  title: string;
  message: string;
  /** Two or three words, for a table cell. */
  label: string;
}

function formatLowSun(format: Formatter, { peak }: VisibleEclipse): string {
  const key = peak.altitudeDeg < MIN_STATED_ALTITUDE_DEG ? 'sunOnHorizon' : 'lowSun';
  return format.t(`summary.view.${key}`, {
    altitude: preventLineBreaks(format.formatAltitude(peak.altitudeDeg)),
    direction: format.formatDirection(peak.azimuthDeg),
  });
}

function formatObstruction(
  format: Formatter,
  skyline: Skyline,
  visible: VisibleEclipse,
  utcOffsetMinutes: number,
): string {
  const { t } = format;
  const hiddenFromMs = skyline.hiddenFromMs ?? visible.interval.endMs;
  if (hiddenFromMs < visible.interval.startMs + MS_PER_MINUTE)
    return t('summary.view.hiddenThroughout');
  const time = preventLineBreaks(format.formatShortTime(hiddenFromMs, utcOffsetMinutes));
  if (skyline.view === 'hidden') return t('summary.view.hidden', { time });
  return skyline.visibleDurationS < SECONDS_PER_MINUTE
    ? t('summary.view.brieflySeen', { time })
    : t('summary.view.partlyHidden', {
        time,
        minutes: Math.round(skyline.visibleDurationS / SECONDS_PER_MINUTE),
      });
}

/** Null for a high Sun and for a clear view. */
export function formatViewWarning(format: Formatter, summary: LocationSummary): ViewWarning | null {
  const { view, skyline } = summary;
  const { visible, utcOffsetMinutes } = summary.circumstances;
  if (view === null || view === 'clear' || !visible) return null;
  return {
    title: format.t(`summary.view.title.${view}`),
    label: format.t(`summary.view.label.${view}`),
    message: skyline
      ? formatObstruction(format, skyline, visible, utcOffsetMinutes)
      : formatLowSun(format, visible),
  };
}

/** Confirms that the skyline is known and hides nothing. Null for any other view. */
export function formatOpenView(format: Formatter, summary: LocationSummary): string | null {
  const { visible } = summary.circumstances;
  if (summary.view !== 'clear' || !visible) return null;
  return `${format.t('summary.view.clear')} ${formatLowSun(format, visible)}`;
}
