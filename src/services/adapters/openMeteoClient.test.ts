import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getEclipse } from '@/db/eclipses';
import { buildForecastRequest } from '@/services/forecast/forecastWindow';

import { FORECAST_TIMEOUT_MS } from './forecastClient';
import { createOpenMeteoClient } from './openMeteoClient';

const REQUEST = buildForecastRequest(getEclipse('2027-08-02'), {
  latitude: 36.5298,
  longitude: -6.2926,
});
const NINE_UTC_S = Date.parse('2027-08-02T09:00Z') / 1000;
const HOURLY = {
  time: [NINE_UTC_S, NINE_UTC_S + 3600],
  cloud_cover: [14, 10],
  cloud_cover_low: [6, 0],
  cloud_cover_mid: [2, 1],
  cloud_cover_high: [10, 9],
};
const BODY = JSON.stringify({ hourly: HOURLY });

let server: Server;

async function startServer(respond: (response: ServerResponse) => void) {
  const urls: URL[] = [];
  server = createServer((request, response) => {
    urls.push(new URL(request.url ?? '', baseUrl));
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { baseUrl, urls, client: createOpenMeteoClient({ baseUrl }) };
}

function serveBody(body: string, statusCode = 200) {
  return startServer((response) => response.writeHead(statusCode).end(body));
}

function serveHourly(changes: object) {
  return serveBody(JSON.stringify({ hourly: { ...HOURLY, ...changes } }));
}

/** Sockets need the real microtask queue and immediates; only the timeout's timer is simulated. */
function simulateTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

test('the query holds the rounded point, the variables and the hours, and nothing else', async () => {
  const { client, urls } = await serveBody(BODY);
  await client.fetchForecast(REQUEST);
  expect(urls.map((url) => decodeURIComponent(url.pathname + url.search))).toEqual([
    '/v1/forecast?latitude=36.5&longitude=-6.3' +
      '&hourly=cloud_cover,cloud_cover_low,cloud_cover_mid,cloud_cover_high' +
      '&timeformat=unixtime&timezone=GMT&start_hour=2027-08-02T05:00&end_hour=2027-08-02T16:00',
  ]);
});

test('a key is sent as apikey', async () => {
  const { baseUrl, urls } = await serveBody(BODY);
  await createOpenMeteoClient({ baseUrl, apiKey: 'a&b' }).fetchForecast(REQUEST);
  expect(urls[0].searchParams.get('apikey')).toBe('a&b');
});

test('a trailing slash in the base URL is ignored', async () => {
  const { baseUrl, urls } = await serveBody(BODY);
  await createOpenMeteoClient({ baseUrl: `${baseUrl}/` }).fetchForecast(REQUEST);
  expect(urls[0].pathname).toBe('/v1/forecast');
});

test('an eclipse that crosses midnight UTC gets the hours of both dates', async () => {
  const timesMs = [Date.parse('2035-09-01T23:00Z'), Date.parse('2035-09-02T00:00Z')];
  const { client, urls } = await serveHourly({ time: timesMs.map((timeMs) => timeMs / 1000) });
  const beijing = { latitude: 39.9, longitude: 116.4 };

  const result = await client.fetchForecast(
    buildForecastRequest(getEclipse('2035-09-02'), beijing),
  );

  expect(Object.fromEntries(urls[0].searchParams)).toMatchObject({
    start_hour: '2035-09-01T20:00',
    end_hour: '2035-09-02T08:00',
  });
  expect(result).toMatchObject({ hours: timesMs.map((timeMs) => ({ timeMs })) });
});

test('the parallel arrays become one record per hour', async () => {
  const { client } = await serveBody(BODY);
  expect(await client.fetchForecast(REQUEST)).toEqual({
    outcome: 'success',
    hours: [
      {
        timeMs: NINE_UTC_S * 1000,
        totalPercent: 14,
        lowPercent: 6,
        midPercent: 2,
        highPercent: 10,
      },
      expect.objectContaining({ totalPercent: 10, lowPercent: 0 }),
    ],
  });
});

test('a null value stays null', async () => {
  const { client } = await serveHourly({ cloud_cover: [null, 0] });
  expect(await client.fetchForecast(REQUEST)).toMatchObject({
    hours: [{ totalPercent: null }, { totalPercent: 0 }],
  });
});

test.each([400, 429, 503])('status %d is a refusal', async (statusCode) => {
  const { client } = await serveBody('{"error":true,"reason":"Refused"}', statusCode);
  expect(await client.fetchForecast(REQUEST)).toEqual({ outcome: 'refused' });
});

test.each([
  ['a missing variable', { cloud_cover_low: undefined }],
  ['arrays of unequal length', { cloud_cover: [14] }],
  ['a value above 100', { cloud_cover: [14, 101] }],
  ['times as text', { time: ['2027-08-02T09:00', '2027-08-02T10:00'] }],
  ['only hours that were not requested', { time: [0, 3600] }],
  [
    'only nulls',
    {
      cloud_cover: [null, null],
      cloud_cover_low: [null, null],
      cloud_cover_mid: [null, null],
      cloud_cover_high: [null, null],
    },
  ],
])('a body with %s is malformed', async (_, changes) => {
  const { client } = await serveHourly(changes);
  expect(await client.fetchForecast(REQUEST)).toEqual({ outcome: 'malformed' });
});

test.each([
  ['truncated JSON', BODY.slice(0, -20)],
  ['an HTML page', '<html>Sign in to this network</html>'],
])('%s is malformed', async (_, body) => {
  const { client } = await serveBody(body);
  expect(await client.fetchForecast(REQUEST)).toEqual({ outcome: 'malformed' });
});

test('a connection that closes part-way through the body is malformed', async () => {
  const { client } = await startServer((response) => {
    response.writeHead(200, { 'Content-Length': BODY.length });
    response.write(BODY.slice(0, 20), () => response.socket?.end());
  });
  expect(await client.fetchForecast(REQUEST)).toEqual({ outcome: 'malformed' });
});

test('a connection that closes without a response is offline', async () => {
  const { client } = await startServer((response) => response.destroy());
  expect(await client.fetchForecast(REQUEST)).toEqual({ outcome: 'offline' });
});

test('a server that hangs times out after 10 s and its connection is closed', async () => {
  const { client } = await startServer(() => undefined);
  simulateTimers();
  const pendingResult = client.fetchForecast(REQUEST);
  const [, response] = await once(server, 'request');

  jest.advanceTimersByTime(10_000);

  expect(await pendingResult).toEqual({ outcome: 'timeout' });
  await once(response, 'close');
});

test('a body that hangs is malformed after the timeout', async () => {
  const { client } = await startServer((response) => response.write(BODY.slice(0, 20)));
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  simulateTimers();
  const pendingResult = client.fetchForecast(REQUEST);
  await fetchSpy.mock.results[0].value;

  jest.advanceTimersByTime(FORECAST_TIMEOUT_MS);

  expect(await pendingResult).toEqual({ outcome: 'malformed' });
});
