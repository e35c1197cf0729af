import { expoScreenWakeLock } from './expoScreenWakeLock';

/** Android's module: it changes the window's flag only for the first and the last tag. */
const mockAndroid = { tags: new Set(), isFlagSet: false, hasActivity: true };

jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    if (mockAndroid.tags.size === 0) mockAndroid.isFlagSet = true;
    mockAndroid.tags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (!mockAndroid.hasActivity) throw new Error('The activity is not available');
    if (mockAndroid.tags.delete(tag) && mockAndroid.tags.size === 0) mockAndroid.isFlagSet = false;
  },
}));

test('releasing the last lock clears the flag', () => {
  expoScreenWakeLock.acquireLock()();
  expect(mockAndroid.isFlagSet).toBe(false);
});

test('releasing one lock leaves another one active', () => {
  const releases = [expoScreenWakeLock.acquireLock(), expoScreenWakeLock.acquireLock()];
  releases[0]();
  expect(mockAndroid.isFlagSet).toBe(true);
  releases[1]();
});

test('a tag of a destroyed activity does not block the next lock', () => {
  const releaseStaleLock = expoScreenWakeLock.acquireLock();
  Object.assign(mockAndroid, { hasActivity: false, isFlagSet: false });
  releaseStaleLock();
  mockAndroid.hasActivity = true;

  const releaseLock = expoScreenWakeLock.acquireLock();
  expect(mockAndroid.isFlagSet).toBe(true);
  releaseLock();
});
