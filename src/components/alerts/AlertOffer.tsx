import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserData } from '@/hooks/useUserData';
import { formatSavedPlaceTitle } from '@/services/places/placeTitle';
import { findAlertOfferPlace } from '@/services/places/savedPlaceRules';

/** While places are saved and none has alerts, a row that turns them on for the primary place. */
export function AlertOffer(): ReactElement | null {
  const format = useFormatter();
  const { t } = format;
  const savedPlace = useUserData(findAlertOfferPlace);
  const updatePlace = useUserData((state) => state.updatePlace);
  if (!savedPlace) return null;
  return (
    <Card>
      <ListRow
        title={t('alerts.none.title')}
        footer={
          <AppText variant="captionStrong" color="accent">
            {t('alerts.none.offer', { place: formatSavedPlaceTitle(format, savedPlace) })}
          </AppText>
        }
        leading={<Icon name="notifications-off-outline" color="textSecondary" />}
        onPress={() => updatePlace(savedPlace.id, { alertsEnabled: true })}
      />
    </Card>
  );
}
