import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useAppState } from '../hooks/useAppState';
import { FormatterContext } from '../hooks/useFormatter';
import { Formatter } from '../services/i18n/formatter';
import { i18nByLanguage, resolveLanguage } from '../services/i18n/i18n';
import { darkTheme, lightTheme, ThemeContext } from './ui/theme';

/** Applies the language, time format and theme from Settings, or the phone's own. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const settings = useAppState((state) => state.settings);
  const systemLanguageCodes = useLocales().map(({ languageCode }) => languageCode);
  const systemScheme = useColorScheme();

  const language = resolveLanguage(settings.language, systemLanguageCodes);
  const formatter = useMemo(
    () => new Formatter(language, settings.use24h),
    [language, settings.use24h],
  );
  const scheme = settings.theme === 'system' ? systemScheme : settings.theme;
  const theme = scheme === 'light' ? lightTheme : darkTheme;

  return (
    <I18nextProvider i18n={i18nByLanguage[language]}>
      <FormatterContext value={formatter}>
        <ThemeContext value={theme}>
          <StatusBar style={theme.isDark ? 'light' : 'dark'} />
          {children}
        </ThemeContext>
      </FormatterContext>
    </I18nextProvider>
  );
}
