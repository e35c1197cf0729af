import { findLocation } from '../../../dev/sampleLocations';
import { computeDestination } from '@/utils/geodesy';

import {
  addConfirmation,
  addFix,
  decidePresence,
  EMPTY_POSITION_RECORD,
  getConfirmationStatus,
} from './presence';

const TARIFA = findLocation('Tarifa');
const NOW_MS = Date.parse('2027-08-02T08:40:00Z');
const MINUTE_AGO_MS = NOW_MS - 60_000;

function createFix(distanceM, accuracyM, timeMs = NOW_MS) {
  return {
    ...computeDestination(TARIFA, 0, distanceM / 1000),
    elevationM: null,
    accuracyM,
    timeMs,
  };
}

function createRecord(...fixes) {
  return fixes.reduce((record, fix) => addFix(record, fix, NOW_MS), EMPTY_POSITION_RECORD);
}

function getSource(record, nowMs = NOW_MS) {
  return decidePresence(record, nowMs).source;
}

test('the position is assumed by default', () => {
  expect(getSource(EMPTY_POSITION_RECORD)).toBe('assumed');
});

describe('a position fix', () => {
  test.each([
    [250, 'positionFix'],
    [251, 'assumed'],
    [null, 'assumed'],
    [NaN, 'assumed'],
  ])('with accuracyM %s gives the source %s', (accuracyM, expectedSource) => {
    expect(getSource(createRecord(createFix(0, accuracyM)))).toBe(expectedSource);
  });

  test.each([
    [600_000, 'positionFix'],
    [600_001, 'assumed'],
    [-3000, 'positionFix'],
    [-3001, 'assumed'],
  ])('aged %d ms gives the source %s', (ageMs, expectedSource) => {
    expect(getSource(createRecord(createFix(0, 5)), NOW_MS + ageMs)).toBe(expectedSource);
  });

  test('from the future expires ten minutes after its arrival', () => {
    const record = createRecord(createFix(0, 5, NOW_MS + 60_000));
    expect(getSource(record, NOW_MS + 600_001)).toBe('assumed');
  });

  test.each([{ latitude: NaN }, { longitude: NaN }, { latitude: 91 }, { longitude: 181 }])(
    'with %p is ignored',
    (coordinates) => {
      expect(getSource(createRecord({ ...createFix(0, 5), ...coordinates }))).toBe('assumed');
    },
  );
});

describe('a sequence of fixes', () => {
  test('gives the newest precise fix', () => {
    const fix = createFix(900, 5);
    expect(decidePresence(createRecord(createFix(0, 5, MINUTE_AGO_MS), fix), NOW_MS).fix).toEqual(
      fix,
    );
  });

  test('ignores a cached fix that is older than a precise one', () => {
    const fix = createFix(900, 5);
    expect(decidePresence(createRecord(fix, createFix(0, 5, MINUTE_AGO_MS)), NOW_MS).fix).toEqual(
      fix,
    );
  });

  test('ignores a cached fix that is older than a coarse one', () => {
    expect(getSource(createRecord(createFix(9000, 3000), createFix(0, 5, MINUTE_AGO_MS)))).toBe(
      'assumed',
    );
  });

  test('accepts a fix after the clock is set back', () => {
    const record = addFix(
      createRecord(createFix(0, 5)),
      createFix(9, 5, MINUTE_AGO_MS),
      MINUTE_AGO_MS,
    );
    expect(getSource(record, MINUTE_AGO_MS)).toBe('positionFix');
  });

  test.each([
    [3240, 'positionFix'],
    [3260, 'assumed'],
  ])('with a coarse fix (3 km) %d m from the precise one gives %s', (distanceM, expectedSource) => {
    const record = createRecord(createFix(0, 5, MINUTE_AGO_MS), createFix(distanceM, 3000));
    expect(getSource(record)).toBe(expectedSource);
  });

  test.each([
    [2990, 10_000, 'positionFix'],
    [3010, 10_000, 'assumed'],
    [2990, 10_001, 'assumed'],
  ])(
    'with a coarse fix (1 km) %d m away and %d ms later gives %s',
    (distanceM, delayMs, expected) => {
      const record = createRecord(createFix(0, 5, NOW_MS - delayMs), createFix(distanceM, 1000));
      expect(getSource(record)).toBe(expected);
    },
  );
});

describe('the status of "I am here"', () => {
  test.each([
    [null, 'allowed'],
    [3000, 'allowed'],
    [3001, 'imprecise'],
    [15_000, 'imprecise'],
  ])('for a location with accuracyM %s is %s', (accuracyM, expectedStatus) => {
    const location = { ...TARIFA, accuracyM };
    expect(getConfirmationStatus(EMPTY_POSITION_RECORD, location, NOW_MS)).toBe(expectedStatus);
  });

  test.each([
    [488, 11, 'ruledOut'],
    [101, 30, 'ruledOut'],
    [100, 30, 'allowed'],
  ])('with a fix %d km away %d minutes ago is %s', (distanceKm, ageMinutes, expectedStatus) => {
    const record = createRecord(createFix(distanceKm * 1000, 5, NOW_MS - ageMinutes * 60_000));
    expect(getConfirmationStatus(record, TARIFA, NOW_MS)).toBe(expectedStatus);
  });

  test('is allowed where a fix that is dated after a reset clock includes the location', () => {
    const record = createRecord(createFix(2000, 3000));
    expect(getConfirmationStatus(record, TARIFA, MINUTE_AGO_MS)).toBe('allowed');
  });

  test('is ruledOut by the tighter of two coarse fixes', () => {
    const record = createRecord(createFix(9000, 3000, NOW_MS - 1), createFix(9000, 20_000));
    expect(getConfirmationStatus(record, TARIFA, NOW_MS)).toBe('ruledOut');
  });

  test('is ruledOut by a tight coarse fix that follows a loose one', () => {
    const record = createRecord(createFix(9000, 20_000, NOW_MS - 1), createFix(9000, 3000));
    expect(getConfirmationStatus(record, TARIFA, NOW_MS)).toBe('ruledOut');
  });

  test('is no longer ruledOut by a coarse fix that a precise one has superseded', () => {
    const record = createRecord(createFix(9000, 3000, NOW_MS - 1), createFix(0, 5));
    expect(getConfirmationStatus(record, TARIFA, NOW_MS)).toBe('allowed');
  });
});

describe('"I am here"', () => {
  const confirmedRecord = addConfirmation(EMPTY_POSITION_RECORD, TARIFA, NOW_MS);

  test.each([
    [10_800_000, 'userConfirmation'],
    [10_800_001, 'assumed'],
    [-60_000, 'assumed'],
  ])('aged %d ms gives the source %s', (ageMs, expectedSource) => {
    expect(getSource(confirmedRecord, NOW_MS + ageMs)).toBe(expectedSource);
  });

  test('is not recorded while a fix rules it out', () => {
    const record = createRecord(createFix(9000, 3000));
    expect(addConfirmation(record, TARIFA, NOW_MS).confirmation).toBeNull();
  });

  test('is not recorded for an imprecise location', () => {
    const location = { ...TARIFA, accuracyM: 15_000 };
    expect(addConfirmation(EMPTY_POSITION_RECORD, location, NOW_MS).confirmation).toBeNull();
  });

  test('has a lower priority than a precise fix', () => {
    expect(getSource(addFix(confirmedRecord, createFix(100, 5), NOW_MS))).toBe('positionFix');
  });

  test('stays deleted after the fix that ruled it out has expired', () => {
    const record = addFix(confirmedRecord, createFix(9000, 5), NOW_MS);
    expect(getSource(record, NOW_MS + 1_200_000)).toBe('assumed');
  });

  test('is not deleted by a cached fix from before the journey', () => {
    const record = addFix(confirmedRecord, createFix(50_000, 5, NOW_MS - 3_600_000), NOW_MS);
    expect(getSource(record)).toBe('userConfirmation');
  });
});
