import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Eclipse } from '@/db/eclipses';
import type { MapSize } from '@/services/map/camera';
import type { MapCamera } from '@/services/map/mapView';
import { computePlaybackInterval, selectSpeedFactor } from '@/services/map/playback';
import { clamp } from '@/utils/math';
import type { TimeInterval } from '@/utils/time';

const FRAME_INTERVAL_MS = 33;
/** Precedes every interval, so it is clamped to the start of whichever applies. */
const REWOUND_TIME_MS = 0;

export interface Playback {
  /** When the shadow crosses the present view; null while the playback is closed. */
  interval: TimeInterval | null;
  isPlaying: boolean;
  /** Outside React state, so that a frame renders only the callers of `usePlaybackTimeMs`. */
  timeStore: StoreApi<number>;
  /** Opens the playback if it is closed, and rewinds it if it is closed or has ended. */
  startPlayback(): void;
  pausePlayback(): void;
  closePlayback(): void;
  /** Pauses at `timeMs`. */
  seekToTime(timeMs: number): void;
}

function clampTime(timeMs: number, { startMs, endMs }: TimeInterval): number {
  return clamp(timeMs, startMs, endMs);
}

/** Plays the shadow's passage through the view. It pauses when the screen loses focus. */
export function usePlayback(eclipse: Eclipse, camera: MapCamera, size: MapSize): Playback {
  const [status, setStatus] = useState<'closed' | 'playing' | 'paused'>('closed');
  const [timeStore] = useState(() => createStore(() => REWOUND_TIME_MS));
  const isOpen = status !== 'closed';
  const isPlaying = status === 'playing';
  const interval = useMemo(
    () => (isOpen ? computePlaybackInterval(eclipse, camera, size) : null),
    [isOpen, eclipse, camera, size],
  );

  const pausePlayback = useCallback(
    () => setStatus((previous) => (previous === 'playing' ? 'paused' : previous)),
    [],
  );
  useFocusEffect(useCallback(() => pausePlayback, [pausePlayback]));

  useEffect(() => {
    if (!isPlaying || !interval) return;
    const speedFactor = selectSpeedFactor(interval);
    const firstTimeMs = clampTime(timeStore.getState(), interval);
    const firstFrameMs = performance.now();
    const timer = setInterval(() => {
      const timeMs = firstTimeMs + (performance.now() - firstFrameMs) * speedFactor;
      timeStore.setState(clampTime(timeMs, interval));
      if (timeMs >= interval.endMs) pausePlayback();
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, interval, timeStore, pausePlayback]);

  return {
    interval,
    isPlaying,
    timeStore,
    startPlayback() {
      if (!interval || timeStore.getState() >= interval.endMs) timeStore.setState(REWOUND_TIME_MS);
      setStatus('playing');
    },
    pausePlayback,
    closePlayback: () => setStatus('closed'),
    seekToTime(timeMs) {
      pausePlayback();
      timeStore.setState(timeMs);
    },
  };
}

/** The instant shown, within `playback.interval`; null while the playback is closed. */
export function usePlaybackTimeMs({ timeStore, interval }: Playback): number | null {
  return useStore(timeStore, (timeMs) => interval && clampTime(timeMs, interval));
}
