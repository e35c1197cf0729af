import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useFormatter } from '@/hooks/useFormatter';

/** The star after the name of the primary place. */
export function PrimaryPlaceIcon(): ReactElement {
  const { t } = useFormatter();
  return (
    <View role="img" aria-label={t('home.primaryPlace')}>
      <Icon name="star" size={13} color="accent" />
    </View>
  );
}
