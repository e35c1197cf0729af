import type { Formatter } from '../i18n/formatter';
import type { Circumstances } from '../verdict/types';
import type { CentreLineComparison, PinSummary } from './pinSummary';

/** Within this distance a direction to the centre line is of no use. */
const CENTRE_LINE_TOLERANCE_KM = 0.5;

export interface PinFigure {
  value: string;
  label: string;
}

export interface PinSummaryText {
  /** Duration or obscuration, start time, and limit distance or altitude; empty for `none`. */
  figures: PinFigure[];
  /** The official verdict and the computation for the exact spot, where they differ. */
  mismatch: { official: string; computed: string } | null;
  /** The way to the centre line and what it gains. */
  centreLine: { route: string; benefit: string | null } | null;
  /** Why nothing is visible. */
  notVisibleReason: string | null;
}

function formatFigures(format: Formatter, circumstances: Circumstances): PinFigure[] {
  const { t } = format;
  const { visible, centralPhase, limit, utcOffsetMinutes } = circumstances;
  if (!visible) return [];
  const extent = centralPhase
    ? {
        value: format.formatDuration(centralPhase.durationS),
        label: t(`map.card.duration.${centralPhase.type}`),
      }
    : { value: format.formatPercent(visible.obscurationPercent), label: t('map.card.covered') };
  const start = {
    value: format.formatTime((centralPhase ?? visible.interval).startMs, utcOffsetMinutes),
    label: t('map.card.begins', { offset: format.formatUtcOffset(utcOffsetMinutes) }),
  };
  const position = limit
    ? {
        value: format.formatDistance(limit.distanceKm),
        label: t(limit.distanceKm >= 0 ? 'map.card.insideLimit' : 'map.card.outsideLimit'),
      }
    : { value: `${Math.round(visible.peak.altitudeDeg)}°`, label: t('map.card.altitude') };
  return [extent, start, position];
}

function formatMismatch(
  format: Formatter,
  { location, circumstances }: PinSummary,
): PinSummaryText['mismatch'] {
  const { t } = format;
  const { mismatch, verdict, computedCentralPhase } = circumstances;
  if (!mismatch) return null;
  return {
    official: t('map.card.officialVerdict', {
      municipality: location.municipalityName,
      verdict: t(`common.verdict.${verdict}`),
    }),
    computed: computedCentralPhase
      ? t(`map.card.spotInsidePath.${computedCentralPhase.type}`, {
          duration: format.formatDuration(computedCentralPhase.durationS),
        })
      : t(`map.card.spotOutsidePath.${verdict === 'annular' ? 'annular' : 'total'}`),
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
  const { circumstances, centreLine, isBelowHorizon } = summary;
  return {
    figures: formatFigures(format, circumstances),
    mismatch: formatMismatch(format, summary),
    centreLine: centreLine && formatCentreLine(format, centreLine),
    notVisibleReason: circumstances.visible
      ? null
      : format.t(isBelowHorizon ? 'map.card.belowHorizon' : 'map.card.outsideShadow'),
  };
}
