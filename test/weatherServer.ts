import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createOpenMeteoClient } from '@/services/adapters/openMeteoClient';

const servers: Server[] = [];

/** Starts a loopback server, and a client that sends both kinds of request to it. */
export async function startWeatherServer(respond: (response: ServerResponse) => void) {
  const urls: URL[] = [];
  const server = createServer((request, response) => {
    urls.push(new URL(request.url ?? '', baseUrl));
    respond(response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const client = createOpenMeteoClient({ baseUrl, archiveBaseUrl: baseUrl });
  return { server, baseUrl, urls, client };
}

/** A `body` that is not a string is sent as JSON. */
export function serveBody(body: unknown, statusCode = 200, headers = {}) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return startWeatherServer((response) => response.writeHead(statusCode, headers).end(text));
}

export function stopWeatherServers() {
  for (const server of servers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
}
