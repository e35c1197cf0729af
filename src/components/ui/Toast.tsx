import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Action } from './Notice';
import { CONTROL_RADIUS, SCREEN_MARGIN, useTheme } from './theme';

const TOAST_DURATION_MS = 6000;
/** Keeps the toast above Place Detail's action bar. */
const BOTTOM_OFFSET = 76;

interface Toast {
  message: string;
  action?: Action;
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(180)}
          style={[
            styles.toast,
            {
              backgroundColor: colors.surfacePressed,
              borderColor: colors.track,
              bottom: insets.bottom + BOTTOM_OFFSET,
            },
          ]}
        >
          <AppText style={styles.message}>{toast.message}</AppText>
          {toast.action && <Button variant="text" label={toast.action.label} onPress={runAction} />}
        </Animated.View>
      )}
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: 14 },
});
