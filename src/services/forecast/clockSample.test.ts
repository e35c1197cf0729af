import { computeClockSample } from './clockSample';

test('the error is measured at the middle of the round trip', () => {
  expect(computeClockSample({ startMs: 20_000, endMs: 20_400 }, 10_000)).toEqual({
    errorMs: 10_200,
    uncertaintyMs: 1200,
  });
});

test('a clock that was set back during the request gives no sample', () => {
  expect(computeClockSample({ startMs: 20_000, endMs: 19_000 }, 10_000)).toBeNull();
});
