import { Linking } from 'react-native';

import { nativeLinking } from './nativeLinking';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn(), openSettings: jest.fn() } }));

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
