import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ObserverLocation } from '../../../db/observerLocation';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  formatHeadlineFigure,
  formatSpotMismatch,
  formatVerdictExplanation,
} from '../../../services/i18n/verdictText';
import type {
  Circumstances,
  Verdict,
  VerdictSource,
  VisibleEclipse,
} from '../../../services/verdict/types';
import { AppText, DenseText } from '../../ui/AppText';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { VERDICT_COLOR_TOKENS } from '../../ui/theme';
import { VerdictGlyph } from '../../verdict/VerdictGlyph';

interface VerdictBannerProps {
  location: ObserverLocation;
  circumstances: Circumstances;
  visible: VisibleEclipse;
}

function SourceLabel({ source }: { source: VerdictSource }): ReactElement {
  const { t } = useTranslation();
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

/** Two parts of equal weight: the municipality's verdict and the computation for the spot. */
function MismatchBanner({ location, circumstances }: VerdictBannerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { verdict } = circumstances;
  const officialText = t('detail.mismatch.official', {
    municipality: location.municipalityName,
    verdict: t(`common.verdict.${verdict}`),
  });
  return (
    <View style={styles.banner}>
      <ListCard>
        <MismatchPart verdict={verdict} text={officialText} />
        <MismatchPart verdict="limit" text={formatSpotMismatch(format, circumstances)} />
      </ListCard>
      <SourceLabel source="official" />
    </View>
  );
}

export function VerdictBanner(props: VerdictBannerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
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
