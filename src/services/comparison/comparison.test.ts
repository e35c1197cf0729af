import fc from 'fast-check';

import {
  comparePlaces,
  compareWithoutCloud,
  getTitles,
  type Weather,
} from '../../../test/comparisonFixtures';

test('without cloud, places rank by central duration and then by the covered share', () => {
  const rows = compareWithoutCloud(['Sydney', 'Madrid', 'Cádiz', 'Sevilla', 'Luxor']);
  expect(getTitles(rows)).toEqual(['Luxor', 'Cádiz', 'Sevilla', 'Madrid', 'Sydney']);
});

test('where official verdicts differ, the location inside the path ranks above the one outside', () => {
  const rows = compareWithoutCloud(['North Málaga', 'Sevilla', 'East Almería', 'Cádiz']);
  expect(getTitles(rows)).toEqual(['Cádiz', 'East Almería', 'North Málaga', 'Sevilla']);
});

test('Sóller, behind hills, ranks below the west coast of Ibiza in any weather', () => {
  const rows = comparePlaces({ Sóller: { low: 0 }, 'West Ibiza': { low: 100 } }, '2028-01-26');
  expect(getTitles(rows)).toEqual(['West Ibiza', 'Sóller']);
});

test('a place under 96% low cloud ranks below every place with a clear sky', () => {
  const rows = comparePlaces({ Tarifa: { low: 96 }, Málaga: { low: 10 }, Sevilla: { low: 0 } });
  expect(getTitles(rows)).toEqual(['Málaga', 'Sevilla', 'Tarifa']);
});

test('high cloud lowers the rank less than a little low cloud', () => {
  const rows = comparePlaces({ Algeciras: { low: 20 }, Tarifa: { low: 0, high: 96 } });
  expect(getTitles(rows)).toEqual(['Tarifa', 'Algeciras']);
});

test.each([
  [70, 'Tarifa'],
  [60, 'Cádiz'],
])(
  '4:39 with %d%% clear days against 2:54 with 84%% ranks %s first',
  (clearDays, expectedTitle) => {
    const rows = comparePlaces({ Tarifa: { clearDays }, Cádiz: { clearDays: 84 } });
    expect(rows[0].title).toBe(expectedTitle);
  },
);

test('a place without cloud data is not assumed to be clear', () => {
  const rows = comparePlaces({ Cádiz: null, Tarifa: { clearDays: 40 } });
  expect(getTitles(rows)).toEqual(['Tarifa', 'Cádiz']);
});

test('the ranking does not depend on the order of saving', () => {
  const names = ['Tarifa', 'Cádiz', 'North Málaga', 'East Almería', 'Madrid', 'Sydney', 'Perth'];
  const weatherArbitrary = fc.constantFrom<Weather>(null, { low: 0 }, { low: 50 }, { low: 100 });
  fc.assert(
    fc.property(
      fc.shuffledSubarray(names, { minLength: 2 }),
      fc.array(weatherArbitrary, { minLength: names.length }),
      (savedNames, weathers) => {
        const entries = savedNames.map((name, index) => [name, weathers[index]] as const);
        const expectedTitles = getTitles(comparePlaces(Object.fromEntries(entries)));
        expect(getTitles(comparePlaces(Object.fromEntries(entries.reverse())))).toEqual(
          expectedTitles,
        );
      },
    ),
    { numRuns: 25 },
  );
});

test('bars are shares of the longest central phase', () => {
  const rows = compareWithoutCloud(['Luxor', 'Tarifa', 'North Málaga']);
  expect(rows.map(({ durationFraction }) => durationFraction)).toEqual([
    1,
    expect.closeTo(279 / 381),
    0,
  ]);
});

test('distances are from the primary place', () => {
  const rows = compareWithoutCloud(['Cádiz', 'Tarifa']);
  expect(rows.map(({ distanceKm }) => Math.round(distanceKm))).toEqual([84, 0]);
});
