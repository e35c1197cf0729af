import { z } from 'zod';

import { getEclipses } from '@/db/eclipses';

const eclipseId = z.enum(getEclipses().map(({ id }) => id));

const pointFields = {
  eclipseId,
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  elevationM: z.number().min(-500).max(20_000).nullish(),
};

const querySchema = z.discriminatedUnion('query', [
  z.object({ query: z.literal('geometry'), ...pointFields }),
  z.object({ query: z.literal('verdict'), ...pointFields }),
  z.object({ query: z.literal('search'), text: z.string() }),
  z.object({ query: z.literal('path'), eclipseId }),
]);

export type Query = z.infer<typeof querySchema>;

export type PointQuery = Extract<Query, { latitude: number }>;

function parseJson(line: string): Record<PropertyKey, unknown> {
  try {
    return JSON.parse(line);
  } catch {
    throw new Error(`query is ${line}: expected one JSON object on each line`);
  }
}

/** Throws an error that names the first invalid field and its value. */
export function parseQuery(line: string): Query {
  const input = parseJson(line);
  const result = querySchema.safeParse(input);
  if (result.success) return result.data;

  const [{ path, message }] = result.error.issues;
  const [field, value] = path.length === 0 ? ['query', input] : [path[0], input[path[0]]];
  throw new Error(`${String(field)} is ${JSON.stringify(value)}: ${message}`);
}
