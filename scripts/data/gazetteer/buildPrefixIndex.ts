import { packColumn } from '../packColumn';
import { ENTRIES_PER_BLOCK, type PrefixIndex, SHARED_LENGTH_MARKERS } from '@/db/prefixIndex';

export interface SourceEntry {
  key: string;
  id: number;
  isAlternate?: boolean;
}

function encodeKeys(keys: string[]): string {
  return keys
    .map((key, index) => {
      const previousKey = keys[index - 1] ?? '';
      const maxLength = Math.min(key.length, SHARED_LENGTH_MARKERS.length - 1);
      let length = 0;
      while (length < maxLength && key[length] === previousKey[length]) length++;
      return SHARED_LENGTH_MARKERS[length] + key.slice(length);
    })
    .join('');
}

/** Builds the index from keys that `normalizeSearchText` returned. */
export function buildPrefixIndex(entries: SourceEntry[]): PrefixIndex {
  const sortedEntries = [...entries].sort((first, second) => {
    if (first.key === second.key) return first.id - second.id;
    return first.key < second.key ? -1 : 1;
  });
  const blocks = Array.from({ length: Math.ceil(entries.length / ENTRIES_PER_BLOCK) }, (_, index) =>
    sortedEntries.slice(index * ENTRIES_PER_BLOCK, (index + 1) * ENTRIES_PER_BLOCK),
  );
  return {
    keyBlocks: blocks.map((block) => encodeKeys(block.map(({ key }) => key))),
    values: packColumn(sortedEntries.map(({ id, isAlternate }) => 2 * id + (isAlternate ? 1 : 0))),
    blockMinimumIds: packColumn(blocks.map((block) => Math.min(...block.map(({ id }) => id)))),
  };
}

