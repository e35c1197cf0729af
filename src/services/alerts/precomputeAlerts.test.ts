import {
  createTotalLocations,
  createUserData,
  ENGLISH,
  JANUARY_2027,
} from '../../../test/alertFixtures';

import { precomputeAlerts } from './precomputeAlerts';

/** Resolves to whether a timer ran before the work on three places had finished. */
async function detectYield(elapsedPerReadingMs: number) {
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += elapsedPerReadingMs));
  let hasYielded = false;
  setTimeout(() => (hasYielded = true), 0);
  const userData = createUserData(createTotalLocations(3));
  await precomputeAlerts(userData, ENGLISH, Date.parse(JANUARY_2027));
  return hasYielded;
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('it yields when a time slice has elapsed', async () => {
  expect(await detectYield(10)).toBe(true);
});

test('it waits for no timer when the work fits in one time slice', async () => {
  expect(await detectYield(0)).toBe(false);
});
