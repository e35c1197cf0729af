import {
  addFixTime,
  addServerTime,
  EMPTY_CLOCK_EVIDENCE,
  getClockErrorMs,
  isVerificationPending,
} from './clockEvidence';

const NOW_MS = Date.parse('2027-08-02T08:40:00Z');

/** Adds one fix for each delay. They arrive `periodMs` apart, the last one at NOW_MS. */
function addDelays(delaysMs, evidence = EMPTY_CLOCK_EVIDENCE, periodMs = 1000) {
  return delaysMs.reduce((result, delayMs, index) => {
    const arrivalMs = NOW_MS - (delaysMs.length - 1 - index) * periodMs;
    return addFixTime(result, arrivalMs - delayMs, arrivalMs);
  }, evidence);
}

const createAgreeingDelays = (count) => Array(count).fill(0);

describe('fixes', () => {
  test.each([
    [[3800, 3800, 3800], null],
    [[3801, 3801, 3801], 3801],
    [[-3000], null],
    [[-3001], -3001],
    [[60_000, 60_000], null],
    [[5000, 4000, 4000], 4000],
    [[5001, 4000, 4000], null],
    [[60_000, 60_000, 0, 60_000], null],
    [[60_000, 60_000, 60_000, 300_000], 60_000],
  ])('with the delays %j ms give the error %s', (delaysMs, expectedErrorMs) => {
    expect(getClockErrorMs(addDelays(delaysMs))).toBe(expectedErrorMs);
  });

  test.each([
    [10, 5000, null],
    [11, 5000, 5000],
    [3, 10_001, 10_001],
  ])(
    'that agreed, and then are %d times %d ms late, give the error %s',
    (count, delayMs, expected) => {
      const evidence = addDelays([...createAgreeingDelays(10), ...Array(count).fill(delayMs)]);
      expect(getClockErrorMs(evidence)).toBe(expected);
    },
  );

  test('that arrive together, from a cache or after a stall, give no error', () => {
    const evidence = addDelays([9000, 8000, 7000, 6000, 5000, 4000], EMPTY_CLOCK_EVIDENCE, 5);
    expect(getClockErrorMs(evidence)).toBeNull();
  });

  test('that repeat one cached position give no error', () => {
    expect(getClockErrorMs(addDelays([300_000, 300_999, 301_998, 302_997]))).toBeNull();
  });

  test('that are sparse and vary in latency still expose a fast clock', () => {
    const evidence = addDelays([62_500, 60_200], EMPTY_CLOCK_EVIDENCE, 6000);
    expect(getClockErrorMs(evidence)).toBe(60_200);
  });

  test.each([
    [9, -60_000],
    [10, null],
  ])('that agree %d times leave the error %s', (count, expectedErrorMs) => {
    const evidence = addDelays([
      ...createAgreeingDelays(5),
      -60_000,
      ...createAgreeingDelays(count),
    ]);
    expect(getClockErrorMs(evidence)).toBe(expectedErrorMs);
  });

  test("that agree do not refute a server's time", () => {
    const evidence = addServerTime(EMPTY_CLOCK_EVIDENCE, { errorMs: 60_000, uncertaintyMs: 1000 });
    expect(getClockErrorMs(addDelays(createAgreeingDelays(20), evidence))).toBe(60_000);
  });
});

describe("a server's time", () => {
  test.each([
    [4500, null],
    [4501, 4501],
    [-4501, -4501],
  ])('%d ms off, within 1500 ms, gives the error %s', (errorMs, expectedErrorMs) => {
    const evidence = addServerTime(EMPTY_CLOCK_EVIDENCE, { errorMs, uncertaintyMs: 1500 });
    expect(getClockErrorMs(evidence)).toBe(expectedErrorMs);
  });

  test('replaces the previous one', () => {
    const evidence = { ...EMPTY_CLOCK_EVIDENCE, serverErrorMs: 60_000 };
    expect(
      getClockErrorMs(addServerTime(evidence, { errorMs: 0, uncertaintyMs: 1000 })),
    ).toBeNull();
  });
});

describe('verification', () => {
  test.each([
    [4999, true],
    [5000, false],
    [-60_000, false],
  ])('%d ms after a late fix is pending: %s', (elapsedMs, expected) => {
    expect(isVerificationPending(addDelays([60_000]), NOW_MS + elapsedMs)).toBe(expected);
  });

  test('ends with a fix that agrees', () => {
    expect(isVerificationPending(addDelays([60_000, 0]), NOW_MS)).toBe(false);
  });
});
