import type { Clock } from '../../src/services/device/clock';
import type { ScenarioStore } from '../scenario';

export type FakeWidgetPublisher = object;

export function createFakeWidgetPublisher(
  _scenario?: ScenarioStore,
  _clock?: Clock,
): FakeWidgetPublisher {
  return {};
}
