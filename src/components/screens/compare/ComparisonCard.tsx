import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Eclipse } from '../../../db/eclipses';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatVerdictSummary } from '../../../services/i18n/labels';
import type { ComparisonRow } from '../../../services/places/comparison';
import type { Circumstances } from '../../../services/verdict/types';
import { CloudCoverLabel } from '../../forecast/CloudCoverLabel';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { useTheme, VERDICT_COLOR_TOKENS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { VerdictChip } from '../../verdict/VerdictChip';
import { VerdictGlyph } from '../../verdict/VerdictGlyph';

function DurationBar({ row }: { row: ComparisonRow }): ReactElement {
  const { colors } = useTheme();
  const { circumstances, barFraction } = row;
  const summary = formatVerdictSummary(useFormatter(), circumstances);
  const color = colors[VERDICT_COLOR_TOKENS[circumstances.verdict]];
  return (
    <View style={styles.duration}>
      <AppText variant="title" color={circumstances.mismatch ? 'verdictLimit' : 'textPrimary'}>
        {summary}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.bar, { width: `${barFraction * 100}%`, backgroundColor: color }]} />
      </View>
    </View>
  );
}

function Figure({ value, caption }: { value: string; caption: string }): ReactElement {
  return (
    <View style={styles.figure}>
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
  const { t } = useTranslation();
  const format = useFormatter();
  const { visible, limit, utcOffsetMinutes } = circumstances;
  if (!visible) return null;
  return (
    <View style={styles.figures}>
      <Figure
        value={format.formatTime(visible.interval.startMs, utcOffsetMinutes)}
        caption={t('compare.start', { offset: format.formatUtcOffset(utcOffsetMinutes) })}
      />
      <Figure
        value={`${format.formatNumber(visible.peak.altitudeDeg)}°`}
        caption={t('compare.altitude')}
      />
      {limit && (
        <Figure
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

export const ComparisonCard = memo(function ComparisonCard({
  row,
  eclipse,
  isPrimary,
}: ComparisonCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { label, location } = row.savedPlace;
  const { verdict, visible } = row.circumstances;
  return (
    <Touchable
      testID="comparison-card"
      onPress={() => navigation.navigate('PlaceDetail', { location, eclipseId: eclipse.id })}
    >
      <Card style={styles.card}>
        <View style={styles.titleLine}>
          <VerdictGlyph verdict={verdict} size={28} />
          <View style={styles.name}>
            <AppText variant="label" style={styles.label}>
              {label}
            </AppText>
            {isPrimary && <Icon name="star" size={14} color="accent" />}
          </View>
          <VerdictChip verdict={verdict} />
        </View>
        {visible && <DurationBar row={row} />}
        <Figures circumstances={row.circumstances} />
        {visible && <CloudCoverLabel eclipse={eclipse} location={location} />}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: 16, paddingVertical: 14 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  duration: { gap: 6 },
  track: { height: 6, borderRadius: 3 },
  bar: { height: 6, borderRadius: 3 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  figure: { minWidth: 76 },
  figureValue: { fontVariant: ['tabular-nums'] },
});
