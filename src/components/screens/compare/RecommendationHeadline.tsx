import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { formatReason } from '@/services/comparison/comparisonText';
import type { Recommendation } from '@/services/comparison/recommendation';
import { VERDICT_COLOR_TOKENS } from '@/services/theme/colors';

/** A longer title takes the smaller type size, to stay within two lines. */
const MAX_DISPLAY_TITLE_LENGTH = 12;

interface RecommendationHeadlineProps {
  recommendation: Recommendation;
}

function Winner({ recommendation }: RecommendationHeadlineProps): ReactElement {
  const format = useFormatter();
  const { title, isTitleAmbiguous, summary } = recommendation.row;
  const longestType =
    recommendation.hasWinner &&
    recommendation.isLongest &&
    summary.circumstances.centralPhase?.type;
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {format.t(`compare.best.${longestType || 'overall'}`)}
      </AppText>
      <AppText
        variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'headline' : 'display'}
        color={VERDICT_COLOR_TOKENS[summary.symbolVerdict]}
      >
        {title}
      </AppText>
      {isTitleAmbiguous && (
        <AppText variant="caption" color="textSecondary">
          {format.formatCoordinates(summary.location)}
        </AppText>
      )}
    </>
  );
}

export function RecommendationHeadline({
  recommendation,
}: RecommendationHeadlineProps): ReactElement {
  const format = useFormatter();
  return (
    <View accessible role="heading" testID="recommendation">
      {recommendation.hasWinner ? (
        <Winner recommendation={recommendation} />
      ) : (
        <AppText variant="headline">{format.t('compare.noWinner')}</AppText>
      )}
      <AppText>{formatReason(format, recommendation)}</AppText>
    </View>
  );
}
