import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RequestFailureNotice } from '@/components/forecast/RequestFailureNotice';
import { AppText, DenseText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useClearestTowns } from '@/hooks/useClearestTowns';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import {
  formatClearerTown,
  formatHighCloudNote,
  formatOldestAge,
  formatTownDetails,
} from '@/services/forecast/forecastLabels';
import { getPeakCloud, type ReadyForecast } from '@/services/forecast/forecastState';
import { findClearerTown, type TownCloud } from '@/services/forecast/nearbyTowns';
import { formatLocationTitle } from '@/services/i18n/labels';

interface ClearerTownsProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  /** The forecast at `location`. */
  forecast: ReadyForecast;
}

function TownRow({ town, eclipseId }: { town: TownCloud; eclipseId: string }): ReactElement {
  const format = useFormatter();
  const navigation = useAppNavigation();
  const { location, cloud } = town;
  const highCloudNote = formatHighCloudNote(format, cloud);
  return (
    <ListRow
      title={formatLocationTitle(format, location)}
      subtitle={formatTownDetails(format, town)}
      trailing={
        <View style={styles.figures}>
          <AppText variant="button" color={cloud.isStale ? 'textSecondary' : 'textPrimary'}>
            {format.t('forecast.cloud', {
              percent: format.formatPercent(cloud.blockingPercent, 0),
            })}
          </AppText>
          {highCloudNote && (
            <AppText variant="caption" color="textSecondary">
              {highCloudNote}
            </AppText>
          )}
        </View>
      }
      onPress={() => navigation.push('PlaceDetail', { location, eclipseId })}
    />
  );
}

export function ClearerTowns({
  eclipse,
  location,
  forecast,
}: ClearerTownsProps): ReactElement | null {
  const format = useFormatter();
  const { t } = format;
  const { colors } = useTheme();
  const { isLoading, towns, failure, retry } = useClearestTowns(eclipse, location);
  const hasTowns = !isLoading && towns.length > 0;
  const clouds = towns.map(({ cloud }) => cloud);
  const ownCloud = getPeakCloud(forecast);
  const clearerTown = ownCloud && findClearerTown(towns, ownCloud);
  const listedTowns = clearerTown
    ? [clearerTown, ...towns.filter((town) => town !== clearerTown)]
    : towns;
  // The report's own notice already explains a failure.
  if (forecast.failure && !hasTowns) return null;
  // No safe town is within range.
  if (!isLoading && !hasTowns && !failure) return null;
  return (
    <Section
      title={t('forecast.towns.title')}
      accessory={isLoading && <ActivityIndicator color={colors.accent} />}
    >
      {isLoading && <AppText color="textSecondary">{t('forecast.towns.loading')}</AppText>}
      {!isLoading && !hasTowns && failure && (
        <RequestFailureNotice title={t('forecast.towns.failed')} failure={failure} retry={retry} />
      )}
      {hasTowns && (
        <>
          {ownCloud && <AppText>{formatClearerTown(format, clearerTown, ownCloud)}</AppText>}
          <DenseText>
            <ListCard>
              {listedTowns.map((town) => (
                <TownRow key={town.distanceKm} town={town} eclipseId={eclipse.id} />
              ))}
            </ListCard>
          </DenseText>
          <AppText variant="caption" color="textSecondary">
            {t('forecast.towns.note')} {formatOldestAge(format, clouds)}.
          </AppText>
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
});
