import fc from 'fast-check';

import { getEclipse } from '@/db/eclipses';

import { getWholePathCamera } from './camera';
import { computeScaleBar } from './scaleBar';

const VIEWPORT = { size: { width: 360, height: 640 }, insets: { top: 100, bottom: 100 } };

describe('computeScaleBar', () => {
  it('measures the equator as 8,192 points at zoom 4', () => {
    expect(computeScaleBar({ latitude: 0, longitude: 0, zoom: 4 }, VIEWPORT, 100)).toEqual({
      label: '200 km',
      width: expect.closeTo((200 / 40_030) * 8192, 1),
    });
  });

  it('uses metres below one kilometre', () => {
    const camera = { latitude: 36, longitude: 0, zoom: 14 };
    expect(computeScaleBar(camera, VIEWPORT, 100)?.label).toBe('200 m');
  });

  it('is null for the whole path of 2026, which runs from the pole to Spain', () => {
    const camera = getWholePathCamera(getEclipse('2026-08-12'), VIEWPORT.size, VIEWPORT.insets);
    expect(computeScaleBar(camera, VIEWPORT, 100)).toBeNull();
  });

  it('shows a round distance that fills at least 40% of maxWidth', () => {
    const camera = fc.record({
      latitude: fc.integer({ min: -85, max: 85 }),
      longitude: fc.constant(0),
      zoom: fc.double({ min: 4, max: 16, noNaN: true }),
    });
    fc.assert(
      fc.property(camera, (candidate) => {
        const { width, label } = computeScaleBar(candidate, VIEWPORT, 100)!;
        expect(label).toMatch(/^[125]0* k?m$/);
        expect(width).toBeGreaterThanOrEqual(40);
        expect(width).toBeLessThanOrEqual(100);
      }),
    );
  });
});
