import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE } from '@/components/ui/metrics';
import { Slider } from '@/components/ui/Slider';
import { Touchable } from '@/components/ui/Touchable';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocationTitle } from '@/hooks/useLocationTitle';
import { usePlaybackField } from '@/hooks/usePlayback';
import { useTheme } from '@/hooks/useTheme';
import { computePinObscurationPercent, selectSpeedFactor } from '@/services/map/playback';
import type { PlaybackStore } from '@/services/stores/playbackStore';
import { interpolateLinear } from '@/utils/math';
import type { TimeInterval } from '@/utils/time';

import { MapPanel } from './MapPanel';

/** A screen reader crosses the slider in this many steps. */
const STEP_COUNT = 20;

interface PinCoverageProps {
  eclipse: Eclipse;
  pin: ObserverLocation;
  timeMs: number;
}

function PinCoverage({ eclipse, pin, timeMs }: PinCoverageProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const title = useLocationTitle(pin);
  const percent = computePinObscurationPercent(eclipse, pin, timeMs);
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
        {title}
      </AppText>
      <AppText variant="captionStrong" style={styles.tabular}>
        {percent === null
          ? t('map.playback.belowHorizon')
          : t('summary.covered', { percent: format.formatPercent(percent) })}
      </AppText>
    </View>
  );
}

interface PlaybackPanelProps {
  playback: PlaybackStore;
  interval: TimeInterval;
  eclipse: Eclipse;
  pin: ObserverLocation | null;
  utcOffsetMinutes: number;
}

export function PlaybackPanel(props: PlaybackPanelProps): ReactElement {
  const { playback, interval, eclipse, pin, utcOffsetMinutes } = props;
  const { startMs, endMs } = interval;
  const { colors } = useTheme();
  const format = useFormatter();
  const { t } = format;
  const isPlaying = usePlaybackField(playback, 'isPlaying');
  const timeMs = usePlaybackField(playback, 'readoutTimeMs') ?? startMs;
  const fraction = useSharedValue(0);

  // The thumb follows every frame without a render.
  useEffect(() => {
    const moveThumb = (): void =>
      fraction.set(((playback.getState()?.timeMs ?? startMs) - startMs) / (endMs - startMs));
    moveThumb();
    return playback.subscribe(moveThumb);
  }, [playback, fraction, startMs, endMs]);

  const seekToFraction = (position: number): void =>
    playback.seekToTime(interpolateLinear(startMs, endMs, position));
  const time = format.formatTime(timeMs, utcOffsetMinutes);
  const offset = format.formatUtcOffset(utcOffsetMinutes);
  const speed = t('map.playback.speed', { factor: selectSpeedFactor(interval) });

  return (
    <MapPanel>
      <View style={styles.row}>
        <Touchable
          aria-label={t(isPlaying ? 'map.playback.pause' : 'map.playback.play')}
          onPress={isPlaying ? playback.pausePlayback : playback.startPlayback}
          style={[styles.playButton, { backgroundColor: colors.accentFill }]}
        >
          <Icon name={isPlaying ? 'pause' : 'play'} size={20} color="textOnFill" />
        </Touchable>
        <View style={styles.fill}>
          <AppText variant="figure">{time}</AppText>
          <AppText variant="caption" color="textSecondary">
            {`${offset} · ${speed}`}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label={t('map.playback.close')}
          hasBackground
          onPress={playback.closePlayback}
        />
      </View>
      <View style={styles.slider}>
        <Slider
          fraction={fraction}
          fillColor="accent"
          label={t('map.playback.slider')}
          valueText={`${time} ${offset}`}
          onFractionChange={seekToFraction}
          onStep={(direction) => seekToFraction(fraction.get() + direction / STEP_COUNT)}
        />
      </View>
      {pin && <PinCoverage eclipse={eclipse} pin={pin} timeMs={timeMs} />}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  playButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  slider: { marginVertical: -8 },
});
