import { createSeededStorage } from '../../../dev/launchOptions';
import { MADRID, TARIFA } from '../../../test/alertFixtures';
import { createTestStores } from '../../../test/renderWithStores';
import type { KeyValueStorage } from '@/db/storage/keyValueStorage';

const TIMEOUT_MS = 3000;
const createPendingPromise = () => new Promise<never>(() => undefined);

/** Starts the stores while the first call of `method` never settles. */
async function startWithStalledCall(method: keyof KeyValueStorage) {
  const storage = await createSeededStorage({
    settings: { theme: 'light' },
    savedPlaces: [{ location: TARIFA }],
  });
  jest.spyOn(storage, method).mockImplementationOnce(createPendingPromise);
  const pendingFixture = createTestStores({}, { storage });
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  return { ...(await pendingFixture), storage };
}

describe('a write that never settles', () => {
  async function stallFirstWrite() {
    const fixture = await startWithStalledCall('setItem');
    fixture.stores.userData.getState().savePlace(MADRID);
    fixture.stores.userData.getState().updateSettings({ theme: 'dark' });
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    return fixture;
  }

  test('is reported after 3 s', async () => {
    const { stores } = await stallFirstWrite();
    expect(stores.toast.getState()?.message).toBe('That change could not be saved to this phone.');
  });

  test('does not block a later write', async () => {
    const { storage } = await stallFirstWrite();
    expect(await storage.getItem('settings/current')).toContain('"theme":"dark"');
  });
});

describe('a read that never settles', () => {
  test.each(['getItem', 'getAllKeys'] as const)('(%s) fails after 3 s', async (method) => {
    const { stores } = await startWithStalledCall(method);
    expect(stores.storage.getState().failedReadCount).toBe(1);
  });

  test.each(['getItem', 'getAllKeys'] as const)(
    '(%s) is repeated on a foreground event',
    async (method) => {
      const { scenario, stores } = await startWithStalledCall(method);
      scenario.setState({});
      await jest.advanceTimersByTimeAsync(0);
      expect(stores.userData.getState()).toMatchObject({
        settings: { theme: 'light' },
        savedPlaces: [{ id: 'place-0' }],
      });
    },
  );
});

describe('storage that answers no read', () => {
  async function startWithStalledStorage() {
    const storage = await createSeededStorage({ savedPlaces: [{ location: TARIFA }] });
    const spies = (['getItem', 'getAllKeys'] as const).map((method) =>
      jest.spyOn(storage, method).mockImplementation(createPendingPromise),
    );
    const startMs = Date.now();
    const pendingFixture = createTestStores({}, { storage }).then((fixture) => ({
      ...fixture,
      startDelayMs: Date.now() - startMs,
    }));
    await jest.advanceTimersByTimeAsync(30_000);
    return { ...(await pendingFixture), spies };
  }

  test('delays the start by at most 4 s', async () => {
    const { startDelayMs } = await startWithStalledStorage();
    expect(startDelayMs).toBeLessThanOrEqual(4000);
  });

  test('is no longer reported once it answers again', async () => {
    const { spies, stores } = await startWithStalledStorage();
    for (const spy of spies) spy.mockRestore();
    await stores.userData.getState().retryFailedReads();
    expect(stores.storage.getState().failedReadCount).toBe(0);
  });
});

test('a repeated read does not restore a place whose deletion is still queued', async () => {
  const { stores } = await startWithStalledCall('getItem');
  const retry = stores.userData.getState().retryFailedReads();
  stores.userData.getState().deletePlace('place-0');
  await retry;
  expect(stores.userData.getState().savedPlaces).toEqual([]);
});
