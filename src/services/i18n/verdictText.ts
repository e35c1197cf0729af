import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { isApproximateLocation } from '@/services/places/locationAccuracy';
import { computeUnfilteredInterval } from '@/services/safety/unfilteredInterval';
import { getCircumstances } from '@/services/verdict/circumstances';
import type { Circumstances, VisibleEclipse } from '@/services/verdict/types';
import { isCentralVerdict } from '@/services/verdict/verdictRules';

import type { Formatter } from './formatter';
import { preventLineBreaks } from './labels';

export interface Figure {
  value: string;
  caption: string;
}

interface FilterRule {
  title: string;
  message: string;
  hasUnfilteredInterval: boolean;
}

/** The large number beside the verdict: the central duration, else the obscuration. */
export function formatHeadlineFigure(
  format: Formatter,
  { centralPhase }: Circumstances,
  visible: VisibleEclipse,
): Figure {
  const { t } = format;
  if (!centralPhase) {
    const { name } = visible.peak;
    return {
      value: format.formatPercent(visible.obscurationPercent),
      caption: t(`detail.coverage.${name === 'sunrise' || name === 'sunset' ? name : 'max'}`),
    };
  }
  const isCutBySunrise = visible.belowHorizonContacts.includes('c2');
  const isCutBySunset = visible.belowHorizonContacts.includes('c3');
  const extent = isCutBySunrise ? 'afterSunrise' : isCutBySunset ? 'beforeSunset' : 'whole';
  return {
    value: format.formatDuration(centralPhase.durationS),
    caption: t(`detail.duration.${centralPhase.type}.${extent}`),
  };
}

/** "1.0 km inside the northern limit". */
export function formatLimitDistance(
  format: Formatter,
  { side, distanceKm }: NonNullable<Circumstances['limit']>,
): string {
  return format.t(`detail.limitDistance.${distanceKm >= 0 ? 'inside' : 'outside'}`, {
    distance: format.formatDistance(distanceKm),
    limit: format.t(`detail.limitName.${side}`),
  });
}

/** What the computation says of a location whose official verdict differs. */
export function formatLocationMismatch(format: Formatter, circumstances: Circumstances): string {
  const { verdict, limit, computedCentralPhase, geometricType } = circumstances;
  const distance = limit && preventLineBreaks(format.formatDistance(limit.distanceKm));
  if (computedCentralPhase) {
    return format.t(`detail.mismatch.${distance ? 'insideBy' : 'inside'}`, {
      distance,
      duration: preventLineBreaks(format.formatDuration(computedCentralPhase.durationS)),
      phase: format.t(`detail.phase.${computedCentralPhase.type}`),
    });
  }
  const phase = format.t(`detail.phase.${verdict === 'annular' ? 'annular' : 'total'}`);
  if (isCentralVerdict(geometricType)) return format.t('detail.mismatch.belowHorizon', { phase });
  return format.t(`detail.mismatch.${distance ? 'outsideBy' : 'outside'}`, { distance, phase });
}

/** Why a location is on the limit, or is partial although it lies under the Moon's central shadow. */
export function formatVerdictExplanation(
  format: Formatter,
  { verdict, source, limit, geometricType }: Circumstances,
): string | null {
  if (verdict === 'none') {
    return format.t(
      `detail.notVisible.${geometricType === 'none' ? 'outsideShadow' : 'belowHorizon'}`,
    );
  }
  if (verdict === 'limit') {
    if (source === 'official' || !limit) return format.t('detail.explanation.officialLimit');
    return format.t(`detail.explanation.limit.${limit.centralType}`, {
      position: formatLimitDistance(format, limit),
    });
  }
  if (verdict === 'partial' && isCentralVerdict(geometricType)) {
    return format.t(`detail.explanation.belowHorizon.${geometricType}`);
  }
  return null;
}

/** The filter rule for planning. Only the live guide tells a user to remove filters. */
export function formatFilterRule(
  format: Formatter,
  eclipse: Eclipse,
  location: ObserverLocation,
): FilterRule {
  const { t } = format;
  const { centralPhase, utcOffsetMinutes } = getCircumstances(eclipse, location);
  if (centralPhase?.type !== 'total') {
    return {
      title: t('detail.filter.neverTitle'),
      message: t('detail.filter.never'),
      hasUnfilteredInterval: false,
    };
  }
  const interval = computeUnfilteredInterval(eclipse, location, 'positionFix');
  if (!interval) {
    return {
      title: t('detail.filter.nearLimitTitle'),
      message: t('detail.filter.nearLimit'),
      hasUnfilteredInterval: false,
    };
  }
  const message = isApproximateLocation(location)
    ? t('detail.filter.approximate')
    : t('detail.filter.totality', {
        start: preventLineBreaks(format.formatTime(interval.startMs, utcOffsetMinutes)),
        end: preventLineBreaks(format.formatTime(interval.endMs, utcOffsetMinutes)),
      });
  return { title: t('detail.filter.totalityTitle'), message, hasUnfilteredInterval: true };
}
