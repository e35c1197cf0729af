import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { AppText, DenseText } from './AppText';
import { Button } from './Button';
import type { Action } from './Notice';
import { CONTROL_RADIUS, darkTheme, SCREEN_MARGIN, ThemeContext } from './theme';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 6000;
/** Keeps the toast above Place Detail's action bar. */
const BOTTOM_OFFSET = 76;

interface Toast {
  message: string;
  action?: Action;
}

/** Returns a function that hides this toast early; it leaves a later toast alone. */
type ShowToast = (toast: Toast) => () => void;

const ShowToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

/** A toast is dark in both themes, so that it stands out from the cards below it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const showToast = useCallback<ShowToast>((shownToast) => {
    setToast(shownToast);
    return () => setToast((current) => (current === shownToast ? null : current));
  }, []);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(180)}
          style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <ThemeContext value={darkTheme}>
            <DenseText>
              <AppText style={styles.message}>{toast.message}</AppText>
              {toast.action && (
                <Button variant="text" label={toast.action.label} onPress={runAction} />
              )}
            </DenseText>
          </ThemeContext>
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
    borderColor: darkTheme.colors.track,
    backgroundColor: darkTheme.colors.surfacePressed,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.35)',
  },
  message: { flex: 1, paddingVertical: 14 },
});
