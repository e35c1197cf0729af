import { createStore } from 'zustand';

import type { Eclipse } from '@/db/eclipses';
import type { MapCamera, MapShadow, MapSize, MapViewProps } from '@/services/map/mapView';
import {
  computeMapShadow,
  planPlayback,
  type PlaybackPlan,
  selectSpeedFactor,
} from '@/services/map/playback';
import { clamp } from '@/utils/math';

import type { ReadableStore } from './storeContext';

const FRAME_INTERVAL_MS = 33;
/** Digits that change faster cannot be read. */
const FRAMES_PER_READOUT = 4;

export interface PlaybackView {
  eclipse: Eclipse;
  camera: MapCamera;
  size: MapSize;
}

export interface PlaybackState extends PlaybackPlan {
  isPlaying: boolean;
  /** The instant of the shadow. */
  timeMs: number;
  /** Follows `timeMs` at a lower rate while playing. */
  readoutTimeMs: number;
}

/** Plays the shadow's passage through one map's view. Its state is null while it is closed. */
export interface PlaybackStore extends ReadableStore<PlaybackState | null> {
  shadowStore: MapViewProps['shadowStore'];
  /** Keeps the time, and extends the new interval to it. Another eclipse closes the playback. */
  setView(view: PlaybackView): void;
  /** Opens the playback if it is closed, and rewinds it if it is closed or has ended. */
  startPlayback(): void;
  pausePlayback(): void;
  closePlayback(): void;
  /** Pauses at `timeMs`, clamped to the interval. */
  seekToTime(timeMs: number): void;
}

export function createPlaybackStore(initialView: PlaybackView): PlaybackStore {
  const store = createStore<PlaybackState | null>(() => null);
  const shadowStore = createStore<MapShadow | null>(() => null);
  let view = initialView;
  let timer: ReturnType<typeof setInterval> | undefined;

  function publishState(state: PlaybackState | null): void {
    if (!state?.isPlaying) clearInterval(timer);
    store.setState(state, true);
    shadowStore.setState(
      state && computeMapShadow(view.eclipse, state.timeMs, state.hasPenumbra),
      true,
    );
  }

  function seekToTime(requestedTimeMs: number): void {
    const state = store.getState();
    if (!state) return;
    const timeMs = clamp(requestedTimeMs, state.interval.startMs, state.interval.endMs);
    publishState({ ...state, isPlaying: false, timeMs, readoutTimeMs: timeMs });
  }

  function advanceFrame(elapsedMs: number, hasReadout: boolean): void {
    const state = store.getState();
    if (!state) return;
    const timeMs = state.timeMs + elapsedMs * selectSpeedFactor(state.interval);
    if (timeMs >= state.interval.endMs) return seekToTime(timeMs);
    publishState({ ...state, timeMs, readoutTimeMs: hasReadout ? timeMs : state.readoutTimeMs });
  }

  function startTimer(): void {
    clearInterval(timer);
    let previousFrameMs = performance.now();
    let frameCount = 0;
    timer = setInterval(() => {
      const frameMs = performance.now();
      frameCount += 1;
      advanceFrame(frameMs - previousFrameMs, frameCount % FRAMES_PER_READOUT === 0);
      previousFrameMs = frameMs;
    }, FRAME_INTERVAL_MS);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    shadowStore,
    seekToTime,
    setView(nextView) {
      const state = store.getState();
      const isSameEclipse = nextView.eclipse.id === view.eclipse.id;
      view = nextView;
      if (!state) return;
      if (!isSameEclipse) return publishState(null);
      const { interval, hasPenumbra } = planPlayback(view.eclipse, view.camera, view.size);
      const startMs = Math.min(interval.startMs, state.timeMs);
      const endMs = Math.max(interval.endMs, state.timeMs);
      publishState({ ...state, interval: { startMs, endMs }, hasPenumbra });
    },
    startPlayback() {
      const state = store.getState();
      if (state && state.timeMs < state.interval.endMs) {
        publishState({ ...state, isPlaying: true });
      } else {
        const plan = planPlayback(view.eclipse, view.camera, view.size);
        const timeMs = plan.interval.startMs;
        publishState({ ...plan, isPlaying: true, timeMs, readoutTimeMs: timeMs });
      }
      startTimer();
    },
    pausePlayback() {
      const state = store.getState();
      if (state?.isPlaying) seekToTime(state.timeMs);
    },
    closePlayback: () => publishState(null),
  };
}
