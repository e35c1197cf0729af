import { PHONE_SIZE } from '../../../../test/mapArbitraries';

import { computeSegmentFraction, planCameraTransition } from './cameraTransition';
import { getZoom, projectCamera } from './worldCamera';

function planEquatorTransition(startLongitude: number, endLongitude: number, zoom: number) {
  return planCameraTransition(
    projectCamera({ latitude: 0, longitude: startLongitude, zoom }),
    projectCamera({ latitude: 0, longitude: endLongitude, zoom }),
    PHONE_SIZE,
  );
}

describe('planCameraTransition', () => {
  it('has one segment to a nearby camera', () => {
    expect(planEquatorTransition(0, 1, 6)).toHaveLength(1);
  });

  it('zooms out on the way to a distant camera', () => {
    const zooms = planEquatorTransition(0, 40, 9).map(({ target }) => Math.round(getZoom(target)));
    expect(zooms).toEqual([3, 9]);
  });

  it('crosses the antimeridian where that is shorter', () => {
    expect(planEquatorTransition(179, -179, 5)[0].target.x).toBeCloseTo(1 + 1 / 360);
  });
});

describe('computeSegmentFraction', () => {
  it('reaches the middle zoom halfway through', () => {
    expect(1 + (16 - 1) * computeSegmentFraction(0.5, 16)).toBeCloseTo(4);
  });

  it('is linear when the zoom does not change', () => {
    expect(computeSegmentFraction(0.3, 1)).toBe(0.3);
  });
});
