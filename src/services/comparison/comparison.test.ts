import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse } from '@/db/eclipses';

import {
  buildComparison,
  type ComparisonRow,
  DEFAULT_SORT_ORDER,
  getNextSortOrder,
  sortComparisonRows,
} from './comparison';

function compareTowns(names: string[], eclipseId = '2027-08-02') {
  const savedPlaces = names.map((name, index) => ({
    id: name,
    label: name,
    location: findLocation(name),
    alertsEnabled: false,
    createdAtMs: index,
  }));
  return buildComparison(getEclipse(eclipseId), savedPlaces);
}

function getLabels(rows: ComparisonRow[]) {
  return rows.map(({ savedPlace }) => savedPlace.label);
}

test('rows rank by central duration, then by obscuration', () => {
  const { rows } = compareTowns(['Sydney', 'Madrid', 'Cádiz', 'Sevilla', 'Luxor']);

  expect(getLabels(rows)).toEqual(['Luxor', 'Cádiz', 'Sevilla', 'Madrid', 'Sydney']);
});

test('bars are shares of the longest central phase', () => {
  const { rows } = compareTowns(['Luxor', 'Tarifa', 'Madrid']);

  expect(rows.map(({ barFraction }) => barFraction)).toEqual([1, expect.closeTo(279 / 381), 0]);
});

test('bars show the obscuration when no place has a central phase', () => {
  expect(compareTowns(['Madrid']).rows[0].barFraction).toBeCloseTo(0.863);
});

test('a location outside the path gains no bar from its official verdict', () => {
  const { rows } = compareTowns(['36.83, -4.42', 'Cádiz']);

  expect(rows[1]).toMatchObject({ circumstances: { verdict: 'total' }, barFraction: 0 });
});

test('no row is best when no place sees the eclipse', () => {
  expect(compareTowns(['Sydney']).bestRow).toBeNull();
});

test.each([
  ['start', ['Cádiz', 'Ávila', 'Luxor']],
  ['altitude', ['Luxor', 'Ávila', 'Cádiz']],
  ['limit', ['Luxor', 'Cádiz', 'Ávila']],
  ['name', ['Ávila', 'Cádiz', 'Luxor']],
] as const)('choosing the key %s gives the order %j', (key, expectedLabels) => {
  const { rows } = compareTowns(['Luxor', 'Ávila', 'Cádiz']);

  const sortedRows = sortComparisonRows(rows, getNextSortOrder(DEFAULT_SORT_ORDER, key));

  expect(getLabels(sortedRows)).toEqual(expectedLabels);
});

test('a reversed order keeps rows without a value last', () => {
  const { rows } = compareTowns(['Sydney', 'Luxor', 'Madrid']);

  const sortedRows = sortComparisonRows(rows, getNextSortOrder(DEFAULT_SORT_ORDER, 'duration'));

  expect(getLabels(sortedRows)).toEqual(['Madrid', 'Luxor', 'Sydney']);
});
