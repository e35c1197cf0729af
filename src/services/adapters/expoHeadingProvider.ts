import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { createSensorSample } from '@/services/compass/sensorSample';
import type { Vector } from '@/utils/vector';

import { type HeadingProvider, SAMPLE_INTERVAL_MS } from './headingProvider';

// DeviceMotion is avoided: its permission is the one for activity tracking, which a compass does
// not need, and on Android it requires a gyroscope.
export const expoHeadingProvider: HeadingProvider = {
  hasSensors: async () =>
    (await Magnetometer.isAvailableAsync()) && (await Accelerometer.isAvailableAsync()),
  getPermissionStatus: async () => (await Magnetometer.getPermissionsAsync()).status,
  requestPermission: async () => (await Magnetometer.requestPermissionsAsync()).status,
  watchSamples(listener) {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    let accelerationG: Vector | null = null;

    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscriptions = [
      Accelerometer.addListener((measurement) => {
        accelerationG = measurement;
      }),
      Magnetometer.addListener(({ timestamp: timestampS, ...magneticFieldUt }) => {
        if (!accelerationG) return;
        listener(createSensorSample(platform, { accelerationG, magneticFieldUt, timestampS }));
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
