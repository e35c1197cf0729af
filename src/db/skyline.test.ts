import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { getSkylineAltitudeDeg, readSkylineCell } from './skyline';
import { findGridCell } from './skylineGrid';

const ECLIPSE_ID = '2028-01-26';
const GRID_DIRECTORY = path.join(__dirname, '../../data/generated/skyline');

test.each([
  ['the Barceloneta beach', 41.3775, 2.1925],
  ['the island of Tabarca', 38.166, -0.478],
  ['the sand bar of La Manga', 37.745, -0.737],
  ['Cape St Vincent', 37.023, -8.9965],
  ['Punta de Tarifa', 36.001, -5.609],
])('the skyline is known at %s', (_name, latitude, longitude) => {
  expect(getSkylineAltitudeDeg(ECLIPSE_ID, { latitude, longitude })).not.toBeNull();
});

test.each([
  ['on the open sea', 39.3, 0.6],
  ['far outside the path', 42.9, -8.5],
  ['at the South Pole', -90, 180],
])('the skyline is unknown %s', (_name, latitude, longitude) => {
  expect(getSkylineAltitudeDeg(ECLIPSE_ID, { latitude, longitude })).toBeNull();
});

test.each([
  ['in Granada', 37.188, -3.607, true],
  ['500 m off Málaga', 36.712, -4.403, false],
  ['on the Albufera lagoon', 39.335, -0.35, false],
])('isLand %s (%d, %d) is %s', (_name, latitude, longitude, expected) => {
  expect(readSkylineCell(ECLIPSE_ID, findGridCell({ latitude, longitude })).isLand).toBe(expected);
});

test('the grid takes at most 3.5 MB', () => {
  const byteCount = readdirSync(GRID_DIRECTORY)
    .map((fileName) => statSync(path.join(GRID_DIRECTORY, fileName)).size)
    .reduce((sum, size) => sum + size);

  expect(byteCount).toBeLessThan(3_500_000);
});
