import fc from 'fast-check';

import { createUniformArbitrary } from '../../../test/eclipseArbitraries';

import { projectPoint, unprojectPoint, wrapWorldOffset } from './mercator';

describe('Web Mercator', () => {
  it('puts 85.0511° N on the top edge of the standard square', () => {
    expect(projectPoint({ latitude: 85.051129, longitude: 0 }).y).toBeCloseTo(0, 6);
  });

  it('returns every point from a round trip, up to 89.9° of latitude', () => {
    const pointArbitrary = fc.record({
      latitude: createUniformArbitrary(-89.9, 89.9),
      longitude: createUniformArbitrary(-179.999, 179.999),
    });
    fc.assert(
      fc.property(pointArbitrary, (point) => {
        const { latitude, longitude } = unprojectPoint(projectPoint(point));
        expect(latitude).toBeCloseTo(point.latitude, 8);
        expect(longitude).toBeCloseTo(point.longitude, 8);
      }),
    );
  });

  it('projects a pole to a finite position', () => {
    expect(Number.isFinite(projectPoint({ latitude: -90, longitude: 0 }).y)).toBe(true);
  });

  it('wraps the longitude of a point in another copy of the world', () => {
    expect(unprojectPoint({ x: 1.25, y: 0.5 }).longitude).toBeCloseTo(-90);
  });

  it('measures an offset the shorter way round the world', () => {
    expect(wrapWorldOffset(0.9)).toBeCloseTo(-0.1);
  });
});
