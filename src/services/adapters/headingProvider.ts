import type { SensorSample } from '@/services/compass/sensorSample';

import type { PermissionStatus } from './permissionStatus';

/** The time between two samples that a provider aims for. */
export const SAMPLE_INTERVAL_MS = 50;

export interface HeadingProvider {
  /** False when the phone lacks a magnetometer or an accelerometer. */
  hasSensors(): Promise<boolean>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Runs the sensors and reports their samples until the returned function is called. */
  watchSamples(listener: (sample: SensorSample) => void): () => void;
}
