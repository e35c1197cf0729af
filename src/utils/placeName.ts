import { z } from 'zod';

import type { Language } from './language';

/** `fr` is absent where it equals `en`, and in records that release 1.0 stored. */
export const placeNameSchema = z.object({
  en: z.string(),
  es: z.string(),
  fr: z.string().optional(),
});

/** The name of a place, region or country in each language of the data. */
export type PlaceName = z.infer<typeof placeNameSchema>;

export function getLocalizedName(name: PlaceName, language: Language): string {
  return name[language] ?? name.en;
}
