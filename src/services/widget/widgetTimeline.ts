import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { SavedPlace } from '@/db/savedPlaces';
import type { WidgetEntry } from '@/services/adapters/widgetPublisher';
import type { Formatter } from '@/services/i18n/formatter';
import { getCalendarOffsetMinutes, getDaysUntilEclipse } from '@/services/verdict/countdown';
import { findNextEclipse, getEclipseExpiryMs } from '@/services/verdict/eclipseSchedule';
import { getLocalMidnightMs } from '@/utils/localDay';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/utils/time';

import { createFinalContent, WidgetEclipse } from './widgetContent';

/** The next eclipse and the one after it. */
const COVERED_ECLIPSE_COUNT = 2;

/** The days before an eclipse that have their own entries whatever `dailyEntryLimit` is. */
const FINAL_DAY_COUNT = 30;

export interface WidgetTimelineRequest {
  primaryPlace: SavedPlace | null;
  format: Formatter;
  nowMs: number;
  /** See `WidgetPublisher.dailyEntryLimit`. */
  dailyEntryLimit: number;
}

/** In whole milliseconds, as every entry's start is. */
function getExpiryMs(eclipse: Eclipse): number {
  return Math.ceil(getEclipseExpiryMs(eclipse));
}

/** The first instant of the next calendar day at `location`, allowing for a change of offset. */
function findNextDayStartMs(location: ObserverLocation | null, timeMs: number): number {
  const offsetMinutes = getCalendarOffsetMinutes(location, timeMs);
  const dayStartMs = getLocalMidnightMs(timeMs, offsetMinutes, 1);
  const nextOffsetMinutes = getCalendarOffsetMinutes(location, dayStartMs);
  if (nextOffsetMinutes === offsetMinutes) return dayStartMs;

  // Where the clocks go forward at midnight, no instant is midnight under the new offset.
  const shiftedStartMs = dayStartMs + (offsetMinutes - nextOffsetMinutes) * MS_PER_MINUTE;
  const isMidnight = getCalendarOffsetMinutes(location, shiftedStartMs) === nextOffsetMinutes;
  return isMidnight ? shiftedStartMs : dayStartMs;
}

/** For an eclipse that `location` does not see: the end of its date there, or its last contact. */
function findTodayEndMs(eclipse: Eclipse, location: ObserverLocation | null): number {
  const nextDateMs = Date.parse(eclipse.id) + MS_PER_DAY;
  const midnightMs = nextDateMs - getCalendarOffsetMinutes(location, nextDateMs) * MS_PER_MINUTE;
  return Math.max(midnightMs, Math.ceil(eclipse.lastContactMs));
}

/** The entries from the start of the eclipse's day, or from `startMs` if that is later. */
function buildEclipseDayEntries(
  current: WidgetEclipse,
  following: WidgetEclipse | undefined,
  startMs: number,
): WidgetEntry[] {
  const { eclipse, summary } = current;
  if (!summary?.circumstances.visible) {
    const endMs = findTodayEndMs(eclipse, summary?.location ?? null);
    const endedEntry = {
      ...current.createEndedContent(following),
      startMs: Math.max(startMs, endMs),
    };
    return startMs < endMs
      ? [{ startMs, ...current.createTodayContent() }, endedEntry]
      : [endedEntry];
  }

  const entries: WidgetEntry[] = [];
  let entryStartMs = startMs;
  for (const content of current.listCountdownContents(summary)) {
    if (content.countdownEndMs <= entryStartMs) continue;
    entries.push({ startMs: entryStartMs, ...content });
    entryStartMs = content.countdownEndMs;
  }
  return [...entries, { startMs: entryStartMs, ...current.createEndedContent(following) }];
}

/** The entries from `startMs` until `current` is past. */
function buildEclipseEntries(
  { primaryPlace, nowMs, dailyEntryLimit }: WidgetTimelineRequest,
  current: WidgetEclipse,
  following: WidgetEclipse | undefined,
  startMs: number,
): WidgetEntry[] {
  const location = primaryPlace?.location ?? null;
  const dailyEntriesEndMs = nowMs + dailyEntryLimit * MS_PER_DAY;
  const entries: WidgetEntry[] = [];
  let dayStartMs = startMs;
  let dayCount = getDaysUntilEclipse(current.eclipse, location, dayStartMs);
  let hasDateEntry = false;

  while (dayCount > 0) {
    if (dayStartMs < dailyEntriesEndMs || dayCount <= FINAL_DAY_COUNT) {
      entries.push({ startMs: dayStartMs, ...current.createDayCountContent(dayCount) });
    } else if (!hasDateEntry) {
      entries.push({ startMs: dayStartMs, ...current.createDateContent() });
      hasDateEntry = true;
    }
    dayStartMs = findNextDayStartMs(location, dayStartMs);
    dayCount -= 1;
  }
  const expiryMs = getExpiryMs(current.eclipse);
  return [...entries, ...buildEclipseDayEntries(current, following, dayStartMs)].filter(
    (entry) => entry.startMs < expiryMs,
  );
}

/** Up to `count` eclipses, each the one that Home shows once the previous one is past. */
function listNextEclipses(
  location: ObserverLocation | null,
  nowMs: number,
  count: number,
): Eclipse[] {
  const eclipse = count > 0 ? findNextEclipse(location, nowMs) : null;
  return eclipse ? [eclipse, ...listNextEclipses(location, getExpiryMs(eclipse), count - 1)] : [];
}

/**
 * Everything that the widget shows from `nowMs` until the eclipse after next is past: the days to
 * go, then a countdown to each milestone at the primary place. The result is in time order,
 * starts at `nowMs`, and ends with an entry that never goes out of date.
 */
export function buildWidgetTimeline(request: WidgetTimelineRequest): WidgetEntry[] {
  const { primaryPlace, format, nowMs } = request;
  const eclipses = listNextEclipses(
    primaryPlace?.location ?? null,
    nowMs,
    COVERED_ECLIPSE_COUNT + 1,
  ).map((eclipse) => new WidgetEclipse(format, eclipse, primaryPlace));

  const entries: WidgetEntry[] = [];
  let startMs = Math.floor(nowMs);
  for (const [index, current] of eclipses.slice(0, COVERED_ECLIPSE_COUNT).entries()) {
    entries.push(...buildEclipseEntries(request, current, eclipses.at(index + 1), startMs));
    startMs = getExpiryMs(current.eclipse);
  }
  const hasLaterEclipse = eclipses.length > COVERED_ECLIPSE_COUNT;
  return [...entries, { startMs, ...createFinalContent(format, hasLaterEclipse) }];
}
