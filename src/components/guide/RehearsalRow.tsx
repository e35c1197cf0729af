import type { ReactElement } from 'react';

import { Chevron } from '@/components/ui/Chevron';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';

interface RehearsalRowProps {
  eclipse: Eclipse;
  location: ObserverLocation;
}

export function RehearsalRow({ eclipse, location }: RehearsalRowProps): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t('guide.rehearsal.rowTitle')}
      subtitle={t('guide.rehearsal.rowSubtitle')}
      leading={<Icon name="play-circle-outline" color="accent" />}
      trailing={<Chevron />}
      onPress={() => navigation.navigate('Rehearsal', { location, eclipseId: eclipse.id })}
    />
  );
}
