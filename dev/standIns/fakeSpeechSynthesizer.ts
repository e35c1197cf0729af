import type { Clock } from '../../src/services/device/clock';
import type { ScenarioStore } from '../scenario';

export type FakeSpeechSynthesizer = object;

export function createFakeSpeechSynthesizer(
  _scenario?: ScenarioStore,
  _clock?: Clock,
): FakeSpeechSynthesizer {
  return {};
}
