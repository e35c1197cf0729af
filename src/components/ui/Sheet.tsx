import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatter } from '@/hooks/useFormatter';
import { useSheetMotion } from '@/hooks/useSheetMotion';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from './metrics';
import { SheetContent } from './SheetContent';

interface SheetProps {
  title: string;
  /**
   * Called for the close button, a drag down, a tap outside and Android's back button. Without it
   * none of these closes the sheet.
   */
  onClose?(): void;
  /** Labels a button that is shown while more content lies below. */
  overflowLabel?: string;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  overflowLabel,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { slideStyle, dragGesture } = useSheetMotion(onClose);
  const paddingBottom = SCREEN_MARGIN + (footer ? 0 : insets.bottom);
  const requestClose = (): void => onClose?.();
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={requestClose}
    >
      {/* On Android a Modal is a separate native root, which needs its own gesture root. */}
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            accessible={false}
            testID="sheetBackdrop"
            disabled={!onClose}
            onPress={requestClose}
            style={[styles.backdrop, { minHeight: insets.top + 16 }]}
          />
          <Animated.View
            onAccessibilityEscape={requestClose}
            style={[
              styles.sheet,
              { backgroundColor: colors.background, borderColor: colors.border },
              slideStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                {onClose && <View style={[styles.handle, { backgroundColor: colors.track }]} />}
                <View style={styles.titleLine}>
                  <AppText variant="title" role="heading" style={styles.fill}>
                    {title}
                  </AppText>
                  {onClose && (
                    <IconButton
                      icon="close"
                      label={t('common.close')}
                      color="textSecondary"
                      onPress={requestClose}
                    />
                  )}
                </View>
              </View>
            </GestureDetector>
            <SheetContent paddingBottom={paddingBottom} overflowLabel={overflowLabel}>
              {children}
            </SheetContent>
            {footer && (
              <View
                style={[styles.footer, { borderColor: colors.border, marginBottom: insets.bottom }]}
              >
                {footer}
              </View>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: 28,
    borderTopEndRadius: 28,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  header: { paddingTop: 14, paddingBottom: 8 },
  handle: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
  },
  titleLine: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SCREEN_MARGIN,
    paddingEnd: 8,
  },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12, borderTopWidth: 1 },
});
