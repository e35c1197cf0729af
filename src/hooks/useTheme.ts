import { createContext, useContext } from 'react';

import { darkTheme, type Theme } from '@/services/theme/colors';

/** Provide `darkTheme` around content that lies on a drawing of the sky. */
export const ThemeContext = createContext(darkTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
