import fc from 'fast-check';

import { findLocation } from '../../../dev/sampleLocations';
import { BARCELONA, BRIEF_TOTALITY_2026, MADRID, TARIFA } from '../../../test/alertFixtures';
import { createNearLimitArbitrary } from '../../../test/eclipseArbitraries';
import { EAST_ALMERIA_TEXT, NORTH_MALAGA_TEXT, NORTHERN_LIMIT_TEXT } from '../../../test/locations';
import { type Eclipse, getEclipse } from '@/db/eclipses';
import { getUnfilteredInterval } from '@/services/safety/unfilteredInterval';
import { getCircumstances, type VerdictLocation } from '@/services/verdict/circumstances';

import { getAlertTimes } from './alertTimes';

const ECLIPSE_2027 = getEclipse('2027-08-02');
const ADVANCE_KINDS = ['dayBefore', 'hourBefore', 'tenMinBefore'];

function getFireTimes(eclipse: Eclipse, location: VerdictLocation) {
  return Object.fromEntries(
    getAlertTimes(eclipse, location).map(({ kind, fireAtMs }) => [kind, fireAtMs]),
  );
}

test('advance alerts fire a day, an hour and ten minutes before C1', () => {
  const c1Ms = Math.round(getCircumstances(ECLIPSE_2027, TARIFA).visible!.events[0].timeMs);
  expect(getFireTimes(ECLIPSE_2027, TARIFA)).toMatchObject({
    dayBefore: c1Ms - 86_400_000,
    hourBefore: c1Ms - 3_600_000,
    tenMinBefore: c1Ms - 600_000,
  });
});

test('advance alerts count back from sunrise where C1 is below the horizon', () => {
  const earlyLocation = findLocation('30, -38');
  const [firstEvent] = getCircumstances(ECLIPSE_2027, earlyLocation).visible!.events;
  expect(firstEvent.name).toBe('sunrise');
  expect(getFireTimes(ECLIPSE_2027, earlyLocation).tenMinBefore).toBe(
    Math.round(firstEvent.timeMs) - 600_000,
  );
});

test('the start alert fires at C2', () => {
  const c2 = getCircumstances(ECLIPSE_2027, TARIFA).visible!.events[1];
  expect(getFireTimes(ECLIPSE_2027, TARIFA).totalityStart).toBe(Math.round(c2.timeMs));
});

test('the end alert fires 15 s before the unfiltered interval ends', () => {
  const { endMs } = getUnfilteredInterval(ECLIPSE_2027, TARIFA)!;
  expect(getFireTimes(ECLIPSE_2027, TARIFA).totalityEnd).toBe(Math.round(endMs) - 15_000);
});

test('without an unfiltered interval, the end alert fires 15 s before C3', () => {
  const location = BRIEF_TOTALITY_2026;
  const { endMs } = getCircumstances(getEclipse('2026-08-12'), location).centralPhase!;
  expect(getUnfilteredInterval(getEclipse('2026-08-12'), location)).toBeNull();
  expect(getFireTimes(getEclipse('2026-08-12'), location).totalityEnd).toBe(
    Math.round(endMs) - 15_000,
  );
});

test.each([
  ['a partial location', '2027-08-02', MADRID],
  ['an annular location', '2028-01-26', BARCELONA],
  ['a location on the limit', '2027-08-02', findLocation(NORTHERN_LIMIT_TEXT)],
  ['an officially total location outside the path', '2027-08-02', findLocation(NORTH_MALAGA_TEXT)],
  ['an officially partial location inside the path', '2027-08-02', findLocation(EAST_ALMERIA_TEXT)],
])('%s has no totality alerts', (_description, eclipseId, location) => {
  expect(Object.keys(getFireTimes(getEclipse(eclipseId), location))).toEqual(ADVANCE_KINDS);
});

test('an eclipse that is not visible has no alerts', () => {
  expect(getAlertTimes(getEclipse('2028-07-22'), MADRID)).toEqual([]);
});

test('near any limit, alerts are in time order and none follows the last visible moment', () => {
  fc.assert(
    fc.property(createNearLimitArbitrary(15), ({ eclipse, observer }) => {
      const location = { ...observer, timeZone: 'Etc/GMT', municipalityCode: null };
      const times = getAlertTimes(eclipse, location).map(({ fireAtMs }) => fireAtMs);
      const endMs = getCircumstances(eclipse, location).visible?.interval.endMs ?? -Infinity;
      expect(times).toEqual([...times].sort((first, second) => first - second));
      expect(times.filter((timeMs) => timeMs > endMs)).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
