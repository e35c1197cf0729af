import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { FONTS } from '@/components/ui/typography';
import type { CountdownText } from '@/services/guide/guideLabels';

import { FIXED_TEXT_SCALE } from './GuideLayout';

const FONT_SIZE_PER_WINDOW_HEIGHT = 0.1;
const FONT_SIZE_PER_WINDOW_WIDTH = 0.22;
/** "59 min" is the longest value under an hour. A longer one, such as "1 h 05 min", is set smaller. */
const MAX_SHORT_VALUE_LENGTH = 6;
const LONG_VALUE_SCALE = 0.66;

export function Countdown({ label, value, sentence }: CountdownText): ReactElement {
  const { width, height } = useWindowDimensions();
  const fontSize = Math.round(
    Math.min(height * FONT_SIZE_PER_WINDOW_HEIGHT, width * FONT_SIZE_PER_WINDOW_WIDTH),
  );
  const scale = value.length > MAX_SHORT_VALUE_LENGTH ? LONG_VALUE_SCALE : 1;
  return (
    <View accessible role="timer" aria-label={sentence} style={styles.headline}>
      <AppText variant="label" maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
        {label}
      </AppText>
      <AppText
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          styles.value,
          { fontSize: fontSize * scale, lineHeight: Math.round(fontSize * 1.2) },
        ]}
      >
        {value}
      </AppText>
    </View>
  );
}

/** Takes the countdown's position while there is nothing to count. */
export function StatusHeadline({ label, title }: { label: string; title: string }): ReactElement {
  return (
    <View accessible style={[styles.headline, styles.status]}>
      <AppText variant="label" isCentered maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
        {label}
      </AppText>
      <AppText variant="display" isCentered style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', paddingHorizontal: SCREEN_MARGIN },
  value: { fontFamily: FONTS.semiBold, fontVariant: ['tabular-nums'], letterSpacing: -1 },
  status: { gap: 2, paddingBottom: 10 },
  title: { fontSize: 34, lineHeight: 44 },
});
