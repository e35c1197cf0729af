import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CloudHistoryCard } from '@/components/forecast/CloudHistoryCard';
import { RequestFailureNotice } from '@/components/forecast/RequestFailureNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCloudHistory } from '@/hooks/useCloudHistory';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { preventLineBreaks } from '@/services/i18n/labels';
import { getCircumstances } from '@/services/verdict/circumstances';

import { SourceNote } from './SourceNote';

interface HistoryReportProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  opensAtMs: number;
}

function HistorySkeleton(): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  return (
    <Card isPadded>
      <View style={styles.status} aria-live="polite">
        <AppText color="textSecondary" style={styles.statusText}>
          {t('forecast.history.loading')}
        </AppText>
        <ActivityIndicator color={colors.accent} />
      </View>
      <View style={[styles.grid, { backgroundColor: colors.surfacePressed }]} />
    </Card>
  );
}

/** The screen before the forecast window opens. */
export function HistoryReport({ eclipse, location, opensAtMs }: HistoryReportProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const navigation = useAppNavigation();
  const { utcOffsetMinutes } = getCircumstances(eclipse, location);
  const { history, failure, retry } = useCloudHistory(eclipse, location);
  const date = preventLineBreaks(format.formatDate(opensAtMs, utcOffsetMinutes, 'short'));
  return (
    <>
      <View style={styles.headline}>
        <AppText variant="title" role="heading">
          {t('forecast.notOpen.title', { date })}
        </AppText>
        <AppText color="textSecondary">{t('forecast.notOpen.message')}</AppText>
      </View>
      <Section title={t('forecast.history.title')}>
        {history && <CloudHistoryCard history={history} utcOffsetMinutes={utcOffsetMinutes} />}
        {!history && !failure && <HistorySkeleton />}
        {!history && failure && (
          <RequestFailureNotice
            title={t('forecast.history.failed')}
            failure={failure}
            retry={retry}
          />
        )}
      </Section>
      <Button
        variant="secondary"
        icon="compass-outline"
        label={t('forecast.notOpen.action')}
        onPress={() => navigation.navigate('Compass', { location, eclipseId: eclipse.id })}
      />
      {history && <SourceNote location={location} />}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 4 },
  status: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: 12 },
  statusText: { flex: 1 },
  grid: { height: 220, borderRadius: 8 },
});
