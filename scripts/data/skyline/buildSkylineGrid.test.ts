import { createTerrain } from '../../../test/syntheticTerrain';
import { getEclipse } from '@/db/eclipses';
import { decodeSkylineCell, findGridCell } from '@/db/skylineGrid';


import { buildSkylineGrid } from './buildSkylineGrid';

/** An island in the path, whose Sun is at azimuth 242°. A plateau rises west of 2.6° W. */
const ISLAND = [
  [-2.65, 38.4],
  [-2.5, 38.4],
  [-2.5, 38.5],
  [-2.65, 38.5],
  [-2.65, 38.4],
];

const grid = buildSkylineGrid({
  eclipse: getEclipse('2028-01-26'),
  terrain: createTerrain({ west: -2.7, south: 38.3, east: -2.4, north: 38.6 }, (_, longitude) =>
    longitude < -2.6 ? 505 : 0,
  ),
  landRings: [ISLAND],
  bounds: { west: -3, south: 38, east: -2, north: 39 },
});

function readCell(latitude, longitude) {
  return decodeSkylineCell(grid.getValue(findGridCell({ latitude, longitude })));
}

test('the altitude is that of the terrain along the azimuth of the Sun', () => {
  // The plateau is 6.92 km due west, and so 7.83 km along the ray: atan(495.8 / 7,830) is 3.62°.
  expect(readCell(38.48125, -2.52125).altitudeDeg).toBeCloseTo(3.62, 1);
});

test('the altitude on the plateau is 0°', () => {
  expect(readCell(38.45, -2.62).altitudeDeg).toBe(0);
});

test('the sea 500 m from the coast has a value', () => {
  expect(readCell(38.45, -2.494)).toMatchObject({ isLand: false });
});

test('the sea 3 km from the coast has no value', () => {
  expect(readCell(38.45, -2.465)).toBeNull();
});
