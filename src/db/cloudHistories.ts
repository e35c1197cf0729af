import { z } from 'zod';

import { cloudPercentSchema, lastRequestSchema } from './forecastSnapshots';
import type { Collection } from './storage/recordCodec';

const historySeriesSchema = z.object({
  /** The whole UTC hour, on the eclipse's date, whose past values the series holds. */
  eclipseHourMs: z.number(),
  firstYear: z.int(),
  /** Total cloud by year from `firstYear`, then by day, centred on the eclipse's date. */
  percentsByYear: z.array(z.array(cloudPercentSchema).min(1)).min(1),
});

const historyRecordSchema = z.object({
  /** `RoundedPoint.key`. */
  pointKey: z.string(),
  eclipseId: z.string(),
  lastRequest: lastRequestSchema,
  /**
   * The hours before and after the maximum, since the nearest hour can differ between two locations
   * that share the point. Empty until a request succeeds.
   */
  series: z.array(historySeriesSchema),
});

export type HistorySeries = z.infer<typeof historySeriesSchema>;

/** The past cloud of one rounded point around the date of one eclipse. */
export type HistoryRecord = z.infer<typeof historyRecordSchema>;

export function getHistoryId({
  pointKey,
  eclipseId,
}: Pick<HistoryRecord, 'pointKey' | 'eclipseId'>): string {
  return `${pointKey}/${eclipseId}`;
}

export const historyCollection: Collection<HistoryRecord> = {
  name: 'cloudHistories',
  version: 1,
  schema: historyRecordSchema,
  isTransient: true,
};
