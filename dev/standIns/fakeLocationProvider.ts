import { answerPermissionPrompt, type ScenarioStore } from '../scenario';
import type { Clock } from '@/services/adapters/clock';
import type { LocationProvider, PositionFix } from '@/services/adapters/locationProvider';

const WATCH_INTERVAL_MS = 5000;

export function createFakeLocationProvider(
  scenario: ScenarioStore,
  clock: Clock,
): LocationProvider {
  function isAvailable(): boolean {
    const { locationPermission, isLocationServiceEnabled } = scenario.getState();
    return locationPermission === 'granted' && isLocationServiceEnabled;
  }

  function deliverFix(listener: (fix: PositionFix) => void): void {
    const { position } = scenario.getState();
    if (position && isAvailable()) listener({ ...position, timeMs: clock.getTimeMs() });
  }

  return {
    getPermissionStatus: async () => scenario.getState().locationPermission,
    requestPermission: async () => answerPermissionPrompt(scenario, 'locationPermission'),
    getCurrentFix: () =>
      isAvailable()
        ? new Promise(deliverFix)
        : Promise.reject(new Error('Location is unavailable')),
    watchFixes(listener) {
      deliverFix(listener);
      const timer = setInterval(() => deliverFix(listener), WATCH_INTERVAL_MS);
      const unsubscribe = scenario.subscribe(() => deliverFix(listener));
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
