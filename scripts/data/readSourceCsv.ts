import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { DATA_DIRECTORY } from './generatedFiles';

/** Reads `fileName` from data/ and validates each row, keyed by the header, with `rowSchema`. */
export function readSourceCsv<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const text = readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8');
  return z.array(rowSchema).parse(parse(text, { columns: true }));
}
