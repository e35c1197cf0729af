import { once } from 'node:events';

import { CADIZ, LUXOR_CENTRE_LINE } from '../../../test/locations';
import { serveBody, startWeatherServer, stopWeatherServers } from '../../../test/weatherServer';
import { getEclipse } from '@/db/eclipses';
import { buildForecastRequest } from '@/services/forecast/forecastWindow';
import { buildHistoryRequest, getHistoryPeriod } from '@/services/forecast/historyUpdate';

import type { ForecastClient } from './forecastClient';
import { createOpenMeteoClient } from './openMeteoClient';

const ECLIPSE = getEclipse('2027-08-02');
const ONE_POINT_REQUEST = buildForecastRequest(ECLIPSE, [CADIZ]);
const TWO_POINT_REQUEST = buildForecastRequest(ECLIPSE, [CADIZ, LUXOR_CENTRE_LINE]);
const HISTORY_REQUEST = buildHistoryRequest(
  CADIZ,
  getHistoryPeriod(Date.parse('2027-08-02T08:47Z'), Date.parse('2027-01-10')),
);
const NINE_UTC_S = Date.parse('2027-08-02T09:00Z') / 1000;
const PARTIAL_BODY = '[{"hourly":{"time":[';

function createForecastResult(changes = {}) {
  const hourly = {
    time: [NINE_UTC_S],
    cloud_cover: [14],
    cloud_cover_low: [6],
    cloud_cover_mid: [2],
    cloud_cover_high: [10],
  };
  return { hourly: { ...hourly, ...changes } };
}

function createArchiveResult(year: number, percents: (number | null)[]) {
  return { hourly: { time: [`${year}-08-02T09:00`], cloud_cover: percents } };
}

function getHistoryRequest(yearCount: number) {
  return { ...HISTORY_REQUEST, dateRanges: HISTORY_REQUEST.dateRanges.slice(0, yearCount) };
}

function formatTarget(url: URL) {
  return decodeURIComponent(url.pathname + url.search);
}

/** Sockets need the real microtask queue and immediates; only the timeout's timer is simulated. */
function simulateTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  stopWeatherServers();
});

describe('a forecast', () => {
  test.each([
    [ONE_POINT_REQUEST, 'latitude=36.5&longitude=-6.3'],
    [TWO_POINT_REQUEST, 'latitude=36.5,25.8&longitude=-6.3,32.8'],
  ])('query %# holds only rounded points, variables and hours', async (request, expectedPoints) => {
    const { client, urls } = await serveBody('');
    await client.fetchForecasts(request);
    expect(urls.map(formatTarget)).toEqual([
      `/v1/forecast?${expectedPoints}` +
        '&hourly=cloud_cover,cloud_cover_low,cloud_cover_mid,cloud_cover_high' +
        '&timeformat=unixtime&timezone=GMT&start_hour=2027-08-02T05:00&end_hour=2027-08-02T16:00',
    ]);
  });

  test('for an eclipse that crosses midnight UTC asks for the hours of both dates', async () => {
    const { client, urls } = await serveBody('');
    await client.fetchForecasts(buildForecastRequest(getEclipse('2035-09-02'), [CADIZ]));
    expect(Object.fromEntries(urls[0].searchParams)).toMatchObject({
      start_hour: '2035-09-01T20:00',
      end_hour: '2035-09-02T08:00',
    });
  });

  test('for one point is read from a single object', async () => {
    const { client } = await serveBody(createForecastResult());
    const timeMs = NINE_UTC_S * 1000;
    expect(await client.fetchForecasts(ONE_POINT_REQUEST)).toMatchObject({
      outcome: 'success',
      value: [[{ timeMs, totalPercent: 14, lowPercent: 6, midPercent: 2, highPercent: 10 }]],
    });
  });

  test('for two points is read from an array in request order, nulls included', async () => {
    const results = [createForecastResult({ cloud_cover: [null] }), createForecastResult()];
    const { client } = await serveBody(results);
    expect(await client.fetchForecasts(TWO_POINT_REQUEST)).toMatchObject({
      value: [[{ totalPercent: null }], [{ totalPercent: 14 }]],
    });
  });

  test('for two points is malformed with a single object', async () => {
    const { client } = await serveBody(createForecastResult());
    expect((await client.fetchForecasts(TWO_POINT_REQUEST)).outcome).toBe('malformed');
  });

  test.each([
    ['a missing variable', { cloud_cover_low: undefined }],
    ['arrays of unequal length', { cloud_cover: [14, 10] }],
    ['a value above 100', { cloud_cover: [101] }],
    ['times as text', { time: ['2027-08-02T09:00'] }],
  ])('with %s is malformed', async (_, changes) => {
    const { client } = await serveBody(createForecastResult(changes));
    expect((await client.fetchForecasts(ONE_POINT_REQUEST)).outcome).toBe('malformed');
  });
});

describe('a history', () => {
  test('query holds only the rounded point, the model and 11 days of 15 years', async () => {
    const { client, urls } = await serveBody('');
    const years = Array.from({ length: 15 }, (_, index) => 2012 + index);
    await client.fetchHistory(HISTORY_REQUEST);
    expect(urls.map(formatTarget)).toEqual([
      '/v1/archive?latitude=36.5&longitude=-6.3&hourly=cloud_cover&models=era5&timezone=GMT' +
        `&start_date=${years.map((year) => `${year}-07-28`)}` +
        `&end_date=${years.map((year) => `${year}-08-07`)}`,
    ]);
  });

  test('of one range is read from a single object', async () => {
    const { client } = await serveBody(createArchiveResult(2012, [30]));
    expect(await client.fetchHistory(getHistoryRequest(1))).toMatchObject({
      value: new Map([[Date.parse('2012-08-02T09:00Z'), 30]]),
    });
  });

  test('of two ranges is read from an array, nulls included', async () => {
    const results = [createArchiveResult(2012, [0]), createArchiveResult(2013, [null])];
    const { client } = await serveBody(results);
    expect(await client.fetchHistory(getHistoryRequest(2))).toMatchObject({
      value: new Map([
        [Date.parse('2012-08-02T09:00Z'), 0],
        [Date.parse('2013-08-02T09:00Z'), null],
      ]),
    });
  });

  test.each([
    ['a missing range', 2, [createArchiveResult(2012, [0])]],
    ['arrays of unequal length', 1, createArchiveResult(2012, [])],
  ])('with %s is malformed', async (_, yearCount, body) => {
    const { client } = await serveBody(body);
    expect((await client.fetchHistory(getHistoryRequest(yearCount))).outcome).toBe('malformed');
  });

  test('goes to the free archive without the key when only the forecast is paid', async () => {
    const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
    await createOpenMeteoClient({ apiKey: 'secret' }).fetchHistory(getHistoryRequest(1));
    expect(fetchMock.mock.calls[0][0]).toMatch(
      /^https:\/\/archive-api\.open-meteo\.com\/v1\/archive\?.*end_date=2012-08-07$/,
    );
  });
});

describe.each([
  ['forecast', (client: ForecastClient) => client.fetchForecasts(TWO_POINT_REQUEST)],
  ['archive', (client: ForecastClient) => client.fetchHistory(HISTORY_REQUEST)],
])('the %s endpoint', (endpoint, sendRequest) => {
  test('receives a key as apikey', async () => {
    const { baseUrl, urls } = await serveBody('');
    await sendRequest(createOpenMeteoClient({ baseUrl, archiveBaseUrl: baseUrl, apiKey: 'a&b' }));
    expect(urls[0].searchParams.get('apikey')).toBe('a&b');
  });

  test('ignores a trailing slash in the base URL', async () => {
    const { baseUrl, urls } = await serveBody('');
    const slashedUrl = `${baseUrl}/`;
    await sendRequest(createOpenMeteoClient({ baseUrl: slashedUrl, archiveBaseUrl: slashedUrl }));
    expect(urls[0].pathname).toBe(`/v1/${endpoint}`);
  });

  test.each([
    [400, 'refused'],
    [429, 'rateLimited'],
    [503, 'refused'],
  ])('maps status %d to %s', async (statusCode, expectedOutcome) => {
    const { client } = await serveBody({ error: true, reason: 'Refused' }, statusCode);
    expect((await sendRequest(client)).outcome).toBe(expectedOutcome);
  });

  test.each([
    ['truncated JSON', PARTIAL_BODY],
    ['an HTML page', '<html>Sign in to this network</html>'],
  ])('maps %s to malformed', async (_, body) => {
    const { client } = await serveBody(body);
    expect((await sendRequest(client)).outcome).toBe('malformed');
  });

  test('maps a connection that closes part-way through the body to malformed', async () => {
    const { client } = await startWeatherServer((response) => {
      response.writeHead(200, { 'Content-Length': 1000 });
      response.write(PARTIAL_BODY, () => response.socket?.end());
    });
    expect((await sendRequest(client)).outcome).toBe('malformed');
  });

  test('maps a connection that closes without a response to offline', async () => {
    const { client } = await startWeatherServer((response) => response.destroy());
    expect(await sendRequest(client)).toEqual({ outcome: 'offline' });
  });

  test('times out after 10 s without a response and closes the connection', async () => {
    const { client, server } = await startWeatherServer(() => undefined);
    simulateTimers();
    const pendingResult = sendRequest(client);
    const [, response] = await once(server, 'request');

    jest.advanceTimersByTime(10_000);

    expect(await pendingResult).toEqual({ outcome: 'timeout' });
    await once(response, 'close');
  });

  test('maps a body that hangs for 10 s to malformed', async () => {
    const { client } = await startWeatherServer((response) => response.write(PARTIAL_BODY));
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    simulateTimers();
    const pendingResult = sendRequest(client);
    await fetchSpy.mock.results[0].value;

    jest.advanceTimersByTime(10_000);

    expect(await pendingResult).toEqual({ outcome: 'malformed' });
  });

  test.each([
    ['a Date', { Date: 'Wed, 28 Jul 2027 10:00:00 GMT' }, Date.parse('2027-07-28T10:00:00Z')],
    ['a cached Date', { Date: 'Wed, 28 Jul 2027 10:00:00 GMT', Age: '60' }, undefined],
    ['an invalid Date', { Date: 'soon' }, undefined],
  ])('reads the server time from %s', async (_, headers, expectedTimeMs) => {
    const { client } = await serveBody('', 429, headers);
    expect((await sendRequest(client)).serverTimeMs).toBe(expectedTimeMs);
  });
});
