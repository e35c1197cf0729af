import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactElement;
  value: boolean;
  onValueChange(value: boolean): void;
}

/** A row that is one switch: the whole row toggles, and screen readers announce it once. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
    }),
    [value],
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onValueChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.track }]}>
            <Animated.View
              style={[
                styles.thumb,
                { backgroundColor: value ? colors.surface : colors.textSecondary },
                thumbStyle,
              ]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
