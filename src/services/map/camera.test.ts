import { getLinePoints, CENTRAL_ECLIPSES } from '../../../test/eclipseArbitraries';
import { getEclipse } from '@/db/eclipses';
import type { GeoPoint } from '@/utils/geodesy';

import {
  fitCamera,
  getMetresPerPoint,
  getPopulatedPathCamera,
  getWholePathCamera,
  MAX_ZOOM,
} from './camera';
import type { MapCamera } from './mapView';
import { getScreenPoint } from './offline/viewport';
import { constrainCamera, projectCamera } from './offline/worldCamera';

const size = { width: 360, height: 640 };
const insets = { top: 60, bottom: 120 };

function locatePoint(camera: MapCamera, point: GeoPoint) {
  const worldCamera = constrainCamera(projectCamera(camera), size);
  return getScreenPoint({ camera: worldCamera, size, overscan: 0 }, point);
}

function isInView(camera: MapCamera, point: GeoPoint) {
  const { x, y } = locatePoint(camera, point);
  return x >= 0 && x <= size.width && y >= insets.top && y <= size.height - insets.bottom;
}

describe('fitCamera', () => {
  it('centres one point between the insets', () => {
    const point = { latitude: 36, longitude: -5 };
    const { x, y } = locatePoint(fitCamera([point], size, insets), point);
    expect([x, y]).toEqual([expect.closeTo(180), expect.closeTo(290)]);
  });

  it('stops at maxZoom', () => {
    expect(fitCamera([{ latitude: 36, longitude: -5 }], size, {}, 7).zoom).toBe(7);
  });

  it('crosses the antimeridian where that is shorter', () => {
    const points = [170, -160].map((longitude) => ({ latitude: 0, longitude }));
    expect(fitCamera(points, size).longitude).toBeCloseTo(-175);
  });

  it('rejects an empty list', () => {
    expect(() => fitCamera([], size)).toThrow('points is empty');
  });
});

describe('getWholePathCamera', () => {
  it.each(CENTRAL_ECLIPSES)('shows the whole centre line of $id on a small phone', (eclipse) => {
    const camera = getWholePathCamera(eclipse, size, insets);
    const hiddenPoints = getLinePoints(eclipse, 'centreLine').filter(
      (point) => !isInView(camera, point),
    );
    expect(hiddenPoints).toEqual([]);
  });
});

describe('getPopulatedPathCamera', () => {
  it.each([
    { eclipseId: '2026-08-12', name: 'Burgos', latitude: 42.34, longitude: -3.7 },
    { eclipseId: '2027-08-02', name: 'Tarifa', latitude: 36.01, longitude: -5.6 },
    { eclipseId: '2028-01-26', name: 'Valencia', latitude: 39.47, longitude: -0.38 },
    { eclipseId: '2028-07-22', name: 'Sydney', latitude: -33.87, longitude: 151.21 },
  ])('opens $eclipseId on the region of $name', ({ eclipseId, ...point }) => {
    const camera = getPopulatedPathCamera(getEclipse(eclipseId), size, insets);
    expect(camera.zoom).toBeGreaterThan(4);
    expect(isInView(camera, point)).toBe(true);
  });
});

describe('getMetresPerPoint', () => {
  it('gives a phone less than 10 km of Spain at the highest zoom', () => {
    const widthM = getMetresPerPoint({ latitude: 37, longitude: 0, zoom: MAX_ZOOM }) * 430;
    expect(widthM / 1000).toBeCloseTo(9.3, 1);
  });
});
