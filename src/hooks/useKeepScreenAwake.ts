import { useFocusEffect } from '@react-navigation/native';

import { useServices } from './useServices';

/** Keeps the display on while `isEnabled` is true and the calling screen has focus. */
export function useKeepScreenAwake(isEnabled: boolean): void {
  const { screenWakeLock } = useServices();
  useFocusEffect(() => (isEnabled ? screenWakeLock.acquireLock() : undefined));
}
