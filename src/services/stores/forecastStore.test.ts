import { createStoredForecast } from '../../../dev/sampleForecasts';
import { findLocation } from '../../../dev/sampleLocations';
import version1Items from '../../../test/fixtures/forecastVersion1.json';
import { createForecastFixture } from '../../../test/forecastFixture';
import { getEclipse } from '@/db/eclipses';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/utils/time';

import { selectForecastRecord } from './forecastStore';

type Fixture = Awaited<ReturnType<typeof createForecastFixture>>;

const ECLIPSE = getEclipse('2027-08-02');
const CADIZ = findLocation('36.53, -6.29');
const NEAR_CADIZ = findLocation('36.51, -6.27');
const TARIFA = findLocation('36.01, -5.6');
const CADIZ_STORAGE_KEY = 'forecasts/36.5,-6.3';

/** Runs one automatic refresh to its end. */
async function refreshForecast({ store }: Fixture, location = CADIZ) {
  const stopWatching = store.watchForecasts(ECLIPSE, [location]);
  await jest.advanceTimersByTimeAsync(0);
  stopWatching();
  await jest.runAllTimersAsync();
}

async function retryForecast({ store }: Fixture) {
  store.retryForecasts(ECLIPSE, [CADIZ]);
  await jest.runAllTimersAsync();
}

function getRecord({ store }: Fixture, eclipse = ECLIPSE) {
  return selectForecastRecord(store.forecasts.getState(), eclipse, CADIZ);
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
    ['rateLimited', 'manual', 29 * MS_PER_MINUTE, 1],
    ['rateLimited', 'automatic', 30 * MS_PER_MINUTE, 2],
    ['error', 'manual', 0, 2],
    ['error', 'automatic', 4 * MS_PER_MINUTE, 1],
    ['offline', 'automatic', 0, 2],
    ['timeout', 'manual', 0, 2],
    ['timeout', 'automatic', 4 * MS_PER_MINUTE, 1],
    ['timeout', 'automatic', 5 * MS_PER_MINUTE, 2],
  ] as const)(
    'with connectivity %s, a second %s refresh after %d ms makes the request count %d',
    async (connectivity, trigger, elapsedMs, expectedCount) => {
      const fixture = await createForecastFixture();
      fixture.scenario.setState({ connectivity });
      await refreshForecast(fixture);
      shiftClock(elapsedMs);
      await (trigger === 'manual' ? retryForecast(fixture) : refreshForecast(fixture));
      expect(fixture.client.requests).toHaveLength(expectedCount);
    },
  );

  test('simultaneous refreshes of one rounded point make one request', async () => {
    const fixture = await createForecastFixture();
    await Promise.all([refreshForecast(fixture), refreshForecast(fixture, NEAR_CADIZ)]);
    expect(fixture.client.requests).toHaveLength(1);
  });

  test.each(['online', 'rateLimited'] as const)(
    'holds across a restart for a saved place with connectivity %s',
    async (connectivity) => {
      const fixture = await createForecastFixture([CADIZ]);
      fixture.scenario.setState({ connectivity });
      await refreshForecast(fixture);
      await fixture.restartStores();
      await refreshForecast(fixture);
      expect(fixture.client.requests).toHaveLength(1);
    },
  );

  test('holds when the clock is set back', async () => {
    const fixture = await createForecastFixture();
    await refreshForecast(fixture);
    shiftClock(-MS_PER_DAY);
    await refreshForecast(fixture);
    expect(fixture.client.requests).toHaveLength(1);
  });

  test('ends 30 minutes after the clock was set back, also across a restart', async () => {
    const fixture = await createForecastFixture([CADIZ]);
    await refreshForecast(fixture);
    shiftClock(-MS_PER_DAY);
    await refreshForecast(fixture);
    await fixture.restartStores();
    shiftClock(30 * MS_PER_MINUTE);
    await refreshForecast(fixture);
    expect(fixture.client.requests).toHaveLength(2);
  });

  test('holds when a place is deleted', async () => {
    const fixture = await createForecastFixture([CADIZ]);
    await refreshForecast(fixture);
    fixture.userData.getState().deletePlace('place-0');
    await refreshForecast(fixture);
    expect(fixture.client.requests).toHaveLength(1);
  });
});

describe('a watch', () => {
  test('makes no request before the forecast window', async () => {
    const fixture = await createForecastFixture();
    shiftClock(-7 * MS_PER_DAY);
    await refreshForecast(fixture);
    expect(fixture.client.requests).toEqual([]);
  });

  test('refetches once in 59 minutes', async () => {
    const { store, client } = await createForecastFixture();
    store.watchForecasts(ECLIPSE, [CADIZ]);
    await jest.advanceTimersByTimeAsync(59 * MS_PER_MINUTE);
    expect(client.requests).toHaveLength(2);
  });

  test('starts its request only when the previous one has ended', async () => {
    const { store, client, scenario } = await createForecastFixture();
    scenario.setState({ connectivity: 'timeout' });
    store.watchForecasts(ECLIPSE, [CADIZ]);
    await jest.advanceTimersByTimeAsync(0);
    store.watchForecasts(ECLIPSE, [TARIFA]);

    await jest.advanceTimersByTimeAsync(9999);
    expect(client.requests).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(client.requests).toHaveLength(2);
  });

  test('cancels its queued request when it ends', async () => {
    const { store, client } = await createForecastFixture();
    store.watchForecasts(ECLIPSE, [CADIZ])();
    await jest.runAllTimersAsync();
    expect(client.requests).toEqual([]);
  });
});

describe('snapshots', () => {
  test.each(['offline', 'timeout', 'error'] as const)(
    'the connectivity %s keeps the previous snapshot',
    async (connectivity) => {
      const fixture = await createForecastFixture();
      await refreshForecast(fixture);
      const expectedSnapshot = getRecord(fixture)?.snapshot;
      shiftClock(30 * MS_PER_MINUTE);
      fixture.scenario.setState({ connectivity });
      await refreshForecast(fixture);
      expect(getRecord(fixture)?.snapshot).toBe(expectedSnapshot);
    },
  );

  test('the record of one eclipse is not returned for another', async () => {
    const fixture = await createForecastFixture();
    await refreshForecast(fixture);
    expect(getRecord(fixture, getEclipse('2028-01-26'))).toBeNull();
  });

  test('an unsaved location is never stored', async () => {
    const fixture = await createForecastFixture([TARIFA]);
    await refreshForecast(fixture);
    expect(await fixture.getStorageKeys('forecasts/')).toEqual([]);
  });

  test('saving a location stores the snapshot that it already has', async () => {
    const fixture = await createForecastFixture();
    await refreshForecast(fixture);
    fixture.userData.getState().savePlace(CADIZ);
    expect(await fixture.getStorageKeys('forecasts/')).toEqual([CADIZ_STORAGE_KEY]);
  });

  test('deleting a place deletes its stored snapshot', async () => {
    const fixture = await createForecastFixture([CADIZ]);
    await refreshForecast(fixture);
    fixture.userData.getState().deletePlace('place-0');
    expect(await fixture.getStorageKeys('forecasts/')).toEqual([]);
  });

  test('undoing a deletion stores the snapshot again', async () => {
    const fixture = await createForecastFixture([CADIZ]);
    await refreshForecast(fixture);
    const { savedPlaces, deletePlace, restorePlace } = fixture.userData.getState();
    deletePlace('place-0');
    restorePlace(savedPlaces[0]);
    expect(await fixture.getStorageKeys('forecasts/')).toEqual([CADIZ_STORAGE_KEY]);
  });

  test('a snapshot stays while another saved place shares its point', async () => {
    const fixture = await createForecastFixture([CADIZ, NEAR_CADIZ]);
    await refreshForecast(fixture);
    fixture.userData.getState().deletePlace('place-0');
    expect(await fixture.getStorageKeys('forecasts/')).toEqual([CADIZ_STORAGE_KEY]);
  });

  test('a stored snapshot without a saved place is deleted at start-up', async () => {
    const storageItems = createStoredForecast(ECLIPSE.id, CADIZ, '2027-07-28T10:00:00Z');
    const fixture = await createForecastFixture([], storageItems);
    expect(await fixture.getStorageKeys('forecasts/')).toEqual([]);
  });

  test('a response that arrives after its place was deleted is not stored', async () => {
    const fixture = await createForecastFixture([CADIZ]);
    fixture.scenario.setState({ connectivity: 'timeout' });
    fixture.store.retryForecasts(ECLIPSE, [CADIZ]);
    await jest.advanceTimersByTimeAsync(1);
    fixture.userData.getState().deletePlace('place-0');
    await jest.runAllTimersAsync();
    expect(await fixture.getStorageKeys('forecasts/')).toEqual([]);
  });

  test('a record in format version 1 opens whole', async () => {
    const fixture = await createForecastFixture([CADIZ], version1Items);
    expect(getRecord(fixture)).toEqual(JSON.parse(version1Items[CADIZ_STORAGE_KEY]).data);
  });

  test('a corrupt record is fetched again', async () => {
    const fixture = await createForecastFixture([CADIZ], {
      [CADIZ_STORAGE_KEY]: '{"version":1,"da',
    });
    await refreshForecast(fixture);
    expect(getRecord(fixture)?.lastRequest.outcome).toBe('success');
  });
});

describe('several locations', () => {
  test('share one request, with each rounded point once', async () => {
    const { store, client } = await createForecastFixture();
    store.retryForecasts(ECLIPSE, [CADIZ, NEAR_CADIZ, TARIFA]);
    await jest.runAllTimersAsync();
    expect(client.requests.map(({ points }) => points.map(({ key }) => key))).toEqual([
      ['36.5,-6.3', '36.0,-5.6'],
    ]);
  });

  test('omit a point whose forecast is fresh', async () => {
    const fixture = await createForecastFixture();
    await refreshForecast(fixture);
    fixture.store.retryForecasts(ECLIPSE, [CADIZ, TARIFA]);
    await jest.runAllTimersAsync();
    expect(fixture.client.requests[1].points.map(({ key }) => key)).toEqual(['36.0,-5.6']);
  });

  test('each get the hours of their own point', async () => {
    const fixture = await createForecastFixture();
    fixture.store.retryForecasts(ECLIPSE, [TARIFA, CADIZ]);
    await jest.runAllTimersAsync();
    expect(getRecord(fixture)?.snapshot?.hours).toContainEqual(
      expect.objectContaining({ timeMs: Date.parse('2027-08-02T09:00Z'), totalPercent: 14 }),
    );
  });
});

describe('the clock sample', () => {
  test('holds the error of a clock that is 10 s fast', async () => {
    const fixture = await createForecastFixture();
    fixture.scenario.setState({ clockErrorS: 10 });
    await refreshForecast(fixture);
    expect(fixture.store.getState().clockSample).toEqual({
      errorMs: 10_000,
      uncertaintyMs: 1000,
    });
  });

  test('is absent without a response', async () => {
    const fixture = await createForecastFixture();
    fixture.scenario.setState({ connectivity: 'offline' });
    await refreshForecast(fixture);
    expect(fixture.store.getState().clockSample).toBeNull();
  });
});
