import { MS_PER_DAY, MS_PER_MINUTE } from './time';

/** Whole days from 1970-01-01 to the local date of `timeMs`. */
export function getLocalDayIndex(timeMs: number, utcOffsetMinutes: number): number {
  return Math.floor((timeMs + utcOffsetMinutes * MS_PER_MINUTE) / MS_PER_DAY);
}

/** The local midnight that starts the day `dayOffset` days after the local date of `timeMs`. */
export function getLocalMidnightMs(
  timeMs: number,
  utcOffsetMinutes: number,
  dayOffset = 0,
): number {
  const dayIndex = getLocalDayIndex(timeMs, utcOffsetMinutes) + dayOffset;
  return dayIndex * MS_PER_DAY - utcOffsetMinutes * MS_PER_MINUTE;
}
