import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

import { SCREEN_MARGIN } from './metrics';

interface ScreenLayoutProps {
  header: ReactNode;
  /** Fixed below the content. It pads itself for the bottom safe area. */
  footer?: ReactNode;
  /** False when the children contain their own scroll view. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A fixed header over scrolling content, clear of the status bar and the home bar. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = SCREEN_MARGIN + (footer ? 0 : insets.bottom);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom }]}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
