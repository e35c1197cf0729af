import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useTestAlertAction } from '@/hooks/useTestAlertAction';

export function TestAlertRow(): ReactElement {
  const { label, onPress } = useTestAlertAction();
  return (
    <ListRow
      title={label}
      titleColor="accent"
      leading={<Icon name="volume-medium-outline" color="accent" />}
      onPress={onPress}
    />
  );
}
