import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { useElementSize } from '@/hooks/useElementSize';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { selectGaugeRangeDeg, ZENITH_DEG } from '@/services/compass/sunTarget';
import { clamp } from '@/utils/math';

const TRACK_HEIGHT = 8;
const TERRAIN_HEIGHT = 18;
const MARKER_WIDTH = 8;
const MARKER_HEIGHT = 24;

interface AltitudeGaugeProps {
  altitudeDeg: number;
  skylineAltitudeDeg: number | null;
  /** The phone's tilt. Absent where the sensors cannot run. */
  tiltDeg?: SharedValue<number>;
}

interface TiltMarkerProps {
  tiltDeg: SharedValue<number>;
  rangeDeg: number;
  trackWidth: number;
}

function TiltMarker({ tiltDeg, rangeDeg, trackWidth }: TiltMarkerProps): ReactElement {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(tiltDeg.get() / rangeDeg, 0, 1) * trackWidth }],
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

/** The Sun's altitude, the skyline and the phone's tilt on one scale from the horizon. */
export function AltitudeGauge({
  altitudeDeg,
  skylineAltitudeDeg,
  tiltDeg,
}: AltitudeGaugeProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const [trackSize, handleTrackLayout] = useElementSize();
  const rangeDeg = selectGaugeRangeDeg(altitudeDeg, skylineAltitudeDeg);
  const getWidth = (angleDeg: number): `${number}%` => `${(angleDeg / rangeDeg) * 100}%`;
  return (
    <View aria-hidden>
      <View style={styles.bar} onLayout={handleTrackLayout}>
        <View style={[styles.track, { backgroundColor: colors.border }]} />
        {skylineAltitudeDeg !== null && (
          <View
            style={[
              styles.terrain,
              { width: getWidth(skylineAltitudeDeg), backgroundColor: colors.textSecondary },
            ]}
          />
        )}
        <View
          style={[styles.fill, { width: getWidth(altitudeDeg), backgroundColor: colors.sun }]}
        />
        {tiltDeg && (
          <TiltMarker tiltDeg={tiltDeg} rangeDeg={rangeDeg} trackWidth={trackSize?.width ?? 0} />
        )}
      </View>
      <View style={styles.scale}>
        <View style={styles.scaleStart}>
          <AppText variant="caption" color="textSecondary">
            {t('compass.horizon')}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {rangeDeg / 2}°
        </AppText>
        <View style={styles.scaleEnd}>
          <AppText variant="caption" color="textSecondary">
            {rangeDeg === ZENITH_DEG ? t('compass.overhead') : `${rangeDeg}°`}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: MARKER_HEIGHT, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  fill: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    minWidth: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
  },
  terrain: {
    position: 'absolute',
    height: TERRAIN_HEIGHT,
    minWidth: 3,
    borderRadius: 4,
    opacity: 0.6,
  },
  marker: {
    position: 'absolute',
    start: -MARKER_WIDTH / 2,
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    borderRadius: MARKER_WIDTH / 2,
    borderWidth: 2,
  },
  scale: { flexDirection: 'row' },
  scaleStart: { flex: 1, alignItems: 'flex-start' },
  scaleEnd: { flex: 1, alignItems: 'flex-end' },
});
