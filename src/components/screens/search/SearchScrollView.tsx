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
import { useStore } from 'zustand';

import { SCREEN_MARGIN } from '@/components/ui/metrics';
import type { SearchStore } from '@/services/stores/searchStore';

import { MIN_ROW_HEIGHT } from './SearchResultRow';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface SearchScrollViewProps {
  store: SearchStore;
  children: ReactNode;
}

/** Tells the store how many rows overflow the view, and when it is scrolled to the others. */
export function SearchScrollView({ store, children }: SearchScrollViewProps): ReactElement {
  const isScrolled = useStore(store, (state) => state.isScrolled);
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);

  // A new query returns the view to its top.
  useEffect(() => {
    if (!isScrolled) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isScrolled]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report a zero size.
    if (layout.height > 0)
      store.getState().setVisibleRowCount(Math.ceil(layout.height / MIN_ROW_HEIGHT));
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (nativeEvent.contentOffset.y > 0) store.getState().showAllRows();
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
