import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from './haptics';

export const expoHaptics: Haptics = {
  playTick: () => void selectionAsync(),
  playConfirmation: () => void notificationAsync(NotificationFeedbackType.Success),
};
