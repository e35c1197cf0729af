import type { Eclipse } from '@/db/eclipses';
import { isApproximateLocation } from '@/services/location/locationAccuracy';

import { findLimbShortfall } from './limbCorrectedPhase';
import { isViewObstructed, type LocationSummary } from './locationSummary';

/** From this obscuration, users mistake a partial eclipse for almost a total one. */
const NEAR_TOTAL_PERCENT = 90;

export type VerdictNoticeKind =
  'view' | 'approximatePosition' | 'limbAbsent' | 'limbShort' | FilterNoticeKind;

export type FilterNoticeKind = 'nearTotal' | 'alwaysFiltered';

/** Null for a listed totality, whose timeline states the filter rule. */
export function selectFilterNotice({ circumstances }: LocationSummary): FilterNoticeKind | null {
  const { verdict, centralPhase, mismatch, visible, limit } = circumstances;
  if (!visible || centralPhase?.type === 'total') return null;
  const isNearTotal =
    verdict === 'partial' &&
    !mismatch &&
    limit?.centralType === 'total' &&
    visible.obscurationPercent >= NEAR_TOTAL_PERCENT;
  return isNearTotal ? 'nearTotal' : 'alwaysFiltered';
}

/** The one notice under Place Detail's verdict: whatever changes the answer most. */
export function selectVerdictNotice(
  eclipse: Eclipse,
  summary: LocationSummary,
): VerdictNoticeKind | null {
  const { location, view } = summary;
  if (isViewObstructed(view)) return 'view';
  if (isApproximateLocation(location)) return 'approximatePosition';
  const limbShortfall = findLimbShortfall(eclipse, location);
  if (limbShortfall) return limbShortfall === 'absent' ? 'limbAbsent' : 'limbShort';
  return view === 'lowSun' ? 'view' : selectFilterNotice(summary);
}
