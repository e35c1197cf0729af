import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../ui/Icon';

/** The star after the name of the primary place. */
export function PrimaryPlaceIcon(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('home.primaryPlace')}>
      <Icon name="star" size={13} color="accent" />
    </View>
  );
}
