import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useFormatter';
import { isRehearsalAvailable } from '@/services/guide/guideSchedule';
import { getCircumstances } from '@/services/verdict/circumstances';
import { MS_PER_MINUTE } from '@/utils/time';

interface RehearsalRowProps {
  eclipse: Eclipse;
  location: ObserverLocation;
}

export function RehearsalRow({ eclipse, location }: RehearsalRowProps): ReactElement | null {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  if (!isRehearsalAvailable(nowMs) || !getCircumstances(eclipse, location).visible) return null;
  return (
    <Card>
      <ListRow
        title={t('guide.rehearsal.rowTitle')}
        subtitle={t('guide.rehearsal.rowSubtitle')}
        leading={<Icon name="play-circle-outline" size={26} color="accent" />}
        trailing={<Chevron />}
        onPress={() => navigation.navigate('Rehearsal', { location, eclipseId: eclipse.id })}
      />
    </Card>
  );
}
