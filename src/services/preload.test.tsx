import { readdirSync } from 'node:fs';
import path from 'node:path';

const DATA_DIRECTORY = path.join(__dirname, '../../data/generated');
const loadedFileNames: string[] = [];

/** Records the first evaluation of each bundled file. It must precede the app's modules. */
function recordDataLoads() {
  const fileNames = readdirSync(DATA_DIRECTORY, { recursive: true, encoding: 'utf8' });
  for (const fileName of fileNames.filter((name) => name.endsWith('.json'))) {
    const filePath = path.join(DATA_DIRECTORY, fileName);
    jest.doMock(filePath, () => {
      loadedFileNames.push(fileName);
      return jest.requireActual(filePath);
    });
  }
  return fileNames.filter((name) => name.endsWith('.json'));
}

const dataFileNames = recordDataLoads();
const { renderApp } = jest.requireActual('../../test/renderApp');

/** Runs each idle callback, and those that it requests. */
function runIdleCallbacks() {
  const { calls } = jest.mocked(requestIdleCallback).mock;
  while (calls.length > 0) calls.shift()[0]();
}

// The tests share the module cache, so this one is first.
test('Home opens without the large data sets', async () => {
  await renderApp();

  expect(loadedFileNames).toContain('eclipses.json');
  expect(loadedFileNames).not.toContain('gazetteer.json');
  expect(loadedFileNames).not.toContain('searchIndex.json');
});

test('an idle app loads every file except those that a map loads for its own eclipse', async () => {
  await renderApp();

  runIdleCallbacks();

  const isMapFile = (fileName) => /^(paths|bandCores|skylineImages)\b/.test(fileName);
  const unloadedFileNames = dataFileNames.filter((name) => !loadedFileNames.includes(name));
  expect(unloadedFileNames.filter((name) => !isMapFile(name))).toEqual([]);
});
