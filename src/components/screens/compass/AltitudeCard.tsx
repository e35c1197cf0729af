import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppText, DenseText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useElementSize } from '@/hooks/useElementSize';
import { useFormatter } from '@/hooks/useFormatter';
import type { LiveCompass } from '@/hooks/useLiveCompass';
import { useTheme } from '@/hooks/useTheme';
import { classifyAltitude, computeFistCount } from '@/services/compass/sunTarget';
import type { VisibleEvent } from '@/services/verdict/types';
import { clamp } from '@/utils/math';

const ZENITH_DEG = 90;
const TRACK_HEIGHT = 8;
const MARKER_WIDTH = 8;
const MARKER_HEIGHT = 24;

interface AltitudeCardProps {
  target: VisibleEvent;
  /** Adds the phone's tilt. Absent where the sensors cannot run. */
  compass?: LiveCompass;
}

interface TiltMarkerProps {
  tiltDeg: SharedValue<number>;
  trackWidth: number;
}

function TiltMarker({ tiltDeg, trackWidth }: TiltMarkerProps): ReactElement {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(tiltDeg.get() / ZENITH_DEG, 0, 1) * trackWidth }],
  }));
  return (
    <Animated.View
      style={[
        styles.marker,
        { backgroundColor: colors.textPrimary, borderColor: colors.surface },
        positionStyle,
      ]}
    />
  );
}

function TiltReadout({ compass, target }: Required<AltitudeCardProps>): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const tiltDeg = useStore(compass.guidanceStore, (guidance) => guidance.tiltDeg);
  return (
    <View style={styles.readout}>
      <View style={styles.legend}>
        <View style={[styles.legendMark, { backgroundColor: colors.textPrimary }]} />
        <AppText variant="captionStrong" style={styles.tilt}>
          {t('compass.tilt', { degrees: String(tiltDeg).replace('-', '−') })}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('compass.tiltHint', { degrees: Math.round(target.altitudeDeg) })}
      </AppText>
    </View>
  );
}

/** The Sun's height and the phone's tilt on one scale, from the horizon to the zenith. */
export function AltitudeCard({ target, compass }: AltitudeCardProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { colors } = useTheme();
  const [trackSize, handleTrackLayout] = useElementSize();
  const { altitudeDeg, azimuthDeg } = target;
  const altitudeClass = classifyAltitude(altitudeDeg);
  const isLow = altitudeClass === 'low';
  return (
    <Card isPadded style={[styles.card, isLow && { borderColor: colors.verdictAnnular }]}>
      <DenseText>
        <View style={styles.summary}>
          <AppText variant="headline">{format.formatAltitude(altitudeDeg)}</AppText>
          {altitudeClass === 'medium' ? (
            <AppText variant="caption" color="textSecondary" style={styles.remark}>
              {t('compass.fists', { count: computeFistCount(altitudeDeg) })}
            </AppText>
          ) : (
            <AppText
              variant="captionStrong"
              color={isLow ? 'verdictAnnular' : 'accent'}
              style={styles.remark}
            >
              {t(`compass.altitude.${altitudeClass}.title`)}
            </AppText>
          )}
        </View>
        <View aria-hidden>
          <View style={styles.bar} onLayout={handleTrackLayout}>
            <View style={[styles.track, { backgroundColor: colors.border }]}>
              <View
                style={[
                  styles.fill,
                  { width: `${(altitudeDeg / ZENITH_DEG) * 100}%`, backgroundColor: colors.sun },
                ]}
              />
            </View>
            {compass && <TiltMarker tiltDeg={compass.tiltDeg} trackWidth={trackSize?.width ?? 0} />}
          </View>
          <View style={styles.scale}>
            <AppText variant="caption" color="textSecondary" style={styles.scaleStart}>
              {t('compass.horizon')}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {ZENITH_DEG / 2}°
            </AppText>
            <AppText variant="caption" color="textSecondary" style={styles.scaleEnd}>
              {t('compass.overhead')}
            </AppText>
          </View>
        </View>
      </DenseText>
      {altitudeClass !== 'medium' && (
        <AppText variant="caption" style={styles.advice}>
          {t(`compass.altitude.${altitudeClass}.message`, {
            direction: format.formatCompassPoint(azimuthDeg),
          })}
        </AppText>
      )}
      {compass && <TiltReadout compass={compass} target={target} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 12 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  remark: { flexGrow: 1, textAlign: 'right' },
  bar: { height: MARKER_HEIGHT, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  fill: { height: TRACK_HEIGHT, minWidth: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  marker: {
    position: 'absolute',
    left: -MARKER_WIDTH / 2,
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    borderRadius: MARKER_WIDTH / 2,
    borderWidth: 2,
  },
  scale: { flexDirection: 'row' },
  scaleStart: { flex: 1 },
  scaleEnd: { flex: 1, textAlign: 'right' },
  advice: { marginTop: 6 },
  readout: { marginTop: 6, gap: 2 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  legendMark: { width: 4, height: 14, borderRadius: 2 },
  tilt: { flex: 1, fontVariant: ['tabular-nums'] },
});
