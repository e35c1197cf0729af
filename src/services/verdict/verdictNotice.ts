import type { Eclipse } from '@/db/eclipses';
import { isApproximateLocation } from '@/services/location/locationAccuracy';

import { findLimbShortfall } from './limbCorrectedPhase';
import { isViewObstructed, type LocationSummary } from './locationSummary';

/** From this obscuration, users mistake a partial eclipse for almost a total one. */
const NEAR_TOTAL_PERCENT = 90;

export type VerdictNoticeKind =
  'view' | 'approximatePosition' | 'limbAbsent' | 'limbShort' | FilterNoticeKind;

type FilterNoticeKind = 'nearTotal' | 'alwaysFiltered';

/** Null for a listed totality, whose timeline states the filter rule. */
function selectFilterNotice({ circumstances }: LocationSummary): FilterNoticeKind | null {
  const { verdict, centralPhase, mismatch, visible, limit } = circumstances;
  if (!visible || centralPhase?.type === 'total') return null;
  const isNearTotal =
    verdict === 'partial' &&
    !mismatch &&
    limit?.centralType === 'total' &&
    visible.obscurationPercent >= NEAR_TOTAL_PERCENT;
  return isNearTotal ? 'nearTotal' : 'alwaysFiltered';
}

/** True where Place Detail lists the central phase second by second, with the filter rule. */
export function hasTimeline({ circumstances, view }: LocationSummary): boolean {
  return circumstances.centralPhase !== null && view !== 'hidden';
}

/** Place Detail's notices. The first changes the answer most, and stands under the verdict. */
export function selectVerdictNotices(
  eclipse: Eclipse,
  summary: LocationSummary,
): VerdictNoticeKind[] {
  const { location, view } = summary;
  // The limb is irrelevant to a central phase that is not seen.
  const limbShortfall = view === 'hidden' ? null : findLimbShortfall(eclipse, location);
  const kinds: VerdictNoticeKind[] = [];
  if (isViewObstructed(view)) kinds.push('view');
  if (isApproximateLocation(location)) kinds.push('approximatePosition');
  if (limbShortfall) kinds.push(limbShortfall === 'absent' ? 'limbAbsent' : 'limbShort');
  if (view === 'lowSun') kinds.push('view');

  const filterKind = selectFilterNotice(summary);
  const needsFilterNotice = kinds.length === 0 || !hasTimeline(summary);
  return filterKind && needsFilterNotice ? [...kinds, filterKind] : kinds;
}
