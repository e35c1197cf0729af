import type { CompassStatus } from './compassFilter';
import { computeNextGuidance, INITIAL_GUIDANCE } from './compassGuidance';

function computeGuidance(
  headingsDeg: number[],
  targetAzimuthDeg: number,
  status: CompassStatus = 'reliable',
) {
  return headingsDeg.reduce(
    (guidance, headingDeg) =>
      computeNextGuidance(guidance, { status, headingDeg, tiltDeg: 0 }, targetAzimuthDeg),
    INITIAL_GUIDANCE,
  );
}

test.each([
  [62, 95, 33],
  [95, 62, -33],
  [350, 10, 20],
  [10, 350, -20],
])('from %d° to %d° the shorter turn is %d°', (headingDeg, targetDeg, expectedTurnDeg) => {
  expect(computeGuidance([headingDeg], targetDeg).turnDeg).toBe(expectedTurnDeg);
});

test('a continuous heading is displayed between 0 and 359', () => {
  expect(computeGuidance([-370], 0).headingDeg).toBe(350);
});

test('noise across a rounding boundary does not change the displayed heading', () => {
  expect(computeGuidance([62.4, 62.6], 95).headingDeg).toBe(62);
});

test.each([
  ['begins within 2°', [80, 93], true],
  ['does not begin at 4°', [80, 91], false],
  ['continues at 4°', [95, 91], true],
  ['ends at 5°', [95, 90], false],
])('alignment %s', (_, headingsDeg, expectedAlignment) => {
  expect(computeGuidance(headingsDeg, 95).isAligned).toBe(expectedAlignment);
});

test('a disturbed compass is never aligned', () => {
  expect(computeGuidance([95], 95, 'disturbed').isAligned).toBe(false);
});
