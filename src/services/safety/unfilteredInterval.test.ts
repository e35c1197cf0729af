import fc from 'fast-check';

import { findLocation } from '../../../dev/sampleLocations';
import {
  createCentralObserverArbitrary,
  createUniformArbitrary,
} from '../../../test/eclipseArbitraries';
import { CADIZ, EAST_ALMERIA } from '../../../test/locations';
import { getEclipse, getEclipses } from '@/db/eclipses';
import { findHighestPlaceElevationM } from '@/db/highestPlaces';
import { computeLimbCorrectedInterval } from '@/services/eclipse/limbCorrectedInterval';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';
import { resolveCoordinates } from '@/services/location/resolveLocation';
import { getCircumstances } from '@/services/verdict/circumstances';
import { computeDestination } from '@/utils/geodesy';

import { computeUnfilteredInterval, getUnfilteredInterval } from './unfilteredInterval';

const ECLIPSE_2027 = getEclipse('2027-08-02');
const THABANA_NTLENYANA = { latitude: -29.468, longitude: 29.269, elevationM: 3482 };
const KHARDUNG_LA = { latitude: 34.279, longitude: 77.604, elevationM: 5359 };

const getDurationS = ({ startMs, endMs }) => (endMs - startMs) / 1000;
const createLocation = (observer) => ({ ...observer, timeZone: 'Etc/GMT', municipalityCode: null });

/** The smaller distance from an end of `interval` to that end of the totality of `trueObserver`. */
function computeMarginS(interval, eclipse, trueObserver) {
  const { startMs, endMs } = computeLimbCorrectedInterval(eclipse, trueObserver);
  return Math.min(interval.startMs - startMs, endMs - interval.endMs) / 1000;
}

test.each([
  ['Cádiz', 156],
  ['Málaga', 96],
  ['El Ejido', 65],
  ['Ronda', 59],
])('the interval in %s is within 2 s of %d s', (name, expectedS) => {
  const interval = getUnfilteredInterval(ECLIPSE_2027, findLocation(name));

  expect(Math.abs(getDurationS(interval) - expectedS)).toBeLessThan(2);
});

test('an estimated elevation counts as an unknown altitude', () => {
  const location = resolveCoordinates(CADIZ);

  expect(getUnfilteredInterval(ECLIPSE_2027, location)).toEqual(
    computeUnfilteredInterval(ECLIPSE_2027, location, 'positionFix', null),
  );
});

test('an annular eclipse has no interval', () => {
  expect(getUnfilteredInterval(getEclipse('2028-01-26'), findLocation('Sevilla'))).toBeNull();
});

test('an officially partial location inside the path has no interval', () => {
  const location = resolveCoordinates(EAST_ALMERIA);

  expect(computeUnfilteredInterval(ECLIPSE_2027, location, 'positionFix', 0)).toBeNull();
});

test('the shortest interval towards a limit is 15 s', () => {
  const eclipse = getEclipse('2026-08-12');
  const durationsS = Array.from({ length: 200 }, (_, step) => {
    const location = createLocation({
      latitude: 43.5 + step / 1000,
      longitude: -3.7,
      elevationM: 0,
    });
    return computeUnfilteredInterval(eclipse, location, 'positionFix', 0) ?? [];
  })
    .flat()
    .map(getDurationS);

  expect(Math.floor(Math.min(...durationsS))).toBe(15);
});

test('sunset during totality ends the interval', () => {
  const eclipse = getEclipse('2026-08-12');
  const location = createLocation({ latitude: 38.5, longitude: 6.4, elevationM: 0 });

  expect(computeUnfilteredInterval(eclipse, location, 'positionFix', 0).endMs).toBe(
    computeLocalGeometry(eclipse, location).sunset.timeMs,
  );
});

describe.each([
  ['2030-11-25', THABANA_NTLENYANA],
  ['2034-03-20', KHARDUNG_LA],
])('on a summit in %s', (eclipseId, summit) => {
  const eclipse = getEclipse(eclipseId);
  const location = createLocation({ ...summit, elevationM: 0 });

  test.each([summit.elevationM, null])('the margin is 3 s with altitudeM %p', (altitudeM) => {
    const interval = computeUnfilteredInterval(eclipse, location, 'positionFix', altitudeM);

    expect(computeMarginS(interval, eclipse, summit)).toBeGreaterThanOrEqual(3);
  });
});

describe('in all total eclipses', () => {
  const totalEclipses = getEclipses().filter(({ type }) => type === 'total' || type === 'hybrid');
  const inputArbitrary = fc
    .tuple(createCentralObserverArbitrary(totalEclipses), createUniformArbitrary(0, 1))
    .map(([{ eclipse, observer }, altitudeFraction]) => {
      const maxAltitudeM = (findHighestPlaceElevationM(observer) ?? 4000) + 2000;
      const trueObserver = { ...observer, elevationM: altitudeFraction * maxAltitudeM };
      return { eclipse, location: createLocation(observer), trueObserver };
    });

  test('the interval for a measured altitude lies 3 s inside totality', () => {
    const property = fc.property(inputArbitrary, ({ eclipse, location, trueObserver }) => {
      const { elevationM } = trueObserver;
      const interval = computeUnfilteredInterval(eclipse, location, 'positionFix', elevationM);
      fc.pre(interval !== null);

      expect(computeMarginS(interval, eclipse, trueObserver)).toBeGreaterThanOrEqual(3);
    });
    fc.assert(property, { numRuns: 500 });
  });

  test('the interval for an unknown altitude lies 3 s inside totality at any allowed altitude', () => {
    const property = fc.property(inputArbitrary, ({ eclipse, location, trueObserver }) => {
      const interval = computeUnfilteredInterval(eclipse, location, 'positionFix', null);
      fc.pre(interval !== null);

      expect(computeMarginS(interval, eclipse, trueObserver)).toBeGreaterThanOrEqual(3);
    });
    fc.assert(property, { numRuns: 500 });
  });

  test('the interval for a confirmation lies 3 s inside totality 3 km away', () => {
    const bearingArbitrary = createUniformArbitrary(0, 360);
    const property = fc.property(inputArbitrary, bearingArbitrary, (input, bearingDeg) => {
      const { eclipse, location, trueObserver } = input;
      const interval = computeUnfilteredInterval(eclipse, location, 'userConfirmation', null);
      fc.pre(interval !== null);
      const movedObserver = { ...trueObserver, ...computeDestination(location, bearingDeg, 3) };

      expect(computeMarginS(interval, eclipse, movedObserver)).toBeGreaterThanOrEqual(3);
    });
    fc.assert(property, { numRuns: 500 });
  });

  test('the interval lies inside the listed totality', () => {
    const property = fc.property(inputArbitrary, ({ eclipse, location }) => {
      const interval = computeUnfilteredInterval(eclipse, location, 'positionFix', 0);
      fc.pre(interval !== null);
      const { startMs, endMs } = getCircumstances(eclipse, location).centralPhase;

      expect(interval.startMs >= startMs && interval.endMs <= endMs).toBe(true);
    });
    fc.assert(property, { numRuns: 200 });
  });

  test('there is no interval unless the verdict is total', () => {
    const property = fc.property(inputArbitrary, ({ eclipse, location }) => {
      fc.pre(getCircumstances(eclipse, location).verdict !== 'total');

      expect(computeUnfilteredInterval(eclipse, location, 'positionFix', 0)).toBeNull();
    });
    fc.assert(property, { numRuns: 200 });
  });
});
