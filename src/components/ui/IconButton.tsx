import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/services/theme/colors';

import { getSurfaceStyles } from './colorStyles';
import { Icon, type IconName } from './Icon';
import { MIN_TOUCH_SIZE } from './metrics';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorToken;
  /** Draws a disc behind the icon, for use over a map. */
  hasBackground?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  hasBackground = false,
}: IconButtonProps): ReactElement {
  const { surface } = getSurfaceStyles(useTheme());
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, hasBackground && [surface, styles.disc]]}
    >
      <Icon name={icon} size={hasBackground ? 20 : 24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { borderWidth: 1 },
});
