import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, DenseText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import { useFormatter } from '@/hooks/useFormatter';
import { formatLocationSummary } from '@/services/i18n/summaryText';
import { VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import type { LocationSummary } from '@/services/verdict/locationSummary';
import type { Verdict, VerdictSource } from '@/services/verdict/types';

function SourceLabel({ source }: { source: VerdictSource }): ReactElement {
  const { t } = useFormatter();
  return (
    <View style={styles.source}>
      <Icon
        name={source === 'official' ? 'shield-checkmark' : 'calculator-outline'}
        size={16}
        color="textSecondary"
      />
      <View style={styles.sourceText}>
        <AppText variant="captionStrong" color="textSecondary">
          {t(`detail.source.${source}`)}
        </AppText>
        {source === 'official' && (
          <AppText variant="caption" color="textSecondary">
            {t('detail.source.officialMethod')}
          </AppText>
        )}
      </View>
    </View>
  );
}

function MismatchPart({ verdict, text }: { verdict: Verdict; text: string }): ReactElement {
  return (
    <View style={styles.mismatchPart}>
      <VerdictGlyph verdict={verdict} />
      <AppText
        variant="title"
        role="heading"
        color={VERDICT_COLOR_TOKENS[verdict]}
        style={styles.mismatchText}
      >
        {text}
      </AppText>
    </View>
  );
}

/** Two parts of equal weight: the municipality's verdict and the computation for the location. */
function MismatchBanner({
  verdict,
  official,
  computed,
}: {
  verdict: Verdict;
  official: string;
  computed: string;
}): ReactElement {
  return (
    <View style={styles.banner}>
      <ListCard>
        <MismatchPart verdict={verdict} text={official} />
        <MismatchPart verdict="limit" text={computed} />
      </ListCard>
      <SourceLabel source="official" />
    </View>
  );
}

export function VerdictBanner({ summary }: { summary: LocationSummary }): ReactElement {
  const { verdict, source } = summary.circumstances;
  const text = formatLocationSummary(useFormatter(), summary);
  if (text.mismatch) return <MismatchBanner verdict={verdict} {...text.mismatch} />;

  const { figure, explanation } = text;
  return (
    <View style={styles.banner}>
      <DenseText>
        <View style={styles.headline}>
          <AppText variant="display" role="heading" color={VERDICT_COLOR_TOKENS[verdict]}>
            {text.verdict}
          </AppText>
          {figure && (
            <View accessible style={styles.figure}>
              <AppText variant="headline">{figure.value}</AppText>
              <AppText variant="caption" color="textSecondary" style={styles.figureCaption}>
                {figure.caption}
              </AppText>
            </View>
          )}
        </View>
      </DenseText>
      <SourceLabel source={source} />
      {explanation !== null && <AppText>{explanation}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 8 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  figure: { flexShrink: 1, alignItems: 'flex-end' },
  figureCaption: { textAlign: 'right' },
  source: { flexDirection: 'row', gap: 6 },
  sourceText: { flex: 1 },
  mismatchPart: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  mismatchText: { flex: 1, fontSize: 20, lineHeight: 26 },
});
