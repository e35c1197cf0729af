import { synthesizeMeasurements } from '../../../dev/standIns/syntheticSensors';

import { type CompassReading, computeNextReading } from './compassFilter';
import { createSensorSample } from './sensorSample';

const REFERENCE = { declinationDeg: 0, minStrengthUt: 30, maxStrengthUt: 55 };

interface Step {
  headingDeg?: number;
  rollDeg?: number;
  strengthUt?: number;
}

function repeatStep(step: Step, count = 60): Step[] {
  return Array.from({ length: count }, () => step);
}

function filterSteps(steps: Step[], reference = REFERENCE, intervalS = 0.05) {
  const readings: CompassReading[] = [];
  for (const [index, { headingDeg = 0, rollDeg, strengthUt = 43 }] of steps.entries()) {
    const measurements = synthesizeMeasurements(
      'android',
      { headingDeg, tiltDeg: 20, rollDeg },
      { inclinationDeg: 50, strengthUt },
      index * intervalS,
    );
    const sample = createSensorSample('android', measurements);
    readings.push(computeNextReading(readings.at(-1) ?? null, sample, reference));
  }
  return { readings, lastReading: readings[readings.length - 1] };
}

test('an easterly declination is added to the magnetic heading', () => {
  const { lastReading } = filterSteps([{ headingDeg: 90 }], { ...REFERENCE, declinationDeg: 13 });
  expect(lastReading.headingDeg).toBeCloseTo(103);
});

test('noise around 0° does not wrap the heading through 180°', () => {
  const steps = repeatStep({}).map((_, index) => ({ headingDeg: index % 2 ? 358 : 2 }));
  const headingsDeg = filterSteps(steps).readings.map(({ headingDeg }) => headingDeg);
  expect(Math.max(...headingsDeg.map(Math.abs))).toBeLessThan(2.01);
});

test('two full turns give a continuous heading', () => {
  const steps = repeatStep({}, 145).map((_, index) => ({ headingDeg: (index * 5) % 360 }));
  expect(filterSteps([...steps, ...repeatStep({})]).lastReading.headingDeg).toBeCloseTo(720);
});

test('noise of 4° is reduced to less than 1°', () => {
  const steps = repeatStep({}).map((_, index) => ({ headingDeg: index % 2 ? 94 : 86 }));
  expect(Math.abs(filterSteps(steps).lastReading.headingDeg - 90)).toBeLessThan(1);
});

test.each([20, 5])('at %d Hz the heading settles within 1° in 0.8 s', (rateHz) => {
  const steps = [{ headingDeg: 0 }, ...repeatStep({ headingDeg: 90 }, 0.8 * rateHz)];
  expect(filterSteps(steps, REFERENCE, 1 / rateHz).lastReading.headingDeg).toBeGreaterThan(89);
});

test.each([
  ['a magnet', 150],
  ['an uncalibrated sensor that reports zeros', 0],
])('%s makes the reading disturbed', (_, strengthUt) => {
  expect(filterSteps([{}, ...repeatStep({ strengthUt })]).lastReading.status).toBe('disturbed');
});

test('a sudden half turn is not a disturbance', () => {
  const { readings } = filterSteps([{}, ...repeatStep({ headingDeg: 180 })]);
  expect(readings.filter(({ status }) => status !== 'reliable')).toEqual([]);
});

test('the reading recovers when the disturbance ends', () => {
  expect(filterSteps([{ strengthUt: 150 }, ...repeatStep({})]).lastReading.status).toBe('reliable');
});

test('a disturbance continues while the strength is only just inside the range', () => {
  const steps = [{ strengthUt: 60 }, ...repeatStep({ strengthUt: 54.5 })];
  expect(filterSteps(steps).lastReading.status).toBe('disturbed');
});

test('a phone on its side keeps its last heading', () => {
  const steps = [{ headingDeg: 40 }, ...repeatStep({ headingDeg: 40, rollDeg: 90 })];
  expect(filterSteps(steps).lastReading).toMatchObject({
    status: 'sideways',
    headingDeg: expect.closeTo(40),
  });
});
