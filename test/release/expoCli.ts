import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

/** A directory that is removed after the test file has run. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'umbrario-release-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function runCli(command: string, args: string[], cwd: string) {
  return execFileSync(path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', command), args, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
