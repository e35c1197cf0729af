import { z } from 'zod';

import { placeNameSchema } from '@/utils/placeName';

import { PLACE_KINDS } from './gazetteerFormat';

const storedLocationSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  elevationM: z.number(),
  /**
   * `fix` is measured by the phone, `gazetteer` is the place's own, `estimate` is that of the nearest
   * place, and `default` is 0 m for lack of any other.
   */
  elevationSource: z.enum(['fix', 'gazetteer', 'estimate', 'default']).optional(),
  /** IANA name, such as `Europe/Madrid`; a nautical zone is `Etc/GMT+3`. */
  timeZone: z.string(),
  /** Five-digit INE code of the Spanish municipality. */
  municipalityCode: z.string().nullable(),
  municipalityName: z.string().nullable(),
  /** `place` is a gazetteer row itself; `coordinates` is a map tap, typed text or a position fix. */
  kind: z.enum(['place', 'coordinates']),
  /** The gazetteer row, or for `coordinates` the nearest town; null far from any town. */
  place: z
    .object({
      name: placeNameSchema,
      regionName: placeNameSchema.nullable(),
      countryCode: z.string(),
      kind: z.enum(PLACE_KINDS).default('town'),
    })
    .nullable(),
  /** Horizontal accuracy of the position fix that the location came from. */
  accuracyM: z.number().nullable(),
});

/** Release 1.0 stored no `elevationSource`, so its elevations count as unmeasured. */
export const observerLocationSchema = storedLocationSchema.transform((location) => ({
  ...location,
  elevationSource: location.elevationSource ?? (location.elevationM === 0 ? 'default' : 'estimate'),
}));

/**
 * A location with everything that its verdict and its title need. It is plain JSON, so it serves as a
 * navigation parameter and as stored data, and using it never loads the gazetteer.
 */
export type ObserverLocation = z.infer<typeof observerLocationSchema>;
