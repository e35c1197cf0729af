import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, DenseText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { getSkylineAltitudeDeg } from '@/db/skyline';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { type Destination, findDestinations } from '@/services/destinations/findDestinations';
import { findMissingDestination } from '@/services/destinations/missingDestination';
import {
  formatDestination,
  formatDestinationListTitle,
  formatMissingDestination,
} from '@/services/i18n/destinationText';

import { DestinationNote } from './DestinationNote';

interface DestinationListProps {
  eclipse: Eclipse;
  location: ObserverLocation;
}

function DestinationRow({
  eclipse,
  location,
  destination,
}: DestinationListProps & { destination: Destination }): ReactElement {
  const format = useFormatter();
  const navigation = useAppNavigation();
  const { title, details, figure } = formatDestination(format, eclipse, location, destination);
  return (
    <ListRow
      title={title}
      subtitle={details}
      trailing={
        <View style={styles.trailing}>
          <AppText
            variant="button"
            color={destination.centralType === 'total' ? 'verdictTotal' : 'verdictAnnular'}
          >
            {figure}
          </AppText>
          <Chevron />
        </View>
      }
      onPress={() =>
        navigation.push('PlaceDetail', { location: destination.location, eclipseId: eclipse.id })
      }
    />
  );
}

/** Where to go for a visible or longer central phase, or why no town is listed, and any caveat. */
export function DestinationList({ eclipse, location }: DestinationListProps): ReactElement | null {
  const format = useFormatter();
  const navigation = useAppNavigation();
  const params = { location, eclipseId: eclipse.id };
  const destinations = findDestinations(eclipse, location);
  const usesSkyline = [location, ...destinations.map((destination) => destination.location)].some(
    (point) => getSkylineAltitudeDeg(eclipse.id, point) !== null,
  );
  const caveat = usesSkyline ? (
    <DestinationNote
      text={format.t('destinations.caveat')}
      linkLabel={format.t('destinations.openCompass')}
      onPress={() => navigation.push('Compass', params)}
    />
  ) : null;
  const missingDestination = findMissingDestination(eclipse, location);
  if (missingDestination) {
    return (
      <View>
        <DestinationNote
          text={formatMissingDestination(format, missingDestination)}
          linkLabel={format.t('destinations.openMap')}
          onPress={() => navigation.push('Map', params)}
        />
        {caveat}
      </View>
    );
  }
  if (destinations.length === 0) return caveat;

  const [{ centralType }] = destinations;
  return (
    <Section title={formatDestinationListTitle(format, eclipse, location, centralType)}>
      <DenseText>
        <ListCard>
          {destinations.map((destination) => (
            <DestinationRow
              key={destination.distanceKm}
              eclipse={eclipse}
              location={location}
              destination={destination}
            />
          ))}
        </ListCard>
      </DenseText>
      {caveat}
    </Section>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 4, marginEnd: -4 },
});
