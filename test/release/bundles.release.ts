import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { createTemporaryDirectory, REPOSITORY_DIRECTORY, runCli } from './expoCli';

const MAX_BUNDLE_BYTES = 30_000_000;
const outputDirectory = createTemporaryDirectory();

before(() => {
  const args = ['export', '--platform', 'android', '--platform', 'ios', '--source-maps'];
  runCli('expo', [...args, '--output-dir', outputDirectory], REPOSITORY_DIRECTORY);
});

function readExportedFile(platform: string, suffix: string) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(suffix));
  return readFileSync(path.join(directory, fileName));
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} Hermes bundle is at most 30 MB`, (context) => {
    const byteCount = readExportedFile(platform, '.hbc').length;
    context.diagnostic(`${(byteCount / 1e6).toFixed(1)} MB`);
    assert.ok(byteCount <= MAX_BUNDLE_BYTES, `the bundle has ${byteCount} bytes`);
  });

  test(`the ${platform} bundle holds src/ and nothing from dev/, test/ or scripts/`, () => {
    const { sources } = JSON.parse(readExportedFile(platform, '.map').toString());
    const directories = new Set(sources.map((source) => source.split('/').find(Boolean)));
    assert.deepEqual(
      ['src', 'dev', 'test', 'scripts'].filter((name) => directories.has(name)),
      ['src'],
    );
  });
}
