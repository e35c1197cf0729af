import Ionicons from '@expo/vector-icons/Ionicons';
import memoize from 'memoize';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/services/theme/colors';

import { getTextColorStyles } from './colorStyles';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

const getFontStyle = memoize(
  (fontSize: number) =>
    StyleSheet.create({ font: { fontFamily: Ionicons.getFontFamily(), fontSize } }).font,
);

/**
 * A decorative icon; the control around it carries the screen-reader label. `App` has loaded the
 * font, so the glyph needs neither of the two components in which `Ionicons` wraps it.
 */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps): ReactElement {
  const colorStyles = getTextColorStyles(useTheme());
  return (
    <Text aria-hidden allowFontScaling={false} style={[getFontStyle(size), colorStyles[color]]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
