import type { Clock } from '../../src/services/device/clock';
import type { ScenarioStore } from '../scenario';

export type FakeForecastClient = object;

export function createFakeForecastClient(
  _scenario?: ScenarioStore,
  _clock?: Clock,
): FakeForecastClient {
  return {};
}
