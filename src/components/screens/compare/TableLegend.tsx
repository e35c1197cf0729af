import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
  const offset = format.formatUtcOffset(utcOffsetMinutes);
  const hasSkyline = rows.some(({ summary }) => summary.view === 'clear');
  const lines = [
    centralType && t(`compare.legend.${centralType}`, { offset }),
    t(hasSkyline ? 'compare.legend.viewWithSkyline' : 'compare.legend.view'),
    source && t(`compare.legend.${source}`),
    t('compare.legend.distance'),
    forecasts.length > 0 && `${formatOldestAge(format, forecasts)}.`,
  ].filter((line) => typeof line === 'string');
  return (
    <View style={styles.legend}>
      {lines.map((line) => (
        <AppText key={line} variant="caption" color="textSecondary">
          {line}
        </AppText>
      ))}
      {source && <OpenMeteoLink />}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 4 },
});
