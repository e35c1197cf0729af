import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Eclipse } from '../../db/eclipses';
import type { ObserverLocation } from '../../db/observerLocation';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { isRehearsalAvailable } from '../../services/guide/guideSchedule';
import { getCircumstances } from '../../services/verdict/circumstances';
import { MS_PER_MINUTE } from '../../utils/time';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface RehearsalRowProps {
  eclipse: Eclipse;
  location: ObserverLocation;
}

export function RehearsalRow({ eclipse, location }: RehearsalRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);
  if (!isRehearsalAvailable(nowMs) || !getCircumstances(eclipse, location).visible) return null;
  return (
    <Card>
      <ListRow
        title={t('guide.rehearsal.rowTitle')}
        subtitle={t('guide.rehearsal.rowSubtitle')}
        leading={<Icon name="play-circle-outline" size={26} color="accent" />}
        trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        onPress={() => navigation.navigate('Rehearsal', { location, eclipseId: eclipse.id })}
      />
    </Card>
  );
}
