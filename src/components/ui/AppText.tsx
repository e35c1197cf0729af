import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorToken, TEXT_STYLES, type TextVariant, useTheme } from './theme';

/** The system's text scale enlarges text up to this size; larger text keeps its own size. */
const MAX_SCALED_FONT_SIZE = 32;
const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        Math.max(1, MAX_SCALED_FONT_SIZE / textStyle.fontSize),
      )}
      style={[textStyle, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
