import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEclipse } from '../../../db/eclipses';
import { useCurrentTimeMs } from '../../../hooks/useCurrentTimeMs';
import { isEclipseDay, isRehearsalAvailable } from '../../../services/guide/guideSchedule';
import { getCircumstances } from '../../../services/verdict/circumstances';
import { MS_PER_SECOND } from '../../../utils/time';
import { NotVisibleView } from '../../guide/NotVisibleView';
import { useOpenGuide } from '../../guide/useOpenGuide';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { RehearsalView } from './RehearsalView';

export function RehearsalScreen({ route, navigation }: ScreenProps<'Rehearsal'>): ReactElement {
  const { location, eclipseId } = route.params;
  const { t } = useTranslation();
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
