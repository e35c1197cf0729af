import * as Location from 'expo-location';

import { expoLocationProvider } from './expoLocationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const COORDS = { latitude: 36, longitude: -5.6, altitude: 61, altitudeAccuracy: 4, accuracy: 8 };

function getFix(changes) {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { ...COORDS, ...changes },
    timestamp: 1000,
  });
  return expoLocationProvider.getCurrentFix();
}

test('a fix carries the position, its accuracy and its time', async () => {
  expect(await getFix({})).toEqual({
    latitude: 36,
    longitude: -5.6,
    elevationM: 61,
    accuracyM: 8,
    timeMs: 1000,
  });
});

test.each([0, -1, null])(
  'an altitude with accuracy %s is no elevation',
  async (altitudeAccuracy) => {
    expect((await getFix({ altitudeAccuracy })).elevationM).toBeNull();
  },
);

test('an accuracy of 0 is unknown, not perfect', async () => {
  expect((await getFix({ accuracy: 0 })).accuracyM).toBeNull();
});

test('a watch that is stopped before it has started is still removed', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  expoLocationProvider.watchFixes(jest.fn())();
  await new Promise(setImmediate);
  expect(remove).toHaveBeenCalledTimes(1);
});
