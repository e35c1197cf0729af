import { getColumnLength, type PackedColumn, readColumn } from '@/utils/packedColumn';

/** Entries of a normalised key and an id, sorted by key, in blocks of `ENTRIES_PER_BLOCK`. */
export interface PrefixIndex {
  /**
   * Front-coded keys: a capital letter counts the characters shared with the previous key (A is
   * 0), and the rest of the key follows. "cadiz" and "cadrete" are stored as "AcadizDrete".
   */
  keyBlocks: string[];
  /** Per entry: twice its id, plus 1 if its key is an alternate name. */
  values: PackedColumn;
  blockMinimumIds: PackedColumn;
}

export interface IndexEntry {
  id: number;
  isAlternate: boolean;
  entryIndex: number;
}

/** The entries from `start` up to but excluding `end`. */
export interface EntryRange {
  start: number;
  end: number;
}

export const ENTRIES_PER_BLOCK = 32;
export const SHARED_LENGTH_MARKERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const FIRST_MARKER_CODE = SHARED_LENGTH_MARKERS.charCodeAt(0);
const CODED_KEY_PATTERN = /[A-Z][^A-Z]*/g;
const FIRST_CODED_KEY_PATTERN = /^A([^A-Z]*)/;

/** Every character of a normalised key sorts between these two, or is the first of them. */
const LOWEST_CHARACTER = ' ';
const HIGHEST_CHARACTER = '\uffff';

function decodeKey(codedKey: string, previousKey: string): string {
  return previousKey.slice(0, codedKey.charCodeAt(0) - FIRST_MARKER_CODE) + codedKey.slice(1);
}

function readFirstKey(keyBlock = ''): string {
  return FIRST_CODED_KEY_PATTERN.exec(keyBlock)?.[1] ?? '';
}

export function readKey({ keyBlocks }: PrefixIndex, entryIndex: number): string {
  const codedKeys = keyBlocks[Math.floor(entryIndex / ENTRIES_PER_BLOCK)].match(CODED_KEY_PATTERN);
  return (codedKeys ?? [])
    .slice(0, (entryIndex % ENTRIES_PER_BLOCK) + 1)
    .reduce((previousKey, codedKey) => decodeKey(codedKey, previousKey), '');
}

/** Finds the first entry whose key does not sort before `target`. Past the end, `key` is empty. */
function findLowerBound(
  { keyBlocks, values }: PrefixIndex,
  target: string,
): { entryIndex: number; key: string } {
  let lowBlock = 0;
  let highBlock = keyBlocks.length - 1;
  while (lowBlock < highBlock) {
    const middleBlock = (lowBlock + highBlock + 1) >> 1;
    if (readFirstKey(keyBlocks[middleBlock]) < target) lowBlock = middleBlock;
    else highBlock = middleBlock - 1;
  }
  const codedKeys = keyBlocks[lowBlock]?.match(CODED_KEY_PATTERN) ?? [];
  let key = '';
  for (let offset = 0; offset < codedKeys.length; offset++) {
    key = decodeKey(codedKeys[offset], key);
    if (key >= target) return { entryIndex: lowBlock * ENTRIES_PER_BLOCK + offset, key };
  }
  return {
    entryIndex: Math.min((lowBlock + 1) * ENTRIES_PER_BLOCK, getColumnLength(values)),
    key: readFirstKey(keyBlocks[lowBlock + 1]),
  };
}

/** Returns the entries whose key equals `text`, and those whose key begins with it. */
export function findRanges(
  index: PrefixIndex,
  text: string,
): { exact: EntryRange; prefix: EntryRange } {
  const { entryIndex: start, key } = findLowerBound(index, text);
  const findEnd = (suffix: string): number => findLowerBound(index, text + suffix).entryIndex;
  return {
    exact: { start, end: key === text ? findEnd(LOWEST_CHARACTER) : start },
    prefix: { start, end: key.startsWith(text) ? findEnd(HIGHEST_CHARACTER) : start },
  };
}

export function listIds({ values }: PrefixIndex, { start, end }: EntryRange): number[] {
  return Array.from(
    { length: end - start },
    (_, offset) => readColumn(values, start + offset) >> 1,
  );
}

/**
 * Returns one entry for each of the `count` lowest ids in `range` that satisfy `isMatch`, ascending.
 * It is an alternate entry only if the id has no other in `range`.
 */
export function findLowestEntries(
  index: PrefixIndex,
  { start, end }: EntryRange,
  count: number,
  isMatch: (id: number) => boolean,
): IndexEntry[] {
  const entries: IndexEntry[] = [];
  let maxId = count > 0 ? Infinity : -1;
  for (
    let block = Math.floor(start / ENTRIES_PER_BLOCK);
    block * ENTRIES_PER_BLOCK < end;
    block++
  ) {
    if (readColumn(index.blockMinimumIds, block) > maxId) continue;
    const blockStart = Math.max(start, block * ENTRIES_PER_BLOCK);
    const blockEnd = Math.min(end, (block + 1) * ENTRIES_PER_BLOCK);
    for (let entryIndex = blockStart; entryIndex < blockEnd; entryIndex++) {
      const value = readColumn(index.values, entryIndex);
      const id = value >> 1;
      if (id > maxId || !isMatch(id)) continue;
      const entry = { id, isAlternate: value % 2 === 1, entryIndex };
      let position = entries.length;
      while (position > 0 && entries[position - 1].id >= id) position--;
      if (entries[position]?.id !== id) entries.splice(position, 0, entry);
      else if (!entry.isAlternate) entries[position] = entry;
      if (entries.length > count) entries.pop();
      if (entries.length === count) maxId = entries[count - 1].id;
    }
  }
  return entries;
}
