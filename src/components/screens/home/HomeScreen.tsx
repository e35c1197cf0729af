import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertOffer } from '@/components/alerts/AlertOffer';
import { AlertProblemNotice } from '@/components/alerts/AlertProblemNotice';
import { ChecklistRow } from '@/components/checklist/ChecklistRow';
import { CloudCoverCredit } from '@/components/forecast/CloudCoverCredit';
import { PathPreview } from '@/components/map/PathPreview';
import { StorageNotice } from '@/components/places/StorageNotice';
import { AppText, DenseText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CardSlice } from '@/components/ui/CardSlice';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/components/ui/metrics';
import { useFormatter } from '@/hooks/useFormatter';
import { useHomeEclipse } from '@/hooks/useHomeEclipse';
import { useTheme } from '@/hooks/useTheme';
import { useUserData, usePrimaryPlace } from '@/hooks/useUserData';
import type { ScreenProps } from '@/services/navigation/routes';
import { darkTheme } from '@/services/theme/colors';

import { EclipseSummary } from './EclipseSummary';
import { GlobePreview } from './GlobePreview';
import { LocationActions } from './LocationActions';
import { NoPlacesCard } from './NoPlacesCard';
import { RegionalEclipseRow } from './RegionalEclipseRow';
import { SavedPlaceRow } from './SavedPlaceRow';

const INITIAL_ROW_COUNT = 4;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const savedPlaces = useUserData((state) => state.savedPlaces);
  const primaryPlace = usePrimaryPlace();
  const primaryLocation = primaryPlace?.location ?? null;
  const homeEclipse = useHomeEclipse(primaryLocation);
  const { eclipse, chosenEclipseId } = homeEclipse;
  const [isScrolled, setIsScrolled] = useState(false);

  const openMap = (): void => navigation.navigate('Map', { eclipseId: eclipse.id });

  const header = (
    <>
      <EclipseSummary {...homeEclipse} primaryLocation={primaryLocation} />
      <View style={styles.controls}>
        <StorageNotice />
        <AlertProblemNotice />
        <ChecklistRow eclipse={eclipse} location={primaryLocation} />
        {!primaryLocation && !chosenEclipseId && <RegionalEclipseRow nowMs={homeEclipse.nowMs} />}
        <LocationActions chosenEclipseId={chosenEclipseId} />
        {primaryLocation ? (
          <PathPreview eclipse={eclipse} location={primaryLocation} onPress={openMap} />
        ) : (
          <GlobePreview eclipse={eclipse} onPress={openMap} />
        )}
      </View>
      <DenseText>
        <View style={styles.listTitle}>
          <AppText variant="heading" role="heading">
            {t('home.places')}
          </AppText>
          {savedPlaces.length > 1 && (
            <Button
              variant="text"
              label={t('home.compare')}
              onPress={() => navigation.navigate('Compare', { eclipseId: eclipse.id })}
            />
          )}
        </View>
      </DenseText>
    </>
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {/* The status bar lies on the night sky in both themes. */}
      {isFocused && <StatusBar style="light" />}
      <FlatList
        data={savedPlaces}
        bounces={false}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={3}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        ListHeaderComponent={header}
        ListEmptyComponent={NoPlacesCard}
        ListFooterComponent={
          <>
            <AlertOffer />
            <CloudCoverCredit eclipse={eclipse} />
          </>
        }
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
        renderItem={({ item, index }) => (
          <CardSlice index={index} rowCount={savedPlaces.length}>
            <SavedPlaceRow savedPlace={item} eclipse={eclipse} isPrimary={item === primaryPlace} />
          </CardSlice>
        )}
      />
      {isScrolled && <View style={[styles.statusBarBackdrop, { height: insets.top }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    backgroundColor: darkTheme.colors.background,
  },
  controls: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 16 },
  listTitle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 8,
  },
  footer: { marginHorizontal: SCREEN_MARGIN, marginTop: 12, gap: 4 },
});
