import { z } from 'zod';

import type { Collection } from './storage/recordCodec';

/** Null where the weather model has no value. */
export const cloudPercentSchema = z.number().min(0).max(100).nullable();

export const lastRequestSchema = z.object({
  timeMs: z.number(),
  /** Stored values. `refused` is an HTTP error status other than 429. */
  outcome: z.enum(['success', 'offline', 'timeout', 'rateLimited', 'refused', 'malformed']),
});

const forecastHourSchema = z.object({
  timeMs: z.number(),
  totalPercent: cloudPercentSchema,
  lowPercent: cloudPercentSchema,
  midPercent: cloudPercentSchema,
  highPercent: cloudPercentSchema,
});

const forecastRecordSchema = z.object({
  /** `RoundedPoint.key`, which is also the record's id. */
  pointKey: z.string(),
  eclipseId: z.string(),
  lastRequest: lastRequestSchema,
  /** The last valid response, which a failed request never replaces. */
  snapshot: z.object({ fetchedAtMs: z.number(), hours: z.array(forecastHourSchema) }).nullable(),
});

export type ForecastHour = z.infer<typeof forecastHourSchema>;

/** What is known about one rounded point. Saved places that round to it share the record. */
export type ForecastRecord = z.infer<typeof forecastRecordSchema>;

export type ForecastSnapshot = NonNullable<ForecastRecord['snapshot']>;

export type LastRequest = z.infer<typeof lastRequestSchema>;

export type RequestOutcome = LastRequest['outcome'];

export const forecastCollection: Collection<ForecastRecord> = {
  name: 'forecasts',
  version: 1,
  schema: forecastRecordSchema,
  isTransient: true,
};
