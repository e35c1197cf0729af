import { getColumnLength, type PackedColumn, readColumn } from '@/utils/packedColumn';

/** Entries of a normalised key and an id, sorted by key, in blocks of `ENTRIES_PER_BLOCK`. */
export interface PrefixIndex {
  /**
   * Front-coded keys: a capital letter counts the characters shared with the previous key (A is
   * 0), and the rest of the key follows. "cadiz" and "cadrete" are stored as "AcadizDrete".
   */
  keyBlocks: string[];
  ids: PackedColumn;
  blockMinimumIds: PackedColumn;
}

/** The entries from `start` up to but excluding `end`. */
export interface EntryRange {
  start: number;
  end: number;
}

export const ENTRIES_PER_BLOCK = 64;
export const SHARED_LENGTH_MARKERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const CODED_KEY_PATTERN = /[A-Z][^A-Z]*/g;
const FIRST_CODED_KEY_PATTERN = /^A([^A-Z]*)/;

/** Every character of a normalised key sorts between these two, or is the first of them. */
const LOWEST_CHARACTER = ' ';
const HIGHEST_CHARACTER = '\uffff';

function decodeKeys(keyBlock: string): string[] {
  let key = '';
  return (keyBlock.match(CODED_KEY_PATTERN) ?? []).map((codedKey) => {
    key = key.slice(0, SHARED_LENGTH_MARKERS.indexOf(codedKey[0])) + codedKey.slice(1);
    return key;
  });
}

/** Counts the entries whose key sorts before `key`. */
function countEntriesBefore({ keyBlocks, ids }: PrefixIndex, key: string): number {
  if (getColumnLength(ids) === 0) return 0;
  let lowBlock = 0;
  let highBlock = keyBlocks.length - 1;
  while (lowBlock < highBlock) {
    const middleBlock = Math.ceil((lowBlock + highBlock) / 2);
    const firstKey = FIRST_CODED_KEY_PATTERN.exec(keyBlocks[middleBlock])?.[1] ?? '';
    if (firstKey < key) lowBlock = middleBlock;
    else highBlock = middleBlock - 1;
  }
  const precedingKeys = decodeKeys(keyBlocks[lowBlock]).filter((blockKey) => blockKey < key);
  return lowBlock * ENTRIES_PER_BLOCK + precedingKeys.length;
}

export function findExactRange(index: PrefixIndex, key: string): EntryRange {
  return {
    start: countEntriesBefore(index, key),
    end: countEntriesBefore(index, key + LOWEST_CHARACTER),
  };
}

export function findPrefixRange(index: PrefixIndex, prefix: string): EntryRange {
  return {
    start: countEntriesBefore(index, prefix),
    end: countEntriesBefore(index, prefix + HIGHEST_CHARACTER),
  };
}

/** Returns the `count` lowest distinct ids in `range` that satisfy `isMatch`, ascending. */
export function findLowestIds(
  index: PrefixIndex,
  { start, end }: EntryRange,
  count: number,
  isMatch: (id: number) => boolean,
): number[] {
  const lowestIds: number[] = [];
  let idLimit = count > 0 ? Infinity : -Infinity;
  for (
    let block = Math.floor(start / ENTRIES_PER_BLOCK);
    block * ENTRIES_PER_BLOCK < end;
    block++
  ) {
    if (readColumn(index.blockMinimumIds, block) >= idLimit) continue;
    const blockEnd = Math.min(end, (block + 1) * ENTRIES_PER_BLOCK);
    for (let entry = Math.max(start, block * ENTRIES_PER_BLOCK); entry < blockEnd; entry++) {
      const id = readColumn(index.ids, entry);
      if (id >= idLimit || !isMatch(id) || lowestIds.includes(id)) continue;
      const position = lowestIds.findIndex((keptId) => keptId > id);
      lowestIds.splice(position === -1 ? lowestIds.length : position, 0, id);
      if (lowestIds.length > count) lowestIds.pop();
      if (lowestIds.length === count) idLimit = lowestIds[count - 1];
    }
  }
  return lowestIds;
}
