import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse, getEclipses } from '@/db/eclipses';
import { getShadowInterval } from '@/services/eclipse/shadowOutline';
import { getCircumstances } from '@/services/verdict/circumstances';
import { MS_PER_HOUR, MS_PER_MINUTE, type TimeInterval } from '@/utils/time';

import { getWholePathCamera, MAX_ZOOM, REGIONAL_ZOOM } from './camera';
import {
  computePinObscurationPercent,
  computePlaybackInterval,
  selectSpeedFactor,
} from './playback';

const SIZE = { width: 390, height: 844 };
const eclipse = getEclipse('2027-08-02');
const tarifa = findLocation('Tarifa');
const totality = getCircumstances(eclipse, tarifa).centralPhase!;

function getDurationMs({ startMs, endMs }: TimeInterval) {
  return endMs - startMs;
}

describe('computePlaybackInterval', () => {
  it.each([
    [MAX_ZOOM, 0.5],
    [REGIONAL_ZOOM, 5],
  ])('at zoom %d starts within %d min before totality reaches the centre', (zoom, leadMinutes) => {
    const { startMs, endMs } = computePlaybackInterval(eclipse, { ...tarifa, zoom }, SIZE);
    expect(startMs).toBeLessThan(totality.startMs);
    expect(startMs).toBeGreaterThan(totality.startMs - leadMinutes * MS_PER_MINUTE);
    expect(endMs).toBeGreaterThan(totality.endMs);
  });

  it('covers the whole passage of the umbra in a view of the whole path', () => {
    const interval = computePlaybackInterval(eclipse, getWholePathCamera(eclipse, SIZE), SIZE);
    expect(interval).toEqual(getShadowInterval(eclipse));
  });

  it('follows the penumbra in a view that the umbra misses', () => {
    const madrid = findLocation('Madrid');
    const { startMs } = computePlaybackInterval(eclipse, { ...madrid, zoom: MAX_ZOOM }, SIZE);
    const firstContactMs = getCircumstances(eclipse, madrid).visible!.interval.startMs;
    expect(Math.abs(startMs - firstContactMs)).toBeLessThan(MS_PER_MINUTE);
  });

  it('falls back to the whole passage in a view that sees no eclipse', () => {
    const camera = { ...findLocation('Sydney'), zoom: REGIONAL_ZOOM };
    expect(computePlaybackInterval(eclipse, camera, SIZE)).toEqual(getShadowInterval(eclipse));
  });

  it('holds the greatest eclipse in a view of the whole path of every eclipse', () => {
    for (const candidate of getEclipses()) {
      const camera = getWholePathCamera(candidate, SIZE);
      const { startMs, endMs } = computePlaybackInterval(candidate, camera, SIZE);
      expect(startMs).toBeLessThan(candidate.greatest.timeMs);
      expect(endMs).toBeGreaterThan(candidate.greatest.timeMs);
    }
  });
});

describe('selectSpeedFactor', () => {
  it.each([5 * MS_PER_MINUTE, 12 * MS_PER_MINUTE, MS_PER_HOUR, 3.5 * MS_PER_HOUR])(
    'plays %d ms in 8 to 16 s',
    (endMs) => {
      const interval = { startMs: 0, endMs };
      const playbackMs = getDurationMs(interval) / selectSpeedFactor(interval);
      expect(playbackMs).toBeGreaterThanOrEqual(8000);
      expect(playbackMs).toBeLessThanOrEqual(16_000);
    },
  );
});

describe('computePinObscurationPercent', () => {
  it('is 100 during a listed totality', () => {
    expect(computePinObscurationPercent(eclipse, tarifa, totality.startMs + 1000)).toBe(100);
  });

  it('stays below 100 on the limit', () => {
    const pin = findLocation('36.77703, -4.99905');
    const { timeMs } = getCircumstances(eclipse, pin).visible!.peak;
    expect(computePinObscurationPercent(eclipse, pin, timeMs)).toBe(99.9);
  });

  it('is null after sunset', () => {
    const timeMs = Date.parse('2028-01-26T17:10:00Z');
    const pin = findLocation('Barcelona');
    expect(computePinObscurationPercent(getEclipse('2028-01-26'), pin, timeMs)).toBeNull();
  });
});
