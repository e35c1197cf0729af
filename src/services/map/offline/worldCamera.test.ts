import fc from 'fast-check';

import { createUniformArbitrary } from '../../../../test/eclipseArbitraries';
import { PHONE_SIZE } from '../../../../test/mapArbitraries';
import { projectPoint, WORLD_TOP } from '@/services/map/mercator';

import {
  computeViewTransform,
  constrainCamera,
  convertScreenToWorld,
  convertWorldToScreen,
  getZoom,
  panCamera,
  projectCamera,
  unprojectCamera,
  zoomCamera,
} from './worldCamera';

const camera = projectCamera({ latitude: 36, longitude: -5, zoom: 6 });
const screenPointArbitrary = fc.record({
  x: createUniformArbitrary(0, PHONE_SIZE.width),
  y: createUniformArbitrary(0, PHONE_SIZE.height),
});

describe('zoomCamera', () => {
  it('keeps the ground under the focus, also when the zoom limit stops it', () => {
    fc.assert(
      fc.property(screenPointArbitrary, createUniformArbitrary(0.2, 100), (focus, scale) => {
        const ground = convertScreenToWorld(camera, PHONE_SIZE, focus);
        const zoomedCamera = zoomCamera(camera, PHONE_SIZE, focus, scale);
        const { x, y } = convertWorldToScreen(zoomedCamera, PHONE_SIZE, ground);
        expect([x, y]).toEqual([expect.closeTo(focus.x), expect.closeTo(focus.y)]);
      }),
    );
  });

  it('stops at the highest zoom', () => {
    expect(getZoom(zoomCamera(camera, PHONE_SIZE, { x: 0, y: 0 }, 1e6))).toBeCloseTo(11.5);
  });
});

describe('panCamera', () => {
  it('stops with the top of the world at the top of the screen', () => {
    const pannedCamera = panCamera(camera, PHONE_SIZE, { x: 0, y: 1e9 });
    expect(convertScreenToWorld(pannedCamera, PHONE_SIZE, { x: 0, y: 0 }).y).toBeCloseTo(WORLD_TOP);
  });
});

describe('constrainCamera', () => {
  it('reaches the northernmost point of the 2026 path', () => {
    const polarCamera = projectCamera({ latitude: 89.07, longitude: 40, zoom: 4 });
    expect(unprojectCamera(constrainCamera(polarCamera, PHONE_SIZE)).latitude).toBeCloseTo(89.07);
  });
});

describe('convertWorldToScreen', () => {
  it('puts a point just across the antimeridian beside the camera', () => {
    const pacificCamera = projectCamera({ latitude: 0, longitude: 179, zoom: 4 });
    const point = projectPoint({ latitude: 0, longitude: -179 });
    expect(convertWorldToScreen(pacificCamera, PHONE_SIZE, point).x).toBeCloseTo(215 + 8192 / 180);
  });
});

describe('computeViewTransform', () => {
  it('moves each point of a drawing to where a new drawing would put it', () => {
    fc.assert(
      fc.property(screenPointArbitrary, screenPointArbitrary, (point, focus) => {
        const liveCamera = panCamera(zoomCamera(camera, PHONE_SIZE, focus, 1.7), PHONE_SIZE, focus);
        const { translateX, translateY, scale } = computeViewTransform(camera, liveCamera);
        const ground = convertScreenToWorld(camera, PHONE_SIZE, point);
        const expected = convertWorldToScreen(liveCamera, PHONE_SIZE, ground);
        expect(215 + translateX + (point.x - 215) * scale).toBeCloseTo(expected.x);
        expect(466 + translateY + (point.y - 466) * scale).toBeCloseTo(expected.y);
      }),
    );
  });
});
