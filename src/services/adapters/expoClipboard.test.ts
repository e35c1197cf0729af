import { setStringAsync } from 'expo-clipboard';

import { expoClipboard } from './expoClipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('the text is written unchanged', async () => {
  await expoClipboard.copyText('36.01430, -5.60440');
  expect(setStringAsync).toHaveBeenCalledWith('36.01430, -5.60440');
});

test('an unsuccessful write rejects', async () => {
  setStringAsync.mockResolvedValueOnce(false);
  await expect(expoClipboard.copyText('text')).rejects.toThrow('returned false');
});
