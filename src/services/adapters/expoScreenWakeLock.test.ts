import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { expoScreenWakeLock } from './expoScreenWakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test('releasing one lock leaves another one active', async () => {
  const releaseFirst = expoScreenWakeLock.acquireLock();
  expoScreenWakeLock.acquireLock();
  releaseFirst();
  await new Promise(setImmediate);

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(secondTag).not.toBe(firstTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});
