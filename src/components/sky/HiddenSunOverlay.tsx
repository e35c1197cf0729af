import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { darkTheme } from '@/services/theme/colors';
import type { SkyScene } from '@/services/verdict/skyScene';

/** Half the length of the Sun's track, in solar radii. */
const TRACK_EXTENT = 8;
const LABEL_MARGIN = 10;
const LABEL_HEIGHT = 18;

interface HiddenSunOverlayProps {
  scene: SkyScene;
  height: number;
  sunRadius: number;
  sunCentreY: number;
  isAnnularity: boolean;
}

/** Lies over a `SkyView`: the height of the hills, the Sun's track and its outline behind them. */
export function HiddenSunOverlay(props: HiddenSunOverlayProps): ReactElement | null {
  const { scene, height, sunRadius, sunCentreY, isAnnularity } = props;
  const format = useFormatter();
  const { t } = format;
  const horizonY = sunCentreY + scene.horizonY * sunRadius;
  if (scene.skylineAltitudeDeg === null || horizonY > height - 2 * LABEL_HEIGHT) return null;

  const { colors } = darkTheme;
  const extent = TRACK_EXTENT * sunRadius;
  // The daily motion is at right angles to the direction of the celestial pole.
  const trackX = extent * Math.cos(scene.sky.parallacticAngleRad);
  const trackY = extent * Math.sin(scene.sky.parallacticAngleRad);
  const labelStyle = { top: (horizonY + height - LABEL_HEIGHT) / 2 };

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg
        width={2 * extent}
        height={height}
        viewBox={`${-extent} ${-sunCentreY} ${2 * extent} ${height}`}
      >
        {[-1, 1].map((side) => (
          <Line
            key={side}
            x1={(side * trackX * 1.3) / TRACK_EXTENT}
            y1={(side * trackY * 1.3) / TRACK_EXTENT}
            x2={side * trackX}
            y2={side * trackY}
            stroke={colors.textPrimary}
            strokeOpacity={0.5}
            strokeWidth={1.2}
            strokeDasharray="0.1 6"
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <Svg
        width={2 * extent}
        height={height - horizonY}
        viewBox={`${-extent} ${horizonY - sunCentreY} ${2 * extent} ${height - horizonY}`}
        style={styles.ground}
      >
        <Circle
          r={sunRadius}
          fill="none"
          stroke={colors.verdictAnnular}
          strokeWidth={2}
          strokeDasharray={(2 * Math.PI * sunRadius) / 32}
        />
      </Svg>
      <AppText
        variant="captionStrong"
        color="textSecondary"
        maxFontSizeMultiplier={1}
        style={[styles.hillsLabel, labelStyle, { marginRight: sunRadius }]}
      >
        {t('sky.hills', { altitude: format.formatNumber(scene.skylineAltitudeDeg, 1) })}
      </AppText>
      {scene.horizonY <= -1 && (
        <AppText
          variant="captionStrong"
          color="verdictAnnular"
          maxFontSizeMultiplier={1}
          style={[styles.sunLabel, labelStyle, { marginLeft: sunRadius + LABEL_MARGIN }]}
        >
          {t(isAnnularity ? 'sky.hiddenRing' : 'sky.hiddenSun')}
        </AppText>
      )}
    </View>
  );
}

// The drawing is never mirrored, so these styles name physical sides.
const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none' },
  ground: { position: 'absolute', bottom: 0 },
  hillsLabel: { position: 'absolute', left: 16, right: '50%' },
  sunLabel: { position: 'absolute', left: '50%', right: 4 },
});
