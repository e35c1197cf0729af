import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/services/theme/colors';
import { clamp } from '@/utils/math';

import { MIN_TOUCH_SIZE } from './metrics';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 4;
const MARK_SIZE = 8;
const DRAG_THRESHOLD = 4;

interface SliderProps {
  /** The thumb's position, from 0 to 1, as are all positions here. */
  fraction: number;
  onFractionChange(fraction: number): void;
  /** A screen reader's swipe up (1) or down (-1). */
  onStep(direction: 1 | -1): void;
  label: string;
  valueText: string;
  highlight?: { start: number; end: number; color: ColorToken };
  marks?: number[];
}

export function Slider({
  fraction,
  onFractionChange,
  onStep,
  label,
  valueText,
  highlight,
  marks = [],
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);

  function moveThumb({ x }: { x: number }): void {
    if (trackWidth > 0) onFractionChange(clamp((x - THUMB_SIZE / 2) / trackWidth, 0, 1));
  }

  // The drag starts only sideways, so a surrounding list still scrolls.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(moveThumb)
      .withTestId('sliderPan'),
    Gesture.Tap().runOnJS(true).onStart(moveThumb),
  );
  const getCentre = (position: number): number => THUMB_SIZE / 2 + position * trackWidth;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.slider}
      >
        <View
          style={[
            styles.track,
            { left: getCentre(0), width: trackWidth, backgroundColor: colors.track },
          ]}
        />
        {marks.map((mark) => (
          <View
            key={mark}
            style={[
              styles.mark,
              { left: getCentre(mark) - MARK_SIZE / 2, backgroundColor: colors.textSecondary },
            ]}
          />
        ))}
        {highlight && (
          <View
            style={[
              styles.mark,
              {
                left: getCentre(highlight.start) - MARK_SIZE / 2,
                width: (highlight.end - highlight.start) * trackWidth + MARK_SIZE,
                backgroundColor: colors[highlight.color],
              },
            ]}
          />
        )}
        <View
          style={[
            styles.thumb,
            {
              left: fraction * trackWidth,
              backgroundColor: colors.textPrimary,
              borderColor: colors.surface,
            },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  mark: { position: 'absolute', width: MARK_SIZE, height: MARK_SIZE, borderRadius: MARK_SIZE / 2 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
  },
});
