import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, DenseText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import { useFormatter } from '@/hooks/useFormatter';
import { formatLocationSummary, type SummaryText } from '@/services/i18n/summaryText';
import { formatOpenView } from '@/services/i18n/viewText';
import { VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import { isViewObstructed, type LocationSummary } from '@/services/verdict/locationSummary';
import type { Verdict, VerdictSource } from '@/services/verdict/types';

/** Extends the label's touch target to 44 points. */
const SOURCE_HIT_SLOP = 13;

function SourceLabel({
  source,
  onPress,
}: {
  source: VerdictSource;
  onPress(): void;
}): ReactElement {
  const { t } = useFormatter();
  return (
    <Touchable hitSlop={SOURCE_HIT_SLOP} onPress={onPress} style={styles.source}>
      <Icon name="information-circle-outline" size={17} color="textSecondary" />
      <View style={styles.fill}>
        <AppText variant="captionStrong" color="textSecondary">
          {t(`detail.source.${source}`)}
        </AppText>
        {source === 'official' && (
          <AppText variant="caption" color="textSecondary">
            {t('detail.source.officialMethod')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

function MismatchPart({ verdict, text }: { verdict: Verdict; text: string }): ReactElement {
  return (
    <View style={styles.mismatchPart}>
      <VerdictGlyph verdict={verdict} size={28} />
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

function Headline({
  summary,
  text,
}: {
  summary: LocationSummary;
  text: SummaryText;
}): ReactElement {
  const isObstructed = isViewObstructed(summary.view);
  // A long verdict or large text wraps the figure onto its own line.
  const [isFigureWrapped, setIsFigureWrapped] = useState(false);
  return (
    <View style={styles.headline}>
      <DenseText>
        <AppText variant="display" role="heading" color={VERDICT_COLOR_TOKENS[summary.verdict]}>
          {text.verdict}
        </AppText>
        {text.figure && (
          <View
            accessible
            onLayout={({ nativeEvent: { layout } }) => {
              // A covered screen reports an empty layout.
              if (layout.width > 0) setIsFigureWrapped(layout.x === 0);
            }}
            style={[styles.figure, isFigureWrapped && styles.wrappedFigure]}
          >
            <AppText
              variant={isObstructed ? 'label' : 'headline'}
              color={isObstructed ? 'textSecondary' : 'textPrimary'}
              style={!isObstructed && styles.figureValue}
            >
              {text.figure.value}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {text.figure.caption}
            </AppText>
          </View>
        )}
      </DenseText>
    </View>
  );
}

interface VerdictBannerProps {
  summary: LocationSummary;
  onOpenDetails(): void;
}

/** A mismatch has two parts of equal weight: the official verdict and the computation. */
export function VerdictBanner({ summary, onOpenDetails }: VerdictBannerProps): ReactElement {
  const format = useFormatter();
  const text = formatLocationSummary(format, summary);
  const explanation = text.mismatch?.advice ?? text.explanation ?? formatOpenView(format, summary);
  return (
    <View style={styles.banner}>
      {text.mismatch ? (
        <ListCard>
          <MismatchPart verdict={summary.verdict} text={text.mismatch.official} />
          <MismatchPart verdict="limit" text={text.mismatch.computed} />
        </ListCard>
      ) : (
        <Headline key={text.headline} summary={summary} text={text} />
      )}
      {explanation !== null && <AppText>{explanation}</AppText>}
      <DenseText>
        <SourceLabel source={summary.circumstances.source} onPress={onOpenDetails} />
      </DenseText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 6 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  figure: { flexShrink: 1, alignItems: 'flex-end' },
  // "Annular" and "10 min 30 s" must share a line of a 360-point screen.
  figureValue: { fontSize: 24, lineHeight: 30 },
  wrappedFigure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  source: { flexDirection: 'row', gap: 6 },
  fill: { flex: 1 },
  mismatchPart: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  mismatchText: { flex: 1, fontSize: 19, lineHeight: 24 },
});
