// Extracts the UTC offsets of every IANA zone for the years of the eclipse catalogue.
import moment from 'moment-timezone';

import type { OffsetSchedule, UtcOffsetData } from '@/db/utcOffsets';

import { writeGeneratedJson } from './generatedFiles';

const START_MS = Date.UTC(2026, 0, 1);
const END_MS = Date.UTC(2037, 0, 1);

function buildSchedule(timeZone: string): OffsetSchedule {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`moment-timezone has no data for timeZone "${timeZone}"`);
  const transitionsMs = zone.untils.filter((timeMs) => timeMs > START_MS && timeMs < END_MS);
  return {
    transitionsMs,
    // moment-timezone counts minutes west of Greenwich.
    offsetsMinutes: [START_MS, ...transitionsMs].map((timeMs) => -zone.utcOffset(timeMs)),
  };
}

const data: UtcOffsetData = { schedules: [], scheduleIndexByTimeZone: {} };
const serializedSchedules: string[] = [];
for (const timeZone of moment.tz.names()) {
  const schedule = buildSchedule(timeZone);
  const serializedSchedule = JSON.stringify(schedule);
  if (!serializedSchedules.includes(serializedSchedule)) {
    serializedSchedules.push(serializedSchedule);
    data.schedules.push(schedule);
  }
  data.scheduleIndexByTimeZone[timeZone] = serializedSchedules.indexOf(serializedSchedule);
}
writeGeneratedJson('utcOffsets.json', data);
console.log(`  tzdata ${moment.tz.dataVersion}, ${moment.tz.names().length} zones`);
