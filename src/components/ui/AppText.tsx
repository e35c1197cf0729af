import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/services/theme/colors';

import { getTextColorStyles } from './colorStyles';
import { TEXT_STYLES, type TextVariant } from './typography';

/** The system's text scale enlarges text up to this size; larger text keeps its own size. */
const MAX_SCALED_FONT_SIZE = 32;
const MAX_FONT_SCALE = 2;
const MAX_DENSE_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Lowers the maximum font scale for text in columns or fixed bars, where words would break. */
export function DenseText({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={MAX_DENSE_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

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
  const colorStyles = getTextColorStyles(useTheme());
  const maxFontScale = useContext(MaxFontScaleContext);
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        maxFontScale,
        Math.max(1, MAX_SCALED_FONT_SIZE / textStyle.fontSize),
      )}
      style={[textStyle, colorStyles[color], isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
