import { Linking as NativeLinking, Platform } from 'react-native';

import { buildAppleDirectionsLink, buildGeoUri } from '@/services/sharing/mapLinks';

import type { Linking } from './linking';

export const nativeLinking: Linking = {
  openUrl: (url) => NativeLinking.openURL(url),
  openDirections: (destination) =>
    NativeLinking.openURL(
      Platform.OS === 'ios' ? buildAppleDirectionsLink(destination) : buildGeoUri(destination),
    ),
  subscribeToUrls(listener) {
    let isSubscribed = true;
    void NativeLinking.getInitialURL().then((url) => {
      if (url && isSubscribed) listener(url);
    });
    const subscription = NativeLinking.addEventListener('url', ({ url }) => listener(url));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
  openSettings: () => NativeLinking.openSettings(),
};
