// Regenerates data/generated/. Usage: npm run build:data [-- NAME...]
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const BUILDER_DIRECTORY = path.join(__dirname, 'data');
const BUILDER_SUFFIX = '.build.ts';

const requestedNames = process.argv.slice(2);
// A builder may read the output of those before it, so the file names start with a sequence number.
const builderFileNames = readdirSync(BUILDER_DIRECTORY)
  .filter((fileName) => fileName.endsWith(BUILDER_SUFFIX))
  .filter(
    (fileName) =>
      requestedNames.length === 0 || requestedNames.some((name) => fileName.includes(name)),
  )
  .sort();

if (builderFileNames.length === 0) {
  throw new Error(`No builder in ${BUILDER_DIRECTORY} matches "${requestedNames.join(' ')}"`);
}
for (const fileName of builderFileNames) {
  console.log(fileName);
  execFileSync(process.execPath, ['--import', 'tsx', path.join(BUILDER_DIRECTORY, fileName)], {
    stdio: 'inherit',
  });
}
