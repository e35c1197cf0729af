// Regenerates data/generated/. Usage: npm run build:data [-- NAME... --terrain DIRECTORY]
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

const BUILDER_DIRECTORY = path.join(__dirname, 'data');
const BUILDER_SUFFIX = '.build.ts';

const { positionals: requestedNames, values: options } = parseArgs({
  allowPositionals: true,
  options: { terrain: { type: 'string' } },
});
const builderArguments = options.terrain ? ['--terrain', options.terrain] : [];

// A builder may read the output of those before it, so the file names start with a sequence number.
const fileNames = readdirSync(BUILDER_DIRECTORY)
  .filter((fileName) => fileName.endsWith(BUILDER_SUFFIX))
  .sort();

for (const name of requestedNames) {
  if (!fileNames.some((fileName) => fileName.includes(name))) {
    throw new Error(`No builder matches "${name}"; expected part of: ${fileNames.join(', ')}`);
  }
}

const isRequested = (fileName: string): boolean =>
  requestedNames.length === 0 || requestedNames.some((name) => fileName.includes(name));

for (const fileName of fileNames.filter(isRequested)) {
  console.log(fileName);
  const builderPath = path.join(BUILDER_DIRECTORY, fileName);
  execFileSync(process.execPath, ['--import', 'tsx', builderPath, ...builderArguments], {
    stdio: 'inherit',
  });
}
