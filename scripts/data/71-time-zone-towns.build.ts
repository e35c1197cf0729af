// The largest town of each time zone, from which Home finds an eclipse without a position.
import moment from 'moment-timezone';

import type { TimeZoneTown } from '@/db/timeZoneTowns';

import { writeGeneratedJson } from './generatedFiles';
import { readGeoNamesRows } from './geoNames';

const roundDegrees = (degrees: number): number => Number(degrees.toFixed(2));

const rowsByPopulation = readGeoNamesRows().toSorted((first, second) => (second.population ?? 0) - (first.population ?? 0));
const towns: Record<string, TimeZoneTown> = {};
for (const { timeZone, countryCode, latitude, longitude } of rowsByPopulation) {
  if (timeZone === null || moment.tz.zone(timeZone) === null) continue;
  const town = { countryCode, timeZone, latitude: roundDegrees(latitude), longitude: roundDegrees(longitude) };
  // Phones can report ICU's name for a zone, such as Asia/Calcutta for Asia/Kolkata.
  const icuTimeZone = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  towns[timeZone] ??= town;
  towns[icuTimeZone] ??= town;
}
writeGeneratedJson('timeZoneTowns.json', towns);
