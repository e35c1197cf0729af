import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { getPlace } from '@/db/gazetteer';

import { searchPlaces } from './searchPlaces';

/** Model-labelled queries as residents and visitors type them, each with its place's English name. */
const FIXTURE_PATH = path.join(__dirname, '../../../test/fixtures/searchQueries.csv');

test.each(parse(readFileSync(FIXTURE_PATH, 'utf8'), { fromLine: 2 }))(
  '"%s" lists %s first',
  (query, expectedName) => {
    expect(getPlace(searchPlaces(query)[0].placeId).name.en).toBe(expectedName);
  },
);
