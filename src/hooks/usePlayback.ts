import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Eclipse } from '@/db/eclipses';
import type { MapSize } from '@/services/map/camera';
import type { MapCamera } from '@/services/map/mapView';
import { computePlaybackInterval, selectSpeedFactor } from '@/services/map/playback';
import { clamp } from '@/utils/math';
import type { TimeInterval } from '@/utils/time';

const FRAME_INTERVAL_MS = 33;
/** Precedes every interval, so it is clamped to the start of whichever applies. */
const INITIAL_TIME_MS = 0;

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

type PlaybackStatus = 'closed' | 'playing' | 'paused';

function getPausedStatus(status: PlaybackStatus): PlaybackStatus {
  return status === 'playing' ? 'paused' : status;
}

function clampTime(timeMs: number, { startMs, endMs }: TimeInterval): number {
  return clamp(timeMs, startMs, endMs);
}

/** Plays the shadow's passage through the view. It pauses when the screen loses focus. */
export function usePlayback(eclipse: Eclipse, camera: MapCamera, size: MapSize): Playback {
  const [status, setStatus] = useState<PlaybackStatus>('closed');
  const [timeStore] = useState(() => createStore(() => INITIAL_TIME_MS));
  const isOpen = status !== 'closed';
  const isPlaying = status === 'playing';
  const interval = isOpen ? computePlaybackInterval(eclipse, camera, size) : null;

  const pausePlayback = (): void => setStatus(getPausedStatus);
  useFocusEffect(useCallback(() => () => setStatus(getPausedStatus), []));

  useEffect(() => {
    if (!isPlaying || !interval) return;
    const speedFactor = selectSpeedFactor(interval);
    const firstTimeMs = clampTime(timeStore.getState(), interval);
    const firstFrameMs = performance.now();
    const timer = setInterval(() => {
      const timeMs = firstTimeMs + (performance.now() - firstFrameMs) * speedFactor;
      timeStore.setState(clampTime(timeMs, interval));
      if (timeMs >= interval.endMs) setStatus(getPausedStatus);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, interval, timeStore]);

  return {
    interval,
    isPlaying,
    timeStore,
    startPlayback() {
      if (!interval || timeStore.getState() >= interval.endMs) timeStore.setState(INITIAL_TIME_MS);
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
