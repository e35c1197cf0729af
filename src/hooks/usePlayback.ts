import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';

import {
  createPlaybackStore,
  type PlaybackState,
  type PlaybackStore,
  type PlaybackView,
} from '@/services/stores/playbackStore';

/** The playback of one map screen. It pauses when the screen loses focus. */
export function usePlayback({ eclipse, camera, size }: PlaybackView): PlaybackStore {
  const [playback] = useState(() => createPlaybackStore({ eclipse, camera, size }));
  useEffect(() => playback.setView({ eclipse, camera, size }), [playback, eclipse, camera, size]);
  useFocusEffect(() => playback.pausePlayback);
  return playback;
}

/** One field of the state; undefined while the playback is closed. */
export function usePlaybackField<Field extends keyof PlaybackState>(
  playback: PlaybackStore,
  field: Field,
): PlaybackState[Field] | undefined {
  return useSyncExternalStore(playback.subscribe, () => playback.getState()?.[field]);
}
