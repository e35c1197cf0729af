import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores } from '@/hooks/useStores';
import { ThemeContext } from '@/hooks/useTheme';
import { darkTheme } from '@/services/theme/colors';
import { FLOATING_SHADOW } from '@/services/theme/shadows';

import { AppText, DenseText } from './AppText';
import { Button } from './Button';
import { CONTROL_RADIUS, SCREEN_MARGIN } from './metrics';

/** Keeps the toast above Place Detail's action bar. */
const BOTTOM_OFFSET = 76;

/** A toast is dark in both themes, so that it contrasts with the cards below it. */
export function ToastView(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const store = useStores().toast;
  const toast = useSyncExternalStore(store.subscribe, store.getState);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  function runAction(): void {
    store.hideToast();
    toast?.action?.onPress();
  }

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <ThemeContext value={darkTheme}>
        <DenseText>
          <AppText style={styles.message}>{toast.message}</AppText>
          {toast.action && <Button variant="text" label={toast.action.label} onPress={runAction} />}
        </DenseText>
      </ThemeContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: darkTheme.colors.track,
    backgroundColor: darkTheme.colors.surfacePressed,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: 14 },
});
