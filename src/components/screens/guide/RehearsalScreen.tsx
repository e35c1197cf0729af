import type { ReactElement } from 'react';

import { NotVisibleView } from '@/components/guide/NotVisibleView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getEclipse } from '@/db/eclipses';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenGuide } from '@/hooks/useOpenGuide';
import { isEclipseDay, isRehearsalAvailable } from '@/services/guide/guideSchedule';
import type { ScreenProps } from '@/services/navigation/routes';
import { getCircumstances } from '@/services/verdict/circumstances';
import { MS_PER_SECOND } from '@/utils/time';

import { RehearsalView } from './RehearsalView';

export function RehearsalScreen({ route, navigation }: ScreenProps<'Rehearsal'>): ReactElement {
  const { location, eclipseId } = route.params;
  const { t } = useFormatter();
  const openGuide = useOpenGuide(eclipseId, location);
  const nowMs = useCurrentTimeMs(MS_PER_SECOND);
  const eclipse = getEclipse(eclipseId);
  const circumstances = getCircumstances(eclipse, location);

  if (!circumstances.visible) return <NotVisibleView location={location} />;
  // Unmounting the view stops a rehearsal in progress, and its speech.
  if (isRehearsalAvailable(nowMs)) {
    return <RehearsalView eclipse={eclipse} location={location} visible={circumstances.visible} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('guide.rehearsal.title')} />}>
      <EmptyState
        icon="time-outline"
        title={t('guide.rehearsal.unavailableTitle')}
        message={t('guide.rehearsal.unavailableMessage')}
        action={
          isEclipseDay(circumstances, nowMs)
            ? { label: t('guide.banner.open'), onPress: openGuide }
            : { label: t('common.done'), onPress: () => navigation.goBack() }
        }
      />
    </Screen>
  );
}
