import { z } from 'zod';

import { observerLocationSchema } from './observerLocation';
import type { Collection } from './storage/recordCodec';
import { getUtcOffsetMinutes } from './utcOffsets';

/** A record with any other zone counts as corrupt, since no time could be shown for it. */
function isKnownTimeZone(timeZone: string): boolean {
  try {
    getUtcOffsetMinutes(timeZone, 0);
    return true;
  } catch {
    return false;
  }
}

export const savedPlaceSchema = z.object({
  id: z.string().min(1),
  label: z.string().min(1),
  location: observerLocationSchema.refine(({ timeZone }) => isKnownTimeZone(timeZone)),
  alertsEnabled: z.boolean(),
  createdAtMs: z.number(),
});

export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const savedPlaceCollection: Collection<SavedPlace> = {
  name: 'places',
  version: 1,
  schema: savedPlaceSchema,
};
