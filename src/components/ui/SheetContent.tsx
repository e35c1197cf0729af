import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

import { AppText, DenseText } from './AppText';
import { Icon } from './Icon';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from './metrics';
import { Touchable } from './Touchable';

/** Less content than this below the visible part is only padding. */
const END_TOLERANCE = 20;
const PAGE_FRACTION = 0.8;

interface SheetContentProps {
  paddingBottom: number;
  /** Labels a button that covers the bottom edge of the content while more of it lies below. */
  overflowLabel?: string;
  children: ReactNode;
}

export function SheetContent({
  paddingBottom,
  overflowLabel,
  children,
}: SheetContentProps): ReactElement {
  const { colors } = useTheme();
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
        <Touchable
          aria-label={overflowLabel}
          onPress={scrollOnePage}
          style={[
            styles.overflowButton,
            {
              backgroundColor: colors.background,
              boxShadow: `0 -8px 12px 6px ${colors.background}`,
            },
          ]}
        >
          <DenseText>
            <AppText variant="button" color="accent">
              {overflowLabel}
            </AppText>
          </DenseText>
          <Icon name="chevron-down" size={18} color="accent" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, overflow: 'hidden' },
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN },
  overflowButton: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
