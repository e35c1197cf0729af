import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { APP_VERSION } from '@/utils/appVersion';
import { MS_PER_HOUR } from '@/utils/time';

import { createPostHogTelemetry } from './postHogTelemetry';

type Reply = number | 'noResponse' | 'disconnect';

const EVENT = { name: 'screen_viewed', screen: 'Map' } as const;

let server: Server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** Starts a loopback server that gives `replies` in turn and then status 200. */
async function setUpTelemetry(
  replies: Reply[] = [],
  options: Partial<Parameters<typeof createPostHogTelemetry>[0]> = {},
) {
  const requests: unknown[] = [];
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = await json(request);
    const reply = replies[requests.length] ?? 200;
    requests.push({ method, url, contentType: headers['content-type'], body });
    if (reply === 'disconnect') response.destroy();
    if (typeof reply === 'number') response.writeHead(reply).end();
    server.emit('captured');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const telemetry = createPostHogTelemetry({
    endpoint: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    apiKey: 'phc_test',
    retryDelaysMs: [0, 0, 0],
    ...options,
  });
  telemetry.setInstallId('install-1');
  return { telemetry, requests };
}

test('an event is posted with the install id and without geolocation or a profile', async () => {
  const { telemetry, requests } = await setUpTelemetry();

  await telemetry.trackEvent(EVENT);

  expect(requests).toEqual([
    {
      method: 'POST',
      url: '/i/v0/e/',
      contentType: 'application/json',
      body: {
        api_key: 'phc_test',
        event: 'screen_viewed',
        distinct_id: 'install-1',
        properties: {
          screen: 'Map',
          $app_version: APP_VERSION,
          $geoip_disable: true,
          $process_person_profile: false,
        },
      },
    },
  ]);
});

test('an error is posted as an exception with the innermost frame last', async () => {
  const { telemetry, requests } = await setUpTelemetry();
  const error = new TypeError('Failure');
  error.stack = 'TypeError: Failure\n    at inner (bundle:1:20)\n    at outer (bundle:1:10)';

  await telemetry.reportError(error, 'uncaught');

  const frames = [
    { platform: 'custom', function: 'outer', lineno: 1, colno: 10 },
    { platform: 'custom', function: 'inner', lineno: 1, colno: 20 },
  ];
  const exception = { type: 'TypeError', mechanism: { handled: false }, stacktrace: { frames } };
  expect(requests).toMatchObject([
    { body: { event: '$exception', properties: { $exception_list: [exception] } } },
  ]);
});

test('the message of an error never reaches the server', async () => {
  const { telemetry, requests } = await setUpTelemetry();

  await telemetry.reportError(new Error('No verdict for Tarifa at 36.0139'), 'render');

  expect(requests).toHaveLength(1);
  expect(JSON.stringify(requests)).not.toMatch(/Tarifa|36\.0139/);
});

test.each<Reply>([429, 503, 'disconnect'])(
  'a send is retried after the reply %s',
  async (reply) => {
    const { telemetry, requests } = await setUpTelemetry([reply]);

    await telemetry.trackEvent(EVENT);

    expect(requests).toEqual([requests[0], requests[0]]);
  },
);

test('a send without a response is retried after the timeout', async () => {
  const { telemetry, requests } = await setUpTelemetry(['noResponse'], { timeoutMs: 1000 });

  await telemetry.trackEvent(EVENT);

  expect(requests).toHaveLength(2);
});

test('a send is dropped after three retries', async () => {
  const { telemetry, requests } = await setUpTelemetry([500, 500, 500, 500, 500]);

  await telemetry.trackEvent(EVENT);

  expect(requests).toHaveLength(4);
});

test('nothing is sent while reporting is off', async () => {
  const { telemetry, requests } = await setUpTelemetry();
  telemetry.setInstallId(null);

  await telemetry.trackEvent(EVENT);
  await telemetry.reportError(new Error('Failure'), 'render');

  expect(requests).toEqual([]);
});

test.each<Reply>([500, 'noResponse'])(
  'turning reporting off after the reply %s ends the send without a retry',
  async (reply) => {
    const options = { retryDelaysMs: [MS_PER_HOUR], timeoutMs: MS_PER_HOUR };
    const { telemetry, requests } = await setUpTelemetry([reply], options);
    const delivery = telemetry.trackEvent(EVENT);
    await once(server, 'captured');

    telemetry.setInstallId(null);
    await delivery;

    expect(requests).toHaveLength(1);
  },
);

test.each([{ endpoint: undefined }, { endpoint: '' }, { apiKey: undefined }, { apiKey: '' }])(
  'nothing is sent with the options %p',
  async (options) => {
    const { telemetry, requests } = await setUpTelemetry([], options);

    await telemetry.trackEvent(EVENT);

    expect(requests).toEqual([]);
  },
);
