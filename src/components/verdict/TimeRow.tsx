import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorToken } from '@/services/theme/colors';

interface TimeRowProps {
  glyph: ReactNode;
  title: string;
  details: string;
  time: string;
  timeColor: ColorToken;
}

/** One row of a table of times. The details run under the time, so they fit a narrow phone. */
export function TimeRow({ glyph, title, details, time, timeColor }: TimeRowProps): ReactElement {
  const [clockTime, dayPeriod] = time.split(' ');
  return (
    <View accessible style={styles.row}>
      {glyph}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="figure" color={timeColor} style={styles.time}>
            {clockTime}
            {dayPeriod && (
              <AppText variant="captionStrong" color={timeColor}>{` ${dayPeriod}`}</AppText>
            )}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 14,
    paddingEnd: 16,
    paddingVertical: 9,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: { flexShrink: 1, fontSize: 15 },
  time: { marginStart: 'auto' },
});
