// Packs data/municipality_verdicts.csv into one string per eclipse.
import { z } from 'zod';

import type { OfficialVerdictData } from '@/db/officialVerdicts';

import { writeGeneratedJson } from './generatedFiles';
import { readSourceCsv } from './readSourceCsv';

const rowSchema = z.object({
  eclipse_id: z.iso.date(),
  municipality_code: z.string().regex(/^\d{5}$/),
  verdict: z.enum(['total', 'annular', 'partial', 'limit']),
  obscuration_percent: z.string().regex(/^(\d{1,2}(\.\d)?)?$/),
});

const rows = readSourceCsv('municipality_verdicts.csv', rowSchema).sort(
(first, second) => Number(first.municipality_code) - Number(second.municipality_code));
const tables: OfficialVerdictData = {};
for (const row of rows) {
  tables[row.eclipse_id] ??= ';';
  tables[row.eclipse_id] += `${row.municipality_code}${row.verdict[0]}${row.obscuration_percent};`;
}
writeGeneratedJson('officialVerdicts.json', tables);
