import type { ReactElement } from 'react';

import { RehearsalRow } from '@/components/guide/RehearsalRow';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';

interface PlaceActionsProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  onOpenDetails(): void;
}

export function PlaceActions({
  eclipse,
  location,
  onOpenDetails,
}: PlaceActionsProps): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <RehearsalRow eclipse={eclipse} location={location} />
      <ListCard>
        <ListRow
          title={t('detail.details.title')}
          subtitle={t('detail.details.subtitle')}
          leading={<Icon name="information-circle-outline" color="textSecondary" />}
          trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
          onPress={onOpenDetails}
        />
      </ListCard>
    </>
  );
}
