import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/services/theme/colors';
import { clamp } from '@/utils/math';

import { MIN_TOUCH_SIZE } from './metrics';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 4;
const MARK_SIZE = 8;
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrackProps {
  /** The thumb's position, from 0 to 1, as are all positions here. A touch sets it on the UI thread. */
  fraction: SharedValue<number>;
  /** Follows each change by touch, on the JavaScript thread. */
  onFractionChange(fraction: number): void;
  /** Colours the track from its start to the thumb. */
  fillColor?: ColorToken;
  highlight?: { start: number; end: number; color: ColorToken };
  marks?: number[];
}

export interface SliderProps extends TrackProps {
  /** A screen reader's swipe up (1) or down (-1). */
  onStep(direction: 1 | -1): void;
  label: string;
  valueText: string;
  style?: StyleProp<ViewStyle>;
}

function formatPercentage(fraction: number): `${number}%` {
  'worklet';
  return `${fraction * 100}%`;
}

function Fill({ fraction, color }: { fraction: SharedValue<number>; color: string }): ReactElement {
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fraction.get() }] }));
  return <Animated.View style={[styles.fill, { backgroundColor: color }, scaleStyle]} />;
}

function Track({
  fraction,
  onFractionChange,
  fillColor,
  highlight,
  marks,
}: TrackProps): ReactElement {
  const { colors } = useTheme();
  const trackWidth = useSharedValue(0);
  // A percentage is relative to the element's own width, which is that of the track.
  const thumbOffsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: formatPercentage(fraction.get()) }],
  }));

  const moveThumb = ({ x }: { x: number }): void => {
    'worklet';
    if (trackWidth.get() <= 0) return;
    const nextFraction = clamp((x - THUMB_SIZE / 2) / trackWidth.get(), 0, 1);
    fraction.set(nextFraction);
    scheduleOnRN(onFractionChange, nextFraction);
  };

  // The drag starts only horizontally, so a surrounding list still scrolls.
  const gesture = Gesture.Race(
    Gesture.Tap().onStart(moveThumb),
    Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(moveThumb)
      .withTestId('sliderPan'),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="sliderTrack"
        onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.touchArea}
      >
        <View style={[styles.track, { backgroundColor: colors.track }]}>
          {fillColor && <Fill fraction={fraction} color={colors[fillColor]} />}
          {highlight && (
            <View
              style={[
                styles.highlight,
                {
                  left: formatPercentage(highlight.start),
                  right: formatPercentage(1 - highlight.end),
                  backgroundColor: colors[highlight.color],
                },
              ]}
            />
          )}
          {marks?.map((mark) => (
            <View
              key={mark}
              style={[
                styles.mark,
                { left: formatPercentage(mark), backgroundColor: colors.textSecondary },
              ]}
            />
          ))}
          <Animated.View style={[StyleSheet.absoluteFill, thumbOffsetStyle]}>
            <View
              style={[
                styles.thumb,
                { backgroundColor: colors.textPrimary, borderColor: colors.surface },
              ]}
            />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

/** A change of `valueText` alone does not render the track again. */
export function Slider({
  fraction,
  onFractionChange,
  fillColor,
  highlight,
  marks,
  onStep,
  label,
  valueText,
  style,
}: SliderProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={style}
    >
      <Track
        fraction={fraction}
        onFractionChange={onFractionChange}
        fillColor={fillColor}
        highlight={highlight}
        marks={marks}
      />
    </View>
  );
}

// Time runs from left to right in every language, so these styles name physical sides.
const styles = StyleSheet.create({
  touchArea: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
    overflow: 'hidden',
  },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  fill: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, transformOrigin: 'left' },
  highlight: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARK_SIZE) / 2,
    height: MARK_SIZE,
    marginHorizontal: -MARK_SIZE / 2,
    borderRadius: MARK_SIZE / 2,
  },
  mark: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARK_SIZE) / 2,
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginLeft: -MARK_SIZE / 2,
    borderRadius: MARK_SIZE / 2,
  },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
  },
});
