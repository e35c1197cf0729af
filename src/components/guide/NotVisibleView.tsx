import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ObserverLocation } from '../../db/observerLocation';
import { useLocationTitle } from '../../hooks/useLocationTitle';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function NotVisibleView({ location }: { location: ObserverLocation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const place = useLocationTitle(location);
  return (
    <Screen header={<ScreenHeader title={place} subtitle={t('guide.title')} />}>
      <EmptyState
        icon="eye-off-outline"
        title={t('guide.phase.notVisible')}
        message={t('guide.notVisibleMessage', { place })}
        action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
