import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { SkyPanel } from '@/components/sky/SkyPanel';
import { Card } from '@/components/ui/Card';
import { Slider } from '@/components/ui/Slider';
import { TEXT_STYLES } from '@/components/ui/typography';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { useSkyTimeline } from '@/hooks/useSkyTimeline';
import { ThemeContext } from '@/hooks/useTheme';
import { formatSkyCaption } from '@/services/i18n/skyText';
import { darkTheme, VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import { getStopFraction } from '@/services/verdict/eventTimeline';
import { getLocationSummary, isViewObstructed } from '@/services/verdict/locationSummary';
import { computeSkyScene } from '@/services/verdict/skyScene';
import type { VisibleEclipse } from '@/services/verdict/types';
import { isWithinInterval } from '@/utils/time';

/**
 * On a short screen the sky shrinks, so that the verdict and its notice fit in the first view. It
 * shrinks further near a limit, where the verdict needs an explanation and a safer town.
 */
const SKY_HEIGHTS = { regular: 160, compact: 112, nearLimit: 72 };
const MAX_COMPACT_WINDOW_HEIGHT = 700;
/** The caption keeps to one line, so that the slider never moves during a drag. */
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
  const { height: windowHeight } = useWindowDimensions();
  const { circumstances, symbolVerdict, view } = getLocationSummary(eclipse, location);
  const compactHeight =
    symbolVerdict === 'limit' && !isViewObstructed(view)
      ? SKY_HEIGHTS.nearLimit
      : SKY_HEIGHTS.compact;
  const skyHeight = windowHeight > MAX_COMPACT_WINDOW_HEIGHT ? SKY_HEIGHTS.regular : compactHeight;
  const { centralPhase, utcOffsetMinutes } = circumstances;
  const { events, peak } = visible;
  const initialEvent =
    (view === 'partlyHidden' && events.find(({ name }) => name === 'c2')) || peak;
  const { stops, fraction, position, isInBeadInterval, selectFraction, selectAdjacentEvent } =
    useSkyTimeline(eclipse, location, events, initialEvent);

  // Drawing beads loads the limb profiles, which must not delay the screen's first render.
  const isSkyDrawn = useDeferredValue(true, !isInBeadInterval);
  const scene = isSkyDrawn ? computeSkyScene(eclipse, location, position.timeMs) : null;
  const time = format.formatTime(position.timeMs, utcOffsetMinutes);
  const caption = formatSkyCaption(format, circumstances, position.event, scene);
  const highlight = centralPhase && {
    start: getStopFraction(stops, centralPhase.startMs),
    end: getStopFraction(stops, centralPhase.endMs),
    color: VERDICT_COLOR_TOKENS[centralPhase.type],
  };
  // The highlight replaces the marks of the central phase.
  const marks = stops
    .filter(
      ({ event, timeMs }) =>
        event && !(centralPhase && timeMs >= centralPhase.startMs && timeMs <= centralPhase.endMs),
    )
    .map((stop) => stop.fraction);

  return (
    <Card style={styles.card}>
      <ThemeContext value={darkTheme}>
        <View style={{ height: skyHeight }}>
          {scene && (
            <SkyPanel
              scene={scene}
              height={skyHeight}
              isObstructed={isViewObstructed(view)}
              isAnnularity={
                centralPhase !== null && isWithinInterval(position.timeMs, centralPhase)
              }
            />
          )}
        </View>
      </ThemeContext>
      <View style={styles.toolbar}>
        <View style={styles.readout} aria-hidden>
          <Text maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE} style={styles.time}>
            {time}
          </Text>
          <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}
            style={styles.caption}
          >
            {caption}
          </Text>
        </View>
        {children}
      </View>
      <ThemeContext value={darkTheme}>
        <View style={styles.slider}>
          <Slider
            fraction={fraction}
            onFractionChange={selectFraction}
            onStep={selectAdjacentEvent}
            label={format.t('sky.timeSlider')}
            valueText={`${time}, ${caption}`}
            marks={marks}
            highlight={highlight ?? undefined}
          />
        </View>
      </ThemeContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: darkTheme.colors.background },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingStart: 16,
    paddingEnd: 10,
    paddingTop: 6,
  },
  readout: { flex: 1 },
  time: {
    ...TEXT_STYLES.button,
    fontVariant: ['tabular-nums'],
    color: darkTheme.colors.textPrimary,
  },
  caption: { ...TEXT_STYLES.caption, color: darkTheme.colors.textSecondary },
  slider: { paddingHorizontal: 8, marginTop: -2, marginBottom: -2 },
});
