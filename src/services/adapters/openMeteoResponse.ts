import { z } from 'zod';

import { cloudPercentSchema, type ForecastHour } from '@/db/forecastSnapshots';
import { MS_PER_SECOND } from '@/utils/time';

export const HOURLY_VARIABLES = [
  'cloud_cover',
  'cloud_cover_low',
  'cloud_cover_mid',
  'cloud_cover_high',
] as const;

const responseSchema = z.object({
  hourly: z
    .object({
      /** Unix seconds. The other arrays are parallel to this one. */
      time: z.array(z.int()),
      cloud_cover: z.array(cloudPercentSchema),
      cloud_cover_low: z.array(cloudPercentSchema),
      cloud_cover_mid: z.array(cloudPercentSchema),
      cloud_cover_high: z.array(cloudPercentSchema),
    })
    .refine((hourly) =>
      HOURLY_VARIABLES.every((variable) => hourly[variable].length === hourly.time.length),
    ),
});

/** Returns the hours of a decoded response body, or null if it does not match the API's schema. */
export function parseOpenMeteoResponse(body: unknown): ForecastHour[] | null {
  const response = responseSchema.safeParse(body);
  if (!response.success) return null;
  const { hourly } = response.data;
  return hourly.time.map((timeS, index) => ({
    timeMs: timeS * MS_PER_SECOND,
    totalPercent: hourly.cloud_cover[index],
    lowPercent: hourly.cloud_cover_low[index],
    midPercent: hourly.cloud_cover_mid[index],
    highPercent: hourly.cloud_cover_high[index],
  }));
}
