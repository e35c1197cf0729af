import { Children, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from './metrics';

/** The part of the window that a header and an action bar take. */
const BARS_HEIGHT = 116;
/** Once the user scrolls, sections are mounted this many windows ahead, so that a fling reaches no unmounted section. */
const PREFETCH_WINDOW_COUNT = 2.5;

interface IncrementalScrollViewProps {
  /** How many children fill the first view of a small phone. */
  initialCount: number;
  children: ReactNode;
}

/** Mounts its children one at a time, as the end of the mounted ones comes into view. */
export function IncrementalScrollView({
  initialCount,
  children,
}: IncrementalScrollViewProps): ReactElement {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [mountedCount, setMountedCount] = useState(initialCount);
  const contentEndY = useRef(Infinity);
  const requiredEndY = useRef(height - insets.top - insets.bottom - BARS_HEIGHT);
  const sections = Children.toArray(children);

  function mountNextSection(): void {
    if (contentEndY.current >= requiredEndY.current) return;
    contentEndY.current = Infinity;
    setMountedCount(mountedCount + 1);
  }

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        requiredEndY.current = nativeEvent.contentOffset.y + PREFETCH_WINDOW_COUNT * height;
        mountNextSection();
      }}
    >
      {sections.slice(0, mountedCount)}
      {mountedCount < sections.length && (
        // The key forces a layout event even after a section that renders nothing.
        <View
          key={mountedCount}
          testID="unmounted-sections"
          style={{ height }}
          onLayout={({ nativeEvent }) => {
            // A hidden screen reports an empty layout.
            if (nativeEvent.layout.height === 0) return;
            contentEndY.current = nativeEvent.layout.y;
            mountNextSection();
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, padding: SCREEN_MARGIN, paddingTop: 4 },
});
