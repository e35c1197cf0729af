import { z } from 'zod';

import { readSourceCsv } from '../readSourceCsv';
import type { GeoBounds } from '@/db/gazetteerFormat';

import type { SourcePlace } from './sourcePlace';

const boundedAreaSchema = z.object({
  country_code: z.string(),
  names: z.string().transform((names) => names.split('|')),
  west: z.coerce.number(),
  south: z.coerce.number(),
  east: z.coerce.number(),
  north: z.coerce.number(),
});

/** Islands and coasts, which are not administrative regions. */
export const boundedAreas = readSourceCsv('search_areas.csv', boundedAreaSchema);

export function containsPlace({ west, south, east, north }: GeoBounds, place: SourcePlace): boolean {
  const { latitude, longitude } = place;
  return longitude >= west && longitude <= east && latitude >= south && latitude <= north;
}

export function listBoundedAreaNames(place: SourcePlace): string[] {
  return boundedAreas
    .filter((area) => area.country_code === place.countryCode && containsPlace(area, place))
    .flatMap(({ names }) => names);
}
