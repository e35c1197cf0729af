import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { EclipseSwitcher } from '@/components/verdict/EclipseSwitcher';
import { type Eclipse, getEclipse } from '@/db/eclipses';
import type { SavedPlace } from '@/db/savedPlaces';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useComparison } from '@/hooks/useComparison';
import { useFormatter } from '@/hooks/useFormatter';
import { usePrimaryPlace, useUserData } from '@/hooks/useUserData';
import type { ScreenProps } from '@/services/navigation/routes';
import type { Action } from '@/services/stores/toastStore';

import { ComparisonTable } from './ComparisonTable';

interface ComparisonProps {
  eclipse: Eclipse;
  primaryPlace: SavedPlace;
  addPlaceAction: Action;
}

function Comparison({ eclipse, primaryPlace, addPlaceAction }: ComparisonProps): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { rows, cloudColumn } = useComparison(eclipse, primaryPlace);
  if (rows[0].tier !== 'notVisible')
    return (
      <ComparisonTable rows={rows} cloudColumn={cloudColumn} addPlaceAction={addPlaceAction} />
    );
  return (
    <ScrollView contentContainerStyle={styles.emptyState}>
      <EmptyState
        icon="eye-off-outline"
        title={t('compare.noneVisible.title')}
        message={t('compare.noneVisible.message')}
        action={{
          label: t('compare.noneVisible.action'),
          onPress: () => navigation.navigate('Map', { eclipseId: eclipse.id }),
        }}
      />
    </ScrollView>
  );
}

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>): ReactElement {
  const { t } = useFormatter();
  const placeCount = useUserData((state) => state.savedPlaces.length);
  const primaryPlace = usePrimaryPlace();
  const { eclipseId } = route.params;
  const eclipse = getEclipse(eclipseId);
  const addPlaceAction = {
    label: t('compare.addPlace'),
    onPress: () => navigation.navigate('Search', { eclipseId }),
  };
  const header = (
    <ScreenHeader
      title={t('compare.title')}
      subtitle={placeCount > 0 ? t('compare.placeCount', { count: placeCount }) : undefined}
    >
      <View style={styles.switcher}>
        <EclipseSwitcher
          eclipse={eclipse}
          location={primaryPlace?.location}
          onEclipseChange={({ id }) => navigation.setParams({ eclipseId: id })}
        />
      </View>
    </ScreenHeader>
  );

  return (
    <Screen header={header} isScrollable={primaryPlace === null}>
      {primaryPlace ? (
        <Comparison eclipse={eclipse} primaryPlace={primaryPlace} addPlaceAction={addPlaceAction} />
      ) : (
        <EmptyState
          icon="bookmark-outline"
          title={t('compare.empty.title')}
          message={t('compare.empty.message')}
          action={addPlaceAction}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { marginEnd: 12 },
  emptyState: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
});
