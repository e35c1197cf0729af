import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenWakeLock } from './screenWakeLock';

let lockCount = 0;

export const expoScreenWakeLock: ScreenWakeLock = {
  acquireLock() {
    const tag = `umbrario-${(lockCount += 1)}`;
    // Android rejects both calls while it has no activity, and then there is no display to hold.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  },
};
