import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext } from '@/hooks/useTheme';
import { useUserData } from '@/hooks/useUserData';
import { darkTheme, lightTheme } from '@/services/theme/colors';

/** Applies the theme from the settings, or the phone's own. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const themeSetting = useUserData((state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = scheme === 'light' ? lightTheme : darkTheme;

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
