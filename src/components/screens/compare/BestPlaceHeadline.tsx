import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import type { ComparisonRow } from '@/services/comparison/comparison';
import { VERDICT_COLOR_TOKENS } from '@/services/theme/colors';

/** A longer label takes the smaller type size, to stay within two lines. */
const MAX_DISPLAY_LABEL_LENGTH = 12;

export function BestPlaceHeadline({ row }: { row: ComparisonRow }): ReactElement {
  const { t } = useFormatter();
  const { label } = row.savedPlace;
  const type = row.circumstances.centralPhase?.type ?? 'partial';
  return (
    <View accessible testID="best-place">
      <AppText color="textSecondary">{t(`compare.best.${type}`)}</AppText>
      <AppText
        variant={label.length > MAX_DISPLAY_LABEL_LENGTH ? 'headline' : 'display'}
        color={VERDICT_COLOR_TOKENS[type]}
      >
        {label}
      </AppText>
    </View>
  );
}
