import { z } from 'zod';

import { createFaultyStorage } from '../../../test/faultyStorage';

import { type Collection, encodeRecord } from './recordCodec';
import { RecordStorage } from './recordStorage';

const notes: Collection<string> = { name: 'notes', version: 1, schema: z.string() };
const VALID_TEXT = encodeRecord(notes, 'valid');
const CORRUPT_TEXT = '{"version":1,"da';
const NEWER_TEXT = '{"version":2,"data":{"text":"newer"}}';

async function loadRecords(items: Record<string, string> = {}, unreadableKey?: string) {
  const storage = createFaultyStorage(items);
  if (unreadableKey) storage.unreadableKeys.add(unreadableKey);
  const records = new RecordStorage(storage);
  return { storage, records, values: await records.readRecords(notes) };
}

describe('a corrupt record', () => {
  test.each([
    ['truncated JSON', CORRUPT_TEXT],
    ['empty text', ''],
    ['JSON null', 'null'],
    ['no version', '{"data":"text"}'],
    ['data of the wrong type', '{"version":1,"data":7}'],
  ])('with %s is reported, and other records load', async (_, text) => {
    const { records, values } = await loadRecords({ 'notes/a': text, 'notes/b': VALID_TEXT });

    expect(values).toEqual(['valid']);
    expect(records.getStatus().corruptRecordCount).toBe(1);
  });

  test('is backed up before it is overwritten', async () => {
    const { storage, records } = await loadRecords({ 'notes/a': CORRUPT_TEXT });

    await records.writeRecord(notes, 'a', 'replacement');

    expect(await storage.getItem('damaged/notes/a')).toBe(CORRUPT_TEXT);
  });

  test('is still reported after it is overwritten', async () => {
    const { records } = await loadRecords({ 'notes/a': CORRUPT_TEXT });

    await records.writeRecord(notes, 'a', 'replacement');

    expect(records.getStatus().corruptRecordCount).toBe(1);
  });

  test('is not overwritten when its backup fails', async () => {
    const { storage, records } = await loadRecords({ 'notes/a': CORRUPT_TEXT });
    storage.unwritableKeys.add('damaged/notes/a');

    await records.writeRecord(notes, 'a', 'replacement');

    expect(await storage.getItem('notes/a')).toBe(CORRUPT_TEXT);
  });

  test('moves to its backup key when it is archived', async () => {
    const { storage, records } = await loadRecords({ 'notes/a': CORRUPT_TEXT });

    await records.archiveCorruptRecords();

    expect(await storage.getAllKeys()).toEqual(['damaged/notes/a']);
    expect(records.getStatus().corruptRecordCount).toBe(0);
  });

  test('keeps its unsaved replacement when it is archived', async () => {
    const { storage, records } = await loadRecords({ 'notes/a': CORRUPT_TEXT });
    storage.unwritableKeys.add('notes/a');
    await records.writeRecord(notes, 'a', 'replacement');
    storage.unwritableKeys.clear();

    await records.archiveCorruptRecords();

    expect(await records.readRecord(notes, 'a')).toBe('replacement');
  });

  test('is purged with every backup', async () => {
    const { storage, records } = await loadRecords({
      'notes/a': CORRUPT_TEXT,
      'notes/b': VALID_TEXT,
      'damaged/notes/c': CORRUPT_TEXT,
      'damaged/preferences/a': CORRUPT_TEXT,
    });

    await records.purgeCorruptRecords();

    expect(await storage.getAllKeys()).toEqual(['notes/b']);
  });

  test('counts as a copy until it is purged, also as a backup', async () => {
    const { records } = await loadRecords({
      'notes/a': CORRUPT_TEXT,
      'damaged/notes/b': CORRUPT_TEXT,
    });
    expect(records.getStatus().corruptCopyCount).toBe(2);

    await records.purgeCorruptRecords();

    expect(records.getStatus().corruptCopyCount).toBe(0);
  });
});

describe('a record from a newer version', () => {
  test('is reported as newer and not as corrupt', async () => {
    const { records } = await loadRecords({ 'notes/a': NEWER_TEXT });

    expect(records.getStatus()).toMatchObject({ newerRecordCount: 1, corruptRecordCount: 0 });
  });

  test('survives a write, a deletion and a purge', async () => {
    const { storage, records } = await loadRecords({ 'notes/a': NEWER_TEXT });

    await records.writeRecord(notes, 'a', 'replacement');
    await records.deleteRecord(notes, 'a');
    await records.purgeCorruptRecords();

    expect(await storage.getItem('notes/a')).toBe(NEWER_TEXT);
  });
});

describe('a failed read', () => {
  test('is reported, and other records load', async () => {
    const items = { 'notes/a': VALID_TEXT, 'notes/b': VALID_TEXT };
    const { records, values } = await loadRecords(items, 'notes/a');

    expect(values).toEqual(['valid']);
    expect(records.getStatus().failedReadCount).toBe(1);
  });

  test('protects the record from being overwritten', async () => {
    const { storage, records } = await loadRecords({ 'notes/a': VALID_TEXT }, 'notes/a');

    await records.writeRecord(notes, 'a', 'replacement');

    storage.unreadableKeys.clear();
    expect(await storage.getItem('notes/a')).toBe(VALID_TEXT);
  });

  test('of the key list is reported', async () => {
    const getAllKeys = () => Promise.reject(new Error('Database is locked'));
    const records = new RecordStorage({ ...createFaultyStorage(), getAllKeys });

    expect(await records.readRecords(notes)).toEqual([]);
    expect(records.getStatus().failedReadCount).toBe(1);
  });
});

describe('a failed write', () => {
  test('does not block later writes', async () => {
    const { storage, records } = await loadRecords();
    storage.unwritableKeys.add('notes/a');

    void records.writeRecord(notes, 'a', 'first');
    void records.writeRecord(notes, 'b', 'second');

    expect(await records.readRecords(notes)).toEqual(['second']);
    expect(records.getStatus().failedWriteCount).toBe(1);
  });

  test('is retried with the latest value', async () => {
    const { storage, records } = await loadRecords();
    storage.unwritableKeys.add('notes/a');
    await records.writeRecord(notes, 'a', 'first');
    await records.writeRecord(notes, 'a', 'second');
    storage.unwritableKeys.clear();

    await records.retryFailedWrites();

    expect(await records.readRecords(notes)).toEqual(['second']);
    expect(records.getStatus().failedWriteCount).toBe(0);
  });

  test('is not retried over a later deletion', async () => {
    const { storage, records } = await loadRecords();
    storage.unwritableKeys.add('notes/a');
    await records.writeRecord(notes, 'a', 'first');
    storage.unwritableKeys.clear();
    await records.deleteRecord(notes, 'a');

    await records.retryFailedWrites();

    expect(await records.readRecords(notes)).toEqual([]);
  });
});
