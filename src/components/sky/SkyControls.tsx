import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Slider, type SliderProps } from '@/components/ui/Slider';
import { TEXT_STYLES } from '@/components/ui/typography';
import { useFormatter } from '@/hooks/useFormatter';
import { useSkyReadout } from '@/hooks/useSkyTimeline';
import { ThemeContext } from '@/hooks/useTheme';
import type { SkyTimelineStore } from '@/services/stores/skyTimelineStore';
import { darkTheme, VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import {
  findAdjacentFraction,
  getStopFraction,
  type TimelinePosition,
} from '@/services/verdict/eventTimeline';
import type { CentralPhase, Circumstances } from '@/services/verdict/types';

/** The caption keeps to one line, so that the slider never moves during a drag. */
const MAX_READOUT_FONT_SCALE = 1.15;

interface SkyControlsProps {
  timeline: SkyTimelineStore;
  fraction: SharedValue<number>;
  circumstances: Circumstances;
  /** Shown beside the time. */
  children: ReactNode;
}

/** A mark for each event, except that a highlight replaces those of the central phase. */
function getTrackMarks(
  stops: TimelinePosition[],
  centralPhase: CentralPhase | null,
): Pick<SliderProps, 'marks' | 'highlight'> {
  const marks = stops.filter(({ event }) => event).map(({ fraction }) => fraction);
  if (!centralPhase) return { marks };
  const start = getStopFraction(stops, centralPhase.startMs);
  const end = getStopFraction(stops, centralPhase.endMs);
  return {
    marks: marks.filter((mark) => mark < start || mark > end),
    highlight: { start, end, color: VERDICT_COLOR_TOKENS[centralPhase.type] },
  };
}

function Readout({ timeline }: { timeline: SkyTimelineStore }): ReactElement {
  const { time, caption } = useSkyReadout(timeline);
  return (
    <>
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
    </>
  );
}

function TimeSlider({
  timeline,
  fraction,
  circumstances,
}: Omit<SkyControlsProps, 'children'>): ReactElement {
  const { t } = useFormatter();
  const { time, caption } = useSkyReadout(timeline);
  const { marks, highlight } = getTrackMarks(timeline.stops, circumstances.centralPhase);

  function selectAdjacentEvent(direction: 1 | -1): void {
    const { position } = timeline.getState().moment;
    const nextFraction = findAdjacentFraction(timeline.stops, position.fraction, direction);
    fraction.set(nextFraction);
    timeline.selectFraction(nextFraction);
  }

  return (
    <Slider
      fraction={fraction}
      onFractionChange={timeline.selectFraction}
      onStep={selectAdjacentEvent}
      label={t('sky.timeSlider')}
      valueText={`${time}, ${caption}`}
      marks={marks}
      highlight={highlight}
      style={styles.slider}
    />
  );
}

/** The time of a sky drawing and its slider, for a dark background. A step renders only their text. */
export function SkyControls({
  timeline,
  fraction,
  circumstances,
  children,
}: SkyControlsProps): ReactElement {
  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.readout} aria-hidden>
          <Readout timeline={timeline} />
        </View>
        {children}
      </View>
      <ThemeContext value={darkTheme}>
        <TimeSlider timeline={timeline} fraction={fraction} circumstances={circumstances} />
      </ThemeContext>
    </>
  );
}

const styles = StyleSheet.create({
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
  slider: { marginHorizontal: 8, marginVertical: -2 },
});
