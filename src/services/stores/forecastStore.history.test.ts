import { findLocation } from '../../../dev/sampleLocations';
import { createForecastFixture } from '../../../test/forecastFixture';
import { createGridLocation } from '../../../test/gridLocations';
import { getEclipse } from '@/db/eclipses';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/utils/time';

import { selectHistoryRecord } from './forecastStore';

type Fixture = Awaited<ReturnType<typeof createForecastFixture>>;

const ECLIPSE = getEclipse('2027-08-02');
const CADIZ = findLocation('36.53, -6.29');
const NEAR_CADIZ = findLocation('36.51, -6.27');
const TARIFA = findLocation('36.01, -5.6');

async function fetchHistories({ store }: Fixture, locations = [CADIZ], eclipse = ECLIPSE) {
  store.fetchHistories(eclipse, locations);
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00Z') });
});

test('a history is fetched once per rounded point', async () => {
  const fixture = await createForecastFixture();
  await fetchHistories(fixture);
  jest.setSystemTime(Date.now() + 100 * MS_PER_DAY);
  await fetchHistories(fixture, [CADIZ, NEAR_CADIZ]);
  expect(fixture.client.historyRequests).toHaveLength(1);
});

test('a saved place keeps one history per eclipse', async () => {
  const fixture = await createForecastFixture([CADIZ]);
  await fetchHistories(fixture);
  await fetchHistories(fixture, [CADIZ], getEclipse('2028-01-26'));
  expect(await fixture.getStorageKeys('cloudHistories/')).toEqual([
    'cloudHistories/36.5,-6.3/2027-08-02',
    'cloudHistories/36.5,-6.3/2028-01-26',
  ]);
});

test('the history of a saved place is available after a restart', async () => {
  const fixture = await createForecastFixture([CADIZ]);
  await fetchHistories(fixture);
  await fixture.restartStores();
  const record = selectHistoryRecord(fixture.store.histories.getState(), ECLIPSE, CADIZ);
  expect(record?.series[1].percentsByYear).toHaveLength(15);
});

test('the history of an unsaved location is never stored', async () => {
  const fixture = await createForecastFixture([TARIFA]);
  await fetchHistories(fixture);
  expect(await fixture.getStorageKeys('cloudHistories/')).toEqual([]);
});

test('deleting a place deletes its histories of all eclipses', async () => {
  const fixture = await createForecastFixture([CADIZ]);
  await fetchHistories(fixture);
  await fetchHistories(fixture, [CADIZ], getEclipse('2028-01-26'));
  fixture.userData.getState().deletePlace('place-0');
  expect(await fixture.getStorageKeys('cloudHistories/')).toEqual([]);
});

test('a failure ends a batch', async () => {
  const fixture = await createForecastFixture();
  fixture.scenario.setState({ connectivity: 'error' });
  await fetchHistories(fixture, [CADIZ, TARIFA]);
  expect(fixture.client.historyRequests).toHaveLength(1);
});

test.each([
  [29, 1],
  [30, 3],
])(
  '%d minutes after status 429 a retry makes the request count %d',
  async (minutes, expectedCount) => {
    const fixture = await createForecastFixture();
    fixture.scenario.setState({ connectivity: 'rateLimited' });
    await fetchHistories(fixture, [CADIZ, TARIFA]);
    fixture.scenario.setState({ connectivity: 'online' });
    jest.setSystemTime(Date.now() + minutes * MS_PER_MINUTE);
    await fetchHistories(fixture, [CADIZ, TARIFA]);
    expect(fixture.client.historyRequests).toHaveLength(expectedCount);
  },
);

test('a batch fetches at most 20 histories', async () => {
  const fixture = await createForecastFixture();
  const locations = Array.from({ length: 21 }, (_, index) => createGridLocation(5 * index));
  await fetchHistories(fixture, locations);
  expect(fixture.client.historyRequests).toHaveLength(20);
});

test('a history request waits for a forecast request in flight', async () => {
  jest.setSystemTime(Date.parse('2027-07-28T10:00:00Z'));
  const { store, scenario, client } = await createForecastFixture();
  scenario.setState({ connectivity: 'timeout' });
  store.retryForecasts(ECLIPSE, [CADIZ]);
  store.fetchHistories(ECLIPSE, [CADIZ]);
  await jest.advanceTimersByTimeAsync(9999);
  expect(client.historyRequests).toEqual([]);
});
