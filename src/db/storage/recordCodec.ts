import { z } from 'zod';

/** A kind of stored record. Each record has its own key, so corruption of one never affects another. */
export interface Collection<Value> {
  name: string;
  /** The format version that this release writes. */
  version: number;
  schema: z.ZodType<Value>;
  /** The app can do without these records and reads them once, so a failed read is not reported. */
  isTransient?: boolean;
  /** For each earlier format version, a schema that converts it to `Value`. */
  migrations?: Record<number, z.ZodType<Value>>;
}

export type DecodedRecord<Value> =
  | { status: 'valid'; value: Value; isMigrated: boolean }
  | { status: 'corrupt' }
  | { status: 'newer' };

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function encodeRecord<Value>(collection: Collection<Value>, value: Value): string {
  return JSON.stringify({ version: collection.version, data: value });
}

export function decodeRecord<Value>(
  collection: Collection<Value>,
  text: string,
): DecodedRecord<Value> {
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) return { status: 'corrupt' };
  const { version, data } = envelope.data;
  if (version > collection.version) return { status: 'newer' };

  const migration = collection.migrations?.[version];
  const record = (migration ?? collection.schema).safeParse(data);
  return record.success
    ? { status: 'valid', value: record.data, isMigrated: migration !== undefined }
    : { status: 'corrupt' };
}
