import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FONTS } from '@/components/ui/typography';
import { useFormatter } from '@/hooks/useFormatter';
import type { ForecastSummary } from '@/services/forecast/forecastSummary';

/** Seven columns must fit a small phone, so their text follows the system's scale only this far. */
export const MAX_COLUMN_FONT_SCALE = 1.1;

export interface HourlyProps {
  summary: ForecastSummary;
  utcOffsetMinutes: number;
}

/** Hidden from screen readers, because each value's own label names its hour. */
export function HourAxis({ summary, utcOffsetMinutes }: HourlyProps): ReactElement {
  const format = useFormatter();
  return (
    <View style={styles.axis} aria-hidden>
      {summary.hours.map((hour) => (
        <AppText
          key={hour.timeMs}
          color={hour === summary.peakHour ? 'accent' : 'textSecondary'}
          isCentered
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          style={[styles.label, hour === summary.peakHour && styles.peakLabel]}
        >
          {format.formatShortTime(hour.timeMs, utcOffsetMinutes).replace(' ', '\n')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row' },
  label: { flex: 1, fontSize: 12, lineHeight: 16 },
  peakLabel: { fontFamily: FONTS.semiBold },
});
