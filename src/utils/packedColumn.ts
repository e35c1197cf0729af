/**
 * A list of integers stored as one ASCII string of fixed-width base-94 numbers. Values are read in
 * place, so loading a column costs no parsing and one byte of memory per digit.
 */
export interface PackedColumn {
  /** Subtracted from every value before packing. */
  minimum: number;
  /** Digits per value. */
  width: number;
  digits: string;
}

/** The digits are the printable ASCII characters from "!" to "~". */
const ZERO_CHAR_CODE = 33;
const RADIX = 94;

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

export function readColumn({ minimum, width, digits }: PackedColumn, index: number): number {
  let value = 0;
  for (let offset = index * width, end = offset + width; offset < end; offset++) {
    value = value * RADIX + digits.charCodeAt(offset) - ZERO_CHAR_CODE;
  }
  return minimum + value;
}

export function getColumnLength({ width, digits }: PackedColumn): number {
  return digits.length / width;
}

/** Lists of integers, concatenated: list `i` is `values` from `starts[i]` up to `starts[i + 1]`. */
export interface PackedLists {
  starts: PackedColumn;
  values: PackedColumn;
}

export function packLists(lists: number[][]): PackedLists {
  const starts = [0];
  for (const list of lists) starts.push(starts[starts.length - 1] + list.length);
  return { starts: packColumn(starts), values: packColumn(lists.flat()) };
}

export function readList({ starts, values }: PackedLists, index: number): number[] {
  const list = [];
  const end = readColumn(starts, index + 1);
  for (let offset = readColumn(starts, index); offset < end; offset++) {
    list.push(readColumn(values, offset));
  }
  return list;
}
