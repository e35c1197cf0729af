import { answerPermissionPrompt, type ScenarioStore } from '../scenario';
import type { Clock } from '@/services/adapters/clock';
import type { FixListener, LocationProvider } from '@/services/adapters/locationProvider';
import { MS_PER_SECOND } from '@/utils/time';

const WATCH_INTERVAL_MS = 1000;

export interface FakeLocationProvider extends LocationProvider {
  /** The watches that are running now. */
  getWatchModes(): ('foreground' | 'background')[];
  serviceSettingsOpenCount: number;
}

export function createFakeLocationProvider(
  scenario: ScenarioStore,
  clock: Clock,
): FakeLocationProvider {
  const watches = new Set<{ mode: 'foreground' | 'background' }>();

  function startWatch(listener: FixListener, mode: 'foreground' | 'background'): () => void {
    function deliverFix(): void {
      const { position, clockErrorS, isForeground, ...access } = scenario.getState();
      const isAllowed = access.locationPermission === 'granted' && access.isLocationServiceEnabled;
      if (!position || !isAllowed || (mode === 'foreground' && !isForeground)) return;
      listener({ ...position, timeMs: clock.getTimeMs() - clockErrorS * MS_PER_SECOND });
    }

    const watch = { mode };
    watches.add(watch);
    // A real watch reports asynchronously too.
    void Promise.resolve().then(() => watches.has(watch) && deliverFix());
    const timer = setInterval(deliverFix, WATCH_INTERVAL_MS);
    const unsubscribe = scenario.subscribe(deliverFix);
    return () => {
      watches.delete(watch);
      clearInterval(timer);
      unsubscribe();
    };
  }

  const provider: FakeLocationProvider = {
    getWatchModes: () => [...watches].map(({ mode }) => mode),
    serviceSettingsOpenCount: 0,
    getPermissionStatus: async () => scenario.getState().locationPermission,
    requestPermission: async () => answerPermissionPrompt(scenario, 'locationPermission'),
    isPrecisionAllowed: async () => scenario.getState().isPreciseLocationAllowed,
    isServiceEnabled: async () => scenario.getState().isLocationServiceEnabled,
    async openServiceSettings() {
      provider.serviceSettingsOpenCount += 1;
    },
    watchFixes: (listener) => startWatch(listener, 'foreground'),
    async watchFixesInBackground(listener) {
      if (!scenario.getState().isForeground) {
        throw new Error('A foreground service cannot start while isForeground is false');
      }
      return startWatch(listener, 'background');
    },
  };
  return provider;
}
