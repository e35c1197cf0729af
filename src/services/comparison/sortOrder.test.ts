import { comparePlaces, compareWithoutCloud, getTitles } from '../../../test/comparisonFixtures';

import { getNextSortOrder, sortComparisonRows } from './sortOrder';

const rows = comparePlaces({
  Cádiz: { low: 10 },
  Luxor: { low: 95 },
  Ávila: { low: 0 },
  Sydney: null,
});

test.each([
  ['place', ['Ávila', 'Cádiz', 'Luxor', 'Sydney']],
  ['duration', ['Luxor', 'Cádiz', 'Ávila', 'Sydney']],
  ['view', ['Luxor', 'Ávila', 'Cádiz', 'Sydney']],
  ['cloud', ['Ávila', 'Cádiz', 'Luxor', 'Sydney']],
  ['distance', ['Cádiz', 'Ávila', 'Luxor', 'Sydney']],
] as const)('the column %s gives the order %j', (column, expectedTitles) => {
  expect(getTitles(sortComparisonRows(rows, { column, isReversed: false }))).toEqual(
    expectedTitles,
  );
});

test('a reversed order keeps rows without a value last', () => {
  const sortedRows = sortComparisonRows(rows, { column: 'duration', isReversed: true });
  expect(getTitles(sortedRows)).toEqual(['Ávila', 'Cádiz', 'Luxor', 'Sydney']);
});

test('the view column puts an open skyline above a higher Sun behind hills', () => {
  const sunsetRows = compareWithoutCloud(['Castellón', 'West Ibiza', 'Sóller'], '2028-01-26');
  const sortedRows = sortComparisonRows(sunsetRows, { column: 'view', isReversed: false });
  expect(getTitles(sortedRows)).toEqual(['West Ibiza', 'Castellón', 'Sóller']);
});

test.each([
  [null, 'cloud', { column: 'cloud', isReversed: false }],
  [{ column: 'cloud', isReversed: false }, 'cloud', { column: 'cloud', isReversed: true }],
  [{ column: 'cloud', isReversed: true }, 'cloud', { column: 'cloud', isReversed: false }],
  [{ column: 'cloud', isReversed: false }, 'place', null],
  [null, 'place', { column: 'place', isReversed: false }],
  [{ column: 'place', isReversed: false }, 'place', { column: 'place', isReversed: true }],
  [{ column: 'place', isReversed: true }, 'place', null],
] as const)('from %j a press on %s gives %j', (order, column, expectedOrder) => {
  expect(getNextSortOrder(order, column)).toEqual(expectedOrder);
});
