import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FONTS } from '@/components/ui/typography';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import {
  formatHourValue,
  getNamedPeak,
  MISSING_VALUE_MARK,
} from '@/services/forecast/forecastLabels';
import type { ReadyForecast } from '@/services/forecast/forecastState';
import { preventLineBreaks } from '@/services/i18n/labels';
import { applyOpacity } from '@/services/theme/colors';
import type { Circumstances } from '@/services/verdict/types';

import { ChartTitle } from './ChartTitle';
import { EclipseBand } from './EclipseBand';
import { HourAxis } from './HourAxis';

const FULL_BAR_HEIGHT = 108;
const MIN_BAR_HEIGHT = 2;
const PLOT_HEIGHT = FULL_BAR_HEIGHT + 36;
const MARKER_WIDTH = 200;
const GLYPH_SIZE = 24;

/** "100 %" fills its column on a small phone. */
const MAX_VALUE_FONT_SCALE = 1;

interface TotalCloudChartProps {
  forecast: ReadyForecast;
  circumstances: Circumstances;
}

interface CloudBarProps {
  time: string;
  percent: number | null;
  isPeak: boolean;
}

function formatFraction(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

function CloudBar({ time, percent, isPeak }: CloudBarProps): ReactElement {
  const format = useFormatter();
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={formatHourValue(format, format.t('forecast.totalCloud'), time, percent)}
      style={styles.column}
    >
      <AppText
        color={percent === null ? 'textSecondary' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
        style={styles.value}
      >
        {percent === null ? MISSING_VALUE_MARK : format.formatPercent(percent, 0)}
      </AppText>
      {percent !== null && (
        <View
          style={[
            styles.bar,
            {
              height: Math.max(MIN_BAR_HEIGHT, (percent / 100) * FULL_BAR_HEIGHT),
              backgroundColor: applyOpacity(colors.verdictPartial, isPeak ? 1 : 0.55),
            },
          ]}
        />
      )}
    </View>
  );
}

/** Hourly bars over a band that spans the eclipse. */
export function TotalCloudChart({ forecast, circumstances }: TotalCloudChartProps): ReactElement {
  const format = useFormatter();
  const { colors } = useTheme();
  const { summary, visible } = forecast;
  const { utcOffsetMinutes, centralPhase } = circumstances;
  const { start, peak, end } = summary.eclipseFractions;
  const namedPeak = getNamedPeak(visible, centralPhase);
  const formatTime = (timeMs: number): string => format.formatShortTime(timeMs, utcOffsetMinutes);

  return (
    <Card isPadded>
      <ChartTitle
        title={format.t('forecast.totalCloud')}
        note={format.t('forecast.localTime', { offset: format.formatUtcOffset(utcOffsetMinutes) })}
      />
      <View style={styles.chart}>
        <View style={[styles.marker, { start: formatFraction(peak) }]}>
          <AppText variant="captionStrong" color="accent" maxFontSizeMultiplier={1.3}>
            {format.t(`forecast.peakMarker.${namedPeak.kind}`, {
              time: formatTime(namedPeak.timeMs),
            })}
          </AppText>
          <View style={[styles.glyph, { backgroundColor: colors.surface }]}>
            <VerdictGlyph verdict={centralPhase?.type ?? 'partial'} size={GLYPH_SIZE} />
          </View>
        </View>
        <View style={[styles.plot, { borderColor: colors.track }]}>
          <EclipseBand
            style={[
              styles.band,
              { start: formatFraction(start), width: formatFraction(end - start) },
            ]}
          />
          {summary.hours.map((hour) => (
            <CloudBar
              key={hour.timeMs}
              time={formatTime(hour.timeMs)}
              percent={hour.totalPercent}
              isPeak={hour === summary.peakHour}
            />
          ))}
        </View>
        <HourAxis summary={summary} utcOffsetMinutes={utcOffsetMinutes} />
      </View>
      <View style={styles.legend}>
        <EclipseBand style={styles.swatch} />
        <AppText variant="caption" color="textSecondary" style={styles.legendText}>
          {format.t('forecast.eclipseInterval', {
            start: preventLineBreaks(formatTime(visible.interval.startMs)),
            end: preventLineBreaks(formatTime(visible.interval.endMs)),
          })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -4 },
  // The glyph overlaps the top edge of the band.
  marker: {
    width: MARKER_WIDTH,
    marginStart: -MARKER_WIDTH / 2,
    marginBottom: -GLYPH_SIZE / 2 - 1,
    alignItems: 'center',
    gap: 2,
    zIndex: 1,
  },
  glyph: { borderRadius: GLYPH_SIZE / 2 },
  plot: { height: PLOT_HEIGHT, flexDirection: 'row', borderBottomWidth: 1, marginBottom: 8 },
  band: { position: 'absolute', top: 0, bottom: 0 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 3 },
  value: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  bar: { width: '66%', borderTopStartRadius: 6, borderTopEndRadius: 6 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  legendText: { flex: 1 },
  swatch: { width: 16, height: 14 },
});
