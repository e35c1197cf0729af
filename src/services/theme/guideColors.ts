import { darkTheme, type Theme } from './colors';

/** Secondary text needs more contrast on a daylight sky than on the dark background. */
export const guideSkyTheme: Theme = {
  ...darkTheme,
  colors: { ...darkTheme.colors, textSecondary: '#D3D8E8' },
};
