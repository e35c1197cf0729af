import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ObserverLocation } from '@/db/observerLocation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocationTitle } from '@/hooks/useLocationTitle';

export function NotVisibleView({ location }: { location: ObserverLocation }): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const place = useLocationTitle(location);
  return (
    <Screen header={<ScreenHeader title={place} subtitle={t('guide.title')} />}>
      <EmptyState
        icon="eye-off-outline"
        title={t('guide.phase.notVisible')}
        message={t('guide.notVisibleMessage')}
        action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
