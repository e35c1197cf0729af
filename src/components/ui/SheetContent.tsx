import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FLOATING_SHADOW } from '@/services/theme/shadows';

import { SCREEN_MARGIN } from './metrics';
import { Pill } from './Pill';

/** Less content than this below the visible part is only padding. */
const END_TOLERANCE = 20;
const PAGE_FRACTION = 0.8;

interface SheetContentProps {
  paddingBottom: number;
  /** Labels a button that floats over the content while more of it lies below. */
  overflowLabel?: string;
  children: ReactNode;
}

export function SheetContent({
  paddingBottom,
  overflowLabel,
  children,
}: SheetContentProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const metricsRef = useRef({ offsetY: 0, viewportHeight: 0, contentHeight: 0 });
  const [hasContentBelow, setHasContentBelow] = useState(false);
  const isMotionReduced = useReducedMotion();

  function updateMetrics(change: Partial<typeof metricsRef.current>): void {
    const { offsetY, viewportHeight, contentHeight } = Object.assign(metricsRef.current, change);
    setHasContentBelow(
      viewportHeight > 0 && contentHeight - viewportHeight - offsetY > END_TOLERANCE,
    );
  }

  function scrollOnePage(): void {
    const { offsetY, viewportHeight } = metricsRef.current;
    const y = offsetY + PAGE_FRACTION * viewportHeight;
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollRef}
        testID="sheetContent"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_, contentHeight) => updateMetrics({ contentHeight })}
        onScroll={({ nativeEvent }) => updateMetrics({ offsetY: nativeEvent.contentOffset.y })}
      >
        {children}
      </ScrollView>
      {overflowLabel !== undefined && hasContentBelow && (
        <Pill
          label={overflowLabel}
          trailingIcon="chevron-down"
          onPress={scrollOnePage}
          style={styles.overflowButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN },
  overflowButton: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    boxShadow: FLOATING_SHADOW,
  },
});
