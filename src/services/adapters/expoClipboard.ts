import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from './clipboard';

export const expoClipboard: Clipboard = {
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
  },
};
