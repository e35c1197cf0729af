import { CADIZ, LUXOR_CENTRE_LINE } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';

import { createPlaybackStore } from './playbackStore';

const VIEW = {
  eclipse: getEclipse('2027-08-02'),
  camera: { ...CADIZ, zoom: 6 },
  size: { width: 390, height: 844 },
};
const WHOLE_PLAYBACK_MS = 17_000;

function startPlayback() {
  const playback = createPlaybackStore(VIEW);
  playback.startPlayback();
  return { playback, getTimeMs: () => playback.getState()!.timeMs };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('has no shadow until it is started', () => {
  expect(createPlaybackStore(VIEW).shadowStore.getState()).toBeNull();
});

it('plays a regional view at 60 times real time', () => {
  const { getTimeMs } = startPlayback();
  const startMs = getTimeMs();
  jest.advanceTimersByTime(990);
  expect(getTimeMs() - startMs).toBeCloseTo(59_400, 0);
});

it('stops its timer at the end of the interval', () => {
  const { playback } = startPlayback();
  jest.advanceTimersByTime(WHOLE_PLAYBACK_MS);
  expect(playback.getState()?.isPlaying).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

it('rewinds when it is started at the end', () => {
  const { playback, getTimeMs } = startPlayback();
  const startMs = getTimeMs();
  jest.advanceTimersByTime(WHOLE_PLAYBACK_MS);
  playback.startPlayback();
  expect(getTimeMs()).toBe(startMs);
});

it('shows the time of the shadow once it is paused', () => {
  const { playback, getTimeMs } = startPlayback();
  jest.advanceTimersByTime(70);
  playback.pausePlayback();
  expect(playback.getState()?.readoutTimeMs).toBe(getTimeMs());
});

it.each([
  ['zooms in', { ...CADIZ, zoom: 11 }],
  ['pans to Egypt', { ...LUXOR_CENTRE_LINE, zoom: 6 }],
])('keeps a paused time inside its interval when the camera %s', (_name, camera) => {
  const { playback, getTimeMs } = startPlayback();
  playback.pausePlayback();
  const pausedMs = getTimeMs();
  playback.setView({ ...VIEW, camera });
  expect(playback.getState()).toMatchObject({ timeMs: pausedMs, interval: { startMs: pausedMs } });
});

it('clamps a seek to the interval', () => {
  const { playback, getTimeMs } = startPlayback();
  playback.seekToTime(Infinity);
  expect(getTimeMs()).toBe(playback.getState()?.interval.endMs);
});

it('closes when the eclipse changes', () => {
  const { playback } = startPlayback();
  playback.setView({ ...VIEW, eclipse: getEclipse('2028-01-26') });
  expect([playback.getState(), playback.shadowStore.getState()]).toEqual([null, null]);
});
