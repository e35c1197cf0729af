import fc from 'fast-check';

import { findLocation } from '../../../dev/sampleLocations';
import { createNearLimitArbitrary } from '../../../test/eclipseArbitraries';
import { getEclipse } from '@/db/eclipses';

import { findLimbShortfall, getLimbCorrectedPhase } from './limbCorrectedPhase';

const ECLIPSE_2028 = getEclipse('2028-01-26');

const createLocation = (point) => ({
  elevationM: 0,
  ...point,
  timeZone: 'Etc/GMT',
  municipalityCode: null,
});

test('a location well inside the path has no shortfall', () => {
  expect(findLimbShortfall(ECLIPSE_2028, findLocation('Sevilla'))).toBeNull();
});

test('annularity is absent 4 km inside the northern limit of 2028', () => {
  const location = createLocation({ latitude: 40.424, longitude: -3 });

  expect(findLimbShortfall(ECLIPSE_2028, location)).toBe('absent');
});

test('the longest phase that counts as short has just under half the smooth duration', () => {
  const ratios = Array.from({ length: 200 }, (_, step) =>
    getLimbCorrectedPhase(
      ECLIPSE_2028,
      createLocation({ latitude: 40.3 + step / 2000, longitude: -3 }),
    ),
  )
    .filter(({ shortfall }) => shortfall === 'short')
    .map(
      ({ interval, smoothInterval }) =>
        (interval.endMs - interval.startMs) / (smoothInterval.endMs - smoothInterval.startMs),
    );

  expect(Math.floor(Math.max(...ratios) * 100)).toBe(49);
});

test('a partial verdict has no phase', () => {
  expect(getLimbCorrectedPhase(getEclipse('2027-08-02'), findLocation('Madrid'))).toBeNull();
});

test('skipping the limb away from a limit misses no shortfall', () => {
  const property = fc.property(createNearLimitArbitrary(40), ({ eclipse, observer }) => {
    const location = createLocation(observer);

    expect(findLimbShortfall(eclipse, location)).toBe(
      getLimbCorrectedPhase(eclipse, location)?.shortfall ?? null,
    );
  });
  fc.assert(property, { numRuns: 1000 });
});
