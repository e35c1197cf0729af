import type { FilterSignal } from '@/services/guide/guideState';
import { type ColorToken, darkTheme, type Theme } from '@/services/theme/colors';

import type { InstructionIconName } from './InstructionIcon';

export interface InstructionStyle {
  icon: InstructionIconName;
  backgroundColor: string;
  borderColor: string;
  titleColor: ColorToken;
  messageColor: ColorToken;
}

function createFilledStyle(icon: InstructionIconName, color: string): InstructionStyle {
  return {
    icon,
    backgroundColor: color,
    borderColor: color,
    titleColor: 'textOnFill',
    messageColor: 'textOnFill',
  };
}

/** "Glasses off" is filled and "glasses on" is outlined, so that they differ in more than hue. */
export function getInstructionStyle(signal: FilterSignal, { colors }: Theme): InstructionStyle {
  // The light theme's `accent` and `danger` are text colours, too dark behind `textOnFill`.
  if (signal === 'unfiltered') return createFilledStyle('eye-outline', colors.unfilteredViewing);
  if (signal === 'ending') return createFilledStyle('eclipseGlasses', darkTheme.colors.accent);
  if (signal === 'urgent') return createFilledStyle('eclipseGlasses', darkTheme.colors.danger);
  return {
    icon: 'eclipseGlasses',
    backgroundColor: colors.surface,
    borderColor: colors.accent,
    titleColor: 'accent',
    messageColor: 'textPrimary',
  };
}
