import { KM_PER_DEGREE } from '@/utils/geodesy';

import { computeDestination } from './greatCircle';

test('travelling east across the antimeridian wraps the longitude', () => {
  const destination = computeDestination({ latitude: 0, longitude: 179 }, 90, 2 * KM_PER_DEGREE);

  expect(destination.longitude).toBeCloseTo(-179, 9);
});

test('travelling north over the pole arrives on the opposite meridian', () => {
  const destination = computeDestination({ latitude: 89, longitude: 10 }, 0, 3 * KM_PER_DEGREE);

  expect(destination.latitude).toBeCloseTo(88, 9);
  expect(destination.longitude).toBeCloseTo(-170, 9);
});
