import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/components/ui/metrics';

import { MIN_ROW_HEIGHT } from './SearchResultRow';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface SearchScrollViewProps {
  /** When this turns false, the view returns to its top. */
  isScrolled: boolean;
  onScroll(): void;
  /** Receives the number of rows that overflow the view, so that it can be scrolled. */
  onRowCountChange(rowCount: number): void;
  children: ReactNode;
}

export function SearchScrollView({
  isScrolled,
  onScroll,
  onRowCountChange,
  children,
}: SearchScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (!isScrolled) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isScrolled]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report a zero size.
    if (layout.height > 0) onRowCountChange(Math.ceil(layout.height / MIN_ROW_HEIGHT));
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (nativeEvent.contentOffset.y > 0) onScroll();
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="search-results"
      contentContainerStyle={[styles.content, { paddingBottom: SCREEN_MARGIN + insets.bottom }]}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLayout={handleLayout}
      onScroll={handleScroll}
      onScrollBeginDrag={Keyboard.dismiss}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
