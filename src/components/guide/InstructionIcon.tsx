import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/services/theme/colors';

/** A cardboard frame with two filter windows. The icon font's glasses look like sunglasses. */
const ECLIPSE_GLASSES_PATH =
  'M3 9H33A3 3 0 0 1 36 12V23A4 4 0 0 1 32 27H23.5C21 27 21 21.5 18 21.5S15 27 12.5 27H4A4 4 0 0 1 0 23V12A3 3 0 0 1 3 9Z' +
  'M5.5 13.5A1.5 1.5 0 0 0 4 15V20.5A1.5 1.5 0 0 0 5.5 22H12A1.5 1.5 0 0 0 13.5 20.5V15A1.5 1.5 0 0 0 12 13.5Z' +
  'M24 13.5A1.5 1.5 0 0 0 22.5 15V20.5A1.5 1.5 0 0 0 24 22H30.5A1.5 1.5 0 0 0 32 20.5V15A1.5 1.5 0 0 0 30.5 13.5Z';

export type InstructionIconName = 'eclipseGlasses' | 'eye-outline';

interface InstructionIconProps {
  name: InstructionIconName;
  size: number;
  color: ColorToken;
}

export function InstructionIcon({ name, size, color }: InstructionIconProps): ReactElement {
  const { colors } = useTheme();
  if (name !== 'eclipseGlasses') return <Icon name={name} size={size} color={color} />;
  return (
    <Svg width={size} height={size} viewBox="0 0 36 36" aria-hidden>
      <Path d={ECLIPSE_GLASSES_PATH} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}
