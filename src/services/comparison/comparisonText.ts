import { formatHighCloudNote } from '@/services/forecast/forecastLabels';
import type { Formatter } from '@/services/i18n/formatter';
import { preventLineBreaks } from '@/services/i18n/labels';
import { formatLocationSummary } from '@/services/i18n/summaryText';
import type { LocationSummary } from '@/services/verdict/locationSummary';
import type { CentralPhase, Circumstances } from '@/services/verdict/types';
import { computeDistanceKm } from '@/utils/geodesy';
import { SECONDS_PER_MINUTE } from '@/utils/time';

import type { ComparisonRow } from './comparison';
import type { Recommendation } from './recommendation';
import type { RowCloud } from './rowCloud';

/** The cells of one row. A null figure is shown as a dash. */
export interface RowText {
  /** Tells two places with one title apart. */
  coordinates: string | null;
  /** "from 10:45:09", where the row shows a duration. */
  start: string | null;
  /** The verdict or the warning, wherever the duration alone would not tell the whole of it. */
  qualifier: string | null;
  duration: string | null;
  altitude: string | null;
  cloud: string | null;
  /** What high cloud adds to the `cloud` figure of a forecast. */
  highCloud: string | null;
  distance: string | null;
  /** The whole row as sentences, for a screen reader. */
  description: string;
}

/** The kind of central phase among `rows`, else the kind whose limit is near one of them. */
export function getCentralType(rows: ComparisonRow[]): CentralPhase['type'] | null {
  const circumstancesList = rows.map(({ summary }) => summary.circumstances);
  return (
    circumstancesList.find(({ centralPhase }) => centralPhase)?.centralPhase?.type ??
    circumstancesList.find(({ limit }) => limit)?.limit?.centralType ??
    null
  );
}

/** The offset of the best place. `rows` are best first. */
export function getTableUtcOffsetMinutes(rows: ComparisonRow[]): number {
  return rows[0].summary.circumstances.utcOffsetMinutes;
}

/** "from 10:45:09". The seconds are dropped where "AM" or an offset needs their room. */
function formatStart(
  format: Formatter,
  { centralPhase, utcOffsetMinutes }: Circumstances,
  tableUtcOffsetMinutes: number,
): string | null {
  if (!centralPhase) return null;
  const shortTime = format.formatShortTime(centralPhase.startMs, utcOffsetMinutes);
  if (utcOffsetMinutes !== tableUtcOffsetMinutes)
    return `${preventLineBreaks(shortTime)} ${format.formatUtcOffset(utcOffsetMinutes)}`;
  const time = format.use24h
    ? format.formatTime(centralPhase.startMs, utcOffsetMinutes)
    : shortTime;
  return format.t('compare.start', { time: preventLineBreaks(time) });
}

/** "4:39". A duration that depends on the skyline is rounded to the minute: "≈6 min". */
function formatSeenDuration(format: Formatter, summary: LocationSummary): string | null {
  const { t } = format;
  if (summary.seenDurationS === 0 || summary.figure?.kind !== 'duration') return null;
  if (summary.view === 'partlyHidden') {
    const minutes = Math.round(summary.seenDurationS / SECONDS_PER_MINUTE);
    return minutes === 0 ? t('compare.underOneMinute') : t('compare.aboutMinutes', { minutes });
  }
  return format.formatMinutesAndSeconds(summary.seenDurationS);
}

/** The share of clear days for a history; the low and middle cloud for a forecast. */
function formatCloudFigure(format: Formatter, cloud: RowCloud | null): string | null {
  if (!cloud) return null;
  const percent = cloud.source === 'forecast' ? cloud.forecast.blockingPercent : cloud.clearPercent;
  return format.formatPercent(percent, 0);
}

export function formatRow(
  format: Formatter,
  row: ComparisonRow,
  tableUtcOffsetMinutes: number,
): RowText {
  const { t } = format;
  const { summary, cloud } = row;
  const { visible, utcOffsetMinutes } = summary.circumstances;
  const text = formatLocationSummary(format, summary);
  const duration = formatSeenDuration(format, summary);
  const coordinates = row.isTitleAmbiguous ? format.formatCoordinates(summary.location) : null;
  const offset = format.formatUtcOffset(utcOffsetMinutes);
  const cloudFigure = formatCloudFigure(format, cloud);
  const distance = row.isPrimary ? null : format.formatDistance(row.distanceKm);
  const qualifiers = [
    (duration === null || summary.view === 'partlyHidden') && text.headline,
    summary.view === 'lowSun' && text.view?.title,
  ];
  return {
    coordinates,
    start: duration && formatStart(format, summary.circumstances, tableUtcOffsetMinutes),
    qualifier: qualifiers.filter(Boolean).join('. ') || null,
    duration,
    altitude: visible && `${format.formatAltitudeNumber(visible.peak.altitudeDeg)}°`,
    cloud: cloudFigure,
    highCloud: cloud?.source === 'forecast' ? formatHighCloudNote(format, cloud.forecast) : null,
    distance,
    description: [
      row.title,
      coordinates,
      text.headline,
      text.start && `${text.start.caption} ${text.start.time} ${offset}`,
      visible &&
        t('compare.spoken.sun', { altitude: format.formatAltitude(visible.peak.altitudeDeg) }),
      summary.view && t(`summary.view.label.${summary.view}`),
      cloud && t(`compare.spoken.${cloud.source}`, { percent: cloudFigure }),
      distance ? t('compare.spoken.distance', { distance }) : t('compare.spoken.primary'),
    ]
      .filter(Boolean)
      .join('. '),
  };
}

/** The sentence under the headline. */
export function formatReason(format: Formatter, { row, rival, reason }: Recommendation): string {
  const { t } = format;
  const isSameTitle = row.title === rival.title;
  const rivalName = isSameTitle ? format.formatCoordinates(rival.summary.location) : rival.title;
  const names = { name: row.title, rival: rivalName };
  const type = getCentralType([row, rival]) ?? 'total';
  const formatObscuration = ({ summary }: ComparisonRow): string =>
    format.formatObscuration(summary.circumstances.visible?.obscurationPercent ?? 0);
  switch (reason) {
    case 'duration': {
      const leadS = Math.round(row.summary.seenDurationS) - Math.round(rival.summary.seenDurationS);
      const distanceKm = computeDistanceKm(row.summary.location, rival.summary.location);
      return t('compare.reason.duration', {
        ...names,
        duration: preventLineBreaks(format.formatDuration(leadS)),
        distance: preventLineBreaks(format.formatDistance(distanceKm)),
      });
    }
    case 'obscuration':
      return t('compare.reason.obscuration', {
        ...names,
        percent: formatObscuration(row),
        rivalPercent: formatObscuration(rival),
      });
    case 'cloud':
      return t(`compare.reason.${row.cloud?.source ?? 'history'}`, {
        ...names,
        percent: formatCloudFigure(format, row.cloud),
        rivalPercent: formatCloudFigure(format, rival.cloud),
      });
    case 'view':
      return t(`compare.reason.${row.summary.view === 'lowSun' ? 'unknownView' : 'view'}`, names);
    case 'tie':
      return t(`compare.reason.${isSameTitle ? 'tieWithSameTitle' : 'tie'}`, names);
    case 'onlyCentral':
    case 'centralOvercast':
      return t(`compare.reason.${reason}.${type}`, names);
    default:
      return t(`compare.reason.${reason}`, names);
  }
}
