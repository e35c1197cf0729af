import type { Clock } from '../../src/services/device/clock';
import type { ScenarioStore } from '../scenario';

export type FakeAlertScheduler = object;

export function createFakeAlertScheduler(
  _scenario?: ScenarioStore,
  _clock?: Clock,
): FakeAlertScheduler {
  return {};
}
