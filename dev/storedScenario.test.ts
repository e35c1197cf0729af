import { createScenarioStore } from './scenario';
import { createFakeClock } from './standIns/fakeClock';
import { createMemoryStorage } from './standIns/fakeStorage';
import { loadScenario, persistScenario } from './storedScenario';

function reloadScenario(changes, delayMs = 0) {
  jest.useFakeTimers();
  const storage = createMemoryStorage();
  const scenario = createScenarioStore();
  persistScenario(scenario, createFakeClock(scenario), storage);
  scenario.setState(changes);
  jest.advanceTimersByTime(delayMs);
  return loadScenario(storage);
}

test('a scenario survives a restart', async () => {
  expect(await reloadScenario({ clockErrorS: 60 })).toMatchObject({ clockErrorS: 60, time: null });
});

test('the simulated clock continues across a restart', async () => {
  const { time } = await reloadScenario({ time: '2027-08-02T08:44:00Z' }, 90_000);
  expect(time).toBe('2027-08-02T08:45:30.000Z');
});

test('a restart returns the app to the foreground', async () => {
  expect((await reloadScenario({ isForeground: false })).isForeground).toBe(true);
});
