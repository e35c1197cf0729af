import { selectLongerPhases } from './longerPhase';

/** `durationsS` are those of towns in order of distance. */
function selectDurationsS(durationsS, baseDurationS, count = 3) {
  const towns = durationsS.map((centralDurationS) => ({ centralDurationS }));
  return selectLongerPhases(towns, baseDurationS, count).map((town) => town.centralDurationS);
}

test('a gain of 29 s is too small', () => {
  expect(selectDurationsS([129], 100)).toEqual([]);
});

test('a gain of 30 s is enough', () => {
  expect(selectDurationsS([130], 100)).toEqual([130]);
});

test('each town adds 30 s to the one before, and the last is the longest', () => {
  expect(selectDurationsS([130, 150, 160, 200, 280], 100)).toEqual([130, 160, 280]);
});

test('a town within 30 s of the longest is omitted', () => {
  expect(selectDurationsS([260, 280], 100)).toEqual([280]);
});

test('a town beyond the longest is omitted', () => {
  expect(selectDurationsS([280, 150], 100)).toEqual([280]);
});

test('of two towns with the same whole seconds, the nearer is the longest', () => {
  expect(selectDurationsS([279.8, 280.2], 100)).toEqual([279.8]);
});

test('a count of 1 selects only the longest', () => {
  expect(selectDurationsS([130, 160, 280], 100, 1)).toEqual([280]);
});
