import { closeGrant, isEndWarningDue, limitInterval, renewGrant } from './viewingGrant';

const GRANT = { startMs: 0, endMs: 100_000, isRevoked: false };
const LONGER_INTERVAL = { startMs: 0, endMs: 130_000 };

test.each([
  [84_999, false],
  [85_000, true],
])('the end warning of an interval that ends at 100 s is due at %d ms: %s', (nowMs, expected) => {
  expect(isEndWarningDue(GRANT, nowMs)).toBe(expected);
});

describe('limitInterval', () => {
  test.each([
    [84_999, 130_000],
    [85_000, 100_000],
    [110_000, 100_000],
  ])('at %d ms lets a longer interval end at %d ms', (nowMs, expectedEndMs) => {
    expect(limitInterval(LONGER_INTERVAL, GRANT, nowMs).endMs).toBe(expectedEndMs);
  });

  test('accepts a shorter interval after the end warning', () => {
    expect(limitInterval({ startMs: 0, endMs: 90_000 }, GRANT, 86_000).endMs).toBe(90_000);
  });

  test('rejects an interval that starts after the grant has ended', () => {
    expect(limitInterval({ startMs: 120_000, endMs: 200_000 }, GRANT, 130_000)).toBeNull();
  });

  test('ignores a grant that was revoked before its end warning', () => {
    expect(limitInterval(LONGER_INTERVAL, { ...GRANT, isRevoked: true }, 90_000).endMs).toBe(
      130_000,
    );
  });
});

describe('renewGrant', () => {
  test('keeps the start and takes the end of the interval', () => {
    expect(renewGrant(GRANT, LONGER_INTERVAL, 50_000)).toEqual({ ...GRANT, endMs: 130_000 });
  });

  test('moves the start back after the clock was set back', () => {
    expect(renewGrant({ ...GRANT, startMs: 60_000 }, LONGER_INTERVAL, 20_000).startMs).toBe(20_000);
  });

  test('clears a revocation', () => {
    expect(renewGrant({ ...GRANT, isRevoked: true }, GRANT, 50_000).isRevoked).toBe(false);
  });
});

describe('closeGrant', () => {
  test('revokes a grant before its end warning', () => {
    expect(closeGrant(GRANT, 50_000)).toEqual({ ...GRANT, isRevoked: true });
  });

  test('ends a grant permanently after its end warning', () => {
    expect(closeGrant(GRANT, 90_000)).toEqual({ ...GRANT, endMs: 90_000 });
  });

  test('never extends a grant that has ended', () => {
    expect(closeGrant(GRANT, 110_000)).toEqual(GRANT);
  });

  test('leaves a revoked grant unchanged', () => {
    const grant = { ...GRANT, isRevoked: true };
    expect(closeGrant(grant, 90_000)).toEqual(grant);
  });
});
