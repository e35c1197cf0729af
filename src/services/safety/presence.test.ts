import type { PositionFix } from '@/services/adapters/locationProvider';
import { computeDestination } from '@/utils/geodesy';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time';

import {
  addConfirmation,
  addFix,
  CONFIRMATION_LIFETIME_MS,
  decidePresence,
  EMPTY_POSITION_RECORD,
  MAX_FIX_AGE_MS,
  type PositionRecord,
} from './presence';

const SPOT = { latitude: 36.0139, longitude: -5.607 };
const NOW_MS = Date.parse('2027-08-02T08:40:00Z');

function createFix(distanceM: number, accuracyM: number | null, timeMs = NOW_MS): PositionFix {
  return { ...computeDestination(SPOT, 0, distanceM / 1000), elevationM: null, accuracyM, timeMs };
}

function createRecord(...fixes: PositionFix[]): PositionRecord {
  return fixes.reduce((record, fix) => addFix(record, fix, NOW_MS), EMPTY_POSITION_RECORD);
}

function getStatus(record: PositionRecord, nowMs = NOW_MS) {
  return decidePresence(record, SPOT, nowMs).status;
}

describe('a position fix', () => {
  it('is unknown by default', () => {
    expect(getStatus(EMPTY_POSITION_RECORD)).toBe('unknown');
  });

  it.each([
    [0, 5, 'positionFix'],
    [249, 250, 'positionFix'],
    [251, 5, 'elsewhere'],
    [251, 250, 'elsewhere'],
    [0, 251, 'unknown'],
    [0, null, 'unknown'],
    [3200, 3000, 'unknown'],
    [3300, 3000, 'elsewhere'],
    [300, null, 'elsewhere'],
  ])('at %d m with accuracy %s m gives %s', (distanceM, accuracyM, expectedStatus) => {
    expect(getStatus(createRecord(createFix(distanceM, accuracyM)))).toBe(expectedStatus);
  });

  it('expires after ten minutes', () => {
    const record = createRecord(createFix(0, 5));
    expect(getStatus(record, NOW_MS + MAX_FIX_AGE_MS)).toBe('positionFix');
    expect(getStatus(record, NOW_MS + MAX_FIX_AGE_MS + 1)).toBe('unknown');
  });

  it('does not confirm the location when it is future-dated', () => {
    expect(getStatus(createRecord(createFix(0, 5, NOW_MS + 4 * MS_PER_SECOND)))).toBe('unknown');
  });

  it('excludes the location even when it is future-dated', () => {
    expect(getStatus(createRecord(createFix(900, 5, NOW_MS + MS_PER_MINUTE)))).toBe('elsewhere');
  });

  it('does not confirm the location when its coordinates are NaN', () => {
    expect(getStatus(createRecord({ ...createFix(0, 5), latitude: NaN }))).not.toBe('positionFix');
  });

  it('reports the distance to the location', () => {
    expect(decidePresence(createRecord(createFix(4000, 5)), SPOT, NOW_MS)).toMatchObject({
      distanceKm: expect.closeTo(4),
    });
  });
});

describe('a sequence of fixes', () => {
  const EARLIER_MS = NOW_MS - MS_PER_MINUTE;

  it('confirms a user who has arrived', () => {
    const record = createRecord(createFix(900, 5, EARLIER_MS), createFix(0, 5));
    expect(getStatus(record)).toBe('positionFix');
  });

  it('excludes a user who has left, even by a coarse fix', () => {
    const record = createRecord(createFix(0, 5, EARLIER_MS), createFix(9000, 3000));
    expect(getStatus(record)).toBe('elsewhere');
  });

  it('keeps an accurate fix in force after an inconclusive one', () => {
    const record = createRecord(createFix(0, 5, EARLIER_MS), createFix(900, 3000));
    expect(getStatus(record)).toBe('positionFix');
  });

  it('does not let a cached older fix override a newer one', () => {
    const record = createRecord(createFix(900, 5), createFix(0, 5, EARLIER_MS));
    expect(getStatus(record)).toBe('elsewhere');
  });

  it('stores only the newest of several accurate fixes', () => {
    expect(createRecord(createFix(0, 5, EARLIER_MS), createFix(0, 5)).fixes).toHaveLength(1);
  });
});

describe('"I am here"', () => {
  const confirmedRecord = addConfirmation(EMPTY_POSITION_RECORD, SPOT, NOW_MS);

  it('lasts for three hours', () => {
    expect(getStatus(confirmedRecord, NOW_MS + CONFIRMATION_LIFETIME_MS)).toBe('userConfirmation');
    expect(getStatus(confirmedRecord, NOW_MS + CONFIRMATION_LIFETIME_MS + 1)).toBe('unknown');
  });

  it('does not apply after the clock is set back', () => {
    expect(getStatus(confirmedRecord, NOW_MS - MS_PER_MINUTE)).toBe('unknown');
  });

  it('does not apply to another location', () => {
    const otherLocation = computeDestination(SPOT, 90, 1);
    expect(decidePresence(confirmedRecord, otherLocation, NOW_MS).status).toBe('unknown');
  });

  it('is accepted while a coarse fix includes the location', () => {
    const record = addConfirmation(createRecord(createFix(2000, 3000)), SPOT, NOW_MS);
    expect(getStatus(record)).toBe('userConfirmation');
  });

  it('is refused when any recent coarse fix excludes the location', () => {
    const record = createRecord(createFix(9000, 3000, NOW_MS - 1), createFix(9000, 20_000));
    expect(addConfirmation(record, SPOT, NOW_MS).confirmation).toBeNull();
  });

  it('stays revoked after the fix that excluded the location has expired', () => {
    const record = addFix(confirmedRecord, createFix(9000, 3000), NOW_MS);
    expect(getStatus(record, NOW_MS + 2 * MAX_FIX_AGE_MS)).toBe('unknown');
  });

  it('is not revoked by a fix that had already expired', () => {
    const record = addFix(confirmedRecord, createFix(9000, 5, NOW_MS - MAX_FIX_AGE_MS - 1), NOW_MS);
    expect(getStatus(record)).toBe('userConfirmation');
  });
});
