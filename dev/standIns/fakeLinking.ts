import type { ScenarioStore } from '../scenario';
import type { Linking } from '@/services/adapters/linking';
import { buildGeoUri } from '@/services/sharing/mapLinks';

import { requireOtherApps, type SystemDialogStore } from './systemDialogs';

export interface FakeLinking extends Linking {
  openedUrls: string[];
  settingsOpenCount: number;
}

export function createFakeLinking(scenario: ScenarioStore, dialog: SystemDialogStore): FakeLinking {
  const linking: FakeLinking = {
    openedUrls: [],
    settingsOpenCount: 0,
    async openUrl(url) {
      requireOtherApps(scenario.getState());
      linking.openedUrls.push(url);
      dialog.setState({ title: 'Another app', text: url });
    },
    openDirections: (destination) => linking.openUrl(buildGeoUri(destination)),
    subscribeToUrls(listener) {
      const launchUrl = scenario.getState().incomingUrl;
      if (launchUrl !== null) void Promise.resolve(launchUrl).then(listener);
      return scenario.subscribe(({ incomingUrl }, previous) => {
        if (incomingUrl !== null && incomingUrl !== previous.incomingUrl) listener(incomingUrl);
      });
    },
    async openSettings() {
      linking.settingsOpenCount += 1;
    },
  };
  return linking;
}
