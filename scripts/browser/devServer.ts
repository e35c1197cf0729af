import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const START_TIMEOUT_MS = 120_000;

export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export interface DevServer {
  url: string;
  stopServer(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts Metro on the dev entry, unless DEV_SERVER_URL names one that is already running. */
export async function startDevServer(): Promise<DevServer> {
  if (process.env.DEV_SERVER_URL) return { url: process.env.DEV_SERVER_URL, stopServer() {} };

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--localhost', '--port', String(port)],
    {
      cwd: REPOSITORY_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: EXPO_ENVIRONMENT,
    },
  );
  const stopServer = (): void => void metro.kill();

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (metro.exitCode === null && Date.now() < deadlineMs) {
    const response = await fetch(`${url}/status`).catch(() => null);
    if (response?.ok) return { url, stopServer };
    await sleep(250);
  }
  stopServer();
  throw new Error(`Metro did not answer at ${url} within ${START_TIMEOUT_MS} ms`);
}
