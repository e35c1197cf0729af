export const SECONDS_PER_MINUTE = 60;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = SECONDS_PER_MINUTE * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** A span of UTC epoch milliseconds. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** The start is inclusive and the end is exclusive. */
export function isWithinInterval(timeMs: number, interval: TimeInterval): boolean {
  return timeMs >= interval.startMs && timeMs < interval.endMs;
}
