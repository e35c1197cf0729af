import fc from 'fast-check';

import { getColumnLength, readColumn, readDictionaryColumn, readList } from '@/utils/packedColumn';

import { packColumn, packDictionaryColumn, packLists } from './packColumn';

test('a column returns the integers that were packed', () => {
  fc.assert(
    fc.property(fc.array(fc.integer()), (values) => {
      const column = packColumn(values);
      const readValues = Array.from({ length: getColumnLength(column) }, (_, index) =>
        readColumn(column, index),
      );
      expect(readValues).toEqual(values);
    }),
  );
});

test('a column gains a digit when its range reaches the radix', () => {
  expect([packColumn([5, 98]).width, packColumn([5, 99]).width]).toEqual([1, 2]);
});

test('packing a non-integer throws an error that contains the value', () => {
  expect(() => packColumn([1, 2.5])).toThrow('2.5');
});

test('packed lists keep their boundaries, also around empty lists', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.integer(), { maxLength: 4 })), (lists) => {
      const packedLists = packLists(lists);
      expect(lists.map((_, index) => readList(packedLists, index))).toEqual(lists);
    }),
  );
});

test('a dictionary column returns the integers that were packed', () => {
  const column = packDictionaryColumn([29067, 0, 29067, 11035]);
  const values = [0, 1, 2, 3].map((index) => readDictionaryColumn(column, index));
  expect(values).toEqual([29067, 0, 29067, 11035]);
});
