import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EclipseSheet } from '@/components/eclipses/EclipseSheet';
import { Pill } from '@/components/ui/Pill';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { ThemeContext, useTheme } from '@/hooks/useTheme';
import { formatLocalEclipseDate, formatTitleWithDate } from '@/services/i18n/labels';
import { darkTheme } from '@/services/theme/colors';

import { VerdictGlyph } from './VerdictGlyph';

interface EclipseSwitcherProps {
  eclipse: Eclipse;
  /** When given, each eclipse is listed with this location's date and verdict. */
  location?: ObserverLocation | null;
  onEclipseChange(eclipse: Eclipse): void;
  showsType?: boolean;
  /** Keeps the pill dark in both themes, for use on the sky card. */
  isOnSky?: boolean;
}

/** A pill with the eclipse's date, and optionally its type, that opens the list of eclipses. */
export function EclipseSwitcher({
  eclipse,
  location = null,
  onEclipseChange,
  showsType = false,
  isOnSky = false,
}: EclipseSwitcherProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { type } = eclipse;
  const date = formatLocalEclipseDate(format, eclipse, location);
  return (
    <>
      <ThemeContext value={isOnSky ? darkTheme : theme}>
        <Pill
          label={
            showsType
              ? formatTitleWithDate(format, t(`common.eclipseType.${type}`), eclipse, location)
              : date
          }
          maxLineCount={showsType ? 2 : 1}
          accessibilityLabel={t('eclipses.switcher.open', { date })}
          leading={showsType && <VerdictGlyph verdict={type} size={22} />}
          trailingIcon="chevron-down"
          onPress={() => setIsOpen(true)}
          style={showsType && styles.shrinking}
        />
      </ThemeContext>
      {isOpen && (
        <EclipseSheet
          eclipse={eclipse}
          location={location}
          onEclipseChange={onEclipseChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
