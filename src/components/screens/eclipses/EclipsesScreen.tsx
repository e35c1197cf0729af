import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EclipseRow } from '@/components/eclipses/EclipseRow';
import { CardSlice } from '@/components/ui/CardSlice';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { type Eclipse, getEclipse, getEclipses } from '@/db/eclipses';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useFormatter';
import { usePrimaryPlace } from '@/hooks/useUserData';
import type { ScreenProps } from '@/services/navigation/routes';
import { getUpcomingEclipses } from '@/services/verdict/eclipseSchedule';
import { MS_PER_MINUTE } from '@/utils/time';

import { FeaturedEclipseCard } from './FeaturedEclipseCard';

const FIRST_VIEW_ROW_COUNT = 5;

/** Home's eclipse, and then the other coming ones; the whole catalogue once all are past. */
export function EclipsesScreen({ navigation, route }: ScreenProps<'Eclipses'>): ReactElement {
  const { t } = useFormatter();
  const insets = useSafeAreaInsets();
  const location = usePrimaryPlace()?.location ?? null;
  const upcomingEclipses = getUpcomingEclipses(useCurrentTimeMs(MS_PER_MINUTE));
  const eclipses = upcomingEclipses.length > 0 ? upcomingEclipses : getEclipses();
  const featuredEclipse = getEclipse(route.params.eclipseId);
  const otherEclipses = eclipses.filter((eclipse) => eclipse !== featuredEclipse);
  const [firstYear, lastYear] = [eclipses[0], eclipses[eclipses.length - 1]].map(({ id }) =>
    id.slice(0, 4),
  );
  const openMap = ({ id }: Eclipse): void => navigation.push('Map', { eclipseId: id });

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('eclipses.title')}
          subtitle={
            firstYear === lastYear ? firstYear : t('eclipses.years', { firstYear, lastYear })
          }
        />
      }
    >
      <FlatList
        data={otherEclipses}
        initialNumToRender={FIRST_VIEW_ROW_COUNT}
        windowSize={3}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
        ListHeaderComponent={
          <FeaturedEclipseCard
            eclipse={featuredEclipse}
            location={location}
            onPress={() => openMap(featuredEclipse)}
          />
        }
        renderItem={({ item, index }) => (
          <CardSlice index={index} rowCount={otherEclipses.length}>
            <EclipseRow eclipse={item} location={location} onPress={() => openMap(item)} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 4 } });
