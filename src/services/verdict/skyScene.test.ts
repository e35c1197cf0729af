import fc from 'fast-check';

import { findLocation } from '../../../dev/sampleLocations';
import {
  createCentralObserverArbitrary,
  createUniformArbitrary,
} from '../../../test/eclipseArbitraries';
import { EAST_ALMERIA_TEXT, NORTHERN_LIMIT_TEXT } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';
import { computeLimbCorrectedInterval } from '@/services/eclipse/limbCorrectedInterval';

import { getCircumstances } from './circumstances';
import { computeSkyScene } from './skyScene';

const ECLIPSE_2027 = getEclipse('2027-08-02');
const ECLIPSE_2028 = getEclipse('2028-01-26');

function computePeakScene(text, eclipse = ECLIPSE_2027) {
  const location = findLocation(text);
  return computeSkyScene(
    eclipse,
    location,
    getCircumstances(eclipse, location).visible.peak.timeMs,
  );
}

/** The scene `offsetS` after the start or the end of the real central phase. */
function computeContactScene(text, eclipse, bound, offsetS) {
  const location = findLocation(text);
  const timeMs = computeLimbCorrectedInterval(eclipse, location)[bound] + offsetS * 1000;
  return computeSkyScene(eclipse, location, timeMs);
}

const computeLitFraction = ({ sunlightArcs }) =>
  sunlightArcs.reduce((sum, { startRad, endRad }) => sum + endRad - startRad, 0) / (2 * Math.PI);

test('a total location shows the corona and no sunlight at maximum', () => {
  expect(computePeakScene('Tarifa')).toMatchObject({ coronaOpacity: 1, glare: null });
});

test.each([NORTHERN_LIMIT_TEXT, EAST_ALMERIA_TEXT])('%s keeps a glare and no corona', (text) => {
  expect(computePeakScene(text)).toMatchObject({ coronaOpacity: 0, glare: { opacity: 1 } });
});

test('several beads remain 2 s before the last sunlight', () => {
  const { sunlightArcs } = computeContactScene('Cádiz', ECLIPSE_2027, 'startMs', -2);

  expect(sunlightArcs.length).toBeGreaterThan(2);
});

test('the last bead lies opposite the offset of the Moon', () => {
  const { glare, moon } = computeContactScene('Cádiz', ECLIPSE_2027, 'startMs', -1);

  const alignment = moon.x * Math.sin(glare.angleRad) - moon.y * Math.cos(glare.angleRad);

  expect(alignment / Math.hypot(moon.x, moon.y)).toBeLessThan(-0.95);
});

test('the annulus is unbroken just after real annularity starts', () => {
  const scene = computeContactScene('Sevilla', ECLIPSE_2028, 'startMs', 0.2);

  expect(computeLitFraction(scene)).toBeCloseTo(1, 9);
});

test('the annulus is broken just before real annularity starts', () => {
  const scene = computeContactScene('Sevilla', ECLIPSE_2028, 'startMs', -0.2);

  expect(computeLitFraction(scene)).toBeLessThan(0.9999);
});

test('the corona is full exactly during real totality', () => {
  const property = fc.property(
    createCentralObserverArbitrary([
      getEclipse('2026-08-12'),
      ECLIPSE_2027,
      getEclipse('2034-03-20'),
    ]),
    fc.constantFrom('startMs', 'endMs'),
    createUniformArbitrary(-20_000, 20_000),
    ({ eclipse, observer }, bound, offsetMs) => {
      const location = { ...observer, timeZone: 'Etc/GMT', municipalityCode: null };
      const totality = computeLimbCorrectedInterval(eclipse, observer);
      fc.pre(getCircumstances(eclipse, location).verdict === 'total' && Math.abs(offsetMs) > 50);
      fc.pre(totality !== null);
      const timeMs = totality[bound] + offsetMs;

      expect(computeSkyScene(eclipse, location, timeMs).coronaOpacity === 1).toBe(
        timeMs > totality.startMs && timeMs < totality.endMs,
      );
    },
  );
  fc.assert(property, { numRuns: 500 });
});

test('the Sun is wholly behind the skyline at the maximum in Barcelona in 2028', () => {
  expect(computePeakScene('Barcelona', ECLIPSE_2028).horizonY).toBeLessThan(-1);
});

test('the horizon is level where the skyline is unknown', () => {
  expect(computePeakScene('Tarifa').skylineAltitudeDeg).toBeNull();
});
