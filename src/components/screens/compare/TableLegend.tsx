import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OpenMeteoLink } from '@/components/forecast/OpenMeteoLink';
import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import type { ComparisonRow } from '@/services/comparison/comparison';
import { getCentralType, getTableUtcOffsetMinutes } from '@/services/comparison/comparisonText';
import { formatOldestAge } from '@/services/forecast/forecastLabels';

export function TableLegend({ rows }: { rows: ComparisonRow[] }): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const utcOffsetMinutes = getTableUtcOffsetMinutes(rows);
  const centralType =
    rows.some(({ durationFraction }) => durationFraction > 0) && getCentralType(rows);
  const source = rows.find(({ cloud }) => cloud)?.cloud?.source;
  const forecasts = rows.flatMap(({ cloud }) =>
    cloud?.source === 'forecast' ? [cloud.forecast] : [],
  );
  const sentences = [
    centralType && t(`compare.legend.${centralType}`),
    centralType && t('compare.legend.offset', { offset: format.formatUtcOffset(utcOffsetMinutes) }),
    t('compare.legend.view'),
    rows.some(({ summary }) => summary.view === 'clear') && t('compare.legend.skyline'),
    source && t(`compare.legend.${source}`),
    forecasts.length > 0 && `${formatOldestAge(format, forecasts)}.`,
    t('compare.legend.distance'),
  ];
  return (
    <View>
      <AppText variant="caption" color="textSecondary">
        {sentences.filter(Boolean).join(' ')}
      </AppText>
      {source && <OpenMeteoLink />}
    </View>
  );
}
