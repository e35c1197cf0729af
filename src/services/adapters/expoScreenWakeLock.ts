import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenWakeLock } from './screenWakeLock';

/**
 * Android sets the window's flag only while no tag is active, and a tag outlives the activity whose
 * window it held. So all locks share one tag, which is cleared before each activation.
 */
const TAG = 'umbrario';

const locks = new Set<symbol>();

/** Android rejects both calls while it has no activity, and then there is no display to hold. */
function applyLocks(): void {
  deactivateKeepAwake(TAG).catch(() => undefined);
  if (locks.size > 0) activateKeepAwakeAsync(TAG).catch(() => undefined);
}

export const expoScreenWakeLock: ScreenWakeLock = {
  acquireLock() {
    const lock = Symbol();
    locks.add(lock);
    applyLocks();
    return () => {
      if (locks.delete(lock)) applyLocks();
    };
  },
};
