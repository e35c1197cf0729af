import memoize from 'memoize';
import { StyleSheet } from 'react-native';

import { applyOpacity, type ColorToken, type Theme } from '@/services/theme/colors';

/** One constant style per colour of a theme, so that no text allocates its own. */
export const getTextColorStyles = memoize(({ colors }: Theme) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(colors).map(([token, color]) => [token, { color }]),
    ) as Record<ColorToken, { color: string }>,
  ),
);

export const getSurfaceStyles = memoize(({ colors }: Theme) =>
  StyleSheet.create({
    /** The fill and the border colour of a card, a bar or a control. */
    surface: { backgroundColor: colors.surface, borderColor: colors.border },
    accent: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
    selected: {
      backgroundColor: applyOpacity(colors.accentFill, 0.14),
      borderColor: colors.accent,
    },
    pressed: { backgroundColor: colors.surfacePressed },
    divider: { height: 1, backgroundColor: colors.border },
  }),
);
