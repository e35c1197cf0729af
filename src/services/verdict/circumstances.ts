import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { getOfficialVerdict } from '@/db/officialVerdicts';
import { getUtcOffsetMinutes } from '@/db/utcOffsets';
import { computeLocalGeometry, type LocalGeometry } from '@/services/eclipse/localGeometry';
import { computeLimitDistance } from '@/services/eclipse/pathDistance';
import type { Observer } from '@/services/eclipse/types';
import { getAccuracyKm } from '@/services/location/locationAccuracy';
import { memoizePair } from '@/utils/memoizePair';
import { MS_PER_SECOND } from '@/utils/time';

import type { CentralPhase, Circumstances } from './types';
import { decideVerdict, isCentralVerdict } from './verdictRules';
import { computeVisibleEclipse } from './visibleEclipse';

export type VerdictLocation = Observer &
  Pick<ObserverLocation, 'timeZone' | 'municipalityCode'> &
  Partial<Pick<ObserverLocation, 'accuracyM'>>;

function getCentralPhase({
  visibleType,
  visibleCentralInterval,
}: LocalGeometry): CentralPhase | null {
  if (!visibleCentralInterval || !isCentralVerdict(visibleType)) return null;
  const { startMs, endMs } = visibleCentralInterval;
  return { type: visibleType, startMs, endMs, durationS: (endMs - startMs) / MS_PER_SECOND };
}

function computeCircumstances(eclipse: Eclipse, location: VerdictLocation): Circumstances {
  const { municipalityCode, timeZone } = location;
  const geometry = computeLocalGeometry(eclipse, location);
  const visibleGeometry = geometry?.visibleType === 'none' ? null : geometry;
  const limit = visibleGeometry && computeLimitDistance(eclipse, location, visibleGeometry);
  const official =
    municipalityCode === null ? null : getOfficialVerdict(eclipse.id, municipalityCode);

  const decision = decideVerdict({
    visibleType: visibleGeometry?.visibleType ?? 'none',
    limitDistanceKm: limit?.distanceKm ?? null,
    accuracyKm: getAccuracyKm(location),
    officialVerdict: official?.verdict ?? null,
  });
  const computedCentralPhase = visibleGeometry && getCentralPhase(visibleGeometry);
  const centralPhase =
    computedCentralPhase?.type === decision.verdict ? computedCentralPhase : null;
  const visible =
    visibleGeometry && computeVisibleEclipse(eclipse, location, visibleGeometry, centralPhase);

  return {
    eclipseId: eclipse.id,
    ...decision,
    geometricType: geometry?.geometricType ?? 'none',
    utcOffsetMinutes: getUtcOffsetMinutes(timeZone, (visible?.peak ?? eclipse.greatest).timeMs),
    visible: visible && {
      ...visible,
      obscurationPercent: official?.obscurationPercent ?? visible.obscurationPercent,
    },
    centralPhase,
    computedCentralPhase,
    limit,
  };
}

/** What `location` sees of `eclipse`. Memoised and never stored, so a data update leaves no stale time. */
export const getCircumstances = memoizePair(computeCircumstances);
