import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useFormatter } from '@/hooks/useFormatter';

/** The bell after the name of a place whose alerts are on. */
export function PlaceAlertsIcon(): ReactElement {
  const { t } = useFormatter();
  return (
    <View role="img" aria-label={t('alerts.place.isOn')}>
      <Icon name="notifications" size={13} color="textSecondary" />
    </View>
  );
}
