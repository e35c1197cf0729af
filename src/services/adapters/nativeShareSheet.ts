import { Share } from 'react-native';

import type { ShareSheet } from './shareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    // Android drops the `url` field, so links are part of the message.
    await Share.share({ message: text });
  },
};
