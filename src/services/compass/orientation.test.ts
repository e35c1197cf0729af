import { type PhonePose, synthesizeMeasurements } from '../../../dev/standIns/syntheticSensors';
import { wrapDegrees } from '@/utils/geodesy';

import { computeMagneticHeadingDeg, computeTiltDeg } from './orientation';
import { createSensorSample, type SensorPlatform } from './sensorSample';

const FIELDS = {
  Spain: { inclinationDeg: 50, strengthUt: 43 },
  Iceland: { inclinationDeg: 76, strengthUt: 53 },
  Australia: { inclinationDeg: -64, strengthUt: 57 },
};

function createRange(start: number, end: number, step: number) {
  return Array.from({ length: (end - start) / step + 1 }, (_, index) => start + index * step);
}

function createSample(platform: SensorPlatform, pose: PhonePose, field = FIELDS.Spain) {
  return createSensorSample(platform, synthesizeMeasurements(platform, pose, field, 0));
}

function computeMaxHeadingErrorDeg(platform: SensorPlatform, field = FIELDS.Spain, rollDeg = 0) {
  let maxErrorDeg = 0;
  for (const headingDeg of createRange(0, 359, 1)) {
    for (const tiltDeg of createRange(0, 90, 5)) {
      const sample = createSample(platform, { headingDeg, tiltDeg, rollDeg }, field);
      const actualDeg = computeMagneticHeadingDeg(sample.upG, sample.magneticFieldUt) ?? NaN;
      maxErrorDeg = Math.max(maxErrorDeg, Math.abs(wrapDegrees(actualDeg - headingDeg)));
    }
  }
  return maxErrorDeg;
}

describe.each(['ios', 'android'] as const)('in the sign convention of %s', (platform) => {
  test.each(Object.entries(FIELDS))(
    'the heading is within 1° for every heading and tilt in %s',
    (_, field) => {
      expect(computeMaxHeadingErrorDeg(platform, field)).toBeLessThan(1);
    },
  );

  test.each([-40, 40])('the heading is within 1° with a roll of %d°', (rollDeg) => {
    expect(computeMaxHeadingErrorDeg(platform, FIELDS.Spain, rollDeg)).toBeLessThan(1);
  });

  test('the heading does not reverse when the phone passes upright', () => {
    const { upG, magneticFieldUt } = createSample(platform, { headingDeg: 95, tiltDeg: 130 });
    expect(computeMagneticHeadingDeg(upG, magneticFieldUt)).toBeCloseTo(95);
  });

  test('a phone on its side has no heading', () => {
    const sample = createSample(platform, { headingDeg: 95, tiltDeg: 90, rollDeg: 85 });
    expect(computeMagneticHeadingDeg(sample.upG, sample.magneticFieldUt)).toBeNull();
  });

  test.each([-20, 0, 37, 90])('a top edge raised by %d° gives that tilt', (tiltDeg) => {
    const { upG } = createSample(platform, { headingDeg: 200, tiltDeg });
    expect(computeTiltDeg(upG)).toBeCloseTo(tiltDeg);
  });
});

// These vectors follow from the platforms' axis definitions alone, independently of the synthesiser,
// for a field of 27 µT to the north and 33 µT downwards.
test.each([
  ['ios', 'flat, facing north', [0, 0, -1], [0, 27, -33], 0],
  ['ios', 'flat, facing east', [0, 0, -1], [-27, 0, -33], 90],
  ['ios', 'upright, facing west', [0, -1, 0], [27, -33, 0], 270],
  ['android', 'flat, facing east', [0, 0, 1], [-27, 0, -33], 90],
  ['android', 'upright, facing north', [0, 1, 0], [0, -33, -27], 0],
  ['android', 'upright, facing south', [0, 1, 0], [0, -33, 27], 180],
] as const)(
  '%s: a phone %s reads that direction',
  (platform, _, acceleration, field, expectedDeg) => {
    const createVector = ([x, y, z]: readonly number[]) => ({ x, y, z });
    const { upG, magneticFieldUt } = createSensorSample(platform, {
      accelerationG: createVector(acceleration),
      magneticFieldUt: createVector(field),
      timestampS: 0,
    });
    expect(computeMagneticHeadingDeg(upG, magneticFieldUt)).toBeCloseTo(expectedDeg);
  },
);

test('a phone in free fall has no heading', () => {
  expect(computeMagneticHeadingDeg({ x: 0, y: 0, z: 0 }, { x: 0, y: 27, z: -33 })).toBeNull();
});
