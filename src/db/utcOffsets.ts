import memoize from 'memoize';

export interface OffsetSchedule {
  /** The instants at which the offset changes, ascending. */
  transitionsMs: number[];
  /** The offset before the first transition, then the offset from each transition on. */
  offsetsMinutes: number[];
}

export interface UtcOffsetData {
  schedules: OffsetSchedule[];
  scheduleIndexByTimeZone: Record<string, number>;
}

const loadData = memoize((): UtcOffsetData => require('../../data/generated/utcOffsets.json'));

/**
 * Returns the offset of an IANA zone in minutes east of Greenwich. It reads bundled tzdata, because
 * a phone's own copy can be years old. The data covers 2026 to 2036; a time outside that range
 * gets the offset at the nearer end.
 */
export function getUtcOffsetMinutes(timeZone: string, timeMs: number): number {
  const { schedules, scheduleIndexByTimeZone } = loadData();
  const schedule = schedules[scheduleIndexByTimeZone[timeZone]];
  if (!schedule) throw new Error(`No UTC offsets for timeZone "${timeZone}"`);
  const elapsedTransitions = schedule.transitionsMs.filter((startMs) => startMs <= timeMs);
  return schedule.offsetsMinutes[elapsedTransitions.length];
}

export function hasUtcOffsets(timeZone: string): boolean {
  return Object.hasOwn(loadData().scheduleIndexByTimeZone, timeZone);
}
