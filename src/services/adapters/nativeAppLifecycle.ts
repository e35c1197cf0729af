import { AppState } from 'react-native';

import type { AppLifecycle } from './appLifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
