import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { getSurfaceStyles } from './colorStyles';
import { Icon, type IconName } from './Icon';
import { MIN_TOUCH_SIZE } from './metrics';
import { Touchable } from './Touchable';
import { FONTS } from './typography';

interface PillProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  leading?: ReactNode;
  trailingIcon?: IconName;
  isSelected?: boolean;
  maxLineCount?: number;
  onLayout?(event: LayoutChangeEvent): void;
  style?: StyleProp<ViewStyle>;
}

/** A rounded control: one option of a choice, or the opener of a menu. */
export function Pill({
  label,
  onPress,
  accessibilityLabel,
  leading,
  trailingIcon,
  isSelected,
  maxLineCount = 1,
  onLayout,
  style,
}: PillProps): ReactElement {
  const { selected, surface } = getSurfaceStyles(useTheme());
  // Two icons leave a long label too little width on a small phone.
  const isCompact = Boolean(leading && trailingIcon);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.pill, isCompact && styles.compactPill, isSelected ? selected : surface, style]}
    >
      {leading}
      <AppText
        color={isSelected ? 'accent' : 'textPrimary'}
        numberOfLines={maxLineCount}
        maxFontSizeMultiplier={1.3}
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontFamily: FONTS.medium, fontSize: 14 },
  compactPill: { gap: 4, paddingStart: 8, paddingEnd: 10 },
  compactLabel: { fontSize: 13, lineHeight: 18 },
});
