const MIN_GAIN_S = 30;

/**
 * Selects up to `count` of `towns`, which are sorted nearest first. Each adds at least 30 s to the
 * one before it, or to `baseDurationS`. The last is the longest, and the others are the nearest
 * that fit before it.
 */
export function selectLongerPhases<Town extends { centralDurationS: number }>(
  towns: Town[],
  baseDurationS: number,
  count: number,
): Town[] {
  const longerTowns = towns.filter((town) => town.centralDurationS >= baseDurationS + MIN_GAIN_S);
  if (longerTowns.length === 0 || count === 0) return [];
  // Durations are shown in whole seconds, so a fraction of one does not select a more distant town.
  const longest = longerTowns.reduce((best, town) =>
    Math.round(town.centralDurationS) > Math.round(best.centralDurationS) ? town : best,
  );

  const selectedTowns: Town[] = [];
  for (const town of longerTowns) {
    if (town === longest || selectedTowns.length === count - 1) break;
    const previousDurationS = selectedTowns.at(-1)?.centralDurationS ?? baseDurationS;
    const isBetween =
      town.centralDurationS >= previousDurationS + MIN_GAIN_S &&
      town.centralDurationS <= longest.centralDurationS - MIN_GAIN_S;
    if (isBetween) selectedTowns.push(town);
  }
  return [...selectedTowns, longest];
}
