// Compares the bundled time zones with geo-tz. Usage: npx tsx scripts/checkTimeZones.ts
import fc from 'fast-check';
import { find as findReferenceZones } from 'geo-tz/all';

import { computeGridPosition, GRID_SIZE } from '@/db/timeZoneGrid';
import { findTimeZone } from '@/db/timeZones';
import { getUtcOffsetMinutes } from '@/db/utcOffsets';
import { RADIANS_PER_DEGREE } from '@/utils/geodesy';

import { findDetailedCellIds } from './data/timeZones/detailedCells';

const SAMPLE_COUNT = 500_000;
const TIME_MS = Date.UTC(2027, 7, 2);

/** Uniform from -1 to 1. */
const fraction = fc.noBias(fc.integer({ min: -1e9, max: 1e9 })).map((value) => value / 1e9);
const samples = fc.sample(fc.tuple(fraction, fraction), { seed: 1, numRuns: SAMPLE_COUNT });

const detailedCellIds = findDetailedCellIds();
const counts = {
  centralPathsAndIberia: { points: 0, wrongOffsets: 0 },
  elsewhere: { points: 0, wrongOffsets: 0 },
};
for (const [sineOfLatitude, longitudeFraction] of samples) {
  const latitude = Math.asin(sineOfLatitude) / RADIANS_PER_DEGREE;
  const longitude = longitudeFraction * 180;
  const [expectedZone] = findReferenceZones(latitude, longitude);
  // On the open sea the app uses the nearest town, and geo-tz the nautical zone.
  if (expectedZone.startsWith('Etc/')) continue;

  const [column, row] = computeGridPosition(longitude, latitude).map(Math.floor);
  const isDetailed = detailedCellIds.has(row * GRID_SIZE + column);
  const count = isDetailed ? counts.centralPathsAndIberia : counts.elsewhere;
  const offsetMinutes = getUtcOffsetMinutes(findTimeZone({ latitude, longitude }), TIME_MS);
  count.points++;
  if (offsetMinutes !== getUtcOffsetMinutes(expectedZone, TIME_MS)) count.wrongOffsets++;
}
console.table(counts);
