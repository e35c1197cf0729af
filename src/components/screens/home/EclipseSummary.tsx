import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LiveBanner } from '@/components/guide/LiveBanner';
import { AppText, DenseText } from '@/components/ui/AppText';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import type { HomeEclipse } from '@/hooks/useHomeEclipse';
import { formatEclipseCountries } from '@/services/i18n/eclipseText';
import { formatDateLine, preventLineBreaks } from '@/services/i18n/labels';
import { getDaysUntilEclipse, getLocalEclipseDateMs } from '@/services/verdict/countdown';

import { DayCountdown } from './DayCountdown';
import { EclipseStrip } from './EclipseStrip';
import { HomeHero } from './HomeHero';

interface EclipseSummaryProps extends HomeEclipse {
  primaryLocation: ObserverLocation | null;
}

/** The countdown, name and date of Home's eclipse, or the note that the catalogue has ended. */
export function EclipseSummary({
  primaryLocation,
  nowMs,
  upcomingEclipses,
  eclipse,
  chooseEclipse,
}: EclipseSummaryProps): ReactElement {
  const format = useFormatter();
  const { t } = format;

  if (upcomingEclipses.length === 0) {
    return (
      <HomeHero eclipse={eclipse}>
        <AppText variant="headline" role="heading">
          {t('home.finished.title')}
        </AppText>
        <AppText color="textSecondary" style={styles.finishedMessage}>
          {t('home.finished.message', {
            date: preventLineBreaks(format.formatEclipseDate(eclipse.id)),
          })}
        </AppText>
      </HomeHero>
    );
  }
  return (
    <HomeHero
      eclipse={eclipse}
      banner={<LiveBanner />}
      countdown={<DayCountdown dayCount={getDaysUntilEclipse(eclipse, primaryLocation, nowMs)} />}
    >
      <AppText variant="headline" role="heading">
        {t(`common.eclipseName.${eclipse.type}`)}
      </AppText>
      <DenseText>
        <AppText>{formatDateLine(format, getLocalEclipseDateMs(eclipse, primaryLocation))}</AppText>
        <AppText variant="caption" color="textSecondary" style={styles.countries}>
          {formatEclipseCountries(format, eclipse)}
        </AppText>
      </DenseText>
      <EclipseStrip
        location={primaryLocation}
        eclipses={upcomingEclipses}
        selectedEclipse={eclipse}
        onSelect={chooseEclipse}
      />
    </HomeHero>
  );
}

const styles = StyleSheet.create({
  finishedMessage: { marginTop: 6 },
  countries: { marginTop: 2 },
});
