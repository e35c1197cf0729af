import { readdirSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

const DATA_DIRECTORY = path.join(__dirname, '../../data/generated');
const loadedFileNames: string[] = [];
const fileNamesLoadedInRender: string[] = [];
Error.stackTraceLimit = Infinity;

/** Records the first evaluation of each bundled file. It must precede the app's modules. */
function recordDataLoads() {
  const fileNames = readdirSync(DATA_DIRECTORY, { recursive: true, encoding: 'utf8' });
  for (const fileName of fileNames.filter((name) => name.endsWith('.json'))) {
    const filePath = path.join(DATA_DIRECTORY, fileName);
    jest.doMock(filePath, () => {
      loadedFileNames.push(fileName);
      if (new Error().stack.includes('renderWithHooks')) fileNamesLoadedInRender.push(fileName);
      return jest.requireActual(filePath);
    });
  }
  return fileNames.filter((name) => name.endsWith('.json'));
}

const dataFileNames = recordDataLoads();
const { renderApp } = jest.requireActual('../../test/renderApp');
const { findLocation } = jest.requireActual('../../dev/sampleLocations');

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

test('a screen that opens before the preloading loads no file while it renders', async () => {
  const params = { location: findLocation('Barcelona'), eclipseId: '2028-01-26' };
  await renderApp({ routes: [{ name: 'PlaceDetail', params }] });

  expect(screen.getByText('Annular')).toBeOnTheScreen();
  expect(fileNamesLoadedInRender).toEqual([]);
});

test('an idle app loads every file except those that a map loads for its own eclipse', async () => {
  await renderApp();

  runIdleCallbacks();

  const isMapFile = (fileName) => /^(paths|bandCores|skylineImages)\b/.test(fileName);
  const unloadedFileNames = dataFileNames.filter((name) => !loadedFileNames.includes(name));
  expect(unloadedFileNames.filter((name) => !isMapFile(name))).toEqual([]);
});

test('an idle app loads the paths of the next three eclipses', async () => {
  await renderApp();

  runIdleCallbacks();

  expect(loadedFileNames.filter((name) => name.startsWith('paths')).sort()).toEqual([
    'paths/2027-02-06.json',
    'paths/2027-08-02.json',
    'paths/2028-01-26.json',
  ]);
});
