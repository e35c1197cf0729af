import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { expoHeadingProvider } from './expoHeadingProvider';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(async () => true),
    getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

type Sensor = typeof Accelerometer | typeof Magnetometer;

const FIELD_MEASUREMENT = { x: 1, y: 27, z: -33, timestamp: 12.5 };

function emitMeasurement(sensor: Sensor, measurement: typeof FIELD_MEASUREMENT) {
  jest.mocked(sensor.addListener).mock.lastCall?.[0](measurement);
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['ios', -1],
  ['android', 1],
] as const)('on %s a flat phone reports an up vector out of its screen', (platform, z) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  expoHeadingProvider.watchSamples(listener);

  emitMeasurement(Accelerometer, { x: 0, y: 0, z, timestamp: 12.4 });
  emitMeasurement(Magnetometer, FIELD_MEASUREMENT);

  expect(listener).toHaveBeenCalledWith({
    upG: expect.objectContaining({ z: 1 }),
    magneticFieldUt: { x: 1, y: 27, z: -33 },
    timeMs: 12_500,
  });
});

test('no sample is reported before the first acceleration', () => {
  const listener = jest.fn();
  expoHeadingProvider.watchSamples(listener);
  emitMeasurement(Magnetometer, FIELD_MEASUREMENT);
  expect(listener).not.toHaveBeenCalled();
});

describe.each([
  ['accelerometer', Accelerometer],
  ['magnetometer', Magnetometer],
])('the %s', (_, sensor) => {
  test('runs at 20 Hz', () => {
    expoHeadingProvider.watchSamples(jest.fn());
    expect(sensor.setUpdateInterval).toHaveBeenCalledWith(50);
  });

  test('stops with the watch', () => {
    expoHeadingProvider.watchSamples(jest.fn())();
    expect(jest.mocked(sensor.addListener).mock.results[0].value.remove).toHaveBeenCalled();
  });

  test('is required', async () => {
    jest.mocked(sensor.isAvailableAsync).mockResolvedValueOnce(false);
    expect(await expoHeadingProvider.hasSensors()).toBe(false);
  });
});

test('reading the permission does not prompt', async () => {
  expect(await expoHeadingProvider.getPermissionStatus()).toBe('undetermined');
  expect(Magnetometer.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a permission request returns the answer', async () => {
  expect(await expoHeadingProvider.requestPermission()).toBe('granted');
});
