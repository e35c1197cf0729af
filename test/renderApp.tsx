import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createSeededStorage, type LaunchOptions } from '../dev/launchOptions';
import { createScenarioStore, type Scenario } from '../dev/scenario';
import { createStandIns } from '../dev/standIns/createStandIns';
import { App } from '../src/components/App';
import type { Route } from '../src/components/navigation/routes';
import type { Services } from '../src/services/services';

const DEFAULT_TIME = '2027-01-10T12:00:00Z';

/** Advances the fake timers, and with them the app's clock, and settles pending promises. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

/** Starts the whole app on stand-ins, in English, on 10 January 2027 unless told otherwise. */
export async function renderApp(options: LaunchOptions = {}, overrides: Partial<Services> = {}) {
  const scenario = createScenarioStore({ time: DEFAULT_TIME, ...options.scenario });
  const standIns = createStandIns(scenario, await createSeededStorage(options), randomUUID);

  async function startApp(routes?: Route[]) {
    render(<App services={{ ...standIns, ...overrides }} initialRoutes={routes} />);
    await advanceTime();
    await advanceTime();
  }

  await startApp(options.routes);
  return {
    ...standIns,
    /** Changes the simulated phone and sends the app a foreground event. */
    async changeScenario(changes: Partial<Scenario>) {
      act(() => scenario.setState(changes));
      await advanceTime();
    },
    /** Starts the app again on the same storage and stand-ins. */
    async restartApp(routes?: Route[]) {
      await advanceTime();
      screen.unmount();
      await startApp(routes);
    },
  };
}
