import { z } from 'zod';

/**
 * A location with everything that its verdict and its title need. It is plain JSON, so it serves as a
 * navigation parameter and as stored data, and using it never loads the gazetteer.
 */
export const observerLocationSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  elevationM: z.number(),
  /** IANA name, such as `Europe/Madrid`; a nautical zone is `Etc/GMT+3`. */
  timeZone: z.string(),
  /** Five-digit INE code of the Spanish municipality. */
  municipalityCode: z.string().nullable(),
  municipalityName: z.string().nullable(),
  /** `place` is a gazetteer row itself; `coordinates` is a map tap, typed text or a position fix. */
  kind: z.enum(['place', 'coordinates']),
  /** The gazetteer row, or for `coordinates` the nearest one; null far from any town. */
  place: z
    .object({
      name: z.object({ en: z.string(), es: z.string() }),
      regionName: z.object({ en: z.string(), es: z.string() }).nullable(),
      countryCode: z.string(),
    })
    .nullable(),
  /** Horizontal accuracy of the position fix that the location came from. */
  accuracyM: z.number().nullable(),
});

export type ObserverLocation = z.infer<typeof observerLocationSchema>;
