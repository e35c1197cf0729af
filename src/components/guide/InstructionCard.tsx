import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CARD_RADIUS } from '@/components/ui/metrics';
import { FONTS } from '@/components/ui/typography';
import { useInstruction } from '@/hooks/useLiveGuide';
import { useTheme } from '@/hooks/useTheme';

import { FIXED_TEXT_SCALE } from './GuideLayout';
import { InstructionIcon } from './InstructionIcon';
import { getInstructionStyle } from './instructionStyle';

export function InstructionCard(): ReactElement {
  const { signal, title, message } = useInstruction();
  const { icon, backgroundColor, borderColor, titleColor, messageColor } = getInstructionStyle(
    signal,
    useTheme(),
  );
  return (
    <View accessible testID="instruction" style={[styles.card, { backgroundColor, borderColor }]}>
      <InstructionIcon name={icon} size={36} color={titleColor} />
      <View style={styles.text}>
        <AppText color={titleColor} maxFontSizeMultiplier={FIXED_TEXT_SCALE} style={styles.title}>
          {title}
        </AppText>
        <AppText
          color={messageColor}
          maxFontSizeMultiplier={FIXED_TEXT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 100,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
    borderWidth: 2,
  },
  text: { flex: 1, gap: 2 },
  title: { fontFamily: FONTS.semiBold, fontSize: 25, lineHeight: 31, letterSpacing: -0.3 },
  message: { fontSize: 14, lineHeight: 19 },
});
