import { getEclipses } from '@/db/eclipses';
import type { Circumstances, VisibleEclipse } from '@/services/verdict/types';
import { clamp } from '@/utils/math';
import {
  isWithinInterval,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type TimeInterval,
} from '@/utils/time';

const GUIDE_LEAD_MS = MS_PER_HOUR;

/** From one hour before the first visible moment to the last. */
export function getGuideInterval({ interval }: VisibleEclipse): TimeInterval {
  return { startMs: interval.startMs - GUIDE_LEAD_MS, endMs: interval.endMs };
}

/** The instant that the guide's sky shows: `nowMs`, limited to the guide's interval. */
export function getSkyTimeMs(visible: VisibleEclipse, nowMs: number): number {
  const { startMs, endMs } = getGuideInterval(visible);
  return clamp(nowMs, startMs, endMs);
}

/** From local midnight, or the start of the guide if that is earlier, to the last visible moment. */
export function isEclipseDay({ visible, utcOffsetMinutes }: Circumstances, nowMs: number): boolean {
  if (!visible) return false;
  const { startMs, endMs } = getGuideInterval(visible);
  const localStartMs = visible.interval.startMs + utcOffsetMinutes * MS_PER_MINUTE;
  const midnightMs = visible.interval.startMs - (localStartMs % MS_PER_DAY);
  return isWithinInterval(nowMs, { startMs: Math.min(midnightMs, startMs), endMs });
}

/**
 * False while the live guide can run anywhere on Earth, for any eclipse: the user may be under a
 * real eclipse while rehearsing another place or date.
 */
export function isRehearsalAvailable(nowMs: number): boolean {
  return !getEclipses().some(({ firstContactMs, lastContactMs }) =>
    isWithinInterval(nowMs, { startMs: firstContactMs - GUIDE_LEAD_MS, endMs: lastContactMs }),
  );
}
