import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { formatVerdictSummary } from '@/services/i18n/labels';
import { applyOpacity, VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import type { Circumstances, Verdict } from '@/services/verdict/types';

/** The opaque base keeps the contrast and the outline of the chip on a selected or pressed row. */
export function VerdictChip({ verdict }: { verdict: Verdict }): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const colorToken = VERDICT_COLOR_TOKENS[verdict];
  return (
    <View style={[styles.base, { backgroundColor: colors.surface }]}>
      <View style={[styles.chip, { backgroundColor: applyOpacity(colors[colorToken], 0.13) }]}>
        <AppText variant="captionStrong" color={colorToken} maxFontSizeMultiplier={1.3}>
          {t(`common.verdict.${verdict}`)}
        </AppText>
      </View>
    </View>
  );
}

/** The end of a list row: the chip over the duration, the obscuration or the mismatch. */
export function VerdictSummary({ circumstances }: { circumstances: Circumstances }): ReactElement {
  const summary = formatVerdictSummary(useFormatter(), circumstances);
  return (
    <View style={styles.summary}>
      <VerdictChip verdict={circumstances.verdict} />
      {summary !== null && (
        <AppText
          variant="caption"
          color={circumstances.mismatch ? 'verdictLimit' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
          style={styles.summaryText}
        >
          {summary}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  base: { padding: 1, margin: -1, borderRadius: 13 },
  chip: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: 12 },
  summary: { alignItems: 'flex-end', gap: 2, maxWidth: '39%' },
  summaryText: { textAlign: 'right' },
});
