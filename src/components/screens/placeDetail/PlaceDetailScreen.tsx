import type { ReactElement } from 'react';

import { SavePlaceButton } from '@/components/places/SavePlaceButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Eclipse } from '@/db/eclipses';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useFormatter';
import { useKeepScreenAwake } from '@/hooks/useKeepScreenAwake';
import { useLocationTitle } from '@/hooks/useLocationTitle';
import { useOpenDirections, useShareLocation } from '@/hooks/useSharing';
import { formatLocationSubtitle } from '@/services/i18n/labels';
import type { ScreenProps } from '@/services/navigation/routes';
import { getCircumstances } from '@/services/verdict/circumstances';
import { getEclipseStatus, selectEclipse } from '@/services/verdict/eclipseSchedule';
import { MS_PER_MINUTE } from '@/utils/time';

import { ActionBar } from './ActionBar';
import { NotVisibleContent } from './NotVisibleContent';
import { VisibleEclipseContent } from './VisibleEclipseContent';

export function PlaceDetailScreen({ navigation, route }: ScreenProps<'PlaceDetail'>): ReactElement {
  const { location, eclipseId } = route.params;
  const format = useFormatter();
  const { t } = format;
  const title = useLocationTitle(location);
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  const eclipse = selectEclipse(eclipseId, location, nowMs);
  const { visible } = getCircumstances(eclipse, location);
  useKeepScreenAwake(getEclipseStatus(eclipse, nowMs) === 'active');

  const shareLocation = useShareLocation(eclipse, location);
  const openDirections = useOpenDirections(location);
  const params = { location, eclipseId: eclipse.id };
  const changeEclipse = ({ id }: Eclipse): void => navigation.setParams({ eclipseId: id });
  const openMap = (): void => navigation.push('Map', params);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={title} subtitle={formatLocationSubtitle(format, location)}>
          <IconButton icon="share-outline" label={t('sharing.share')} onPress={shareLocation} />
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
            { icon: 'map-outline', label: t('detail.action.map'), onPress: openMap },
            { icon: 'navigate-outline', label: t('sharing.directions'), onPress: openDirections },
          ]}
        />
      }
    >
      {visible ? (
        <VisibleEclipseContent
          eclipse={eclipse}
          location={location}
          visible={visible}
          onEclipseChange={changeEclipse}
          onOpenMap={openMap}
        />
      ) : (
        <NotVisibleContent eclipse={eclipse} location={location} onEclipseChange={changeEclipse} />
      )}
    </Screen>
  );
}
