import { findLocation } from '../../../dev/sampleLocations';
import { NORTHERN_LIMIT_TEXT } from '../../../test/locations';
import { getEclipse, getEclipses } from '@/db/eclipses';
import { getShadowInterval } from '@/services/eclipse/shadowOutline';
import { getCircumstances } from '@/services/verdict/circumstances';
import { MS_PER_HOUR, MS_PER_MINUTE, type TimeInterval } from '@/utils/time';

import { getWholePathCamera, MAX_ZOOM, REGIONAL_ZOOM } from './camera';
import { computePinObscurationPercent, planPlayback, selectSpeedFactor } from './playback';

const SIZE = { width: 390, height: 844 };
const eclipse = getEclipse('2027-08-02');
const tarifa = findLocation('Tarifa');
const totality = getCircumstances(eclipse, tarifa).centralPhase!;

function getDurationMs({ startMs, endMs }: TimeInterval) {
  return endMs - startMs;
}

describe('planPlayback', () => {
  it.each([
    [MAX_ZOOM, 0.5],
    [REGIONAL_ZOOM, 5],
  ])('at zoom %d starts within %d min before totality reaches the centre', (zoom, leadMinutes) => {
    const { startMs, endMs } = planPlayback(eclipse, { ...tarifa, zoom }, SIZE).interval;
    expect(startMs).toBeLessThan(totality.startMs);
    expect(startMs).toBeGreaterThan(totality.startMs - leadMinutes * MS_PER_MINUTE);
    expect(endMs).toBeGreaterThan(totality.endMs);
  });

  it('covers the whole passage of the umbra in a view of the whole path', () => {
    const interval = planPlayback(eclipse, getWholePathCamera(eclipse, SIZE), SIZE).interval;
    expect(interval).toEqual(getShadowInterval(eclipse));
  });

  it('follows the penumbra in a view that the umbra misses', () => {
    const madrid = findLocation('Madrid');
    const { startMs } = planPlayback(eclipse, { ...madrid, zoom: MAX_ZOOM }, SIZE).interval;
    const firstContactMs = getCircumstances(eclipse, madrid).visible!.interval.startMs;
    expect(Math.abs(startMs - firstContactMs)).toBeLessThan(MS_PER_MINUTE);
  });

  it('falls back to the whole passage in a view that sees no eclipse', () => {
    const camera = { ...findLocation('Sydney'), zoom: REGIONAL_ZOOM };
    expect(planPlayback(eclipse, camera, SIZE).interval).toEqual(getShadowInterval(eclipse));
  });

  it.each([
    ['Tarifa', REGIONAL_ZOOM, false],
    ['Tarifa', 2, true],
    ['Madrid', MAX_ZOOM, true],
  ])('at %s and zoom %d has hasPenumbra %s', (name, zoom, expected) => {
    expect(planPlayback(eclipse, { ...findLocation(name), zoom }, SIZE).hasPenumbra).toBe(expected);
  });

  it('holds the greatest eclipse in a view of the whole path of every eclipse', () => {
    for (const candidate of getEclipses()) {
      const camera = getWholePathCamera(candidate, SIZE);
      const { startMs, endMs } = planPlayback(candidate, camera, SIZE).interval;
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
    const pin = findLocation(NORTHERN_LIMIT_TEXT);
    const { timeMs } = getCircumstances(eclipse, pin).visible!.peak;
    expect(computePinObscurationPercent(eclipse, pin, timeMs)).toBe(99.9);
  });

  it('is null after sunset', () => {
    const timeMs = Date.parse('2028-01-26T17:10:00Z');
    const pin = findLocation('Barcelona');
    expect(computePinObscurationPercent(getEclipse('2028-01-26'), pin, timeMs)).toBeNull();
  });
});
