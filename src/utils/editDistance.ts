function matchSuffixes(
  first: string,
  firstStart: number,
  second: string,
  secondStart: number,
  editCount: number,
): boolean {
  if (Math.abs(first.length - firstStart - (second.length - secondStart)) > editCount) return false;
  let firstIndex = firstStart;
  let secondIndex = secondStart;
  while (firstIndex < first.length && first[firstIndex] === second[secondIndex]) {
    firstIndex++;
    secondIndex++;
  }
  // What remains of the longer text is no more than the difference in length.
  if (firstIndex === first.length || secondIndex === second.length) return true;
  if (editCount === 0) return false;

  const isTransposed =
    first[firstIndex] === second[secondIndex + 1] && first[firstIndex + 1] === second[secondIndex];
  return (
    matchSuffixes(first, firstIndex + 1, second, secondIndex + 1, editCount - 1) ||
    matchSuffixes(first, firstIndex + 1, second, secondIndex, editCount - 1) ||
    matchSuffixes(first, firstIndex, second, secondIndex + 1, editCount - 1) ||
    (isTransposed && matchSuffixes(first, firstIndex + 2, second, secondIndex + 2, editCount - 1))
  );
}

/**
 * True if at most `editCount` insertions, deletions, substitutions and transpositions of adjacent
 * characters turn `first` into `second`. For 1 or 2 edits this is much faster than the full matrix.
 */
export function isWithinEditDistance(first: string, second: string, editCount: number): boolean {
  return matchSuffixes(first, 0, second, 0, editCount);
}
