import { type ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { CloudCoverLabel } from '@/components/forecast/CloudCoverLabel';
import { PrimaryPlaceIcon } from '@/components/places/PrimaryPlaceIcon';
import { AppText, DenseText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { VerdictChip } from '@/components/verdict/VerdictChip';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import type { Eclipse } from '@/db/eclipses';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { ComparisonRow } from '@/services/comparison/comparison';
import { formatLocationSummary } from '@/services/i18n/summaryText';
import { VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import type { Circumstances } from '@/services/verdict/types';

function DurationBar({ row }: { row: ComparisonRow }): ReactElement {
  const { colors } = useTheme();
  const { circumstances, barFraction } = row;
  const summary = formatLocationSummary(useFormatter(), row.summary).note;
  const color = colors[VERDICT_COLOR_TOKENS[circumstances.verdict]];
  return (
    <View style={styles.duration}>
      <AppText
        variant="title"
        color={circumstances.mismatch ? 'verdictLimit' : 'textPrimary'}
        style={styles.summary}
      >
        {summary}
      </AppText>
      {barFraction > 0 && (
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          <View style={[styles.bar, { width: `${barFraction * 100}%`, backgroundColor: color }]} />
        </View>
      )}
    </View>
  );
}

interface FigureProps {
  value: string;
  caption: string;
  /** Fixed, so that the columns of all cards line up. */
  width: DimensionValue;
}

function Figure({ value, caption, width }: FigureProps): ReactElement {
  return (
    <View style={[styles.figure, { width }]}>
      <AppText variant="button" style={styles.figureValue}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

function Figures({ circumstances }: { circumstances: Circumstances }): ReactElement | null {
  const format = useFormatter();
  const { t } = format;
  const { visible, limit, utcOffsetMinutes } = circumstances;
  if (!visible) return null;
  return (
    <View style={styles.figures}>
      <Figure
        width="34%"
        value={format.formatShortTime(visible.interval.startMs, utcOffsetMinutes)}
        caption={t('compare.start', { offset: format.formatUtcOffset(utcOffsetMinutes) })}
      />
      <Figure
        width="28%"
        value={`${format.formatNumber(visible.peak.altitudeDeg)}°`}
        caption={t('compare.altitude')}
      />
      {limit && (
        <Figure
          width="38%"
          value={format.formatDistance(limit.distanceKm)}
          caption={t(limit.distanceKm >= 0 ? 'compare.insideLimit' : 'compare.outsideLimit')}
        />
      )}
    </View>
  );
}

interface ComparisonCardProps {
  row: ComparisonRow;
  eclipse: Eclipse;
  isPrimary: boolean;
}

export function ComparisonCard({ row, eclipse, isPrimary }: ComparisonCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { label, location } = row.savedPlace;
  const { visible } = row.circumstances;
  return (
    <Touchable
      testID="comparison-card"
      onPress={() => navigation.navigate('PlaceDetail', { location, eclipseId: eclipse.id })}
    >
      <DenseText>
        <Card style={styles.card}>
          <View style={styles.titleLine}>
            <VerdictGlyph verdict={row.summary.symbolVerdict} size={28} />
            <View style={styles.nameColumn}>
              <View style={styles.name}>
                <AppText variant="label" style={styles.label}>
                  {label}
                </AppText>
                {isPrimary && <PrimaryPlaceIcon />}
              </View>
              {visible && <CloudCoverLabel eclipse={eclipse} location={location} />}
            </View>
            <VerdictChip summary={row.summary} />
          </View>
          {visible && <DurationBar row={row} />}
          <Figures circumstances={row.circumstances} />
        </Card>
      </DenseText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  nameColumn: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1, minWidth: 0 },
  duration: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, fontSize: 20, lineHeight: 26 },
  track: { width: '44%', height: 8, borderRadius: 4 },
  bar: { height: 8, borderRadius: 4 },
  figures: { flexDirection: 'row' },
  figure: { paddingRight: 2 },
  figureValue: { fontVariant: ['tabular-nums'] },
});
