import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaceAlertsIcon } from '@/components/alerts/PlaceAlertsIcon';
import { CloudCoverLabel } from '@/components/forecast/CloudCoverLabel';
import { EditPlaceButton } from '@/components/places/EditPlaceButton';
import { PrimaryPlaceIcon } from '@/components/places/PrimaryPlaceIcon';
import { DenseText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { VerdictSummary } from '@/components/verdict/VerdictSummary';
import type { Eclipse } from '@/db/eclipses';
import type { SavedPlace } from '@/db/savedPlaces';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { formatLocationSubtitle } from '@/services/i18n/labels';
import { formatSavedPlaceTitle } from '@/services/places/placeTitle';
import { getLocationSummary } from '@/services/verdict/locationSummary';

interface SavedPlaceRowProps {
  savedPlace: SavedPlace;
  eclipse: Eclipse;
  isPrimary: boolean;
}

export function SavedPlaceRow({
  savedPlace,
  eclipse,
  isPrimary,
}: SavedPlaceRowProps): ReactElement {
  const format = useFormatter();
  const navigation = useAppNavigation();
  const { location, alertsEnabled } = savedPlace;
  return (
    <View style={styles.row}>
      <View style={styles.place}>
        <DenseText>
          <ListRow
            title={formatSavedPlaceTitle(format, savedPlace)}
            titleAccessory={
              <>
                {isPrimary && <PrimaryPlaceIcon />}
                {alertsEnabled && <PlaceAlertsIcon />}
              </>
            }
            subtitle={formatLocationSubtitle(format, location)}
            footer={<CloudCoverLabel eclipse={eclipse} location={location} />}
            trailing={<VerdictSummary summary={getLocationSummary(eclipse, location)} />}
            onPress={() => navigation.navigate('PlaceDetail', { location, eclipseId: eclipse.id })}
          />
        </DenseText>
      </View>
      <EditPlaceButton savedPlace={savedPlace} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The row's end padding overlaps the button's own.
  place: { flex: 1, marginEnd: -16 },
});
