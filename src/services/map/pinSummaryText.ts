import type { Formatter } from '@/services/i18n/formatter';
import { type Figure, formatLocationMismatch } from '@/services/i18n/verdictText';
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

function formatFigures(format: Formatter, circumstances: Circumstances): Figure[] {
  const { t } = format;
  const { visible, centralPhase, limit, utcOffsetMinutes } = circumstances;
  if (!visible) return [];
  const extent = centralPhase
    ? {
        value: format.formatDuration(centralPhase.durationS),
        caption: t(`detail.duration.${centralPhase.type}.whole`),
      }
    : { value: format.formatPercent(visible.obscurationPercent), caption: t('map.card.covered') };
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
  return [extent, start, position];
}

function formatMismatch(
  format: Formatter,
  { location, circumstances }: PinSummary,
): PinSummaryText['mismatch'] {
  const { t } = format;
  const { mismatch, verdict } = circumstances;
  if (!mismatch) return null;
  return {
    official: t('detail.mismatch.official', {
      municipality: location.municipalityName,
      verdict: t(`common.verdict.${verdict}`),
    }),
    computed: formatLocationMismatch(format, circumstances),
  };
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
  const notVisibleKey = circumstances.geometricType === 'none' ? 'outsideShadow' : 'belowHorizon';
  return {
    figures: formatFigures(format, circumstances),
    mismatch: formatMismatch(format, summary),
    centreLine: centreLine && formatCentreLine(format, centreLine),
    notVisibleReason: circumstances.visible ? null : format.t(`detail.notVisible.${notVisibleKey}`),
  };
}
