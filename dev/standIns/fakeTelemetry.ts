import type { Clock } from '../../src/services/device/clock';
import type { ScenarioStore } from '../scenario';

export type FakeTelemetry = object;

export function createFakeTelemetry(_scenario?: ScenarioStore, _clock?: Clock): FakeTelemetry {
  return {};
}
