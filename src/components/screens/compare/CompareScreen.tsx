import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CloudCoverCredit } from '@/components/forecast/CloudCoverCredit';
import type { ScreenProps } from '@/components/navigation/screenProps';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { EclipseSwitcher } from '@/components/verdict/EclipseSwitcher';
import { getEclipse } from '@/db/eclipses';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserData, usePrimaryPlace } from '@/hooks/useUserData';
import {
  buildComparison,
  DEFAULT_SORT_ORDER,
  sortComparisonRows,
} from '@/services/comparison/comparison';

import { BestPlaceHeadline } from './BestPlaceHeadline';
import { ComparisonCard } from './ComparisonCard';
import { SortBar } from './SortBar';

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>): ReactElement {
  const { t } = useFormatter();
  const insets = useSafeAreaInsets();
  const savedPlaces = useUserData((state) => state.savedPlaces);
  const primaryPlace = usePrimaryPlace();
  const [order, setOrder] = useState(DEFAULT_SORT_ORDER);
  const { eclipseId } = route.params;
  const eclipse = getEclipse(eclipseId);
  const { rows, bestRow } = buildComparison(eclipse, savedPlaces);
  const sortedRows = sortComparisonRows(rows, order);

  const addPlaceAction = {
    label: t('compare.addPlace'),
    onPress: () => navigation.navigate('Search', { eclipseId }),
  };
  const header = (
    <ScreenHeader
      title={t('compare.title')}
      subtitle={t('compare.placeCount', { count: savedPlaces.length })}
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

  if (rows.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="bookmark-outline"
          title={t('compare.empty.title')}
          message={t('compare.empty.message')}
          action={addPlaceAction}
        />
      </Screen>
    );
  }

  if (!bestRow) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="eye-off-outline"
          title={t('compare.noneVisible.title')}
          message={t('compare.noneVisible.message')}
          action={{
            label: t('compare.noneVisible.action'),
            onPress: () => navigation.navigate('Map', { eclipseId }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        data={sortedRows}
        keyExtractor={({ savedPlace }) => savedPlace.id}
        renderItem={({ item }) => (
          <ComparisonCard
            row={item}
            eclipse={eclipse}
            isPrimary={item.savedPlace === primaryPlace}
          />
        )}
        windowSize={7}
        contentContainerStyle={[styles.list, { paddingBottom: SCREEN_MARGIN + insets.bottom }]}
        ListHeaderComponent={
          rows.length > 1 ? (
            <View style={styles.block}>
              <BestPlaceHeadline row={bestRow} />
              <SortBar order={order} onOrderChange={setOrder} />
            </View>
          ) : null
        }
        ListFooterComponent={
          <View style={styles.block}>
            <Button variant="secondary" icon="add" {...addPlaceAction} />
            <AppText variant="caption" color="textSecondary">
              {t('compare.legend')}
            </AppText>
            <CloudCoverCredit eclipse={eclipse} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { marginRight: 12 },
  list: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  block: { gap: 12 },
});
