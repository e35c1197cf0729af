import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { Haptics, VibrationPattern } from './haptics';

/** iOS has one fixed pulse length, so the patterns differ in pulse count and rhythm. */
const PULSE_MS = 400;

const PATTERNS: Record<VibrationPattern, { pulseCount: number; pauseMs: number }> = {
  approach: { pulseCount: 1, pauseMs: 0 },
  unfilteredStart: { pulseCount: 2, pauseMs: 600 },
  endWarning: { pulseCount: 3, pauseMs: 300 },
  unfilteredEnd: { pulseCount: 8, pauseMs: 100 },
};

/** Android takes alternating pauses and pulses; iOS takes the delay from one pulse to the next. */
function createTimings(pattern: VibrationPattern): number[] {
  const { pulseCount, pauseMs } = PATTERNS[pattern];
  return Array.from({ length: pulseCount }).flatMap((_, index) => {
    if (Platform.OS === 'ios') return index === 0 ? [0] : [PULSE_MS + pauseMs];
    return [index === 0 ? 0 : pauseMs, PULSE_MS];
  });
}

export const expoHaptics: Haptics = {
  playTick: () => void selectionAsync(),
  playConfirmation: () => void notificationAsync(NotificationFeedbackType.Success),
  playVibration(pattern) {
    // iOS ignores a new pattern while another is in progress.
    Vibration.cancel();
    Vibration.vibrate(createTimings(pattern));
  },
};
