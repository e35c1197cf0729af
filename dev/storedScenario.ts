import type { KeyValueStorage } from '@/db/storage/keyValueStorage';
import type { Clock } from '@/services/adapters/clock';

import type { Scenario, ScenarioStore } from './scenario';

const STORAGE_KEY = 'dev/scenario';

interface StoredScenario {
  scenario: Scenario;
  /** The simulated time minus the real time; null while the clock shows the real time. */
  clockOffsetMs: number | null;
}

/** The scenario of the previous launch. Its clock has run on, and the app is in the foreground. */
export async function loadScenario(storage: KeyValueStorage): Promise<Partial<Scenario>> {
  const text = await storage.getItem(STORAGE_KEY);
  if (text === null) return {};
  const { scenario, clockOffsetMs }: StoredScenario = JSON.parse(text);
  const time = clockOffsetMs === null ? null : new Date(Date.now() + clockOffsetMs).toISOString();
  return { ...scenario, time, isForeground: true, incomingUrl: null };
}

export function persistScenario(
  store: ScenarioStore,
  clock: Clock,
  storage: KeyValueStorage,
): void {
  store.subscribe((scenario) => {
    const clockOffsetMs = scenario.time === null ? null : clock.getTimeMs() - Date.now();
    const storedScenario: StoredScenario = { scenario, clockOffsetMs };
    void storage.setItem(STORAGE_KEY, JSON.stringify(storedScenario));
  });
}
