import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { CARD_RADIUS, SCREEN_MARGIN } from './metrics';

interface CardSliceProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualised list, drawn as its part of a card. */
export function CardSlice({ index, rowCount, children }: CardSliceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.border },
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SCREEN_MARGIN, overflow: 'hidden', borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopStartRadius: CARD_RADIUS, borderTopEndRadius: CARD_RADIUS },
  last: { borderBottomStartRadius: CARD_RADIUS, borderBottomEndRadius: CARD_RADIUS },
});
