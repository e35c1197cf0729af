import { Share } from 'react-native';

import { nativeShareSheet } from './nativeShareSheet';

jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));

test('the whole text is passed as the message', async () => {
  await nativeShareSheet.shareText('Tarifa\nhttps://example.org');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Tarifa\nhttps://example.org' });
});

test('a dismissed sheet resolves', async () => {
  Share.share.mockResolvedValueOnce({ action: 'dismissedAction' });
  await expect(nativeShareSheet.shareText('Tarifa')).resolves.toBeUndefined();
});

test('a native failure rejects', async () => {
  Share.share.mockRejectedValueOnce(new Error('No activity'));
  await expect(nativeShareSheet.shareText('Tarifa')).rejects.toThrow('No activity');
});
