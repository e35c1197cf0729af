import { findLocation } from '../../../dev/sampleLocations';
import {
  createTotalLocations,
  createUserData,
  ENGLISH,
  JANUARY_2027,
  MADRID,
  SPANISH,
  TARIFA,
} from '../../../test/alertFixtures';
import { getEclipse } from '@/db/eclipses';
import type { UserData } from '@/db/userData';

import type { SelectionOptions } from './alertSelection';
import { computeExpectedAlerts } from './expectedAlerts';

function computeResults(userData: UserData, time = JANUARY_2027, format = ENGLISH) {
  return computeExpectedAlerts(userData, format, Date.parse(time)).places;
}

function listOverLimitIds(userData: UserData) {
  return computeResults(userData)
    .filter(({ omissionReason }) => omissionReason === 'overLimit')
    .map(({ savedPlace }) => savedPlace.id);
}

test('a place with alerts turned off has none', () => {
  const userData = createUserData([TARIFA]);
  userData.savedPlaces[0].alertsEnabled = false;
  expect(computeResults(userData)).toEqual([]);
});

test('alerts are for the next eclipse at the place, not the current eclipse', () => {
  const [{ alerts }] = computeResults(createUserData([MADRID]));
  expect(alerts.map(({ target }) => target?.eclipseId)).toEqual(Array(3).fill('2027-08-02'));
});

test('only the kinds that are turned on are expected', () => {
  const [{ alerts }] = computeResults(createUserData([TARIFA], { alertKinds: ['hourBefore'] }));
  expect(alerts.map(({ kind }) => kind)).toEqual(['hourBefore']);
});

test('an alert whose time has passed is not expected', () => {
  const [{ alerts }] = computeResults(createUserData([TARIFA]), '2027-08-02T08:00:00Z');
  expect(alerts.map(({ kind }) => kind)).toEqual(['totalityStart', 'totalityEnd']);
});

test.each([
  ['kindsDisabled', JANUARY_2027, { alertKinds: [] }],
  ['allElapsed', '2027-08-02T09:00:00Z', {}],
  ['noEclipse', '2036-01-01T00:00:00Z', {}],
])('a place without alerts gives the reason %s', (reason, time, settings) => {
  expect(computeResults(createUserData([TARIFA], settings), time)[0].omissionReason).toBe(reason);
});

test.each([ENGLISH, SPANISH])('every alert names its place in $language', (format) => {
  const [{ alerts }] = computeResults(createUserData([TARIFA]), JANUARY_2027, format);
  expect(alerts.filter(({ title }) => title.includes('Place 0'))).toHaveLength(5);
});

test('a label that looks like a translation placeholder stays text', () => {
  const userData = createUserData([TARIFA]);
  userData.savedPlaces[0].customLabel = '{{time}} $t(common.back) $& <b>';
  expect(computeResults(userData)[0].alerts[0].title).toBe(
    '{{time}} $t(common.back) $& <b>: eclipse tomorrow',
  );
});

describe('while the live guide has a location', () => {
  const MALAGA = findLocation('Málaga');
  const guideTarget = {
    eclipse: getEclipse('2027-08-02'),
    location: TARIFA,
    hasFilterReminder: false,
  };

  function listTitles(userData: UserData, options: SelectionOptions) {
    const nowMs = Date.parse('2027-08-02T07:00:00Z');
    const { places, guideAlerts } = computeExpectedAlerts(userData, ENGLISH, nowMs, options);
    return [...places.flatMap(({ alerts }) => alerts), ...guideAlerts].map(({ title }) => title);
  }

  test('only that location has totality alerts', () => {
    expect(listTitles(createUserData([MALAGA]), { guideTarget })).toEqual([
      'Place 0: eclipse in ten minutes',
      'Tarifa: totality begins',
      'Glasses on now · Tarifa',
    ]);
  });

  test('a saved place at that location provides the title and no second alert', () => {
    expect(listTitles(createUserData([TARIFA]), { guideTarget }).slice(1)).toEqual([
      'Place 0: totality begins',
      'Glasses on now · Place 0',
    ]);
  });

  test('a location without totality leaves no totality alert', () => {
    const options = { guideTarget: { ...guideTarget, location: MADRID } };
    expect(listTitles(createUserData([MALAGA]), options)).toEqual([
      'Place 0: eclipse in ten minutes',
    ]);
  });

  test('the filter reminder replaces the end alert', () => {
    const options = { guideTarget: { ...guideTarget, hasFilterReminder: true } };
    expect(listTitles(createUserData([MALAGA]), options).slice(1)).toEqual([
      'Tarifa: totality begins',
    ]);
  });

  test('a disabled kind stays disabled', () => {
    const userData = createUserData([MALAGA], { alertKinds: ['totalityEnd'] });
    expect(listTitles(userData, { guideTarget })).toEqual(['Glasses on now · Tarifa']);
  });

  test('a user without alerts gets none', () => {
    expect(listTitles(createUserData([]), { guideTarget })).toEqual([]);
  });
});

describe('the limit of pending alerts', () => {
  test('omits all alerts of the newest places', () => {
    expect(listOverLimitIds(createUserData(createTotalLocations(14)))).toEqual([
      'place-12',
      'place-13',
    ]);
  });

  test('never omits the primary place', () => {
    const userData = createUserData(createTotalLocations(13), { primaryPlaceId: 'place-12' });
    expect(listOverLimitIds(userData)).toEqual(['place-11']);
  });

  test('prefers a place whose eclipse comes sooner', () => {
    const sydney = { ...TARIFA, latitude: -33.87, longitude: 151.21, municipalityCode: null };
    const userData = createUserData([MADRID, sydney, ...createTotalLocations(11)]);
    expect(listOverLimitIds(userData)).toEqual(['place-1']);
  });
});
