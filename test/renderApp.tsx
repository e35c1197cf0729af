import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createSeededStorage, type LaunchOptions } from '../dev/launchOptions';
import { createScenarioStore, type Scenario } from '../dev/scenario';
import { createStandIns } from '../dev/standIns/createStandIns';
import { App } from '@/components/App';
import type { Route } from '@/services/navigation/routes';
import type { Services } from '@/services/services';
import { createStores, type Stores } from '@/services/stores/createStores';

const DEFAULT_TIME = '2027-01-10T12:00:00Z';

/** Jest computes no layout, so this reports every section of a screen as in view. */
function mountAllSections() {
  for (;;) {
    const placeholder = screen.queryAllByTestId('unmounted-sections').at(0);
    if (!placeholder) return;
    fireEvent(placeholder, 'layout', { nativeEvent: { layout: { y: 0 } } });
  }
}

/** Advances the fake timers, and with them the app's clock, and settles pending promises. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  if (!screen.isDetached) mountAllSections();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

/** Starts the whole app on stand-ins, in English, on 10 January 2027 unless told otherwise. */
export async function renderApp(options: LaunchOptions = {}, overrides: Partial<Services> = {}) {
  const scenario = createScenarioStore({ time: DEFAULT_TIME, ...options.scenario });
  const standIns = createStandIns(scenario, await createSeededStorage(options), randomUUID);

  let pendingStores: Promise<Stores>;

  async function startApp(routes?: Route[]) {
    pendingStores = createStores({ ...standIns, ...overrides });
    render(<App pendingStores={pendingStores} initialRoutes={routes} />);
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
      (await pendingStores).dispose();
      await startApp(routes);
    },
  };
}
