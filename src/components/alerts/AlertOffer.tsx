import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useAlertOfferAction } from '@/hooks/useAlertOfferAction';
import { useFormatter } from '@/hooks/useFormatter';

/** While places are saved and none has alerts, a row that turns them on for the primary place. */
export function AlertOffer(): ReactElement | null {
  const { t } = useFormatter();
  const action = useAlertOfferAction();
  if (!action) return null;
  return (
    <Card>
      <ListRow
        title={t('alerts.none.title')}
        footer={
          <AppText variant="captionStrong" color="accent">
            {action.label}
          </AppText>
        }
        leading={<Icon name="notifications-off-outline" color="textSecondary" />}
        onPress={action.onPress}
      />
    </Card>
  );
}
