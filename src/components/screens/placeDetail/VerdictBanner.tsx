import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, DenseText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import {
  formatHeadlineFigure,
  formatLocationMismatch,
  formatVerdictExplanation,
} from '@/services/i18n/verdictText';
import { VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import type {
  Circumstances,
  Verdict,
  VerdictSource,
  VisibleEclipse,
} from '@/services/verdict/types';

interface VerdictBannerProps {
  location: ObserverLocation;
  circumstances: Circumstances;
  visible: VisibleEclipse;
}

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
function MismatchBanner({ location, circumstances }: VerdictBannerProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { verdict } = circumstances;
  const officialText = t('detail.mismatch.official', {
    municipality: location.municipalityName,
    verdict: t(`common.verdict.${verdict}`),
  });
  return (
    <View style={styles.banner}>
      <ListCard>
        <MismatchPart verdict={verdict} text={officialText} />
        <MismatchPart verdict="limit" text={formatLocationMismatch(format, circumstances)} />
      </ListCard>
      <SourceLabel source="official" />
    </View>
  );
}

export function VerdictBanner(props: VerdictBannerProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { circumstances, visible } = props;
  const { verdict, source, mismatch } = circumstances;
  if (mismatch) return <MismatchBanner {...props} />;

  const figure = verdict === 'limit' ? null : formatHeadlineFigure(format, circumstances, visible);
  const explanation = formatVerdictExplanation(format, circumstances);
  return (
    <View style={styles.banner}>
      <DenseText>
        <View style={styles.headline}>
          <AppText variant="display" role="heading" color={VERDICT_COLOR_TOKENS[verdict]}>
            {t(`common.verdict.${verdict}`)}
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
