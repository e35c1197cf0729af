import fc from 'fast-check';

import { computeScaleBar } from './scaleBar';

describe('computeScaleBar', () => {
  it('measures the equator as 512 points at zoom 0', () => {
    const { width, label } = computeScaleBar({ latitude: 0, longitude: 0, zoom: 0 }, 100);
    expect(label).toBe('5000 km');
    expect(width).toBeCloseTo((5000 / 40_030) * 512, 1);
  });

  it('uses metres below one kilometre', () => {
    expect(computeScaleBar({ latitude: 36, longitude: 0, zoom: 14 }, 100).label).toBe('200 m');
  });

  it('shows a round distance that fills at least 40% of maxWidth', () => {
    const camera = fc.record({
      latitude: fc.integer({ min: -85, max: 85 }),
      longitude: fc.constant(0),
      zoom: fc.double({ min: 0, max: 16, noNaN: true }),
    });
    fc.assert(
      fc.property(camera, (candidate) => {
        const { width, label } = computeScaleBar(candidate, 100);
        expect(label).toMatch(/^[125]0* k?m$/);
        expect(width).toBeGreaterThanOrEqual(40);
        expect(width).toBeLessThanOrEqual(100);
      }),
    );
  });
});
