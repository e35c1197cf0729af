import { resolveCoordinates } from '@/services/location/resolveLocation';

import { isAtSea } from './openSea';

it.each([
  ['the middle of the Strait of Gibraltar', 35.95, -5.6],
  ['3 km off the beach of Cádiz', 36.49, -6.32],
  ['the Red Sea', 24, 36.8],
  ['the antimeridian', -30, 180],
  ['the North Pole', 89.5, 0],
])('is true for %s', (_name, latitude, longitude) => {
  expect(isAtSea(resolveCoordinates({ latitude, longitude }))).toBe(true);
});

it.each([
  ['the beach of Bolonia', 36.0875, -5.776],
  ['the spit of Cádiz', 36.48, -6.262],
  ['the Sahara', 25, 25],
  ['Formentera', 38.7, 1.45],
  ['Malé, whose island the basemap omits', 4.175, 73.51],
  ['the Australian desert', -22, 132],
])('is false for %s', (_name, latitude, longitude) => {
  expect(isAtSea(resolveCoordinates({ latitude, longitude }))).toBe(false);
});
