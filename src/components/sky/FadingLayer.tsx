import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

interface FadingLayerProps {
  opacity: number;
  style: ViewStyle;
  /** A constant drawing, so that a change of opacity renders the layer alone. */
  children: ReactNode;
}

/** Mounts its drawing when that is first visible and keeps it, so a drag creates it only once. */
export function FadingLayer({ opacity, style, children }: FadingLayerProps): ReactElement | null {
  const [isMounted, setIsMounted] = useState(opacity > 0);
  if (opacity > 0 && !isMounted) setIsMounted(true);
  return isMounted ? <View style={[styles.layer, style, { opacity }]}>{children}</View> : null;
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
