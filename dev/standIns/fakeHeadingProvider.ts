import {
  answerPermissionPrompt,
  SAMPLE_POSITIONS,
  type Scenario,
  type ScenarioStore,
} from '../scenario';
import { type HeadingProvider, SAMPLE_INTERVAL_MS } from '@/services/adapters/headingProvider';
import { computeGeomagneticField } from '@/services/compass/geomagneticField';
import { createSensorSample, type SensorSample } from '@/services/compass/sensorSample';
import { MS_PER_SECOND } from '@/utils/time';

import { synthesizeMeasurements } from './syntheticSensors';

/** A magnetic phone case multiplies the field's strength by about this factor. */
const DISTURBANCE_FACTOR = 4;

export interface FakeHeadingProvider extends HeadingProvider {
  isWatching(): boolean;
}

function createSample(scenario: Scenario): SensorSample {
  const timeMs = Date.now();
  const field = computeGeomagneticField(scenario.position ?? SAMPLE_POSITIONS.tarifa, timeMs);
  if (scenario.magnetometer === 'disturbed') field.strengthUt *= DISTURBANCE_FACTOR;
  const measurements = synthesizeMeasurements('ios', scenario, field, timeMs / MS_PER_SECOND);
  return createSensorSample('ios', measurements);
}

export function createFakeHeadingProvider(scenario: ScenarioStore): FakeHeadingProvider {
  let watcherCount = 0;
  return {
    hasSensors: async () => scenario.getState().magnetometer !== 'missing',
    getPermissionStatus: async () => scenario.getState().motionPermission,
    requestPermission: async () => answerPermissionPrompt(scenario, 'motionPermission'),
    watchSamples(listener) {
      watcherCount += 1;
      const timer = setInterval(() => {
        if (scenario.getState().magnetometer !== 'silent')
          listener(createSample(scenario.getState()));
      }, SAMPLE_INTERVAL_MS);
      return () => {
        watcherCount -= 1;
        clearInterval(timer);
      };
    },
    isWatching: () => watcherCount > 0,
  };
}
