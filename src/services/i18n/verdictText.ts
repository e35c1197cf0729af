import { LIMIT_ZONE_KM } from '@/services/eclipse/pathDistance';
import { getAccuracyKm } from '@/services/location/locationAccuracy';
import type { LocationSummary } from '@/services/verdict/locationSummary';
import type { Circumstances } from '@/services/verdict/types';
import { isCentralVerdict } from '@/services/verdict/verdictRules';

import type { Formatter } from './formatter';
import { preventLineBreaks } from './labels';

/** "1.0 km inside the northern limit". */
export function formatLimitDistance(
  format: Formatter,
  { side, distanceKm }: NonNullable<Circumstances['limit']>,
): string {
  return format.t(`summary.limitDistance.${distanceKm >= 0 ? 'inside' : 'outside'}`, {
    distance: format.formatDistance(distanceKm),
    limit: format.t(`summary.limitName.${side}`),
  });
}

/** What the computation says of a location whose official verdict differs. */
export function formatLocationMismatch(format: Formatter, circumstances: Circumstances): string {
  const { verdict, limit, computedCentralPhase, geometricType } = circumstances;
  const distance = limit && preventLineBreaks(format.formatDistance(limit.distanceKm));
  if (computedCentralPhase) {
    return format.t(`summary.mismatch.${distance ? 'insideBy' : 'inside'}`, {
      distance,
      duration: preventLineBreaks(format.formatDuration(computedCentralPhase.durationS)),
      phase: format.t(`summary.phase.${computedCentralPhase.type}`),
    });
  }
  const phase = format.t(`summary.phase.${verdict === 'annular' ? 'annular' : 'total'}`);
  if (isCentralVerdict(geometricType)) return format.t('summary.mismatch.belowHorizon', { phase });
  return format.t(`summary.mismatch.${distance ? 'outsideBy' : 'outside'}`, { distance, phase });
}

/** Why the verdict is `limit` or `none`, or what the horizon does to the central phase. */
export function formatVerdictExplanation(
  format: Formatter,
  { circumstances, figure, location }: LocationSummary,
): string | null {
  const { verdict, source, limit, geometricType } = circumstances;
  if (figure?.kind === 'clippedPhase')
    return format.t(`summary.clippedPhase.${figure.type}.${figure.extent}`);
  if (verdict === 'none') {
    return format.t(
      `summary.notVisible.${geometricType === 'none' ? 'outsideShadow' : 'belowHorizon'}`,
    );
  }
  if (verdict === 'limit') {
    if (source === 'official' || !limit) return format.t('summary.explanation.officialLimit');
    if (Math.abs(limit.distanceKm) > LIMIT_ZONE_KM) {
      return format.t('summary.explanation.accuracy', {
        accuracy: preventLineBreaks(format.formatDistance(getAccuracyKm(location))),
        distance: preventLineBreaks(format.formatDistance(limit.distanceKm)),
      });
    }
    return format.t(`summary.explanation.limit.${limit.centralType}`, {
      position: formatLimitDistance(format, limit),
    });
  }
  if (verdict === 'partial' && isCentralVerdict(geometricType)) {
    return format.t(`summary.explanation.belowHorizon.${geometricType}`);
  }
  return null;
}
