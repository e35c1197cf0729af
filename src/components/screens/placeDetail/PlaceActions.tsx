import type { ReactElement } from 'react';

import { RehearsalRow } from '@/components/guide/RehearsalRow';
import { ListCard } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useFormatter } from '@/hooks/useFormatter';
import { useAddToCalendar, useCopyCoordinates } from '@/hooks/useSharing';
import { isRehearsalAvailable } from '@/services/guide/guideSchedule';
import { getEclipseStatus } from '@/services/verdict/eclipseSchedule';
import { MS_PER_MINUTE } from '@/utils/time';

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
  const format = useFormatter();
  const { t } = format;
  const addToCalendar = useAddToCalendar(eclipse, location);
  const copyCoordinates = useCopyCoordinates(location);
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  const isPast = getEclipseStatus(eclipse, nowMs) === 'past';
  return (
    <ListCard>
      {isRehearsalAvailable(nowMs) && <RehearsalRow eclipse={eclipse} location={location} />}
      {!isPast && (
        <ListRow
          title={t('sharing.addToCalendar')}
          leading={<Icon name="calendar-outline" color="accent" />}
          onPress={addToCalendar}
        />
      )}
      <ListRow
        title={t('sharing.copyCoordinates')}
        subtitle={format.formatCoordinates(location)}
        leading={<Icon name="copy-outline" color="accent" />}
        onPress={copyCoordinates}
      />
      <ListRow
        title={t('detail.details.title')}
        subtitle={t('detail.details.subtitle')}
        leading={<Icon name="information-circle-outline" color="accent" />}
        trailing={<Chevron />}
        onPress={onOpenDetails}
      />
    </ListCard>
  );
}
