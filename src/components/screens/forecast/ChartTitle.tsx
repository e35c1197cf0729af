import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export function ChartTitle({ title, note }: { title: string; note: string }): ReactElement {
  return (
    <View style={styles.line}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {note}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
