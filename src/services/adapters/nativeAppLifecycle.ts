import { AppState } from 'react-native';

import type { AppLifecycle } from './appLifecycle';

function subscribeToAppState(isActive: boolean, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if ((state === 'active') === isActive) listener();
  });
  return () => subscription.remove();
}

export const nativeAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  subscribeToForeground: (listener) => subscribeToAppState(true, listener),
  subscribeToBackground: (listener) => subscribeToAppState(false, listener),
};
