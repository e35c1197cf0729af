import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LiveBanner } from '@/components/guide/LiveBanner';
import { AppText } from '@/components/ui/AppText';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import type { HomeEclipse } from '@/hooks/useHomeEclipse';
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
  nextEclipse,
  eclipse,
  chooseEclipse,
}: EclipseSummaryProps): ReactElement {
  const format = useFormatter();
  const { t } = format;

  if (upcomingEclipses.length === 0) {
    return (
      <HomeHero eclipseType={eclipse.type}>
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
      eclipseType={eclipse.type}
      banner={primaryLocation && <LiveBanner eclipse={nextEclipse} location={primaryLocation} />}
      countdown={<DayCountdown dayCount={getDaysUntilEclipse(eclipse, primaryLocation, nowMs)} />}
    >
      <AppText variant="headline" role="heading">
        {t(`common.eclipseName.${eclipse.type}`)}
      </AppText>
      <AppText color="textSecondary">
        {formatDateLine(format, getLocalEclipseDateMs(eclipse, primaryLocation))}
      </AppText>
      <EclipseStrip
        eclipses={upcomingEclipses}
        selectedEclipse={eclipse}
        onSelect={chooseEclipse}
      />
      {!primaryLocation && <AppText style={styles.noPlaceHint}>{t('home.noPlaceHint')}</AppText>}
    </HomeHero>
  );
}

const styles = StyleSheet.create({
  finishedMessage: { marginTop: 6 },
  noPlaceHint: { marginTop: 16 },
});
