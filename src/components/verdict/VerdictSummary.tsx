import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { formatVerdictLabel, formatVerdictNote } from '@/services/i18n/summaryText';
import { applyOpacity, VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import type { LocationSummary } from '@/services/verdict/locationSummary';

export function VerdictChip({ summary }: { summary: LocationSummary }): ReactElement {
  const { colors } = useTheme();
  const colorToken = VERDICT_COLOR_TOKENS[summary.symbolVerdict];
  const format = useFormatter();
  return (
    <AppText
      variant="captionStrong"
      color={colorToken}
      maxFontSizeMultiplier={1.3}
      style={[styles.chip, { backgroundColor: applyOpacity(colors[colorToken], 0.11) }]}
    >
      {formatVerdictLabel(format, summary)}
    </AppText>
  );
}

/** The verdict's main qualifier, else its figure. */
export function VerdictNote({ summary }: { summary: LocationSummary }): ReactElement | null {
  const note = formatVerdictNote(useFormatter(), summary);
  if (note === null) return null;
  const isWarning = summary.circumstances.mismatch !== null || summary.view === 'hidden';
  return (
    <AppText
      variant={isWarning ? 'captionStrong' : 'caption'}
      color={isWarning ? VERDICT_COLOR_TOKENS[summary.symbolVerdict] : 'textSecondary'}
      maxFontSizeMultiplier={1.3}
      style={styles.note}
    >
      {note}
    </AppText>
  );
}

/** The end of a list row: the verdict's chip over its note. */
export function VerdictSummary({ summary }: { summary: LocationSummary }): ReactElement {
  return (
    <View style={styles.summary}>
      <VerdictChip summary={summary} />
      <VerdictNote summary={summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-end', gap: 2, maxWidth: '44%' },
  chip: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: 11, overflow: 'hidden' },
  // React Native mirrors this value in a right-to-left layout.
  note: { flexShrink: 1, textAlign: 'right' },
});
