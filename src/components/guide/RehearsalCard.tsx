import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CARD_RADIUS } from '@/components/ui/metrics';
import { useFormatter } from '@/hooks/useFormatter';
import type { Rehearsal } from '@/hooks/useRehearsal';
import { useTheme } from '@/hooks/useTheme';

import { FIXED_TEXT_SCALE } from './GuideLayout';

/** Takes the instruction's position in a rehearsal, and shares none of its words or colours. */
export function RehearsalCard({ rehearsal }: { rehearsal: Rehearsal }): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  return (
    <View
      accessible
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.verdictPartial }]}
    >
      <View style={styles.warningLine}>
        <Icon name="eye-off-outline" size={18} color="verdictPartial" />
        <AppText
          variant="button"
          color="verdictPartial"
          maxFontSizeMultiplier={FIXED_TEXT_SCALE}
          style={styles.warning}
        >
          {t('guide.rehearsal.warning')}
        </AppText>
      </View>
      <AppText variant="label" maxFontSizeMultiplier={FIXED_TEXT_SCALE} style={styles.step}>
        {t(`guide.rehearsal.step.${rehearsal.stepName}`)}
      </AppText>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
        <View
          style={{ width: `${rehearsal.progress * 100}%`, backgroundColor: colors.verdictPartial }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: CARD_RADIUS,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  warningLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  warning: { flex: 1 },
  step: { minHeight: 42 },
  track: { height: 4, flexDirection: 'row', borderRadius: 2, overflow: 'hidden' },
});
