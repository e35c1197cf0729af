import { type ReactElement, useState } from 'react';

import { DenseText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useFormatter';
import { ThemeContext, useTheme } from '@/hooks/useTheme';
import { formatLocalEclipseDate, formatTitleWithDate } from '@/services/i18n/labels';
import { darkTheme } from '@/services/theme/colors';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import { getPastEclipses, getUpcomingEclipses } from '@/services/verdict/eclipseSchedule';
import { MS_PER_MINUTE } from '@/utils/time';

import { VerdictSummary } from './VerdictChip';
import { VerdictGlyph } from './VerdictGlyph';

interface EclipseChoiceProps {
  eclipse: Eclipse;
  /** When given, each eclipse is listed with this location's verdict. */
  location?: ObserverLocation | null;
  onEclipseChange(eclipse: Eclipse): void;
}

function EclipseSheet({
  eclipse: selectedEclipse,
  location,
  onEclipseChange,
  onClose,
}: EclipseChoiceProps & { onClose(): void }): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  const sections = [
    { title: t('common.switcher.upcoming'), eclipses: getUpcomingEclipses(nowMs) },
    { title: t('common.switcher.past'), eclipses: getPastEclipses(nowMs) },
  ].filter(({ eclipses }) => eclipses.length > 0);

  function renderRow(eclipse: Eclipse): ReactElement {
    return (
      <ListRow
        key={eclipse.id}
        title={format.formatEclipseDate(eclipse.id)}
        subtitle={t(`common.eclipseName.${eclipse.type}`)}
        leading={<VerdictGlyph verdict={eclipse.type} size={28} />}
        trailing={
          location && <VerdictSummary summary={getLocationSummary(eclipse, location)} />
        }
        isSelected={eclipse.id === selectedEclipse.id}
        onPress={() => {
          onClose();
          onEclipseChange(eclipse);
        }}
      />
    );
  }

  return (
    <Sheet title={t('common.switcher.title')} onClose={onClose}>
      {sections.map(({ title, eclipses }) => (
        <Section key={title} title={title}>
          <DenseText>
            <ListCard>{eclipses.map(renderRow)}</ListCard>
          </DenseText>
        </Section>
      ))}
    </Sheet>
  );
}

interface EclipseSwitcherProps extends EclipseChoiceProps {
  showsType?: boolean;
  /** Keeps the pill dark in both themes, for use on the sky card. */
  isOnSky?: boolean;
}

/** A pill with the eclipse's date, and optionally its type, that opens the list of eclipses. */
export function EclipseSwitcher({
  showsType = false,
  isOnSky = false,
  ...choiceProps
}: EclipseSwitcherProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { eclipse, location = null } = choiceProps;
 const { type } = eclipse;
  const date = formatLocalEclipseDate(format, eclipse, location);
  return (
    <>
      <ThemeContext value={isOnSky ? darkTheme : theme}>
        <Pill
          label={
            showsType ? formatTitleWithDate(format, t(`common.eclipseType.${type}`), eclipse, location) : date
          }
          maxLineCount={showsType ? 2 : 1}
          accessibilityLabel={t('common.switcher.open', { date })}
          leading={showsType && <VerdictGlyph verdict={type} size={22} />}
          trailingIcon="chevron-down"
          onPress={() => setIsOpen(true)}
        />
      </ThemeContext>
      {isOpen && <EclipseSheet {...choiceProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
