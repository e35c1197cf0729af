import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FONTS } from '@/components/ui/typography';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { formatHourValue, MISSING_VALUE_MARK } from '@/services/forecast/forecastLabels';
import { applyOpacity } from '@/services/theme/colors';
import { interpolateLinear } from '@/utils/math';

import { ChartTitle } from './ChartTitle';
import { HourAxis, type HourlyProps, MAX_COLUMN_FONT_SCALE } from './HourAxis';

const LAYERS = ['highPercent', 'midPercent', 'lowPercent'] as const;

/** The strongest fill keeps the text's contrast above 4.5:1 in both themes. */
const FILL_OPACITY = { clear: 0.07, overcast: 0.5 };

interface LayerCellProps {
  label: string;
  percent: number | null;
  isPeak: boolean;
}

function LayerCell({ label, percent, isPeak }: LayerCellProps): ReactElement {
  const format = useFormatter();
  const { colors } = useTheme();
  const fillStyle =
    percent === null
      ? { ...styles.missingCell, borderColor: colors.track }
      : {
          backgroundColor: applyOpacity(
            colors.verdictPartial,
            interpolateLinear(FILL_OPACITY.clear, FILL_OPACITY.overcast, percent / 100),
          ),
        };
  return (
    <View
      accessible
      aria-label={label}
      style={[styles.cell, fillStyle, isPeak && { borderWidth: 1, borderColor: colors.accent }]}
    >
      <AppText
        variant="caption"
        color={percent === null ? 'textSecondary' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        style={isPeak && styles.peakValue}
      >
        {percent === null ? MISSING_VALUE_MARK : format.formatNumber(percent)}
      </AppText>
    </View>
  );
}

/** High, middle and low cloud in the order of the sky, in the same columns as the chart. */
export function CloudLayerTable({ summary, utcOffsetMinutes }: HourlyProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  return (
    <Card isPadded>
      <ChartTitle title={t('forecast.layers')} note={t('forecast.layerUnit')} />
      {LAYERS.map((layer) => (
        <View key={layer} style={styles.layer}>
          <AppText variant="button">
            {t(`forecast.layer.${layer}.name`)}{' '}
            <AppText variant="caption" color="textSecondary">
              {t(`forecast.layer.${layer}.effect`)}
            </AppText>
          </AppText>
          <View style={[styles.columns, styles.row]}>
            {summary.hours.map((hour) => (
              <LayerCell
                key={hour.timeMs}
                label={formatHourValue(
                  format,
                  t(`forecast.layer.${layer}.name`),
                  format.formatShortTime(hour.timeMs, utcOffsetMinutes),
                  hour[layer],
                )}
                percent={hour[layer]}
                isPeak={hour === summary.peakHour}
              />
            ))}
          </View>
        </View>
      ))}
      <View style={[styles.columns, styles.axis]}>
        <HourAxis summary={summary} utcOffsetMinutes={utcOffsetMinutes} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  layer: { gap: 6 },
  columns: { marginHorizontal: -4 },
  row: { flexDirection: 'row' },
  axis: { marginTop: -4 },
  cell: {
    flex: 1,
    height: 32,
    marginHorizontal: 2,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  missingCell: { borderWidth: 1, borderStyle: 'dashed' },
  peakValue: { fontFamily: FONTS.semiBold },
});
