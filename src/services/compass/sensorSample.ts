import { MS_PER_SECOND } from '@/utils/time';
import { scaleVector, type Vector } from '@/utils/vector';

/** One simultaneous reading of both sensors, in the same convention on every platform. */
export interface SensorSample {
  /** Points away from the Earth, in units of g. */
  upG: Vector;
  /** In microtesla. */
  magneticFieldUt: Vector;
  /** From the sensor's monotonic clock, so only differences have a meaning. */
  timeMs: number;
}

export type SensorPlatform = 'ios' | 'android';

/** The values of expo-sensors' Accelerometer and Magnetometer events. */
export interface RawMeasurements {
  accelerationG: Vector;
  magneticFieldUt: Vector;
  timestampS: number;
}

/**
 * Both platforms use the same axes and the same sign for the magnetic field. A phone at rest with
 * its screen up reads z = -1 g on iOS (gravity) and z = +1 g on Android (the reaction to gravity).
 */
export function createSensorSample(platform: SensorPlatform, raw: RawMeasurements): SensorSample {
  return {
    upG: scaleVector(raw.accelerationG, platform === 'ios' ? -1 : 1),
    magneticFieldUt: raw.magneticFieldUt,
    timeMs: raw.timestampS * MS_PER_SECOND,
  };
}
