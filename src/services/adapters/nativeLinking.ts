import { Linking as NativeLinking } from 'react-native';

import type { Linking } from './linking';

export const nativeLinking: Linking = {
  openUrl: (url) => NativeLinking.openURL(url),
  openSettings: () => NativeLinking.openSettings(),
};
