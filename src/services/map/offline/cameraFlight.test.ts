import { PHONE_SIZE } from '../../../../test/mapArbitraries';

import { computeLegFraction, planFlight } from './cameraFlight';
import { getZoom, projectCamera } from './worldCamera';

function planEquatorFlight(startLongitude: number, endLongitude: number, zoom: number) {
  return planFlight(
    projectCamera({ latitude: 0, longitude: startLongitude, zoom }),
    projectCamera({ latitude: 0, longitude: endLongitude, zoom }),
    PHONE_SIZE,
  );
}

describe('planFlight', () => {
  it('goes straight to a camera nearby', () => {
    expect(planEquatorFlight(0, 1, 6)).toHaveLength(1);
  });

  it('zooms out on the way to a distant camera', () => {
    const zooms = planEquatorFlight(0, 40, 9).map(({ target }) => Math.round(getZoom(target)));
    expect(zooms).toEqual([3, 9]);
  });

  it('crosses the antimeridian where that is shorter', () => {
    expect(planEquatorFlight(179, -179, 5)[0].target.x).toBeCloseTo(1 + 1 / 360);
  });
});

describe('computeLegFraction', () => {
  it('reaches the middle zoom halfway through', () => {
    expect(1 + (16 - 1) * computeLegFraction(0.5, 16)).toBeCloseTo(4);
  });

  it('is linear when the zoom does not change', () => {
    expect(computeLegFraction(0.3, 1)).toBe(0.3);
  });
});
