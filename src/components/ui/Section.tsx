import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A note or a text button at the end of the title line. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.titleLine}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
