import { type ReactElement, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AlertProblemNotice } from '@/components/alerts/AlertProblemNotice';
import { PlaceAlertsSection } from '@/components/alerts/PlaceAlertsSection';
import { LiveBanner } from '@/components/guide/LiveBanner';
import type { ScreenProps } from '@/components/navigation/screenProps';
import { SavePlaceButton } from '@/components/places/SavePlaceButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { EclipseSwitcher } from '@/components/verdict/EclipseSwitcher';
import type { Eclipse } from '@/db/eclipses';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useElementSize } from '@/hooks/useElementSize';
import { useFormatter } from '@/hooks/useFormatter';
import { useKeepScreenAwake } from '@/hooks/useKeepScreenAwake';
import { useLocationTitle } from '@/hooks/useLocationTitle';
import { formatLocationSubtitle, preventLineBreaks } from '@/services/i18n/labels';
import { isApproximateLocation } from '@/services/places/locationAccuracy';
import { getCircumstances } from '@/services/verdict/circumstances';
import { getEclipseStatus, selectEclipse } from '@/services/verdict/eclipseSchedule';
import { MS_PER_MINUTE } from '@/utils/time';

import { ActionBar } from './ActionBar';
import { NotVisibleState } from './NotVisibleState';
import { SkyCard } from './SkyCard';
import { VisibleEclipseDetails } from './VisibleEclipseDetails';

export function PlaceDetailScreen({ navigation, route }: ScreenProps<'PlaceDetail'>): ReactElement {
  const { location, eclipseId } = route.params;
  const format = useFormatter();
  const { t } = format;
  const title = useLocationTitle(location);
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  // The alerts section starts where the overview ends.
  const [overviewSize, handleOverviewLayout] = useElementSize();

  const eclipse = selectEclipse(eclipseId, location, nowMs);
  const { visible } = getCircumstances(eclipse, location);
  useKeepScreenAwake(getEclipseStatus(eclipse, nowMs) === 'active');

  const changeEclipse = ({ id }: Eclipse): void => navigation.setParams({ eclipseId: id });
  const switcher = (
    <EclipseSwitcher
      eclipse={eclipse}
      location={location}
      isOnSky={visible !== null}
      onEclipseChange={changeEclipse}
    />
  );
  const params = { location, eclipseId: eclipse.id };

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader title={title} subtitle={formatLocationSubtitle(format, location)}>
          <SavePlaceButton location={location} />
        </ScreenHeader>
      }
      footer={
        <ActionBar
          actions={[
            {
              icon: 'compass-outline',
              label: t('detail.action.compass'),
              onPress: () => navigation.push('Compass', params),
            },
            {
              icon: 'cloud-outline',
              label: t('detail.action.forecast'),
              onPress: () => navigation.push('Forecast', params),
            },
            {
              icon: 'map-outline',
              label: t('detail.action.map'),
              onPress: () => navigation.push('Map', params),
            },
            {
              icon: 'notifications-outline',
              label: t('detail.action.alerts'),
              onPress: () =>
                scrollRef.current?.scrollTo({
                  y: overviewSize?.height,
                  animated: !isMotionReduced,
                }),
            },
          ]}
        />
      }
    >
      <View onLayout={handleOverviewLayout} style={[styles.overview, !visible && styles.fill]}>
        <LiveBanner eclipse={eclipse} location={location} />
        {isApproximateLocation(location) && (
          <Notice
            icon="locate-outline"
            color="verdictLimit"
            title={t('detail.approximate.title', {
              accuracy: preventLineBreaks(format.formatDistance((location.accuracyM ?? 0) / 1000)),
            })}
            message={t('detail.approximate.message')}
          />
        )}
        <AlertProblemNotice />
        {visible ? (
          <>
            <SkyCard key={eclipse.id} eclipse={eclipse} location={location} visible={visible}>
              {switcher}
            </SkyCard>
            <VisibleEclipseDetails eclipse={eclipse} location={location} visible={visible} />
          </>
        ) : (
          <>
            <View style={styles.switcher}>{switcher}</View>
            <NotVisibleState
              eclipse={eclipse}
              location={location}
              nowMs={nowMs}
              onEclipseChange={changeEclipse}
            />
          </>
        )}
      </View>
      <PlaceAlertsSection eclipse={eclipse} location={location} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 16 },
  fill: { flexGrow: 1 },
  switcher: { alignItems: 'center' },
});
