import type { ReactElement } from 'react';

import { NotVisibleView } from '@/components/guide/NotVisibleView';
import type { ScreenProps } from '@/components/navigation/screenProps';
import { getEclipse } from '@/db/eclipses';
import { getLiveGuideKey } from '@/hooks/useLiveGuide';
import { resolveCoordinates } from '@/services/location/resolveLocation';
import { getCircumstances } from '@/services/verdict/circumstances';

import { LiveGuideView } from './LiveGuideView';

export function GuideScreen({ route, navigation }: ScreenProps<'Guide'>): ReactElement {
  const { location, eclipseId } = route.params;
  const eclipse = getEclipse(eclipseId);
  const { visible } = getCircumstances(eclipse, location);
  if (!visible) return <NotVisibleView location={location} />;
  return (
    <LiveGuideView
      key={getLiveGuideKey(eclipse, location)}
      eclipse={eclipse}
      location={location}
      visible={visible}
      onUseFix={(fix) => navigation.setParams({ location: resolveCoordinates(fix, fix) })}
      onClose={() => navigation.goBack()}
    />
  );
}
