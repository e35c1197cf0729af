import type { OfficialVerdict } from '@/db/officialVerdicts';
import { LIMIT_ZONE_KM } from '@/services/eclipse/pathDistance';
import type { LocalEclipseType } from '@/services/eclipse/types';

import type { CentralPhase, Circumstances, Verdict, VerdictMismatch } from './types';

/** Below this altitude the view depends on the terrain, and angles have one decimal. */
export const LOW_SUN_ALTITUDE_DEG = 10;

interface VerdictInputs {
  /** The computed type of the part above the horizon. */
  visibleType: LocalEclipseType;
  limitDistanceKm: number | null;
  /** Radius of the position's horizontal uncertainty; 0 for an exact location. */
  accuracyKm: number;
  officialVerdict: OfficialVerdict['verdict'] | null;
}

export function isCentralVerdict(verdict: Verdict): verdict is 'total' | 'annular' {
  return verdict === 'total' || verdict === 'annular';
}

function findMismatch(official: Verdict, computed: Verdict): VerdictMismatch | null {
  if (isCentralVerdict(official) === isCentralVerdict(computed)) return null;
  return isCentralVerdict(official) ? 'locationOutsidePath' : 'locationInsidePath';
}

/** The order of precedence: not visible, on the limit, the official row, the computation. */
export function decideVerdict({
  visibleType,
  limitDistanceKm,
  accuracyKm,
  officialVerdict,
}: VerdictInputs): Pick<Circumstances, 'verdict' | 'source' | 'mismatch'> {
  if (visibleType === 'none') return { verdict: 'none', source: 'computed', mismatch: null };
  if (officialVerdict === 'limit') return { verdict: 'limit', source: 'official', mismatch: null };
  const limitZoneKm = Math.max(LIMIT_ZONE_KM, accuracyKm);
  if (limitDistanceKm !== null && Math.abs(limitDistanceKm) <= limitZoneKm) {
    return { verdict: 'limit', source: 'computed', mismatch: null };
  }
  if (officialVerdict !== null) {
    const mismatch = findMismatch(officialVerdict, visibleType);
    return { verdict: officialVerdict, source: 'official', mismatch };
  }
  return { verdict: visibleType, source: 'computed', mismatch: null };
}

export type CentralContactName = `${'totality' | 'annularity'}${'Start' | 'End'}`;

/** Names C2 or C3 after the phase that it starts or ends. */
export function getCentralContactName(
  contact: 'c2' | 'c3',
  centralPhase: Pick<CentralPhase, 'type'> | null,
): CentralContactName {
  const phase = centralPhase?.type === 'annular' ? 'annularity' : 'totality';
  return `${phase}${contact === 'c2' ? 'Start' : 'End'}`;
}
