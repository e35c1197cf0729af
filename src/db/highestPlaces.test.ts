import fc from 'fast-check';

import { createCentralObserverArbitrary } from '../../test/eclipseArbitraries';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';

import { getEclipses } from './eclipses';
import { findNearestPlace, getPlace } from './gazetteer';
import { findHighestPlaceElevationM } from './highestPlaces';

test('the bound near Leh is its elevation, rounded up to 100 m', () => {
  expect(findHighestPlaceElevationM({ latitude: 34.279, longitude: 77.604 })).toBe(3600);
});

test('there is no bound on the open sea', () => {
  expect(findHighestPlaceElevationM({ latitude: 35, longitude: -20 })).toBeNull();
});

test('no gazetteer place within 50 km of a point with totality exceeds the bound', () => {
  const totalEclipses = getEclipses().filter(({ type }) => type === 'total');
  const property = fc.property(createCentralObserverArbitrary(totalEclipses), (input) => {
    fc.pre(computeLocalGeometry(input.eclipse, input.observer)?.visibleType === 'total');
    const boundM = findHighestPlaceElevationM(input.observer) ?? -Infinity;
    const isHigher = ({ id }) => (getPlace(id).elevationM ?? -Infinity) > boundM;

    expect(findNearestPlace(input.observer, 50, isHigher)).toBeNull();
  });
  fc.assert(property, { numRuns: 1000 });
});
