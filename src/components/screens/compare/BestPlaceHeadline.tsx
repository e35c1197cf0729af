import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ComparisonRow } from '../../../services/places/comparison';
import { AppText } from '../../ui/AppText';
import { VERDICT_COLOR_TOKENS } from '../../ui/theme';

/** A longer label takes the smaller type size, to stay within two lines. */
const MAX_DISPLAY_LABEL_LENGTH = 12;

export function BestPlaceHeadline({ row }: { row: ComparisonRow }): ReactElement {
  const { t } = useTranslation();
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
