import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { SkyScene } from '@/services/verdict/skyScene';

interface LayerProps {
  style: ViewStyle;
  /** A constant drawing, so that a change of opacity affects the layer alone. */
  children: ReactNode;
}

interface LiveOpacityProps {
  liveScene: SharedValue<SkyScene>;
  /** A worklet. */
  getOpacity(scene: SkyScene): number;
}

/** Mounts `children` when they are first visible and keeps them, so a drag creates them only once. */
function LazyLayer({
  isVisible,
  children,
}: {
  isVisible: boolean;
  children: ReactElement;
}): ReactElement | null {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  return isMounted ? children : null;
}

function AnimatedLayer({
  liveScene,
  getOpacity,
  style,
  children,
}: LayerProps & LiveOpacityProps): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({ opacity: getOpacity(liveScene.get()) }));
  return <Animated.View style={[styles.layer, style, opacityStyle]}>{children}</Animated.View>;
}

export function FadingLayer({
  opacity,
  style,
  children,
}: LayerProps & { opacity: number }): ReactElement {
  return (
    <LazyLayer isVisible={opacity > 0}>
      <View style={[styles.layer, style, { opacity }]}>{children}</View>
    </LazyLayer>
  );
}

/** Its opacity follows `liveScene` on the UI thread. `scene` decides only when it is mounted. */
export function LiveFadingLayer({
  scene,
  ...props
}: LayerProps & LiveOpacityProps & { scene: SkyScene }): ReactElement {
  return (
    <LazyLayer isVisible={props.getOpacity(scene) > 0}>
      <AnimatedLayer {...props} />
    </LazyLayer>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
