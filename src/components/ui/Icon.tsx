import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/services/theme/colors';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon; the control around it carries the screen-reader label. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
