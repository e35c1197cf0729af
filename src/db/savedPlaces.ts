import { z } from 'zod';

import { type ObserverLocation, observerLocationSchema } from './observerLocation';
import type { Collection } from './storage/recordCodec';
import { correctTimeZone } from './timeZones';
import { hasUtcOffsets } from './utcOffsets';

export const savedPlaceSchema = z.object({
  id: z.string().min(1),
  /** The name that the user typed. Null shows the location's title in the current language. */
  customLabel: z.string().min(1).nullable(),
  /** An unknown zone makes the record corrupt, since no time could be shown for it. */
  location: observerLocationSchema.refine(({ timeZone }) => hasUtcOffsets(timeZone)),
  alertsEnabled: z.boolean(),
  createdAtMs: z.number(),
});

export type SavedPlace = z.infer<typeof savedPlaceSchema>;

/** The titles that release 1.0 generated, in both of its languages. They must not follow the locales. */
function listVersion1Titles({ kind, place }: ObserverLocation): string[] {
  if (!place) return ['Remote spot', 'Lugar remoto'];
  const { en, es } = place.name;
  return kind === 'place' ? [en, es] : [`Near ${en}`, `Cerca de ${es}`];
}

/** Release 1.0 cut a generated title to 39 characters and an ellipsis. */
function isVersion1Title(label: string, location: ObserverLocation): boolean {
  return listVersion1Titles(location).some(
    (title) => label === title || label === `${title.slice(0, 39)}…`,
  );
}

/** Version 1 stored a generated title like a typed name, and some coordinates with a wrong zone. */
const version1Schema = savedPlaceSchema
  .omit({ customLabel: true })
  .extend({ label: z.string().min(1) })
  .transform(({ label, ...savedPlace }) => ({
    ...savedPlace,
    customLabel: isVersion1Title(label, savedPlace.location) ? null : label,
    location: correctTimeZone(savedPlace.location),
  }));

export const savedPlaceCollection: Collection<SavedPlace> = {
  name: 'places',
  version: 2,
  schema: savedPlaceSchema,
  migrations: { 1: version1Schema },
};
