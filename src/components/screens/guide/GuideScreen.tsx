import { type ReactElement, useEffect, useLayoutEffect } from 'react';

import { NotVisibleView } from '@/components/guide/NotVisibleView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveGuide } from '@/hooks/useLiveGuide';
import { usePositionWatch } from '@/hooks/usePosition';
import { useStores } from '@/hooks/useStores';
import { isLivePhase } from '@/services/guide/guideState';
import type { ScreenProps } from '@/services/navigation/routes';

import { LiveGuideView } from './LiveGuideView';

/** The route's location is only what the guide assumes until it knows where the user is. */
export function GuideScreen({ route, navigation }: ScreenProps<'Guide'>): ReactElement {
  const { location } = route.params;
  const { t } = useFormatter();
  const { liveGuide } = useStores();
  const site = useLiveGuide(({ guide }) => guide?.site);
  const isLive = useLiveGuide(({ guide }) => guide !== null && isLivePhase(guide.state.phase));
  usePositionWatch(site !== undefined);

  useLayoutEffect(() => liveGuide.openLocation(location), [liveGuide, location]);
  useEffect(() => {
    if (isLive) liveGuide.startGuide();
  }, [liveGuide, isLive]);

  if (!site) {
    return (
      <Screen header={<ScreenHeader title={t('guide.title')} />}>
        <EmptyState
          icon="time-outline"
          title={t('guide.unavailable.title')}
          message={t('guide.unavailable.message')}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  const { visible } = site.conditions.circumstances;
  if (!visible) return <NotVisibleView location={site.location} />;
  return <LiveGuideView site={site} visible={visible} />;
}
