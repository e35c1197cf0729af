import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { type FakeWidgetPublisher, findWidgetEntry } from '../standIns/fakeWidgetPublisher';
import { AppText } from '@/components/ui/AppText';
import { VerdictGlyph } from '@/components/verdict/VerdictGlyph';
import { useElementSize } from '@/hooks/useElementSize';
import type { WidgetEntry } from '@/services/adapters/widgetPublisher';
import { darkTheme, VERDICT_COLOR_TOKENS } from '@/services/theme/colors';
import { MS_PER_SECOND } from '@/utils/time';

/** The sizes of iOS's small and medium widgets on a 375-point screen. */
const WIDGET_HEIGHT = 155;
const MEDIUM_WIDTH = 329;
const PADDING = 14;
const MAX_VALUE_FONT_SIZE = 46;
const VALUE_LINE_HEIGHT = 1.15;
/** The widest mean width of a character of the display font, as a fraction of its size. */
const CHARACTER_WIDTH = 0.64;

/** "1:05:09" or "5:09", as both systems' timers write it. */
function formatCountdown(remainingMs: number): string {
  const time = new Date(Math.max(0, remainingMs)).toISOString().slice(11, 19);
  return time.replace(/^(00:)?0?/, '');
}

interface WidgetTileProps {
  entry: WidgetEntry;
  timeMs: number;
  isSmall: boolean;
}

function WidgetTile({ entry, timeMs, isSmall }: WidgetTileProps): ReactElement {
  const { glyph, title, countdownEndMs, caption, detail } = entry;
  const value =
    countdownEndMs === undefined ? entry.value : formatCountdown(countdownEndMs - timeMs);
  const textWidth = (isSmall ? WIDGET_HEIGHT : MEDIUM_WIDTH - 120) - 2 * PADDING;
  // Both systems shrink the value to the space that the other lines leave.
  const [valueAreaSize, handleValueAreaLayout] = useElementSize();
  const fontSize = Math.min(
    MAX_VALUE_FONT_SIZE,
    textWidth / (value.length * CHARACTER_WIDTH),
    (valueAreaSize?.height ?? WIDGET_HEIGHT) / VALUE_LINE_HEIGHT,
  );
  return (
    <View style={[styles.tile, { maxWidth: isSmall ? WIDGET_HEIGHT : MEDIUM_WIDTH }]}>
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="captionStrong" color={VERDICT_COLOR_TOKENS[glyph]} numberOfLines={1}>
            {title}
          </AppText>
          {isSmall && <VerdictGlyph verdict={glyph} size={26} />}
        </View>
        <View onLayout={handleValueAreaLayout} style={styles.valueArea}>
          <AppText variant="display" style={{ fontSize, lineHeight: fontSize * VALUE_LINE_HEIGHT }}>
            {value}
          </AppText>
        </View>
        <AppText variant="captionStrong">{caption}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={3} style={styles.detail}>
          {detail}
        </AppText>
      </View>
      {!isSmall && <VerdictGlyph verdict={glyph} size={104} />}
    </View>
  );
}

interface WidgetPreviewProps {
  publisher: FakeWidgetPublisher;
  /** The scenario's clock when the panel was drawn. The preview runs on from there. */
  nowMs: number;
}

/** An imitation of both sizes, showing the published timeline at the scenario's clock. */
export function WidgetPreview({ publisher, nowMs }: WidgetPreviewProps): ReactElement {
  const timeline = useStore(publisher.timeline);
  const [timeMs, setTimeMs] = useState(nowMs);

  useEffect(() => {
    const clockOffsetMs = nowMs - Date.now();
    const timer = setInterval(() => setTimeMs(Date.now() + clockOffsetMs), MS_PER_SECOND / 4);
    return () => clearInterval(timer);
  }, [nowMs]);

  const entry = findWidgetEntry(timeline, timeMs);
  if (!entry) return <AppText color="textSecondary">No timeline has been published.</AppText>;
  return (
    <View style={styles.tiles}>
      <WidgetTile entry={entry} timeMs={timeMs} isSmall />
      <WidgetTile entry={entry} timeMs={timeMs} isSmall={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 12 },
  tile: {
    height: WIDGET_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: PADDING,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: darkTheme.colors.track,
    backgroundColor: darkTheme.colors.background,
  },
  text: { flex: 1, alignSelf: 'stretch' },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  valueArea: { flex: 1, justifyContent: 'flex-end' },
  /** The letter spacing narrows Inter to about the width of the systems' fonts. */
  detail: { fontSize: 12, lineHeight: 15, letterSpacing: -0.3 },
});
