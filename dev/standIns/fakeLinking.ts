import type { Linking } from '@/services/adapters/linking';

export interface FakeLinking extends Linking {
  openedUrls: string[];
  settingsOpenCount: number;
}

export function createFakeLinking(): FakeLinking {
  const linking: FakeLinking = {
    openedUrls: [],
    settingsOpenCount: 0,
    async openUrl(url) {
      linking.openedUrls.push(url);
    },
    async openSettings() {
      linking.settingsOpenCount += 1;
    },
  };
  return linking;
}
