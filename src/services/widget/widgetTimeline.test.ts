import fc from 'fast-check';

import { findLocation } from '../../../dev/sampleLocations';
import { findWidgetEntry } from '../../../dev/standIns/fakeWidgetPublisher';
import {
  BARCELONA,
  BRIEF_TOTALITY_2026,
  createSavedPlace,
  ENGLISH,
  JANUARY_2027,
  MADRID,
  TARIFA,
} from '../../../test/alertFixtures';
import { createUniformArbitrary } from '../../../test/eclipseArbitraries';
import { NORTH_MALAGA_TEXT } from '../../../test/locations';
import type { ObserverLocation } from '@/db/observerLocation';
import { getDaysUntilEclipse } from '@/services/verdict/countdown';
import { findNextEclipse } from '@/services/verdict/eclipseSchedule';

import { buildWidgetTimeline } from './widgetTimeline';

function buildTimeline(
  location: ObserverLocation | null,
  time = JANUARY_2027,
  dailyEntryLimit = Infinity,
) {
  return buildWidgetTimeline({
    primaryPlace: location && createSavedPlace(location),
    format: ENGLISH,
    nowMs: Date.parse(time),
    dailyEntryLimit,
  });
}

/** What the widget shows at `time`, from a timeline that was published in January 2027. */
function getEntry(location: ObserverLocation | null, time: string, dailyEntryLimit?: number) {
  return findWidgetEntry(buildTimeline(location, JANUARY_2027, dailyEntryLimit), Date.parse(time));
}

function listCountdownCaptions(location: ObserverLocation, time: string, date: string) {
  return buildTimeline(location, time)
    .filter(({ countdownEndMs }) => countdownEndMs)
    .filter(({ countdownEndMs }) => new Date(countdownEndMs!).toISOString().startsWith(date))
    .map(({ caption }) => caption);
}

test('it starts with the days to go at the primary place', () => {
  expect(buildTimeline(TARIFA)[0]).toEqual({
    startMs: Date.parse(JANUARY_2027),
    glyph: 'total',
    title: 'Place 0',
    value: '204',
    caption: 'days to go',
    detail: 'Total · 2 Aug 2027',
  });
});

test('the day count changes at midnight at the place', () => {
  expect(getEntry(TARIFA, '2027-07-31T21:59:59Z')).toMatchObject({ value: '2' });
  expect(getEntry(TARIFA, '2027-07-31T22:00:00Z')).toMatchObject({
    value: '1',
    caption: 'day to go',
  });
});

test('a partial location counts down to its three contacts', () => {
  expect(listCountdownCaptions(MADRID, JANUARY_2027, '2027-08-02')).toEqual([
    'Eclipse begins',
    'Maximum',
    'Eclipse ends',
  ]);
});

test('a contact below the horizon is replaced by sunset', () => {
  expect(listCountdownCaptions(BARCELONA, JANUARY_2027, '2028-01-26')).toEqual([
    'Eclipse begins',
    'Ring begins',
    'Maximum',
    'Ends at sunset',
  ]);
});

test('a timeline built during the eclipse starts at the next contact', () => {
  expect(listCountdownCaptions(TARIFA, '2027-08-02T08:49:00Z', '2027-08-02')).toEqual([
    'Glasses back on',
    'Eclipse ends',
  ]);
});

test('a countdown during totality carries the filter rule', () => {
  expect(getEntry(TARIFA, '2027-08-02T08:49:00Z')?.detail).toBe('Glasses on before totality ends');
});

test('the countdown to totality ends at C2, as on Place Detail', () => {
  const entry = getEntry(TARIFA, '2027-08-02T08:45:00Z');
  expect(entry).toMatchObject({
    caption: 'Totality begins',
    detail: 'Glasses on\n10:45:09 · UTC+2',
  });
});

test('the countdown during totality ends with the unfiltered interval, before C3', () => {
  const entry = getEntry(TARIFA, '2027-08-02T08:48:00Z');
  expect(ENGLISH.formatTime(entry!.countdownEndMs!, 0)).toBe('08:49:42');
});

test('between the end of the unfiltered interval and C3 it says "Glasses on"', () => {
  expect(getEntry(TARIFA, '2027-08-02T08:49:44Z')).toMatchObject({
    caption: 'Eclipse ends',
    detail: 'Glasses on\n12:00:46 · UTC+2',
  });
});

test('a countdown during annularity says to keep the glasses on', () => {
  expect(getEntry(BARCELONA, '2028-01-26T16:55:00Z')?.detail).toContain('Glasses on throughout');
});

test('a totality without an unfiltered interval says to keep the glasses on throughout', () => {
  const timeline = buildTimeline(BRIEF_TOTALITY_2026, '2026-08-12T12:00:00Z');
  const entry = timeline.find(({ caption }) => caption === 'Totality ends');
  expect(entry?.detail).toContain('Glasses on throughout');
});

test('a countdown entry holds the clock time, for a platform that cannot count down', () => {
  expect(getEntry(TARIFA, '2027-08-02T08:00:00Z')).toMatchObject({
    caption: 'Totality begins',
    value: '10:45',
  });
});

test.each([
  ['the skyline', BARCELONA, 'Annular\nBehind hills\n26 Jan 2028'],
  ['a low Sun', findLocation('Tangier'), 'Annular\nLow Sun\n26 Jan 2028'],
])('the day count warns of %s', (_, location, expectedDetail) => {
  expect(getEntry(location, '2028-01-20T12:00:00Z')?.detail).toBe(expectedDetail);
});

test('"Today" ends at local midnight where the eclipse is not visible', () => {
  const timeline = buildTimeline(MADRID, '2035-09-01T12:00:00Z');
  const getValue = (time: string) => findWidgetEntry(timeline, Date.parse(time))?.value;
  expect([getValue('2035-09-02T21:59:59Z'), getValue('2035-09-02T22:00:00Z')]).toEqual([
    'Today',
    'Ended',
  ]);
});

test('after the last contact it names the next eclipse', () => {
  expect(getEntry(TARIFA, '2027-08-02T12:00:00Z')).toMatchObject({
    value: 'Ended',
    detail: expect.stringContaining('26 Jan 2028'),
  });
});

test('once the eclipse is past it counts the days to the next one', () => {
  expect(getEntry(TARIFA, '2027-08-03T10:00:00Z')?.value).toBe('176');
});

test('after the eclipse after next it asks for the app to be opened', () => {
  expect(getEntry(TARIFA, '2028-01-27T00:00:00Z')?.detail).toBe('Open the app to see it');
});

test('an officially total location outside the path is not shown as total', () => {
  expect(buildTimeline(findLocation(NORTH_MALAGA_TEXT))[0]).toMatchObject({
    glyph: 'limit',
    detail: 'Total (official)\nSpot outside the path\n2 Aug 2027',
  });
});

test('with no place saved it shows the current eclipse', () => {
  expect(buildTimeline(null)[0]).toMatchObject({
    title: 'No place saved',
    detail: 'Annular · 6 Feb 2027',
  });
});

test('with no place saved it asks for one on the day', () => {
  expect(getEntry(null, '2027-02-06T15:00:00Z')).toMatchObject({
    value: 'Today',
    caption: 'Add a place for times',
  });
});

test('after the whole catalogue it has one entry', () => {
  expect(buildTimeline(TARIFA, '2036-01-01T00:00:00Z')).toMatchObject([
    { caption: 'No later eclipse' },
  ]);
});

describe('beyond the daily entry limit', () => {
  test('it shows the date of the eclipse', () => {
    expect(getEntry(TARIFA, '2027-05-01T12:00:00Z', 60)?.value).toBe('2 Aug 2027');
  });

  test('the final month still counts the days', () => {
    expect(getEntry(TARIFA, '2027-07-03T12:00:00Z', 60)?.value).toBe('30');
  });
});

describe('at any time and place', () => {
  /** Havana, Santiago, Cairo and Nuuk change their clocks at or near midnight. */
  const towns = ['Tarifa', 'Havana', 'Santiago', 'Cairo', 'Nuuk', 'Auckland', 'Honolulu'];
  const locationArbitrary = fc.constantFrom(null, ...towns.map(findLocation));
  const timeArbitrary = createUniformArbitrary(Date.UTC(2026, 0), Date.UTC(2036, 0)).map((timeMs) =>
    new Date(timeMs).toISOString(),
  );

  test('entries start now and follow each other at whole milliseconds', () => {
    fc.assert(
      fc.property(locationArbitrary, timeArbitrary, (location, time) => {
        const startTimes = buildTimeline(location, time).map(({ startMs }) => startMs);
        expect(startTimes[0]).toBe(Date.parse(time));
        expect(startTimes).toEqual([...new Set(startTimes.map(Math.round))].sort((a, b) => a - b));
      }),
      { numRuns: 50 },
    );
  });

  test('each day count is the one that Home shows, from its first millisecond to its last', () => {
    fc.assert(
      fc.property(locationArbitrary, timeArbitrary, (location, time) => {
        const getHomeValue = (timeMs: number) =>
          String(getDaysUntilEclipse(findNextEclipse(location, timeMs)!, location, timeMs));
        const wrongEntries = buildTimeline(location, time).filter(
          ({ startMs, value, caption }, index, entries) =>
            caption.endsWith('to go') &&
            [startMs, entries[index + 1].startMs - 1].some((atMs) => getHomeValue(atMs) !== value),
        );
        expect(wrongEntries).toEqual([]);
      }),
      { numRuns: 30 },
    );
  });

  test('a limit of 60 days gives at most 150 entries', () => {
    fc.assert(
      fc.property(locationArbitrary, timeArbitrary, (location, time) => {
        expect(buildTimeline(location, time, 60).length).toBeLessThanOrEqual(150);
      }),
      { numRuns: 50 },
    );
  });
});
