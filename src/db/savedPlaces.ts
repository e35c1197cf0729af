import { z } from 'zod';

import { observerLocationSchema } from './observerLocation';
import type { Collection } from './storage/recordCodec';

const savedPlaceSchema = z.object({
  id: z.string().min(1),
  label: z.string().min(1),
  location: observerLocationSchema,
  alertsEnabled: z.boolean(),
  createdAtMs: z.number(),
});

export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const savedPlaceCollection: Collection<SavedPlace> = {
  name: 'places',
  version: 1,
  schema: savedPlaceSchema,
};
