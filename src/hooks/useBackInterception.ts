import { useFocusEffect } from '@react-navigation/native';
import { BackHandler, Platform } from 'react-native';

/** While the screen has focus, the back button of Android calls `onBack` instead of leaving. */
export function useBackInterception(onBack: (() => void) | null): void {
  useFocusEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  });
}
