import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, DenseText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/hooks/useFormatter';
import type { LiveCompass } from '@/hooks/useLiveCompass';
import { useTheme } from '@/hooks/useTheme';
import { formatAltitudeAdvice } from '@/services/compass/altitudeAdvice';
import { findSkylineAltitudeDeg } from '@/services/compass/sunTarget';
import type { LocationSummary } from '@/services/verdict/locationSummary';
import type { VisibleEvent } from '@/services/verdict/types';

import { AltitudeGauge } from './AltitudeGauge';

interface AltitudeCardProps {
  summary: LocationSummary;
  target: VisibleEvent;
  /** Adds the phone's tilt. Absent where the sensors cannot run. */
  compass?: LiveCompass;
}

function TiltLegend({ compass }: { compass: LiveCompass }): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const tiltDeg = useStore(compass.guidanceStore, (guidance) => guidance.tiltDeg);
  return (
    <View style={styles.legendItem}>
      <View style={[styles.tiltMark, { backgroundColor: colors.textPrimary }]} />
      <AppText variant="captionStrong" style={styles.legendText}>
        {t('compass.tilt', { degrees: String(tiltDeg).replace('-', '−') })}
      </AppText>
    </View>
  );
}

function SkylineLegend({ altitudeDeg }: { altitudeDeg: number }): ReactElement {
  const format = useFormatter();
  const { colors } = useTheme();
  return (
    <View style={styles.legendItem}>
      <View style={[styles.terrainMark, { backgroundColor: colors.textSecondary }]} />
      <AppText variant="captionStrong" style={styles.legendText}>
        {format.t('compass.skyline', { altitude: format.formatAltitude(altitudeDeg) })}
      </AppText>
    </View>
  );
}

/** How high the Sun is at `target`, and what can hide it. */
export function AltitudeCard({ summary, target, compass }: AltitudeCardProps): ReactElement {
  const format = useFormatter();
  const { colors } = useTheme();
  const { title, message, isWarning } = formatAltitudeAdvice(format, summary, target);
  const skylineAltitudeDeg = findSkylineAltitudeDeg(summary, target);
  return (
    <Card isPadded style={[styles.card, isWarning && { borderColor: colors.verdictAnnular }]}>
      <DenseText>
        <View style={styles.summary}>
          <AppText variant="headline">{format.formatAltitude(target.altitudeDeg)}</AppText>
          <AppText
            variant={message === null ? 'caption' : 'captionStrong'}
            color={isWarning ? 'verdictAnnular' : message === null ? 'textSecondary' : 'accent'}
          >
            {title}
          </AppText>
        </View>
        <AltitudeGauge
          altitudeDeg={target.altitudeDeg}
          skylineAltitudeDeg={skylineAltitudeDeg}
          tiltDeg={compass?.tiltDeg}
        />
      </DenseText>
      {(skylineAltitudeDeg !== null || compass) && (
        <View style={styles.legend}>
          {skylineAltitudeDeg !== null && <SkylineLegend altitudeDeg={skylineAltitudeDeg} />}
          {compass && <TiltLegend compass={compass} />}
        </View>
      )}
      {message !== null && <AppText variant="caption">{message}</AppText>}
      {compass && (
        <AppText variant="caption" color="textSecondary">
          {format.t('compass.tiltHint', { degrees: Math.round(target.altitudeDeg) })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 12 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: 4, marginTop: 4 },
  legendItem: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 8 },
  legendText: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  tiltMark: { width: 4, height: 14, borderRadius: 2 },
  terrainMark: { width: 14, height: 14, borderRadius: 4, opacity: 0.6 },
});
