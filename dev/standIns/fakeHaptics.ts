import type { Haptics } from '@/services/adapters/haptics';

export interface FakeHaptics extends Haptics {
  /** The names of the effects played so far, oldest first. */
  playedEffects: string[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: string[] = [];
  return {
    playedEffects,
    playTick: () => void playedEffects.push('tick'),
    playConfirmation: () => void playedEffects.push('confirmation'),
    playVibration: (pattern) => void playedEffects.push(pattern),
  };
}
