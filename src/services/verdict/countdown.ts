import type { Eclipse } from '@/db/eclipses';
import { getUtcOffsetMinutes } from '@/db/utcOffsets';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/utils/time';

import { getCircumstances, type VerdictLocation } from './circumstances';

/** The offset at `location`, or the phone's own when there is none. */
export function getCalendarOffsetMinutes(location: VerdictLocation | null, timeMs: number): number {
  return location
    ? getUtcOffsetMinutes(location.timeZone, timeMs)
    : -new Date(timeMs).getTimezoneOffset();
}

/** Whole days from 1970-01-01 to the local date of `timeMs`. */
function getLocalDayIndex(location: VerdictLocation | null, timeMs: number): number {
  const offsetMs = getCalendarOffsetMinutes(location, timeMs) * MS_PER_MINUTE;
  return Math.floor((timeMs + offsetMs) / MS_PER_DAY);
}

/**
 * Midnight UTC of the date on which `location` first sees the eclipse. It is the catalogue date
 * without a location, and for a location that does not see the eclipse.
 */
export function getLocalEclipseDateMs(eclipse: Eclipse, location: VerdictLocation | null): number {
  const visible = location && getCircumstances(eclipse, location).visible;
  return visible
    ? getLocalDayIndex(location, visible.interval.startMs) * MS_PER_DAY
    : Date.parse(eclipse.id);
}

/** Calendar days at `location`: 1 is tomorrow, and 0 is today or any later day. */
export function getDaysUntilEclipse(
  eclipse: Eclipse,
  location: VerdictLocation | null,
  nowMs: number,
): number {
  const eclipseDayIndex = getLocalEclipseDateMs(eclipse, location) / MS_PER_DAY;
  return Math.max(0, eclipseDayIndex - getLocalDayIndex(location, nowMs));
}
