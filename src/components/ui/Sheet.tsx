import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SCREEN_MARGIN } from './metrics';

interface SheetProps {
  title: string;
  /** Called for the close button, a tap outside and Android's back button. */
  onClose(): void;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = SCREEN_MARGIN + (footer ? 0 : insets.bottom);
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + 16 }]}
        />
        <Animated.View
          entering={SlideInDown.duration(240)}
          style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}
        >
          <View style={styles.titleLine}>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              color="textSecondary"
              onPress={onClose}
            />
          </View>
          <ScrollView
            contentContainerStyle={[styles.content, { paddingBottom }]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
          {footer && (
            <View
              style={[styles.footer, { borderColor: colors.border, marginBottom: insets.bottom }]}
            >
              {footer}
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SCREEN_MARGIN,
    paddingEnd: 8,
    paddingVertical: 12,
  },
  title: { flex: 1 },
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12, borderTopWidth: 1 },
});
