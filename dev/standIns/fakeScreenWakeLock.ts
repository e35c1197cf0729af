import type { ScreenWakeLock } from '@/services/adapters/screenWakeLock';

export interface FakeScreenWakeLock extends ScreenWakeLock {
  isHeld(): boolean;
}

export function createFakeScreenWakeLock(): FakeScreenWakeLock {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount += 1;
      return () => void (lockCount -= 1);
    },
    isHeld: () => lockCount > 0,
  };
}
