import { createScenarioStore } from '../../../dev/scenario';
import { createFakeForecastClient } from '../../../dev/standIns/fakeForecastClient';
import { createMemoryStorage } from '../../../dev/standIns/fakeStorage';
import { getEclipse } from '@/db/eclipses';
import { RecordStorage } from '@/db/storage/recordStorage';
import { FORECAST_TIMEOUT_MS } from '@/services/adapters/forecastClient';
import type { GeoPoint } from '@/utils/geodesy';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/utils/time';

import { ForecastCache, selectForecastRecord } from './forecastCache';
import type { RequestTrigger } from './requestLimit';

const ECLIPSE = getEclipse('2027-08-02');
const CADIZ = { latitude: 36.53, longitude: -6.29 };
const NEAR_CADIZ = { latitude: 36.51, longitude: -6.27 };
const TARIFA = { latitude: 36.01, longitude: -5.6 };
const CADIZ_STORAGE_KEY = 'forecasts/36.5,-6.3';

async function createFixture(savedLocations: GeoPoint[] = [], storageItems = {}) {
  const scenario = createScenarioStore();
  const client = createFakeForecastClient(scenario);
  const storage = createMemoryStorage(storageItems);
  let cache: ForecastCache;

  async function startCache() {
    cache = new ForecastCache(client, { getTimeMs: () => Date.now() }, new RecordStorage(storage));
    await cache.setSavedLocations(savedLocations);
  }

  await startCache();
  return {
    client,
    scenario,
    restartCache: startCache,
    getCache: () => cache,
    getRecord: (eclipse = ECLIPSE) => selectForecastRecord(cache.store.getState(), eclipse, CADIZ),
    async getStorageKeys() {
      await jest.runAllTimersAsync();
      return storage.getAllKeys();
    },
    async refreshForecast(location = CADIZ, trigger: RequestTrigger = 'automatic') {
      void cache.refreshForecast(ECLIPSE, location, trigger);
      await jest.runAllTimersAsync();
    },
  };
}

function shiftClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-07-28T10:00:00Z') });
});

describe('the request limit', () => {
  test.each([
    ['online', 'automatic', 30 * MS_PER_MINUTE - 1, 1],
    ['online', 'automatic', 30 * MS_PER_MINUTE, 2],
    ['online', 'manual', 29 * MS_PER_MINUTE, 1],
    ['error', 'manual', 29 * MS_PER_MINUTE, 1],
    ['error', 'automatic', 30 * MS_PER_MINUTE, 2],
    ['offline', 'automatic', 0, 2],
    ['timeout', 'manual', 0, 2],
    ['timeout', 'automatic', 4 * MS_PER_MINUTE, 1],
    ['timeout', 'automatic', 5 * MS_PER_MINUTE, 2],
  ] as const)(
    'with connectivity %s, a second %s refresh after %d ms makes the request count %d',
    async (connectivity, trigger, elapsedMs, expectedCount) => {
      const { client, scenario, refreshForecast } = await createFixture();
      scenario.setState({ connectivity });
      await refreshForecast();
      shiftClock(elapsedMs);
      await refreshForecast(CADIZ, trigger);
      expect(client.requests).toHaveLength(expectedCount);
    },
  );

  test('simultaneous refreshes of one rounded point make one request', async () => {
    const { client, refreshForecast } = await createFixture();
    await Promise.all([refreshForecast(CADIZ), refreshForecast(NEAR_CADIZ)]);
    expect(client.requests).toHaveLength(1);
  });

  test.each(['online', 'error'] as const)(
    'holds across a restart for a saved place with connectivity %s',
    async (connectivity) => {
      const { client, scenario, refreshForecast, restartCache } = await createFixture([CADIZ]);
      scenario.setState({ connectivity });
      await refreshForecast();
      await restartCache();
      await refreshForecast();
      expect(client.requests).toHaveLength(1);
    },
  );

  test('holds when the clock is set back', async () => {
    const { client, refreshForecast } = await createFixture();
    await refreshForecast();
    shiftClock(-MS_PER_DAY);
    await refreshForecast();
    expect(client.requests).toHaveLength(1);
  });

  test('ends 30 minutes after the clock was set back, also across a restart', async () => {
    const { client, refreshForecast, restartCache } = await createFixture([CADIZ]);
    await refreshForecast();
    shiftClock(-MS_PER_DAY);
    await refreshForecast();
    await restartCache();
    shiftClock(30 * MS_PER_MINUTE);
    await refreshForecast();
    expect(client.requests).toHaveLength(2);
  });

  test('holds when a place is deleted', async () => {
    const { client, refreshForecast, getCache } = await createFixture([CADIZ]);
    await refreshForecast();
    await getCache().setSavedLocations([]);
    await refreshForecast();
    expect(client.requests).toHaveLength(1);
  });
});

describe('the queue', () => {
  test('starts a request only when the previous one has ended', async () => {
    const { client, scenario, getCache } = await createFixture();
    scenario.setState({ connectivity: 'timeout' });
    void getCache().refreshForecast(ECLIPSE, CADIZ, 'automatic');
    void getCache().refreshForecast(ECLIPSE, TARIFA, 'automatic');

    await jest.advanceTimersByTimeAsync(FORECAST_TIMEOUT_MS - 1);
    expect(client.requests).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(client.requests).toHaveLength(2);
  });

  test('skips a withdrawn request', async () => {
    const { client, getCache } = await createFixture();
    const controller = new AbortController();
    const refresh = getCache().refreshForecast(ECLIPSE, CADIZ, 'automatic', controller.signal);
    controller.abort();
    await refresh;
    expect(client.requests).toEqual([]);
  });
});

describe('snapshots', () => {
  test.each(['offline', 'timeout', 'refused', 'malformed'] as const)(
    'the outcome %s keeps the previous snapshot',
    async (outcome) => {
      const { client, refreshForecast, getRecord } = await createFixture();
      await refreshForecast();
      const expectedSnapshot = getRecord()?.snapshot;
      shiftClock(30 * MS_PER_MINUTE);
      jest.spyOn(client, 'fetchForecast').mockResolvedValue({ outcome });
      await refreshForecast();
      expect(getRecord()).toMatchObject({ lastRequest: { outcome }, snapshot: expectedSnapshot });
    },
  );

  test('the record of one eclipse is not returned for another', async () => {
    const { refreshForecast, getRecord } = await createFixture();
    await refreshForecast();
    expect(getRecord(getEclipse('2028-01-26'))).toBeNull();
  });

  test('an unsaved location is never stored', async () => {
    const { refreshForecast, getStorageKeys } = await createFixture([TARIFA]);
    await refreshForecast();
    expect(await getStorageKeys()).toEqual([]);
  });

  test('saving a location stores the snapshot that it already has', async () => {
    const { refreshForecast, getCache, getStorageKeys } = await createFixture();
    await refreshForecast();
    await getCache().setSavedLocations([CADIZ]);
    expect(await getStorageKeys()).toEqual([CADIZ_STORAGE_KEY]);
  });

  test('deleting a place deletes its stored snapshot', async () => {
    const { refreshForecast, getCache, getStorageKeys } = await createFixture([CADIZ]);
    await refreshForecast();
    await getCache().setSavedLocations([]);
    expect(await getStorageKeys()).toEqual([]);
  });

  test('a snapshot stays while another saved place shares its point', async () => {
    const { refreshForecast, getCache, getStorageKeys } = await createFixture([CADIZ, NEAR_CADIZ]);
    await refreshForecast();
    await getCache().setSavedLocations([NEAR_CADIZ]);
    expect(await getStorageKeys()).toEqual([CADIZ_STORAGE_KEY]);
  });

  test('a response that arrives after its place was deleted is not stored', async () => {
    const { scenario, getCache, getStorageKeys } = await createFixture([CADIZ]);
    scenario.setState({ connectivity: 'timeout' });
    void getCache().refreshForecast(ECLIPSE, CADIZ, 'automatic');
    await jest.advanceTimersByTimeAsync(1);
    await getCache().setSavedLocations([]);
    expect(await getStorageKeys()).toEqual([]);
  });

  test('a damaged record is fetched again', async () => {
    const { refreshForecast, getRecord } = await createFixture([CADIZ], {
      [CADIZ_STORAGE_KEY]: '{"version":1,"da',
    });
    await refreshForecast();
    expect(getRecord()?.lastRequest.outcome).toBe('success');
  });
});
