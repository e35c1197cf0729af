import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/services/theme/colors';

import { AppText } from './AppText';
import { getSurfaceStyles } from './colorStyles';
import { Icon, type IconName } from './Icon';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from './metrics';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'textOnFill',
  secondary: 'textPrimary',
  danger: 'danger',
  text: 'accent',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces the icon with a spinner. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const labelColor = LABEL_COLORS[variant];
  const fillStyle = getSurfaceStyles(theme)[variant === 'primary' ? 'accent' : 'surface'];
  return (
    <Touchable
      onPress={onPress}
      aria-busy={isBusy}
      aria-label={label}
      style={[styles.button, variant !== 'text' && [styles.filled, fillStyle], style]}
    >
      {isBusy && <ActivityIndicator size="small" color={theme.colors[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={labelColor} />}
      <AppText
        variant="button"
        color={labelColor}
        isCentered={variant !== 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  filled: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
