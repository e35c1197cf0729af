import fc from 'fast-check';

import { createGuideSample, getSampleInterval, type GuideSample } from '../../../dev/guideSamples';
import { createUniformArbitrary } from '../../../test/eclipseArbitraries';
import { type GuideLocation, guideLocationArbitrary } from '../../../test/guideArbitraries';
import { getEclipse } from '@/db/eclipses';
import { computeSkyState } from '@/services/eclipse/skyState';
import { computeDestination } from '@/utils/geodesy';
import { isWithinInterval, MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time';

import {
  computeViewingConditions,
  decideFilterInstruction,
  type InstructionInputs,
} from './filterInstruction';
import {
  addConfirmation,
  addFix,
  decidePresence,
  EMPTY_POSITION_RECORD,
  type Presence,
} from './presence';

const EVIDENCE_KINDS = ['positionFix', 'userConfirmation'] as const;
const ELSEWHERE: Presence = {
  status: 'elsewhere',
  distanceKm: 5,
  fix: { latitude: 0, longitude: 0, elevationM: null, accuracyM: 5, timeMs: 0 },
};

const tarifa = createGuideSample('Tarifa');
const interval = getSampleInterval(tarifa);

function decideAt(sample: GuideSample, overrides: Partial<InstructionInputs> = {}) {
  return decideFilterInstruction({
    conditions: computeViewingConditions(getEclipse(sample.eclipseId), sample.location),
    presence: { status: 'positionFix' },
    nowMs: sample.peakMs,
    isGuideReady: true,
    ...overrides,
  });
}

describe('the reason', () => {
  it.each([
    ['Tarifa', '2027-08-02', 'totality'],
    ['Madrid', '2027-08-02', 'partial'],
    ['Madrid', '2026-08-12', 'partial'],
    ['Sevilla', '2028-01-26', 'annular'],
    ['36.77703, -4.99905', '2027-08-02', 'limit'],
    ['36.83, -4.42', '2027-08-02', 'mismatch'],
    ['36.783, -2.243', '2027-08-02', 'mismatch'],
    ['34.665, -5.5', '2027-08-02', 'nearLimit'],
  ])('at the maximum in %s on %s is %s', (searchText, eclipseId, expectedReason) => {
    expect(decideAt(createGuideSample(searchText, eclipseId)).reason).toBe(expectedReason);
  });

  it.each<[string, Partial<InstructionInputs>]>([
    ['beforeTotality', { nowMs: interval.startMs - 1 }],
    ['totality', { nowMs: interval.startMs }],
    ['totality', { nowMs: interval.endMs - 1 }],
    ['afterTotality', { nowMs: interval.endMs }],
    ['afterTotality', { nowMs: interval.endMs, presence: { status: 'unknown' } }],
    ['beforeTotality', { nowMs: interval.startMs, presence: { status: 'userConfirmation' } }],
    ['unconfirmed', { presence: { status: 'unknown' } }],
    ['elsewhere', { presence: ELSEWHERE }],
    ['guideNotReady', { isGuideReady: false }],
  ])('in Tarifa is %s for %j', (expectedReason, overrides) => {
    expect(decideAt(tarifa, overrides).reason).toBe(expectedReason);
  });

  it('is fixRequired where only a position fix leaves an interval', () => {
    const presence: Presence = { status: 'userConfirmation' };
    expect(decideAt(createGuideSample('34.70, -5.5'), { presence }).reason).toBe('fixRequired');
  });

  it('is notVisible where there is no eclipse', () => {
    expect(decideAt({ ...tarifa, eclipseId: '2028-07-22' }).reason).toBe('notVisible');
  });
});

describe('"glasses off"', () => {
  const spots = fc.sample(guideLocationArbitrary, { seed: 5, numRuns: 3000 });
  const totalLocations = spots.filter(
    ({ conditions }) => conditions.unfilteredIntervals.positionFix,
  );
  const offsetArbitrary = createUniformArbitrary(-4 * MS_PER_MINUTE, 4 * MS_PER_MINUTE);
  const evidenceArbitrary = fc.constantFrom(...EVIDENCE_KINDS);
  const RUNS = { numRuns: 2000 };

  function createLocationArbitrary(candidates: GuideLocation[]) {
    return fc.noBias(fc.nat(candidates.length - 1)).map((index) => candidates[index]);
  }

  function getPeakMs({ conditions, eclipse }: GuideLocation) {
    return (conditions.circumstances.visible?.peak ?? eclipse.greatest).timeMs;
  }

  function isUnfiltered({ conditions }: GuideLocation, presence: Presence, nowMs: number) {
    const instruction = decideFilterInstruction({
      conditions,
      presence,
      nowMs,
      isGuideReady: true,
    });
    return instruction.viewing === 'unfiltered';
  }

  it.each(['annular', 'partial', 'limit', 'none', 'locationOutsidePath', 'locationInsidePath'])(
    'never appears where the verdict or the mismatch is %s',
    (category) => {
      const candidates = spots.filter(({ conditions: { circumstances } }) =>
        [circumstances.verdict, circumstances.mismatch].some((value) => value === category),
      );
      expect(candidates.length).toBeGreaterThan(10);
      fc.assert(
        fc.property(
          createLocationArbitrary(candidates),
          evidenceArbitrary,
          fc.oneof(fc.constant(0), offsetArbitrary),
          (spot, status, offsetMs) => !isUnfiltered(spot, { status }, getPeakMs(spot) + offsetMs),
        ),
        RUNS,
      );
    },
  );

  it('never appears for a user elsewhere, even after "I am here"', () => {
    fc.assert(
      fc.property(
        createLocationArbitrary(totalLocations),
        createUniformArbitrary(0, 360),
        createUniformArbitrary(1, 5000),
        createUniformArbitrary(0.26, 50),
        (spot, bearingDeg, accuracyM, excessKm) => {
          const nowMs = getPeakMs(spot);
          const distanceKm = excessKm + (accuracyM > 250 ? accuracyM / 1000 : 0);
          const point = computeDestination(spot.location, bearingDeg, distanceKm);
          const fix = { ...point, accuracyM, elevationM: null, timeMs: nowMs };
          const record = addConfirmation(
            addFix(EMPTY_POSITION_RECORD, fix, nowMs),
            spot.location,
            nowMs,
          );
          return !isUnfiltered(spot, decidePresence(record, spot.location, nowMs), nowMs);
        },
      ),
      RUNS,
    );
  });

  it('never appears while the position is unknown', () => {
    const presence: Presence = { status: 'unknown' };
    expect(totalLocations.filter((spot) => isUnfiltered(spot, presence, getPeakMs(spot)))).toEqual(
      [],
    );
  });

  it('appears exactly inside the interval for the evidence', () => {
    fc.assert(
      fc.property(
        createLocationArbitrary(totalLocations),
        evidenceArbitrary,
        offsetArbitrary,
        (spot, status, offsetMs) => {
          const nowMs = getPeakMs(spot) + offsetMs;
          const expectedInterval = spot.conditions.unfilteredIntervals[status];
          const isExpected = expectedInterval !== null && isWithinInterval(nowMs, expectedInterval);
          return isUnfiltered(spot, { status }, nowMs) === isExpected;
        },
      ),
      RUNS,
    );
  });

  it('appears only while the Sun is up and stays fully covered for 3 s either side', () => {
    fc.assert(
      fc.property(createLocationArbitrary(totalLocations), offsetArbitrary, (spot, offsetMs) => {
        const nowMs = getPeakMs(spot) + offsetMs;
        fc.pre(isUnfiltered(spot, { status: 'positionFix' }, nowMs));
        const getSky = (offsetS: number) =>
          computeSkyState(spot.eclipse, spot.location, nowMs + offsetS * MS_PER_SECOND);
        expect([getSky(-3).obscuration, getSky(3).obscuration]).toEqual([1, 1]);
        expect(getSky(0).altitudeDeg).toBeGreaterThan(-0.84);
      }),
      RUNS,
    );
  });

  it('appears at the maximum of each total location 15 km inside the path with the Sun up', () => {
    const innerLocations = spots.filter(({ conditions: { circumstances } }) => {
      const { verdict, mismatch, limit, visible } = circumstances;
      const isWellInside = (limit?.distanceKm ?? 0) > 15 && (visible?.peak.altitudeDeg ?? 0) > 30;
      return verdict === 'total' && mismatch === null && isWellInside;
    });
    expect(innerLocations.length).toBeGreaterThan(100);
    expect(
      innerLocations.filter(
        (spot) => !isUnfiltered(spot, { status: 'positionFix' }, getPeakMs(spot)),
      ),
    ).toEqual([]);
  });

  it('does not appear when the clock reads NaN', () => {
    expect(decideAt(tarifa, { nowMs: NaN }).viewing).toBe('filtered');
  });
});
