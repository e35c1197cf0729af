import type { ScenarioStore } from '../scenario';
import type { AppLifecycle } from '@/services/adapters/appLifecycle';

export function createFakeAppLifecycle(scenario: ScenarioStore): AppLifecycle {
  return {
    isForeground: () => scenario.getState().isForeground,
    // Any other change of scenario is a visit to the phone's settings and a return to the app.
    subscribeToForeground: (listener) =>
      scenario.subscribe(({ isForeground }) => isForeground && listener()),
    subscribeToBackground: (listener) =>
      scenario.subscribe(
        ({ isForeground }, previous) => previous.isForeground && !isForeground && listener(),
      ),
  };
}
