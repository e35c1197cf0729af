import fc from 'fast-check';

import { findLocation } from '../../../dev/sampleLocations';
import { NORTH_MALAGA_TEXT, NORTHERN_LIMIT_TEXT } from '../../../test/locations';
import { getEclipse, getEclipses } from '@/db/eclipses';
import { resolveCoordinates } from '@/services/location/resolveLocation';

import { REGIONAL_ZOOM } from './camera';
import {
  findTappedPoint,
  getOpeningCamera,
  getPinCamera,
  isPointInView,
  panPointIntoView,
  unprojectFromScreen,
} from './screenFraming';

const VIEWPORT = { size: { width: 360, height: 640 }, insets: { top: 60, bottom: 270 } };
const CAMERA = { latitude: 36, longitude: -5.6, zoom: REGIONAL_ZOOM };

const cameraArbitrary = fc.record({
  latitude: fc.integer({ min: -70, max: 70 }),
  longitude: fc.integer({ min: -180, max: 180 }),
  zoom: fc.integer({ min: 2, max: 16 }),
});
const screenPointArbitrary = fc.record({ x: fc.nat(360), y: fc.nat(640) });

describe('panPointIntoView', () => {
  it('brings every point of the screen clear of the insets', () => {
    fc.assert(
      fc.property(cameraArbitrary, screenPointArbitrary, (camera, screenPoint) => {
        const point = unprojectFromScreen(screenPoint, camera, VIEWPORT.size);
        expect(isPointInView(point, panPointIntoView(point, camera, VIEWPORT), VIEWPORT)).toBe(
          true,
        );
      }),
    );
  });

  it('returns the same camera object for a point that is clear', () => {
    expect(panPointIntoView(CAMERA, CAMERA, VIEWPORT)).toBe(CAMERA);
  });
});

describe('getPinCamera', () => {
  it('keeps the pin in view', () => {
    fc.assert(
      fc.property(fc.constantFrom(...getEclipses()), cameraArbitrary, (eclipse, point) => {
        const camera = getPinCamera(eclipse, resolveCoordinates(point), VIEWPORT);
        expect(isPointInView(point, camera, VIEWPORT)).toBe(true);
      }),
    );
  });

  it.each([
    ['2027-08-02', 'Tarifa', 6.2],
    ['2028-01-26', 'Barcelona', 7.9],
    ['2027-08-02', NORTHERN_LIMIT_TEXT, 8.9],
    ['2027-08-02', NORTH_MALAGA_TEXT, 8.9],
  ])('opens %s at %s with zoom %d', (eclipseId, name, expected) => {
    expect(getPinCamera(getEclipse(eclipseId), findLocation(name), VIEWPORT).zoom).toBe(expected);
  });
});

describe('getOpeningCamera', () => {
  it.each([
    ['Luxor', 'Luxor'],
    ['Sydney', 'Tarifa'],
  ])('with the primary place %s shows %s in 2027', (primaryName, shownName) => {
    const camera = getOpeningCamera(getEclipse('2027-08-02'), findLocation(primaryName), VIEWPORT);
    expect(isPointInView(findLocation(shownName), camera, VIEWPORT)).toBe(true);
  });
});

describe('findTappedPoint', () => {
  const createPoint = (offsetX: number) =>
    unprojectFromScreen({ x: 180 + offsetX, y: 320 }, CAMERA, VIEWPORT.size);

  it('returns the nearest candidate within a touch target', () => {
    const candidates = [20, -8, 15].map(createPoint);
    expect(findTappedPoint(candidates, CAMERA, CAMERA.zoom)).toBe(candidates[1]);
  });

  it('returns null beyond a touch target', () => {
    expect(findTappedPoint([createPoint(23)], CAMERA, CAMERA.zoom)).toBeNull();
  });

  it.each(['Madrid', 'Oran'])('does not snap a tap on %s to Jerez at world zoom', (name) => {
    expect(findTappedPoint([findLocation('Jerez')], findLocation(name), 0)).toBeNull();
  });

  it('finds a candidate across the antimeridian', () => {
    const candidate = { latitude: -17, longitude: 179.99 };
    expect(findTappedPoint([candidate], { latitude: -17, longitude: -179.99 }, 6)).toBe(candidate);
  });
});
