import { type DictionaryColumn, type PackedColumn, type PackedLists, RADIX, ZERO_CHAR_CODE } from '@/utils/packedColumn';

export function packColumn(values: number[]): PackedColumn {
  const invalidValue = values.find((value) => !Number.isSafeInteger(value));
  if (invalidValue !== undefined) throw new Error(`values holds the non-integer ${invalidValue}`);

  const minimum = values.reduce((lowest, value) => Math.min(lowest, value), values[0] ?? 0);
  const maximum = values.reduce((highest, value) => Math.max(highest, value), minimum);
  let width = 1;
  while (RADIX ** width <= maximum - minimum) width++;

  const digits = values.map((value) => packInteger(value - minimum, width)).join('');
  return { minimum, width, digits };
}

function packInteger(value: number, width: number): string {
  let digits = '';
  for (let rest = value; digits.length < width; rest = Math.floor(rest / RADIX)) {
    digits = String.fromCharCode(ZERO_CHAR_CODE + (rest % RADIX)) + digits;
  }
  return digits;
}

export function packLists(lists: number[][]): PackedLists {
  const starts = [0];
  for (const list of lists) starts.push(starts[starts.length - 1] + list.length);
  return { starts: packColumn(starts), values: packColumn(lists.flat()) };
}


export function packDictionaryColumn(values: number[]): DictionaryColumn {
  const distinctValues = [...new Set(values)];
  const indexByValue = new Map(distinctValues.map((value, index) => [value, index]));
  return {
    values: packColumn(distinctValues),
    indices: packColumn(values.map((value) => indexByValue.get(value) ?? 0)),
  };
}
