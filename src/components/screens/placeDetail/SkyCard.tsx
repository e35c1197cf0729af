import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkyView } from '@/components/sky/SkyView';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Slider } from '@/components/ui/Slider';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { ThemeContext } from '@/hooks/useTheme';
import { computeSkyState } from '@/services/eclipse/skyState';
import { formatEventTitle } from '@/services/i18n/labels';
import { darkTheme, VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import { getCircumstances } from '@/services/verdict/circumstances';
import {
  buildTimelineStops,
  findAdjacentFraction,
  getInitialFraction,
  getStopFraction,
  resolveTimelinePosition,
} from '@/services/verdict/eventTimeline';
import { SUN_ANGULAR_RADIUS_DEG } from '@/services/verdict/skyScene';
import type { VisibleEclipse } from '@/services/verdict/types';

const SKY_HEIGHT = 160;
const SUN_RADIUS = 36;
const HIGH_SUN_CENTRE_Y = 76;
/** A low Sun sinks towards this line, so that the ground never fills the drawing. */
const HORIZON_Y = SKY_HEIGHT - 2;
/** The caption keeps to one line, so that the slider never moves under a finger. */
const MAX_READOUT_FONT_SCALE = 1.15;

interface SkyCardProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  visible: VisibleEclipse;
  /** Shown beside the time. */
  children: ReactNode;
}

/** The sky drawing with its time slider. It starts at the deepest visible moment. */
export function SkyCard({ eclipse, location, visible, children }: SkyCardProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { haptics } = useServices();
  const circumstances = getCircumstances(eclipse, location);
  const { centralPhase, utcOffsetMinutes } = circumstances;
  const stops = buildTimelineStops(visible.events, centralPhase);
  const [position, setPosition] = useState(() =>
    resolveTimelinePosition(stops, getInitialFraction(stops, visible.peak)),
  );

  function moveSlider(fraction: number): void {
    const nextPosition = resolveTimelinePosition(stops, fraction);
    if (nextPosition.event && nextPosition.event !== position.event) haptics.playTick();
    setPosition(nextPosition);
  }

  const sky = computeSkyState(eclipse, location, position.timeMs);
  const lowSunCentreY = HORIZON_Y - (sky.apparentAltitudeDeg / SUN_ANGULAR_RADIUS_DEG) * SUN_RADIUS;
  const time = format.formatTime(position.timeMs, utcOffsetMinutes);
  const altitude = format.formatAltitude(Math.max(0, sky.apparentAltitudeDeg));
  const sunPosition = `${altitude} · ${format.formatAzimuth(sky.azimuthDeg)}`;
  const caption = position.event
    ? formatEventTitle(format, position.event, circumstances)
    : sunPosition;

  return (
    <Card style={styles.card}>
      <View style={styles.sky}>
        <SkyView
          eclipse={eclipse}
          location={location}
          timeMs={position.timeMs}
          sunRadius={SUN_RADIUS}
          sunCentreY={Math.max(HIGH_SUN_CENTRE_Y, lowSunCentreY)}
        />
      </View>
      <View style={styles.toolbar}>
        <ThemeContext value={darkTheme}>
          <View style={styles.readout} aria-hidden>
            <AppText
              variant="button"
              maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}
              style={styles.time}
            >
              {time}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}
            >
              {caption}
            </AppText>
          </View>
        </ThemeContext>
        {children}
      </View>
      <ThemeContext value={darkTheme}>
        <View style={styles.slider}>
          <Slider
            fraction={position.fraction}
            onFractionChange={moveSlider}
            onStep={(direction) =>
              moveSlider(findAdjacentFraction(stops, position.fraction, direction))
            }
            label={t('detail.timeSlider')}
            valueText={`${time}, ${caption}`}
            marks={stops.map(({ fraction }) => fraction)}
            highlight={
              centralPhase
                ? {
                    start: getStopFraction(stops, centralPhase.startMs),
                    end: getStopFraction(stops, centralPhase.endMs),
                    color: VERDICT_COLOR_TOKENS[centralPhase.type],
                  }
                : undefined
            }
          />
        </View>
      </ThemeContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: darkTheme.colors.background },
  sky: { height: SKY_HEIGHT },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 16,
    paddingRight: 10,
    paddingTop: 10,
  },
  readout: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
  slider: { paddingHorizontal: 8 },
});
