import type { Clock } from '../../src/services/device/clock';
import type { ScenarioStore } from '../scenario';

export type FakeHeadingProvider = object;

export function createFakeHeadingProvider(
  _scenario?: ScenarioStore,
  _clock?: Clock,
): FakeHeadingProvider {
  return {};
}
