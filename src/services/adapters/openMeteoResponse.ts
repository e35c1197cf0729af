import { z } from 'zod';

import { cloudPercentSchema, type ForecastHour } from '@/db/forecastSnapshots';
import { MS_PER_SECOND } from '@/utils/time';

import type { CloudPercentByHour } from './forecastClient';

export const HOURLY_VARIABLES = [
  'cloud_cover',
  'cloud_cover_low',
  'cloud_cover_mid',
  'cloud_cover_high',
] as const;

const forecastResultSchema = z.object({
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

const archiveResultSchema = z.object({
  hourly: z
    .object({
      /** "2026-07-28T09:00", in UTC. */
      time: z.array(z.string()),
      cloud_cover: z.array(cloudPercentSchema),
    })
    .refine((hourly) => hourly.cloud_cover.length === hourly.time.length),
});

/** The API sends several results as an array in request order, and a single one as an object. */
function parseResults<Result>(
  resultSchema: z.ZodType<Result>,
  body: unknown,
  resultCount: number,
): Result[] | null {
  return z.array(resultSchema).length(resultCount).safeParse([body].flat()).data ?? null;
}

/** Returns the hours of each point, or null unless `body` holds `pointCount` valid results. */
export function parseForecastResponse(body: unknown, pointCount: number): ForecastHour[][] | null {
  const results = parseResults(forecastResultSchema, body, pointCount);
  if (!results) return null;
  return results.map(({ hourly }) =>
    hourly.time.map((timeS, index) => ({
      timeMs: timeS * MS_PER_SECOND,
      totalPercent: hourly.cloud_cover[index],
      lowPercent: hourly.cloud_cover_low[index],
      midPercent: hourly.cloud_cover_mid[index],
      highPercent: hourly.cloud_cover_high[index],
    })),
  );
}

/** Returns the hours of all date ranges, or null unless `body` holds `rangeCount` valid results. */
export function parseArchiveResponse(body: unknown, rangeCount: number): CloudPercentByHour | null {
  const results = parseResults(archiveResultSchema, body, rangeCount);
  if (!results) return null;
  const percentByHour: CloudPercentByHour = new Map();
  for (const { hourly } of results) {
    hourly.time.forEach((time, index) => {
      percentByHour.set(Date.parse(`${time}Z`), hourly.cloud_cover[index]);
    });
  }
  return percentByHour;
}
