import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { createExpoLocationProvider } from './expoLocationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(async () => undefined),
  stopLocationUpdatesAsync: jest.fn(async () => undefined),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native', () => ({
  Linking: { openSettings: jest.fn(), sendIntent: jest.fn() },
  Platform: { OS: 'android' },
}));

const COORDS = { latitude: 36, longitude: -5.6, altitude: 61, altitudeAccuracy: 4, accuracy: 8 };
const NOTIFICATION = { title: 'Live guide', body: 'Running' };

let provider;

beforeEach(() => {
  jest.clearAllMocks();
  provider = createExpoLocationProvider();
});

function getFix(changes) {
  const listener = jest.fn();
  provider.watchFixes(listener);
  Location.watchPositionAsync.mock.lastCall[1]({
    coords: { ...COORDS, ...changes },
    timestamp: 1000,
  });
  return listener.mock.lastCall[0];
}

function runTask(...timestamps) {
  const locations = timestamps.map((timestamp) => ({ coords: COORDS, timestamp }));
  return defineTask.mock.lastCall[1]({ data: { locations } });
}

test('a fix carries the position, its accuracy and its time', () => {
  expect(getFix({})).toEqual({
    latitude: 36,
    longitude: -5.6,
    elevationM: 61,
    accuracyM: 8,
    timeMs: 1000,
  });
});

test.each([0, -1, null, 251])(
  'an altitude with accuracy %s gives a null elevationM',
  (accuracy) => {
    expect(getFix({ altitudeAccuracy: accuracy }).elevationM).toBeNull();
  },
);

test('an accuracy of 0 gives a null accuracyM', () => {
  expect(getFix({ accuracy: 0 }).accuracyM).toBeNull();
});

test('a watch that is stopped before it has started is still removed', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValueOnce({ remove });
  provider.watchFixes(jest.fn())();
  await new Promise(setImmediate);
  expect(remove).toHaveBeenCalledTimes(1);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expectedStatus) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await provider.getPermissionStatus()).toBe(expectedStatus);
});

test.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
])('isPrecisionAllowed for %j is %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await provider.isPrecisionAllowed()).toBe(expected);
});

test.each([
  ['android', Linking.sendIntent],
  ['ios', Linking.openSettings],
])('openServiceSettings opens the settings on %s', async (platform, expectedCall) => {
  Platform.OS = platform;
  await provider.openServiceSettings();
  expect(expectedCall).toHaveBeenCalledTimes(1);
});

describe('the background watch', () => {
  test('runs each second as a visible foreground service that never pauses', async () => {
    await provider.watchFixesInBackground(jest.fn(), NOTIFICATION);
    expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      accuracy: 5,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'Live guide', notificationBody: 'Running' },
    });
  });

  test('reports only the newest fix of a batch', async () => {
    const listener = jest.fn();
    await provider.watchFixesInBackground(listener, NOTIFICATION);
    await runTask(1000, 2000, 3000);
    expect(listener.mock.calls).toMatchObject([[{ timeMs: 3000 }]]);
  });

  test('unregisters its task when it is stopped', async () => {
    (await provider.watchFixesInBackground(jest.fn(), NOTIFICATION))();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test('is not stopped through the watch that it replaced', async () => {
    const stopFirstWatch = await provider.watchFixesInBackground(jest.fn(), NOTIFICATION);
    await provider.watchFixesInBackground(jest.fn(), NOTIFICATION);
    stopFirstWatch();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('unregisters a task that an earlier process left behind', async () => {
    await runTask(1000);
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test('rejects when the native call rejects', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not allowed'));
    await expect(provider.watchFixesInBackground(jest.fn(), NOTIFICATION)).rejects.toThrow(
      'Not allowed',
    );
  });
});
