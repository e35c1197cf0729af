import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { Pill } from '@/components/ui/Pill';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import {
  getNextSortOrder,
  SORT_KEYS,
  type SortKey,
  type SortOrder,
} from '@/services/comparison/comparison';

interface SortBarProps {
  order: SortOrder;
  onOrderChange(order: SortOrder): void;
}

export function SortBar({ order, onOrderChange }: SortBarProps): ReactElement {
  const { t } = useFormatter();
  const { haptics } = useServices();
  const direction = order.isDescending ? 'descending' : 'ascending';
  const directionIcon = order.isDescending ? 'arrow-down' : 'arrow-up';

  function renderPill(key: SortKey): ReactElement {
    const label = t(`compare.sort.${key}`);
    const isSelected = key === order.key;
    return (
      <Pill
        key={key}
        label={label}
        accessibilityLabel={t(`compare.sort.${isSelected ? direction : 'choose'}`, { key: label })}
        isSelected={isSelected}
        trailingIcon={isSelected ? directionIcon : undefined}
        onPress={() => {
          haptics.playTick();
          onOrderChange(getNextSortOrder(order, key));
        }}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.pills}
    >
      {SORT_KEYS.map(renderPill)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SCREEN_MARGIN },
  pills: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
