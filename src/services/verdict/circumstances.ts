import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { getOfficialVerdict } from '@/db/officialVerdicts';
import { getUtcOffsetMinutes } from '@/db/utcOffsets';
import { computeLocalGeometry, type LocalGeometry } from '@/services/eclipse/localGeometry';
import { computeLimitDistance } from '@/services/eclipse/pathDistance';
import type { Observer } from '@/services/eclipse/types';
import { MS_PER_SECOND } from '@/utils/time';

import type { CentralPhase, Circumstances } from './types';
import { decideVerdict, isCentralVerdict } from './verdictRules';
import { computeVisibleEclipse } from './visibleEclipse';

export type VerdictLocation = Observer & Pick<ObserverLocation, 'timeZone' | 'municipalityCode'>;

/** Kept in memory only, so that a data update can never leave a stale time. */
const circumstancesByLocation = new WeakMap<VerdictLocation, Map<Eclipse, Circumstances>>();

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

/** What `location` sees of `eclipse`. The same two objects always give the same result object. */
export function getCircumstances(eclipse: Eclipse, location: VerdictLocation): Circumstances {
  const circumstancesByEclipse =
    circumstancesByLocation.get(location) ?? new Map<Eclipse, Circumstances>();
  const circumstances =
    circumstancesByEclipse.get(eclipse) ?? computeCircumstances(eclipse, location);
  circumstancesByLocation.set(location, circumstancesByEclipse.set(eclipse, circumstances));
  return circumstances;
}
