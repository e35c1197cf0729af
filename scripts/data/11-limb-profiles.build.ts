import { deflateSync } from 'fflate';
import { z } from 'zod';

import { LIMB_HEIGHT_UNIT_M, LIMB_SAMPLE_COUNT, type LimbProfile } from '@/db/limbProfiles';

import { writeGeneratedDirectory } from './generatedFiles';
import { readSourceCsv } from './readSourceCsv';

const rowSchema = z.object({
  eclipse_id: z.string(),
  hours_from_t0: z.coerce.number(),
  heights_m: z
    .string()
    .transform((text) => text.split(' ').map(Number))
    .pipe(z.array(z.number().multipleOf(LIMB_HEIGHT_UNIT_M)).length(LIMB_SAMPLE_COUNT)),
});

const deltasSchema = z.array(z.int().min(-128).max(127));

function encodeProfile(row: z.infer<typeof rowSchema>): LimbProfile {
  const heights = row.heights_m.map((heightM) => heightM / LIMB_HEIGHT_UNIT_M);
  const deltas = deltasSchema.parse(
    heights.map((height, index) => height - heights[Math.max(0, index - 1)]),
  );
  return {
    hoursFromT0: row.hours_from_t0,
    firstHeight: heights[0],
    heightDeltas: Buffer.from(deflateSync(Uint8Array.from(deltas), { level: 9 })).toString('base64'),
  };
}

const profilesByEclipseId: Record<string, LimbProfile[]> = {};
for (const row of readSourceCsv('lunar_limb_profiles.csv', rowSchema)) {
  (profilesByEclipseId[row.eclipse_id] ??= []).push(encodeProfile(row));
}

writeGeneratedDirectory('limbProfiles', profilesByEclipseId);
