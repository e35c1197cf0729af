import type { Formatter } from '@/services/i18n/formatter';
import { type Figure, formatLocationSummary } from '@/services/i18n/summaryText';
import type { Circumstances } from '@/services/verdict/types';

import type { CentreLineComparison, PinSummary } from './pinSummary';

/** Within this distance a direction to the centre line is of no use. */
const CENTRE_LINE_TOLERANCE_KM = 0.5;

export interface PinSummaryText {
  /** Duration or obscuration, start time, and limit distance or altitude; empty for `none`. */
  figures: Figure[];
  /** The official verdict and the computation for the exact location, where they differ. */
  mismatch: { official: string; computed: string } | null;
  /** The way to the centre line and what it gains. */
  centreLine: { route: string; benefit: string | null } | null;
  /** Why nothing is visible. */
  notVisibleReason: string | null;
}

function formatFigures(
  format: Formatter,
  circumstances: Circumstances,
  headline: Figure | null,
): Figure[] {
  const { t } = format;
  const { visible, centralPhase, limit, utcOffsetMinutes } = circumstances;
  if (!visible || !headline) return [];
  const start = {
    value: format.formatTime((centralPhase ?? visible.interval).startMs, utcOffsetMinutes),
    caption: t('map.card.begins', { offset: format.formatUtcOffset(utcOffsetMinutes) }),
  };
  const position = limit
    ? {
        value: format.formatDistance(limit.distanceKm),
        caption: t(limit.distanceKm >= 0 ? 'map.card.insideLimit' : 'map.card.outsideLimit'),
      }
    : { value: `${Math.round(visible.peak.altitudeDeg)}°`, caption: t('map.card.altitude') };
  return [headline, start, position];
}

function formatBenefit(format: Formatter, { durationS, gainS }: CentreLineComparison): string {
  const { t } = format;
  if (gainS === null) return t('map.card.lasts', { duration: format.formatDuration(durationS) });
  if (Math.round(gainS) <= 0) return t('map.card.noGain');
  return t('map.card.gain', { duration: format.formatDuration(gainS) });
}

function formatCentreLine(
  format: Formatter,
  centreLine: CentreLineComparison,
): PinSummaryText['centreLine'] {
  if (centreLine.distanceKm < CENTRE_LINE_TOLERANCE_KM) {
    return { route: format.t('map.card.onCentreLine'), benefit: null };
  }
  return {
    route: format.t('map.card.centreLine', {
      distance: format.formatDistance(centreLine.distanceKm),
      direction: format.formatCompassPoint(centreLine.bearingDeg),
    }),
    benefit: formatBenefit(format, centreLine),
  };
}

export function formatPinSummary(format: Formatter, summary: PinSummary): PinSummaryText {
  const { circumstances, centreLine } = summary;
  const { figure, mismatch, explanation } = formatLocationSummary(format, summary);
  return {
    figures: formatFigures(format, circumstances, figure),
    mismatch,
    centreLine: centreLine && formatCentreLine(format, centreLine),
    notVisibleReason: circumstances.visible ? null : explanation,
  };
}
