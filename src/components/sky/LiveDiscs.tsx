import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import { darkTheme } from '@/services/theme/colors';
import type { SkyScene } from '@/services/verdict/skyScene';

import { buildCrescentPath, scaleMoonDisc } from './crescentPath';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LiveDiscProps {
  liveScene: SharedValue<SkyScene>;
  sunRadius: number;
}

/** The uncovered part of the Sun, around the origin of an `Svg`. */
export function LiveCrescent({
  liveScene,
  sunRadius,
  ...paint
}: LiveDiscProps & PathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({
    d: buildCrescentPath(sunRadius, scaleMoonDisc(liveScene.get().moon, sunRadius)),
  }));
  return <AnimatedPath animatedProps={animatedProps} fillRule="evenodd" {...paint} />;
}

/** `style` is the square of the Sun's disc, from which the Moon is moved and scaled. */
export function LiveMoon({
  liveScene,
  sunRadius,
  style,
}: LiveDiscProps & { style: ViewStyle }): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const { moon, sky } = liveScene.get();
    return {
      // The Moon is as bright as the sky around it until that sky goes dark.
      opacity: sky.obscuration ** 200,
      transform: [
        { translateX: moon.x * sunRadius },
        { translateY: moon.y * sunRadius },
        { scale: moon.radius },
      ],
    };
  });
  return <Animated.View style={[styles.moon, style, animatedStyle]} />;
}

const styles = StyleSheet.create({
  moon: { position: 'absolute', borderRadius: '50%', backgroundColor: darkTheme.colors.moon },
});
