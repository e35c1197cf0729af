import { z } from 'zod';

import { observerLocationSchema } from './observerLocation';
import type { Collection } from './storage/recordCodec';

const fixSchema = z.object({
  latitude: z.number(),
  longitude: z.number(),
  elevationM: z.number().nullable(),
  accuracyM: z.number().nullable(),
  timeMs: z.number(),
});

const positionRecordSchema = z.object({
  /** The newest fix that is accurate to 250 m, also after it has expired. */
  preciseFix: fixSchema.nullable(),
  /** The coarse fix that constrains the present position most. */
  coarseFix: fixSchema.nullable(),
  /** The user's statement "I am here". */
  confirmation: z.object({ location: observerLocationSchema, timeMs: z.number() }).nullable(),
});

const viewingGrantSchema = z.object({
  /** When the guide first said "glasses off". */
  startMs: z.number(),
  /** When "glasses on" is due, or was given. */
  endMs: z.number(),
  /** Whether "glasses on" was given before the end warning, so that "glasses off" can return. */
  isRevoked: z.boolean(),
});

const guideRecordSchema = z.object({
  eclipseId: z.string(),
  /** `idle` starts by itself before totality, and `stopped` only when the user asks. */
  session: z.enum(['idle', 'running', 'stopped']),
  /** The location that the user opened, or at which the running guide last was. */
  openedLocation: observerLocationSchema.nullable(),
  position: positionRecordSchema,
  grant: viewingGrantSchema.nullable(),
});

const clockRecordSchema = z.object({
  /** The phone's time minus the reference time, by source. Null where there is no evidence. */
  fixErrorMs: z.number().nullable(),
  serverErrorMs: z.number().nullable(),
});

/** Everything that is known about the user's position. */
export type PositionRecord = z.infer<typeof positionRecordSchema>;

/** The fact that the guide has said "glasses off". */
export type ViewingGrant = z.infer<typeof viewingGrantSchema>;

/** What the live guide needs after a restart. It is deleted once its eclipse is over. */
export type GuideRecord = z.infer<typeof guideRecordSchema>;

export type ClockRecord = z.infer<typeof clockRecordSchema>;

/** Each of the two collections holds one record. */
export const CURRENT_RECORD_ID = 'current';

export const guideCollection: Collection<GuideRecord> = {
  name: 'liveGuide',
  version: 1,
  schema: guideRecordSchema,
  isTransient: true,
};

export const clockCollection: Collection<ClockRecord> = {
  name: 'clockEvidence',
  version: 1,
  schema: clockRecordSchema,
  isTransient: true,
};
