import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getEclipse } from '@/db/eclipses';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocationTitle } from '@/hooks/useLocationTitle';
import { formatTitleWithDate } from '@/services/i18n/labels';
import type { ScreenProps } from '@/services/navigation/routes';
import { getLocationSummary } from '@/services/verdict/locationSummary';

import { SafetyFooter } from './SafetyFooter';
import { SunFinder } from './SunFinder';

export function CompassScreen({ route, navigation }: ScreenProps<'Compass'>): ReactElement {
  const { location, eclipseId } = route.params;
  const format = useFormatter();
  const { t } = format;
  const subtitle = formatTitleWithDate(
    format,
    useLocationTitle(location),
    getEclipse(eclipseId),
    location,
  );
  const summary = getLocationSummary(getEclipse(eclipseId), location);
  const { visible } = summary.circumstances;

  return (
    <Screen
      header={<ScreenHeader title={t('compass.title')} subtitle={subtitle} />}
      footer={visible && <SafetyFooter />}
    >
      {visible ? (
        <SunFinder summary={summary} visible={visible} />
      ) : (
        <EmptyState
          icon="eye-off-outline"
          title={t('compass.notVisible.title')}
          message={t('compass.notVisible.message')}
          action={{ label: t('compass.notVisible.action'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
