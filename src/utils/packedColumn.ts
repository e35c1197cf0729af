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
export const ZERO_CHAR_CODE = 33;
export const RADIX = 94;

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

export function readList({ starts, values }: PackedLists, index: number): number[] {
  const list = [];
  const end = readColumn(starts, index + 1);
  for (let offset = readColumn(starts, index); offset < end; offset++) {
    list.push(readColumn(values, offset));
  }
  return list;
}

/** A column with few distinct values: row `i` is `values[indices[i]]`. */
export interface DictionaryColumn {
  values: PackedColumn;
  indices: PackedColumn;
}

export function readDictionaryColumn({ values, indices }: DictionaryColumn, index: number): number {
  return readColumn(values, readColumn(indices, index));
}
