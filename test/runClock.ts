import { MS_PER_SECOND } from '@/utils/time';

import { advanceTime } from './renderApp';

/** Like `advanceTime`, but React renders after each second instead of once at the end. */
export async function runClock(durationMs: number) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= MS_PER_SECOND) {
    await advanceTime(Math.min(remainingMs, MS_PER_SECOND));
  }
}
