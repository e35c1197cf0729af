import { Linking, Platform } from 'react-native';

import { TARIFA_POINT } from '../../../test/locations';

import { nativeLinking } from './nativeLinking';

jest.mock('react-native', () => ({
  Linking: {
    openURL: jest.fn(),
    openSettings: jest.fn(),
    getInitialURL: jest.fn(async () => null),
    addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  },
  Platform: {},
}));

const APP_LINK = 'umbrario://place?lat=36&lon=-5';

function flushPromises() {
  return new Promise(setImmediate);
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('openUrl passes the URL to the system unchanged', async () => {
  await nativeLinking.openUrl('https://www.geonames.org/?q=a%20b');
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.geonames.org/?q=a%20b');
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await expect(nativeLinking.openUrl('geo:36,-5')).rejects.toThrow('No activity found');
});

test('openSettings opens the system settings', async () => {
  await nativeLinking.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=36.01430,-5.60440'],
  ['android', 'geo:36.01430,-5.60440?q=36.01430,-5.60440'],
])('directions on %s open %s', async (OS, expectedUrl) => {
  Object.assign(Platform, { OS });
  await nativeLinking.openDirections(TARIFA_POINT);
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('the URL of a cold start is reported', async () => {
  const listener = jest.fn();
  Linking.getInitialURL.mockResolvedValueOnce(APP_LINK);
  nativeLinking.subscribeToUrls(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[APP_LINK]]);
});

test('a URL that arrives while the app runs is reported', async () => {
  const listener = jest.fn();
  nativeLinking.subscribeToUrls(listener);
  await flushPromises();
  Linking.addEventListener.mock.calls[0][1]({ url: APP_LINK });
  expect(listener.mock.calls).toEqual([[APP_LINK]]);
});

test('the launch URL is not reported after unsubscribing', async () => {
  const listener = jest.fn();
  Linking.getInitialURL.mockResolvedValueOnce(APP_LINK);
  nativeLinking.subscribeToUrls(listener)();
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});

test('unsubscribing removes the native listener', () => {
  nativeLinking.subscribeToUrls(jest.fn())();
  expect(Linking.addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
});
