import { type Eclipse, getEclipses } from '@/db/eclipses';
import type { Circumstances, VisibleEclipse } from '@/services/verdict/types';
import { getLocalMidnightMs } from '@/utils/localDay';
import { clamp } from '@/utils/math';
import {
  isWithinInterval,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_SECOND,
  type TimeInterval,
} from '@/utils/time';

const GUIDE_LEAD_MS = MS_PER_HOUR;
/** How long after the last contact on Earth the end screen stays available. */
const END_SCREEN_DURATION_MS = 3 * MS_PER_HOUR;

/** The sky is redrawn each second this close to C2 or C3, and otherwise once in this period. */
const SKY_STEP_MS = 20 * MS_PER_SECOND;

/** From one hour before the first visible moment to the last. */
export function getGuideInterval({ interval }: VisibleEclipse): TimeInterval {
  return { startMs: interval.startMs - GUIDE_LEAD_MS, endMs: interval.endMs };
}

/** Whether `nowMs` lies in the guide's interval of any location on Earth. */
export function isLiveAnywhere({ firstContactMs, lastContactMs }: Eclipse, nowMs: number): boolean {
  return isWithinInterval(nowMs, { startMs: firstContactMs - GUIDE_LEAD_MS, endMs: lastContactMs });
}

/** The eclipse that the guide follows: from a day before it starts until some hours after it ends. */
export function findGuideEclipse(nowMs: number): Eclipse | null {
  const isFollowed = ({ firstContactMs, lastContactMs }: Eclipse): boolean =>
    isWithinInterval(nowMs, {
      startMs: firstContactMs - MS_PER_DAY,
      endMs: lastContactMs + END_SCREEN_DURATION_MS,
    });
  return getEclipses().find(isFollowed) ?? null;
}

/** The instant that the guide's sky shows. It changes only when the drawing would. */
export function getSkyTimeMs({ visible, centralPhase }: Circumstances, nowMs: number): number {
  const contactsMs = centralPhase ? [centralPhase.startMs, centralPhase.endMs] : [];
  const isNearContact = contactsMs.some((timeMs) => Math.abs(timeMs - nowMs) <= SKY_STEP_MS);
  const timeMs = isNearContact ? nowMs : nowMs - (nowMs % SKY_STEP_MS);
  if (!visible) return timeMs;
  const { startMs, endMs } = getGuideInterval(visible);
  return nowMs >= endMs ? endMs : clamp(timeMs, startMs, endMs);
}

/** From local midnight, or the start of the guide if that is earlier, to the last visible moment. */
export function isEclipseDay({ visible, utcOffsetMinutes }: Circumstances, nowMs: number): boolean {
  if (!visible) return false;
  const { startMs, endMs } = getGuideInterval(visible);
  const midnightMs = getLocalMidnightMs(visible.interval.startMs, utcOffsetMinutes);
  return isWithinInterval(nowMs, { startMs: Math.min(midnightMs, startMs), endMs });
}

/**
 * False while the live guide can run anywhere on Earth, for any eclipse: the user may be under a
 * real eclipse while rehearsing another place or date.
 */
export function isRehearsalAvailable(nowMs: number): boolean {
  return !getEclipses().some((eclipse) => isLiveAnywhere(eclipse, nowMs));
}
