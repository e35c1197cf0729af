import type { ViewingGrant } from '@/db/guideRecords';
import { MS_PER_SECOND, type TimeInterval } from '@/utils/time';

/** How long before the end of the unfiltered interval the guide warns. */
export const END_WARNING_LEAD_MS = 15 * MS_PER_SECOND;

export function isEndWarningDue({ endMs }: TimeInterval, nowMs: number): boolean {
  return nowMs >= endMs - END_WARNING_LEAD_MS;
}

/** Once the end warning of `grant` is due, a new position can shorten `interval` but not extend it. */
export function limitInterval(
  interval: TimeInterval | null,
  grant: ViewingGrant | null,
  nowMs: number,
): TimeInterval | null {
  if (!interval || !grant || grant.isRevoked || !isEndWarningDue(grant, nowMs)) return interval;
  if (interval.endMs <= grant.endMs) return interval;
  return interval.startMs < grant.endMs ? { ...interval, endMs: grant.endMs } : null;
}

/** The grant after an instruction of "glasses off" for `interval`. */
export function renewGrant(
  grant: ViewingGrant | null,
  { endMs }: TimeInterval,
  nowMs: number,
): ViewingGrant {
  if (grant?.endMs === endMs && !grant.isRevoked) return grant;
  return { startMs: Math.min(grant?.startMs ?? nowMs, nowMs), endMs, isRevoked: false };
}

/** The grant after an instruction of "glasses on", which is final once the end warning is due. */
export function closeGrant(grant: ViewingGrant | null, nowMs: number): ViewingGrant | null {
  if (!grant || grant.isRevoked || nowMs >= grant.endMs) return grant;
  return isEndWarningDue(grant, nowMs) ? { ...grant, endMs: nowMs } : { ...grant, isRevoked: true };
}
