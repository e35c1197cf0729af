import type { Scenario, ScenarioStore } from '../scenario';
import type { Connectivity } from '@/services/adapters/connectivity';

/** With `timeout` and `error` the phone has a network, and only its requests fail. */
function isConnected({ connectivity }: Scenario): boolean {
  return connectivity !== 'offline';
}

export function createFakeConnectivity(scenario: ScenarioStore): Connectivity {
  return {
    watchConnection(listener) {
      listener(isConnected(scenario.getState()));
      return scenario.subscribe((state, previous) => {
        if (isConnected(state) !== isConnected(previous)) listener(isConnected(state));
      });
    },
  };
}
