import fc from 'fast-check';

import { createGuideSample, getSampleInterval } from '../../../dev/guideSamples';
import { createUniformArbitrary } from '../../../test/eclipseArbitraries';
import { guideLocationArbitrary } from '../../../test/guideArbitraries';
import { createSampleSite } from '../../../test/guideStates';
import {
  EAST_ALMERIA_TEXT,
  FIX_REQUIRED_TEXT,
  NEAR_LIMIT_2026_TEXT,
  NORTH_MALAGA_TEXT,
  NORTHERN_LIMIT_TEXT,
} from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';
import { computeSkyState } from '@/services/eclipse/skyState';

import { computeViewingConditions, decideFilterInstruction } from './filterInstruction';

const ALL_CLEAR = { isClockWrong: false, canRevoke: true, isVerifying: false, wasUnfiltered: true };

const tarifa = createGuideSample('Tarifa');
const { startMs, endMs } = getSampleInterval(tarifa);

function decideAt(sample, { source = 'positionFix', ...overrides } = {}) {
  const { conditions } = createSampleSite(sample, source);
  return decideFilterInstruction({ ...ALL_CLEAR, conditions, nowMs: sample.peakMs, ...overrides });
}

describe('the instruction', () => {
  it.each([
    ['Tarifa', '2027-08-02', 'totality'],
    ['Madrid', '2027-08-02', 'partial'],
    ['Madrid', '2026-08-12', 'partial'],
    ['Sevilla', '2028-01-26', 'annular'],
    [NORTHERN_LIMIT_TEXT, '2027-08-02', 'limit'],
    [NORTH_MALAGA_TEXT, '2027-08-02', 'mismatch'],
    [EAST_ALMERIA_TEXT, '2027-08-02', 'mismatch'],
    [NEAR_LIMIT_2026_TEXT, '2026-08-12', 'nearLimit'],
  ])('at the maximum in %s on %s is %s', (searchText, eclipseId, expectedInstruction) => {
    expect(decideAt(createGuideSample(searchText, eclipseId))).toBe(expectedInstruction);
  });

  it.each([
    ['beforeTotality', { nowMs: startMs - 1 }],
    ['totality', { nowMs: startMs }],
    ['totality', { nowMs: endMs - 1 }],
    ['afterTotality', { nowMs: endMs }],
    ['afterTotality', { nowMs: endMs + 60_000, source: 'assumed' }],
    ['totality', { nowMs: endMs - 15_001, wasUnfiltered: false }],
    ['afterTotality', { nowMs: endMs - 15_000, wasUnfiltered: false }],
    ['beforeTotality', { nowMs: startMs, source: 'userConfirmation' }],
    ['totality', { source: 'userConfirmation' }],
    ['unconfirmed', { source: 'assumed' }],
    ['clockWrong', { isClockWrong: true }],
    ['cannotRevoke', { canRevoke: false }],
    ['verifying', { isVerifying: true, wasUnfiltered: false }],
    ['totality', { isVerifying: true }],
    ['beforeTotality', { nowMs: NaN }],
  ])('in Tarifa is %s for %j', (expectedInstruction, overrides) => {
    expect(decideAt(tarifa, overrides)).toBe(expectedInstruction);
  });

  it.each([
    ['positionFix', 'totality'],
    ['userConfirmation', 'fixRequired'],
    ['assumed', 'fixRequired'],
  ])('close to the limit with the source %s is %s', (source, expectedInstruction) => {
    expect(decideAt(createGuideSample(FIX_REQUIRED_TEXT), { source })).toBe(expectedInstruction);
  });

  it('is notVisible where there is no eclipse', () => {
    expect(decideAt({ ...tarifa, eclipseId: '2028-07-22' })).toBe('notVisible');
  });
});

it('an unknown altitude shortens the interval', () => {
  const [knownS, unknownS] = [15, null].map((altitudeM) => {
    const eclipse = getEclipse(tarifa.eclipseId);
    const conditions = computeViewingConditions(eclipse, tarifa.location, 'positionFix', altitudeM);
    return (conditions.unfilteredInterval.endMs - conditions.unfilteredInterval.startMs) / 1000;
  });
  expect(knownS - unknownS).toBeGreaterThan(1);
});

it('an unknown altitude includes sea level, whatever elevation the location estimates', () => {
  const eclipse = getEclipse(tarifa.eclipseId);
  const location = { ...tarifa.location, elevationM: 2000 };
  const [seaLevel, unknown] = [0, null].map(
    (altitudeM) =>
      computeViewingConditions(eclipse, location, 'positionFix', altitudeM).unfilteredInterval,
  );
  expect(unknown.startMs).toBeGreaterThanOrEqual(seaLevel.startMs);
  expect(unknown.endMs).toBeLessThanOrEqual(seaLevel.endMs);
});

describe('"glasses off"', () => {
  const samples = fc.sample(guideLocationArbitrary, { seed: 5, numRuns: 3000 });
  const offsetsMs = fc.sample(createUniformArbitrary(-240_000, 240_000), { seed: 5, numRuns: 12 });

  /** The instants around the peak at which `sample` gets "glasses off". */
  function listUnfilteredTimesMs({ eclipse, location, circumstances }, source) {
    const { conditions } = createSampleSite({ eclipseId: eclipse.id, location }, source);
    const peakMs = (circumstances.visible?.peak ?? eclipse.greatest).timeMs;
    return [0, ...offsetsMs]
      .map((offsetMs) => peakMs + offsetMs)
      .filter(
        (nowMs) => decideFilterInstruction({ ...ALL_CLEAR, conditions, nowMs }) === 'totality',
      );
  }

  const totalSamples = samples.filter(({ circumstances }) => circumstances.verdict === 'total');

  it.each(['annular', 'partial', 'limit', 'none', 'locationOutsidePath', 'locationInsidePath'])(
    'never appears where the verdict or the mismatch is %s',
    (category) => {
      const candidates = samples.filter(({ circumstances: { verdict, mismatch } }) =>
        [verdict, mismatch].includes(category),
      );
      expect(candidates.length).toBeGreaterThan(10);
      expect(candidates.flatMap((sample) => listUnfilteredTimesMs(sample, 'positionFix'))).toEqual(
        [],
      );
    },
  );

  it('never appears for an assumed location', () => {
    expect(totalSamples.flatMap((sample) => listUnfilteredTimesMs(sample, 'assumed'))).toEqual([]);
  });

  it('appears only while the Sun is up and fully covered', () => {
    const unsafeStates = totalSamples
      .flatMap((sample) =>
        listUnfilteredTimesMs(sample, 'positionFix').map((timeMs) =>
          computeSkyState(sample.eclipse, sample.location, timeMs),
        ),
      )
      .filter(({ obscuration, altitudeDeg }) => obscuration < 1 || altitudeDeg < -0.84);
    expect(unsafeStates).toEqual([]);
  });

  it('appears at each total location 15 km inside the path with the Sun high', () => {
    const innerSamples = totalSamples.filter(
      ({ circumstances: { mismatch, limit, visible } }) =>
        mismatch === null && limit?.distanceKm > 15 && visible.peak.altitudeDeg > 30,
    );
    expect(innerSamples.length).toBeGreaterThan(100);
    expect(
      innerSamples.filter((sample) => listUnfilteredTimesMs(sample, 'positionFix').length === 0),
    ).toEqual([]);
  });
});
