import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaceAlertsIcon } from '@/components/alerts/PlaceAlertsIcon';
import { CloudCoverLabel } from '@/components/forecast/CloudCoverLabel';
import { EditPlaceButton } from '@/components/places/EditPlaceButton';
import { PrimaryPlaceIcon } from '@/components/places/PrimaryPlaceIcon';
import { AppText, DenseText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { VerdictChip, VerdictNote } from '@/components/verdict/VerdictSummary';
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

/** Each line divides its own width, so that a long note never wraps the name. */
export function SavedPlaceRow({
  savedPlace,
  eclipse,
  isPrimary,
}: SavedPlaceRowProps): ReactElement {
  const format = useFormatter();
  const navigation = useAppNavigation();
  const { location, alertsEnabled } = savedPlace;
  const summary = getLocationSummary(eclipse, location);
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
                <View style={styles.chip}>
                  <VerdictChip summary={summary} />
                </View>
              </>
            }
            footer={
              <>
                <View style={styles.details}>
                  <AppText variant="caption" color="textSecondary" style={styles.subtitle}>
                    {formatLocationSubtitle(format, location)}
                  </AppText>
                  <VerdictNote summary={summary} />
                </View>
                <CloudCoverLabel eclipse={eclipse} location={location} />
              </>
            }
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
  chip: { marginStart: 'auto' },
  // A long note takes its own line, because truncated coordinates read as other ones.
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    marginTop: 1,
  },
  subtitle: { flexGrow: 1, flexShrink: 1 },
});
