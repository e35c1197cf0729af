/**
 * Binary search in one string of records that ascend by a leading key of fixed length, with
 * `separator` on both sides of each. Returns the rest of the record with `key`, or null.
 */
export function findSortedRecord(records: string, separator: string, key: string): string | null {
  let low = 0;
  let high = records.length - 1;
  while (low < high) {
    const start = records.lastIndexOf(separator, Math.floor((low + high) / 2));
    const end = records.indexOf(separator, start + 1);
    const record = records.slice(start + 1, end);
    if (record.startsWith(key)) return record.slice(key.length);
    if (record < key) low = end;
    else high = start;
  }
  return null;
}
